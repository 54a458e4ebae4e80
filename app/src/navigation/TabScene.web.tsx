import { useNavigationState } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/** A hidden tab keeps its state but stops listening, so that a save redraws only what shows. */
export function TabScene({ name, children }: { name: string; children: ReactNode }): ReactNode {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <Activity mode={isChosen ? 'visible' : 'hidden'}>{children}</Activity>;
}
