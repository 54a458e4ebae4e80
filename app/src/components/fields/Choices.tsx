import { cn } from 'heroui-native/utils';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '../Copy';
import { OnSurfaceContext } from '../Panel';
import { Tap, type TapProps } from '../Tap';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few, side by side in a track. */
export function Segments<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-3xl bg-default p-0.5">
      {options.map((option) => (
        <Tap
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          className={cn(
            'max-w-full grow items-center justify-center rounded-3xl px-2',
            option.value === value && 'bg-segment',
          )}
        >
          <Copy variant="label" tone={option.value === value ? 'plain' : 'muted'} className="text-center">
            {option.label}
          </Copy>
        </Tap>
      ))}
    </View>
  );
}

/** A button, unless `role` makes it a radio or a checkbox. */
export function ChoiceChip({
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
}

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
