import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScrollColumn } from './Column.layout';

/** A whole screen with one thing to say. */
export function CenteredLayout({ children }: { children: ReactNode }): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-background" style={{ paddingTop: top, paddingBottom: bottom }}>
      <ScrollColumn className="justify-center">{children}</ScrollColumn>
    </View>
  );
}
