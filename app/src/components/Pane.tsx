import { Activity, type ReactNode } from 'react';
import { View } from 'react-native';
import type { PaneProps } from './Pane.types';

/** One of several views that take turns. A hidden one is drawn in spare time, so switching only has to show it. */
export function Pane({ isShown, children }: PaneProps): ReactNode {
  return (
    <Activity mode={isShown ? 'visible' : 'hidden'}>
      <View className="gap-3">{children}</View>
    </Activity>
  );
}
