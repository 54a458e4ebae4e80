import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { Segments } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import type { FormBinding } from '@/components/fields/TextBox';
import { WeekdaysField } from '@/components/fields/WeekdaysField';

/** The chosen weekdays, or null for every day. */
type Repeat = number[] | null;

export const repeatInput = (): z.ZodType<Repeat, Repeat> =>
  z.array(z.number()).min(1, t('fields.noWeekday')).nullable();

export function RepeatField<Values extends FieldValues, Output>(
  binding: FormBinding<Values, Output, Repeat>,
): ReactNode {
  const { field, fieldState } = useController(binding);
  const weekdays: Repeat = field.value;
  return (
    <>
      <FieldFrame label={t('health.repeat.label')}>
        <Segments
          label={t('health.repeat.label')}
          options={[
            { value: false, label: t('health.repeat.daily') },
            { value: true, label: t('health.repeat.weekly') },
          ]}
          value={weekdays !== null}
          onChange={(isWeekly) => field.onChange(isWeekly ? (weekdays ?? []) : null)}
        />
      </FieldFrame>
      {weekdays && (
        <WeekdaysField value={weekdays} onChange={field.onChange} error={fieldState.error?.message} />
      )}
    </>
  );
}
