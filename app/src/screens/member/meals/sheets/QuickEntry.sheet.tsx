import { carbsFitEnergy } from '@metabolic/core/meals/quickEntry';
import { QUICK_ENTRY_BOUNDS, type QuickEntry } from '@metabolic/core/schemas/meal';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import { askToDiscard } from '@/hooks/useLeaveGuard';
import { Copy } from '@/components/Copy';
import { FormNumber } from '@/components/fields/TextBox';
import { PillButton } from '@/components/PillButton';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PopupSheet } from '@/layouts/Sheet.layout';
import { numberInput } from '@/lib/forms/numberInput';

interface QuickEntrySheetProps {
  entry?: QuickEntry;
  onDone: (entry: QuickEntry) => void;
  onClose: () => void;
}

export function QuickEntrySheet({ entry, onDone, onClose }: QuickEntrySheetProps): ReactNode {
  const kcal = numberInput({ bounds: QUICK_ENTRY_BOUNDS.kcal, unit: t('nutrients.kcal') }, entry?.kcal);
  const carbs = numberInput({ bounds: QUICK_ENTRY_BOUNDS.carbsG, unit: 'g', decimals: 1 }, entry?.carbsG);
  const { control, handleSubmit, setFocus, formState } = useSchemaForm(
    z
      .object({ kcal: kcal.schema, carbsG: carbs.schema })
      .refine(carbsFitEnergy, { path: ['carbsG'], message: t('composer.quick.tooManyCarbs') }),
    { kcal: kcal.text, carbsG: carbs.text },
  );
  const { isDirty } = formState;
  const submit = handleSubmit((typed) => {
    onDone(typed);
    onClose();
  });

  async function close(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <PopupSheet
      title={t('meals.quickEntry')}
      dirty={isDirty}
      onClose={close}
      footer={<PillButton label={t(entry ? 'common.done' : 'composer.quick.add')} onPress={submit} />}
    >
      <Copy variant="caption" className="-mt-2 px-1">
        {t('composer.quick.help')}
      </Copy>
      <View className="flex-row flex-wrap gap-3">
        <FormNumber
          large
          autoFocus
          control={control}
          name="kcal"
          label={t('composer.quick.kcal')}
          unit={t('nutrients.kcal')}
          className="shrink grow basis-[8rem]"
          enterKeyHint="next"
          onSubmitEditing={() => setFocus('carbsG')}
        />
        <FormNumber
          large
          control={control}
          name="carbsG"
          label={t('nutrients.carbs')}
          unit="g"
          className="shrink grow basis-[8rem]"
          enterKeyHint="done"
          onSubmitEditing={() => submit()}
        />
      </View>
    </PopupSheet>
  );
}
