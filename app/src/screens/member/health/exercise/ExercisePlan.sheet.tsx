import { EVERY_WEEKDAY } from '@metabolic/core/schedule/plans';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { FormNumber } from '@/components/fields/TextBox';
import { PickerField } from '@/components/fields/TimeFields';
import { useLogbook } from '@/hooks/useLogbook';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { SheetLayout } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/navigation/params';
import { RepeatField, repeatInput } from '../components/RepeatField';
import { SaveOrDelete } from '../components/SaveOrDelete';
import { useEditor } from '../hooks/useEditor';
import { ActivityField } from './ActivityField';
import { sessionForm } from './sessionForm';

const FIRST_TIME = '18:00';

export function ExercisePlanSheet({ route: { params } }: ScreenProps<'ExercisePlan'>): ReactNode {
  const logbook = useLogbook('exercisePlan');
  const [held] = useState(() => logbook.get('exercisePlan', params?.id ?? ''));
  const { shape, defaults } = sessionForm(held);
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    z.object({ ...shape, time: z.string(), weekdays: repeatInput() }),
    {
      ...defaults,
      time: held?.time ?? FIRST_TIME,
      weekdays: held?.repeat === 'weekly' ? held.weekdays : null,
    },
  );
  const { finish, deleter } = useEditor(formState.isDirty);
  const { field: time } = useController({ control, name: 'time' });
  const onSave = handleSubmit(({ activity, weekdays, ...rest }) => {
    const repeat = weekdays ? 'weekly' : 'daily';
    const body = { ...activity, ...rest, repeat, weekdays: weekdays ?? EVERY_WEEKDAY } as const;
    return finish([{ kind: 'exercisePlan', id: held?.id, body }], t('exercise.planSaved'));
  });

  return (
    <SheetLayout
      title={t(held ? 'exercise.editPlan' : 'exercise.addPlan')}
      dirty={formState.isDirty}
      footer={
        <SaveOrDelete
          onSave={onSave}
          onDelete={deleter('exercisePlan', held?.id, t('exercise.planDeleted'))}
        />
      }
    >
      <ActivityField control={control} name="activity" onChosen={() => setFocus('minutes')} />
      <View className="flex-row flex-wrap gap-3">
        <FormNumber
          control={control}
          name="minutes"
          inputMode="numeric"
          label={t('exercise.minutes')}
          className="grow basis-[8rem]"
        />
        <PickerField
          mode="time"
          label={t('fields.time')}
          className="grow basis-[8rem]"
          value={time.value}
          onChange={time.onChange}
        />
      </View>
      <RepeatField control={control} name="weekdays" />
    </SheetLayout>
  );
}
