import { FOOD_CATEGORIES } from '@metabolic/core/foods/categories';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipChoice } from '@/components/fields/Choices';
import { FormNumber } from '@/components/fields/TextBox';
import { Panel } from '@/components/Panel';
import { Row } from '@/components/Row';
import { categoryName } from '@/lib/foods/wording';
import type { CustomFoodFormState } from './LabelFields';

/** What a custom food needs in order to have alternatives. */
export function GiFields({ form: { control } }: { form: CustomFoodFormState }): ReactNode {
  const { field } = useController({ control, name: 'category' });
  const [choosing, setChoosing] = useState(false);
  return (
    <Panel>
      <FormNumber
        control={control}
        name="gi"
        label={t('customFood.gi')}
        hint={t('customFood.giHint')}
        inputMode="numeric"
      />
      <Row
        overline={t('customFood.category')}
        title={categoryName(field.value)}
        onPress={() => setChoosing(!choosing)}
      />
      {choosing && (
        <ChipChoice
          label={t('customFood.category')}
          options={FOOD_CATEGORIES.map((value) => ({ value, label: categoryName(value) }))}
          value={field.value}
          onChange={(category) => {
            field.onChange(category);
            setChoosing(false);
          }}
        />
      )}
    </Panel>
  );
}
