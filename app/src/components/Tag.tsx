import { cn } from 'heroui-native/utils';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from './Copy';

export const TINTS = {
  muted: 'bg-default',
  accent: 'bg-accent-tint',
  good: 'bg-good-tint',
  caution: 'bg-caution-tint',
  alert: 'bg-alert-tint',
} as const;

export type Tint = keyof typeof TINTS;

/** A status in words, on its colour. */
export const Tag = memo(function Tag({ label, tone = 'muted' }: { label: string; tone?: Tint }): ReactNode {
  return (
    <View className={cn('max-w-full rounded-xl px-2 py-0.5', TINTS[tone])}>
      <Copy tone={tone} className="font-semibold text-xs">
        {label}
      </Copy>
    </View>
  );
});
