import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipChoice, Segments, type ChoiceProps } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { FormBinding } from '@/components/fields/TextBox';

/** A labelled choice in a form: side by side, or with `asChips` wrapping. */
export function FormChoice<Values extends FieldValues, Output>({
  label,
  options,
  asChips,
  ...binding
}: FormBinding<Values, Output, string> &
  Pick<ChoiceProps<string>, 'label' | 'options'> & { asChips?: boolean }): ReactNode {
  const { field, fieldState } = useController(binding);
  const Choice = asChips ? ChipChoice : Segments;
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <Choice<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
