import { kcalIfKilojoules } from '@metabolic/core/foods/label';
import type { CustomFood } from '@metabolic/core/schemas/food';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { Segments } from '@/components/fields/Choices';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FormNumber } from '@/components/fields/TextBox';
import { Panel } from '@/components/Panel';
import type { CustomFoodForm, CustomFoodValues } from '@/lib/foods/customFoodForm';
import { formatForInput } from '@/lib/format/number';

export type CustomFoodFormState = UseFormReturn<CustomFoodValues, unknown, CustomFood>;

const HALF = 'grow basis-[7rem]';

/** The figures of a nutrition label, in whichever form the pack has them. */
export function LabelFields({
  form,
  labelOf,
}: { form: CustomFoodFormState } & Pick<CustomFoodForm, 'labelOf'>): ReactNode {
  const { control } = form;
  const values = { ...form.getValues(), ...useWatch({ control }) };
  const suggestedKcal = kcalIfKilojoules(labelOf(values));

  // These change what the other figures mean, so errors already shown are checked again.
  function set(name: 'perServing' | 'fiberApart' | 'kcal', value: boolean | string): void {
    form.setValue(name, value, { shouldDirty: true });
    if (form.formState.isSubmitted) void form.trigger();
  }

  const grams = (name: 'carbs' | 'fiber' | 'protein' | 'fat'): ReactNode => (
    <FormNumber control={control} name={name} label={t(`nutrients.${name}`)} unit="g" className={HALF} />
  );

  return (
    <Panel>
      <Copy variant="heading">{t('customFood.fromLabel')}</Copy>
      <Segments
        label={t('customFood.basis')}
        value={values.perServing}
        onChange={(perServing) => set('perServing', perServing)}
        options={[
          { value: false, label: t('customFood.per100g') },
          { value: true, label: t('customFood.perServing') },
        ]}
      />
      <FormNumber
        control={control}
        name="servingGrams"
        label={t(values.perServing ? 'customFood.serving' : 'customFood.servingOptional')}
        unit="g"
      />
      <FormNumber control={control} name="kcal" label={t('customFood.energy')} unit={t('nutrients.kcal')} />
      <View className="flex-row flex-wrap gap-3">
        {grams('carbs')}
        {grams('fiber')}
      </View>
      <View className="flex-row flex-wrap gap-3">
        {grams('protein')}
        {grams('fat')}
      </View>
      <Copy variant="caption" className="px-1">
        {t('customFood.blanks')}
      </Copy>
      {suggestedKcal !== undefined && (
        <Banner
          tone="caution"
          text={t('customFood.looksLikeKilojoules')}
          action={{
            label: t('customFood.useKcal', { kcal: formatForInput(suggestedKcal, 0) }),
            onPress: () => set('kcal', formatForInput(suggestedKcal, 0)),
          }}
        />
      )}
      <FieldFrame
        label={t('customFood.fiberConvention')}
        hint={t(values.fiberApart ? 'customFood.fiberApartHint' : 'customFood.fiberInCarbsHint')}
      >
        <Segments
          label={t('customFood.fiberConvention')}
          value={values.fiberApart}
          onChange={(fiberApart) => set('fiberApart', fiberApart)}
          options={[
            { value: false, label: t('customFood.fiberInCarbs') },
            { value: true, label: t('customFood.fiberApart') },
          ]}
        />
      </FieldFrame>
    </Panel>
  );
}
