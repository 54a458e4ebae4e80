import { cn } from 'heroui-native/utils';
import type { ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';

/** Wide screens get a centred column. */
export const COLUMN = 'w-full max-w-140 self-center';

interface ScrollColumnProps {
  children: ReactNode;
  className?: string;
  ref?: Ref<ScrollView>;
}

/** Cards, stacked and scrolling. */
export function ScrollColumn({ children, className, ref }: ScrollColumnProps): ReactNode {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      <View className={cn(COLUMN, 'grow gap-3 p-4', className)}>{children}</View>
    </ScrollView>
  );
}
