import type { ReactNode } from 'react';

export interface PaneProps {
  isShown: boolean;
  children: ReactNode;
}
