import { GLUCOSE_UNITS } from '@metabolic/core/units/glucose';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { AnswersFormProps } from '@/hooks/useAnswersForm';
import { formatGlucose } from '@/lib/format/number';
import { Segments } from '../fields/Choices';
import { FieldFrame } from '../fields/FieldFrame';

const WAYS_TO_MEASURE = ['sensor', 'meter', 'notYet'] as const;
const EXAMPLE_MGDL = 110;

export function GlucoseFields({ form: { control } }: AnswersFormProps): ReactNode {
  const { field: way } = useController({ control, name: 'measuresWith' });
  const { field: unit } = useController({ control, name: 'glucoseUnit' });
  return (
    <>
      <FieldFrame label={t('profile.measuresWith')}>
        <Segments
          label={t('profile.measuresWith')}
          options={WAYS_TO_MEASURE.map((value) => ({ value, label: t(`profile.waysToMeasure.${value}`) }))}
          value={way.value ?? undefined}
          onChange={way.onChange}
        />
      </FieldFrame>
      <FieldFrame
        label={t('profile.glucoseUnit')}
        hint={t('profile.glucoseExample', { reading: formatGlucose(EXAMPLE_MGDL, unit.value) })}
      >
        <Segments
          label={t('profile.glucoseUnit')}
          options={GLUCOSE_UNITS.map((value) => ({ value, label: value }))}
          value={unit.value}
          onChange={unit.onChange}
        />
      </FieldFrame>
    </>
  );
}
