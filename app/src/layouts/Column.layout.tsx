import { cn } from 'heroui-native/utils';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useFormScrolling } from './keyboardScrolling';

/** Wide screens get a centred column. */
export const COLUMN = 'w-full max-w-140 self-center';
export const COLUMN_WIDTH = 560;

interface ScrollColumnProps {
  children: ReactNode;
  className?: string;
  ref?: Ref<ScrollView>;
}

/** Cards, stacked and scrolling. */
export function ScrollColumn({ children, className, ref }: ScrollColumnProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolling = useFormScrolling(scroll, content);
  useImperativeHandle(ref, () => scroll.current as ScrollView, []);
  return (
    <ScrollView ref={scroll} tabIndex={0} className="flex-1" contentContainerClassName="grow" {...scrolling}>
      <View ref={content} className={cn(COLUMN, 'grow gap-3 p-4', className)}>
        {children}
      </View>
    </ScrollView>
  );
}
