import { revisedMedication } from '@metabolic/core/medications/regimen';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Copy } from '@/components/Copy';
import { NotificationWarning } from '@/components/NotificationWarning';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { FormNumber } from '@/components/fields/TextBox';
import { Panel } from '@/components/Panel';
import { useLogbook } from '@/hooks/useLogbook';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { PageLayout } from '@/layouts/Page.layout';
import { momentNow } from '@/lib/clock';
import { DOSE_UNITS, formatDoseUnit } from '@/lib/format/schedule';
import type { ScreenProps } from '@/navigation/params';
import { FormChoice } from '../components/FormChoice';
import { RepeatField } from '../components/RepeatField';
import { SaveOrDelete } from '../components/SaveOrDelete';
import { useEditor } from '../hooks/useEditor';
import { DoseTimesField } from './DoseTimesField';
import { DrugNameField } from './DrugNameField';
import { medicationForm } from './medicationForm';

export function MedicationEditorScreen({ route: { params } }: ScreenProps<'MedicationEditor'>): ReactNode {
  const id = params?.id;
  const held = useLogbook('medication').get('medication', id ?? '');
  const [form] = useState(() => medicationForm(held));
  const { control, formState, handleSubmit } = useSchemaForm(...form);
  const { finish, deleter } = useEditor(formState.isDirty);
  const { field: active } = useController({ control, name: 'active' });
  const onSave = handleSubmit((input) =>
    finish(
      [{ kind: 'medication', id, body: revisedMedication(held, input, momentNow()) }],
      t('health.saved', { title: input.name }),
    ),
  );
  const onDelete = held && deleter('medication', id, t('health.deleted', { title: held.name }));

  return (
    <PageLayout
      title={t(id ? 'medications.edit' : 'medications.add')}
      footer={<SaveOrDelete {...{ onSave, onDelete }} />}
    >
      <DrugNameField control={control} />
      <FormNumber
        control={control}
        name="dose"
        label={t('medications.dose')}
        hint={t('medications.doseHint')}
      />
      <FormChoice
        control={control}
        name="unit"
        label={t('medications.unit')}
        options={DOSE_UNITS.map((value) => ({ value, label: formatDoseUnit(value) }))}
      />
      <DoseTimesField control={control} />
      <RepeatField control={control} name="weekdays" />
      <Panel className="mt-1">
        <SwitchRow
          title={t('medications.active')}
          detail={t('medications.activeHelp')}
          value={active.value}
          onChange={active.onChange}
        />
      </Panel>
      {active.value && <NotificationWarning />}
      {id && (
        <Copy variant="caption" className="px-4 text-center">
          {t('medications.keepsHistory')}
        </Copy>
      )}
    </PageLayout>
  );
}
