import { cn } from 'heroui-native/utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../Row';
import { Tap } from '../Tap';

interface SwitchRowProps {
  title: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, since the track alone is too small for a thumb. */
export function SwitchRow({ title, detail, value, onChange }: SwitchRowProps): ReactNode {
  const track = (
    <View
      className={cn('w-12 rounded-full p-0.5', value ? 'items-end bg-accent' : 'items-start bg-separator')}
    >
      <View className="size-6 rounded-full bg-accent-foreground" />
    </View>
  );
  return (
    <Tap role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <Row title={title} detail={detail} end={track} />
    </Tap>
  );
}
