import type { WellbeingKind } from '@metabolic/core/schemas/wellbeing';
import type { Change } from '@metabolic/core/sync/logbook';
import { t } from 'i18next';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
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
  const { control, formState, handleSubmit, trigger } = useSchemaForm(
    logSchema(kind, fields),
    Object.fromEntries(fields.map(({ name, initial }) => [name, initial])),
  );
  const { finish, deleter } = useEditor(formState.isDirty);
  // A rule can span two fields, so after a refused save each change checks them all.
  const values = useWatch({ control });
  const { isSubmitted } = formState;
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [values, isSubmitted, trigger]);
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
      <View className="flex-row flex-wrap gap-x-3 gap-y-4">
        {fields.map((field, index) => (
          <View key={field.name} className={field.type === 'number' ? 'shrink grow basis-[8rem]' : 'w-full'}>
            <Field field={field} control={control} autoFocus={index === 0 && id === undefined} />
          </View>
        ))}
      </View>
    </SheetLayout>
  );
}

export function WellbeingEntrySheet({ route: { params } }: ScreenProps<'WellbeingEntry'>): ReactNode {
  // A notification can point the open sheet at another log.
  return <EntryForm key={`${params.kind} ${params.id}`} {...params} />;
}
