import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { FormText } from '@/components/fields/TextBox';
import { PillButton } from '@/components/PillButton';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useLogbook } from '@/hooks/useLogbook';
import { useSave } from '@/hooks/useSave';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PageLayout } from '@/layouts/Page.layout';
import { customFoodForm } from '@/lib/foods/customFoodForm';
import type { ScreenProps } from '@/navigation/params';
import { GiFields } from './components/GiFields';
import { LabelFields } from './components/LabelFields';

export function CustomFoodScreen({ route }: ScreenProps<'CustomFood'>): ReactNode {
  const { id, name } = route.params ?? {};
  const logbook = useLogbook('customFood');
  const [rules] = useState(() => customFoodForm(id ? logbook.get('customFood', id) : undefined, name));
  const form = useSchemaForm(rules.schema, rules.defaults);
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const save = useSave();

  const submit = form.handleSubmit(async (body) => {
    const isUntouched = id !== undefined && !isDirty;
    if (isUntouched || (await save([{ kind: 'customFood', id, body }], t('customFood.saved')))) leave();
  });

  async function remove(foodId: string): Promise<void> {
    if (await save([{ kind: 'customFood', id: foodId, body: null }], t('customFood.deleted'))) leave();
  }

  return (
    <PageLayout
      title={t(id ? 'customFood.editTitle' : 'customFood.newTitle')}
      footer={<PillButton label={t('customFood.save')} onPress={submit} />}
    >
      {id && <Banner text={t('customFood.pastMeals')} />}
      <FormText
        control={form.control}
        name="name"
        label={t('customFood.name')}
        hint={t('customFood.private')}
        autoFocus={!id && !name}
      />
      <LabelFields form={form} labelOf={rules.labelOf} />
      <GiFields form={form} />
      {id && <PillButton variant="dangerLink" label={t('customFood.delete')} onPress={() => remove(id)} />}
    </PageLayout>
  );
}
