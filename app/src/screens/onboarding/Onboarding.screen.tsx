import type { ReactNode } from 'react';

export const OnboardingScreen = (): ReactNode => null;
