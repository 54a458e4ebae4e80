import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePalette, type ColorName } from '@/contexts/Palette.context';
import { memoButton } from './memoButton';
import { Tap } from './Tap';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
});

/** An icon on a tinted disc, to lead a row or a card. */
export const IconDisc = memo(function IconDisc({
  icon,
  className,
}: {
  icon: LucideIcon;
  className?: string;
}): ReactNode {
  return (
    <View className={cn('size-10 items-center justify-center rounded-full bg-accent-tint', className)}>
      <Icon icon={icon} color="accent-text" />
    </View>
  );
});

interface IconButtonProps extends IconProps {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  className?: string;
}

export const IconButton = memoButton(function IconButton({
  label,
  onPress,
  disabled,
  className,
  ...icon
}: IconButtonProps): ReactNode {
  return (
    <Tap
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      className={cn('size-11 items-center justify-center rounded-full', className)}
    >
      <Icon size={22} {...icon} />
    </Tap>
  );
});
