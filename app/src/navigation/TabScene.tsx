import type { ReactNode } from 'react';

/** On phones, `freezeOnBlur` already keeps a hidden tab from being redrawn. */
export const TabScene = ({ children }: { name: string; children: ReactNode }): ReactNode => children;
