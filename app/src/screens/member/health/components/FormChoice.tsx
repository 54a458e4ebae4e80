import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ChipChoice, type ChoiceProps } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { FormBinding } from '@/components/fields/TextBox';

export function FormChoice<Values extends FieldValues, Output>({
  label,
  options,
  ...binding
}: FormBinding<Values, Output, string> & Pick<ChoiceProps<string>, 'label' | 'options'>): ReactNode {
  const { field, fieldState } = useController(binding);
  return (
    <FieldFrame label={label} error={fieldState.error?.message}>
      <ChipChoice<string> label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
