import type { ReactNode } from 'react';

export const SignInFlow = (): ReactNode => null;
