import { useState, type ReactNode } from 'react';
import type { SystemPickerProps } from './SystemPicker.types';

const EARLIEST_DAY = '1970-01-02';

export function SystemPicker({ mode, label, value, onChange }: SystemPickerProps): ReactNode {
  // A half-typed date is blank or in the year 2; it shows, but is not passed on.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <input
      type={mode}
      aria-label={label}
      required
      min={mode === 'date' ? EARLIEST_DAY : undefined}
      max={mode === 'date' ? '9999-12-30' : undefined}
      value={unfinished ?? value}
      onChange={({ target }) => {
        setUnfinished(target.validity.valid ? undefined : target.value);
        if (target.validity.valid) onChange(target.value);
      }}
      onBlur={() => setUnfinished(undefined)}
      className="min-h-11 min-w-0 flex-1 bg-transparent font-normal text-base text-foreground"
    />
  );
}
