import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { useSingleRun } from '@/hooks/useSingleRun';

export type TapProps = Omit<PressableProps, 'onPress'> & { onPress: () => unknown };

/** Anything that can be pressed: big enough for a thumb, dimmed while held, and deaf while its action runs. */
export function Tap({ onPress, className, ...props }: TapProps): ReactNode {
  const press = useSingleRun(onPress);
  return (
    <Pressable
      role="button"
      onPress={press}
      className={cn('min-h-11 min-w-11 active:opacity-60', props.disabled && 'opacity-40', className)}
      {...props}
    />
  );
}
