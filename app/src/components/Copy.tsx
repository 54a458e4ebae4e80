import { memo, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

const copy = tv({
  variants: {
    variant: {
      title: 'font-bold text-3xl tracking-tight',
      figure: 'font-bold text-3xl tracking-tight',
      heading: 'font-semibold text-lg',
      strong: 'font-semibold text-base',
      body: 'font-normal text-base',
      label: 'font-medium text-sm',
      caption: 'font-normal text-[0.8125rem] leading-[1.125rem]',
      overline: 'font-semibold text-xs uppercase tracking-wide',
    },
    tone: {
      plain: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent-text',
      onAccent: 'text-accent-foreground',
      good: 'text-good',
      caution: 'text-caution',
      alert: 'text-alert',
    },
  },
});

export type CopyProps = TextProps & VariantProps<typeof copy>;

/** All text in the app. Titles and headings are announced as headings; captions and overlines are muted. */
export const Copy = memo(function Copy({
  variant = 'body',
  tone,
  className,
  ...props
}: CopyProps): ReactNode {
  const quiet = variant === 'caption' || variant === 'overline';
  return (
    <Text
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      className={copy({ variant, tone: tone ?? (quiet ? 'muted' : 'plain'), className })}
      {...props}
    />
  );
});
