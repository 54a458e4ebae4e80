import { Spinner } from 'heroui-native/spinner';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette } from '@/contexts/Palette.context';
import { Copy } from './Copy';
import { Icon } from './Icon';
import { memoButton } from './memoButton';
import { Tap, type TapProps } from './Tap';

const VARIANTS = {
  primary: { fill: 'bg-accent', tone: 'onAccent', color: 'accent-foreground' },
  secondary: { fill: 'bg-default', tone: 'plain', color: 'foreground' },
  danger: { fill: 'bg-danger', tone: 'onAccent', color: 'accent-foreground' },
  tinted: { fill: 'min-h-11 bg-accent-tint px-4', tone: 'accent', color: 'accent-text' },
  link: { fill: 'min-h-11 px-3', tone: 'accent', color: 'accent-text' },
  dangerLink: { fill: 'min-h-11 px-3', tone: 'alert', color: 'alert' },
} as const;

interface PillButtonProps extends TapProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  busy?: boolean;
}

export const PillButton = memoButton(function PillButton({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  className,
  ...props
}: PillButtonProps): ReactNode {
  const { fill, tone, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Tap
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-3xl px-5 py-2',
        fill,
        className,
      )}
      {...props}
    >
      {busy ? (
        <View aria-hidden>
          <Spinner size="sm" color={palette[color]} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Copy variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Copy>
    </Tap>
  );
});

/** Buttons side by side, which stack when large text leaves no room. Give each `className="grow basis-32"`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
