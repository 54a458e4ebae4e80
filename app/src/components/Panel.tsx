import { cn } from 'heroui-native/utils';
import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Tap } from './Tap';

/** True on a card or a sheet, where fields and chips need a darker fill to stand out. */
export const OnSurfaceContext = createContext(false);

interface PanelProps {
  children: ReactNode;
  /** Makes the whole card a button, so it must hold no other. */
  onPress?: () => unknown;
  className?: string;
  testID?: string;
}

/** The app's card. */
export function Panel({ children, onPress, className, testID }: PanelProps): ReactNode {
  const props = { className: cn('gap-3 rounded-3xl bg-surface p-4', className), testID, children };
  return (
    <OnSurfaceContext value>
      {onPress ? <Tap onPress={onPress} {...props} /> : <View {...props} />}
    </OnSurfaceContext>
  );
}
