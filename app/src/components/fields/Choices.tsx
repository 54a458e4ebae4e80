import { cn } from 'heroui-native/utils';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';
import { memoButton } from '../memoButton';
import { OnSurfaceContext } from '../Panel';
import { Tap, type TapProps } from '../Tap';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

interface SegmentProps {
  label: string;
  selected: boolean;
  onPress: () => void;
}

const Segment = memoButton(function Segment({ label, selected, onPress }: SegmentProps): ReactNode {
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      className={cn('max-w-full grow items-center justify-center rounded-3xl px-2', selected && 'bg-segment')}
    >
      <Copy variant="label" tone={selected ? 'plain' : 'muted'} className="text-center">
        {label}
      </Copy>
    </Tap>
  );
});

/** One of a few, side by side in a track. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-default p-0.5">
      {options.map((option) => (
        <Segment
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

/** A button, unless `role` makes it a radio or a checkbox. */
export const ChoiceChip = memoButton(function ChoiceChip({
  label,
  selected,
  className,
  ...props
}: TapProps & { label: string; selected?: boolean }): ReactNode {
  const fill = use(OnSurfaceContext) ? 'bg-default' : 'bg-surface';
  return (
    <Tap
      aria-checked={props.role ? Boolean(selected) : undefined}
      className={cn(
        'max-w-full items-center justify-center rounded-3xl px-4',
        selected ? 'bg-accent' : fill,
        className,
      )}
      {...props}
    >
      <Copy variant="label" tone={selected ? 'onAccent' : 'plain'}>
        {label}
      </Copy>
    </Tap>
  );
});

/** One of several, as chips that wrap. */
export function ChipChoice<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <ChoiceChip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
