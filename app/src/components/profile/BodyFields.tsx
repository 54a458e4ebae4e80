import { weightUnit, type UnitSystem } from '@metabolic/core/units/body';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { AnswersForm, AnswersFormProps } from '@/hooks/useAnswersForm';
import { convertAnswers } from '@/lib/profile/readAnswers';
import { ChoiceChip, Segments } from '../fields/Choices';
import { FieldFrame } from '../fields/FieldFrame';
import { FormNumber } from '../fields/TextBox';
import { FeetAndInchesFields } from './FeetAndInchesFields';
import { lastKey, nextKey } from './keyboardKeys';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
const SEXES = ['female', 'male', 'other'] as const;
const SIDE_BY_SIDE = 'grow basis-[7.5rem]';

function switchUnits(form: AnswersForm, units: UnitSystem): void {
  if (units === form.getValues('units')) return;
  const converted = convertAnswers(form.getValues(), units);
  form.reset(converted, { keepDefaultValues: true, keepFieldsRef: true });
  void form.trigger((['weight', 'targetWeight'] as const).filter((name) => converted[name] !== ''));
}

function SexChips({ form }: AnswersFormProps): ReactNode {
  const { value, onChange } = useController({ control: form.control, name: 'sex' }).field;
  return (
    <FieldFrame label={t('profile.sex')}>
      <View role="radiogroup" aria-label={t('profile.sex')} className="flex-row flex-wrap gap-2">
        {SEXES.map((sex) => (
          <ChoiceChip
            key={sex}
            role="radio"
            className="grow"
            label={t(`profile.sexes.${sex}`)}
            selected={sex === value}
            onPress={() => onChange(sex === value ? null : sex)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function BodyFields({ form }: AnswersFormProps): ReactNode {
  const { control } = form;
  const units = useWatch({ control, name: 'units' });
  return (
    <>
      <Segments
        label={t('profile.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
        value={units}
        onChange={(chosen) => switchUnits(form, chosen)}
      />
      {units === 'imperial' && <FeetAndInchesFields form={form} />}
      <View className="flex-row flex-wrap gap-3">
        {units === 'metric' && (
          <FormNumber
            control={control}
            name="centimetres"
            label={t('profile.height')}
            unit="cm"
            className={SIDE_BY_SIDE}
            {...nextKey(form, 'weight')}
          />
        )}
        <FormNumber
          control={control}
          name="weight"
          label={t('profile.weight')}
          unit={weightUnit(units)}
          className={SIDE_BY_SIDE}
          {...nextKey(form, 'birthYear')}
        />
      </View>
      <FormNumber
        control={control}
        name="birthYear"
        label={t('profile.birthYear')}
        hint={t('profile.whyAgeAndSex')}
        inputMode="numeric"
        {...lastKey()}
      />
      <SexChips form={form} />
    </>
  );
}
