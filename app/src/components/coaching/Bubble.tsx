import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';

interface BubbleProps {
  text: string;
  /** Written by the reader's side. */
  isOwn: boolean;
  caption: string;
  /** Tells a screen reader what the bubble's side shows. */
  sender: string;
  hasFailed?: boolean;
}

export function Bubble({ text, isOwn, caption, sender, hasFailed }: BubbleProps): ReactNode {
  return (
    <View testID="message" className={cn('gap-0.5 py-1', isOwn ? 'items-end pl-10' : 'items-start pr-10')}>
      <View
        className={cn(
          'max-w-full rounded-3xl px-4 py-2.5',
          isOwn ? 'rounded-br-lg bg-accent' : 'rounded-bl-lg bg-surface',
        )}
      >
        <Copy selectable tone={isOwn ? 'onAccent' : 'plain'} accessibilityHint={sender}>
          {text}
        </Copy>
      </View>
      <Copy variant="caption" tone={hasFailed ? 'alert' : 'muted'} className="px-2">
        {caption}
      </Copy>
    </View>
  );
}
