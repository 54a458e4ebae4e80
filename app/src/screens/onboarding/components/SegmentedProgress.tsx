import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SegmentedProgressProps {
  /** From 1. */
  place: number;
  count: number;
  label: string;
  className?: string;
}

export function SegmentedProgress({ place, count, label, className }: SegmentedProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={place}
      className={cn('flex-row gap-1', className)}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          className={cn('h-1.5 flex-1 rounded-full', index < place ? 'bg-line' : 'bg-border')}
        />
      ))}
    </View>
  );
}
