import type { WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import type { Change } from '@metabolic/core/sync/logbook';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { FormNumber, FormText } from '@/components/fields/TextBox';
import { FormMoment, PickerField } from '@/components/fields/TimeFields';
import { useLogbook, useProfile } from '@/hooks/useLogbook';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/navigation/params';
import { FormChoice } from '../components/FormChoice';
import { SaveOrDelete } from '../components/SaveOrDelete';
import { useEditor } from '../hooks/useEditor';
import { LOG_FIELDS, logSchema, type LogField, type LogValues } from './logForms';

interface FieldProps {
  field: LogField;
  control: Control<LogValues, unknown, unknown>;
  autoFocus: boolean;
}

function Field({ field, control, autoFocus }: FieldProps): ReactNode {
  const binding = { control, name: field.name };
  switch (field.type) {
    case 'choice':
      return <FormChoice {...binding} label={field.label} options={field.options} />;
    case 'number':
      return (
        <FormNumber
          {...binding}
          large
          label={field.label}
          unit={field.unit}
          inputMode={field.whole ? 'numeric' : 'decimal'}
          autoFocus={autoFocus}
        />
      );
    case 'note':
      return <FormText {...binding} multiline label={t('wellbeing.stress.note')} />;
    case 'moment':
      return <FormMoment {...binding} />;
    case 'day':
      return (
        <Controller
          {...binding}
          render={({ field: { value, onChange }, fieldState }) => (
            <PickerField
              mode="date"
              label={t('wellbeing.sleep.date')}
              hint={t('wellbeing.sleep.dateHint')}
              error={fieldState.error?.message}
              {...{ value, onChange }}
            />
          )}
        />
      );
  }
}

function EntryForm<K extends WellbeingKind>({ kind, id }: { kind: K; id?: string }): ReactNode {
  const { units } = useProfile();
  const logbook = useLogbook(kind);
  const [fields] = useState(() =>
    LOG_FIELDS[kind](id === undefined ? undefined : logbook.get(kind, id), units),
  );
  const { control, formState, handleSubmit } = useSchemaForm(
    logSchema(kind, fields),
    Object.fromEntries(fields.map(({ name, initial }) => [name, initial])),
  );
  const { finish, deleter } = useEditor(formState.isDirty);
  const log: WellbeingKind = kind;
  const title = t(`wellbeing.${log}.title`);
  // The store checks the body against its kind's schema.
  const onSave = handleSubmit((body) => finish([{ kind, id, body } as Change], t('health.saved', { title })));

  return (
    <SheetLayout
      title={title}
      dirty={formState.isDirty}
      footer={<SaveOrDelete onSave={onSave} onDelete={deleter(kind, id, t('health.deleted', { title }))} />}
    >
      {fields.map((field, index) => (
        <Field key={field.name} field={field} control={control} autoFocus={index === 0 && id === undefined} />
      ))}
    </SheetLayout>
  );
}

export function WellbeingEntrySheet({ route: { params } }: ScreenProps<'WellbeingEntry'>): ReactNode {
  // A notification can point the open sheet at another log.
  return <EntryForm key={`${params.kind} ${params.id}`} {...params} />;
}
