import { TARGET_MGDL } from '@metabolic/core/glucose/bands';
import { isFreshLow } from '@metabolic/core/insights/alertReadings';
import { READING_TAGS } from '@metabolic/core/schemas/glucose';
import { instantOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipChoice } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FormNumber } from '@/components/fields/TextBox';
import { FormMoment } from '@/components/fields/TimeFields';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useSingleRun } from '@/hooks/useSingleRun';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { momentNow } from '@/lib/clock';
import { formatGlucoseRange, formatReadingWithUnit } from '@/lib/format/glucose';
import { openDestination } from '@/lib/navigationRef';
import type { ScreenProps } from '@/navigation/params';
import { useReadingForm } from '../hooks/useReadingForm';

export function TypedReadingSheet({ route: { params } }: ScreenProps<'TypedReading'>): ReactNode {
  const { glucoseUnit } = useProfile();
  const logbook = useLogbook('typedReading');
  const [edited] = useState(() => (params?.id ? logbook.get('typedReading', params.id) : undefined));
  const { control, handleSubmit, formState } = useReadingForm(
    glucoseUnit,
    edited ?? { at: params?.at ?? momentNow(), tag: params?.tag },
  );
  const { field: tagField } = useController({ control, name: 'tag' });
  const save = useSave();
  const leave = useLeaveGuard(formState.isDirty);

  const submit = useSingleRun(
    handleSubmit(async ({ mgdl, at, tag }) => {
      const body = { at, mgdl, tag: tag ?? undefined };
      const done = t('glucose.reading.saved', { value: formatReadingWithUnit(body, glucoseUnit) });
      // A low gets its guidance in place of the toast, which would cover it.
      const isLow = isFreshLow({ mgdl, atMs: instantOf(at) }, instantOf(momentNow()));
      if (!(await save([{ kind: 'typedReading', id: edited?.id, body }], isLow ? undefined : done))) return;
      leave();
      if (isLow) openDestination({ name: 'LowGuidance' });
    }),
  );

  async function remove(id: string): Promise<void> {
    if (await save([{ kind: 'typedReading', id, body: null }], t('glucose.reading.deleted'))) leave();
  }

  return (
    <SheetLayout
      title={t(edited ? 'glucose.reading.editTitle' : 'glucose.reading.addTitle')}
      dirty={formState.isDirty}
      footer={
        <ButtonRow>
          {edited && (
            <PillButton
              variant="secondary"
              className="grow basis-32"
              label={t('common.delete')}
              onPress={() => remove(edited.id)}
            />
          )}
          <PillButton className="grow basis-32" label={t('common.save')} onPress={submit} />
        </ButtonRow>
      }
    >
      <FormNumber
        control={control}
        name="mgdl"
        label={t('glucose.reading.value')}
        unit={glucoseUnit}
        hint={t('glucose.day.target', {
          range: formatGlucoseRange(TARGET_MGDL.low, TARGET_MGDL.high, glucoseUnit),
        })}
        large
        autoFocus={!edited}
        onSubmitEditing={submit}
      />
      <FieldFrame label={t('glucose.reading.tag')}>
        <ChipChoice
          label={t('glucose.reading.tag')}
          options={READING_TAGS.map((value) => ({ value, label: t(`glucose.tags.${value}`) }))}
          value={tagField.value ?? undefined}
          onChange={(tag) => tagField.onChange(tag === tagField.value ? null : tag)}
        />
      </FieldFrame>
      <FormMoment control={control} name="at" />
    </SheetLayout>
  );
}
