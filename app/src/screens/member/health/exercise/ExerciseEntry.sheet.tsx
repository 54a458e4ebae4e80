import { exerciseFrom, startOfJustFinished } from '@metabolic/core/exercise/session';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { FormNumber } from '@/components/fields/TextBox';
import { MomentField } from '@/components/fields/TimeFields';
import { useLogbook } from '@/hooks/useLogbook';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useNow, useZone } from '@/hooks/useTime';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatKcal, formatNumber } from '@/lib/format/number';
import { pastMomentInput } from '@/lib/forms/inputs';
import type { ScreenProps } from '@/navigation/params';
import { SaveOrDelete } from '../components/SaveOrDelete';
import { useEditor } from '../hooks/useEditor';
import { ActivityField } from './ActivityField';
import { sessionForm } from './sessionForm';

export function ExerciseEntrySheet(props: ScreenProps<'ExerciseEntry'>): ReactNode {
  // A notification can point the open sheet at another session.
  return <EntryForm key={JSON.stringify(props.route.params)} {...props} />;
}

function EntryForm({ navigation, route: { params } }: ScreenProps<'ExerciseEntry'>): ReactNode {
  const logbook = useLogbook('exercise', 'exercisePlan', 'weight');
  const [held] = useState(() => logbook.get('exercise', params?.id ?? ''));
  const [plan] = useState(() => logbook.get('exercisePlan', params?.planId ?? ''));
  const { shape, defaults } = sessionForm(held ?? plan);
  // Until a start is chosen, the session has just finished.
  const { control, formState, handleSubmit, setFocus } = useSchemaForm(
    z.object({ ...shape, start: pastMomentInput().nullable() }),
    {
      ...defaults,
      start: held?.startedAt ?? null,
    },
  );
  const { finish, deleter } = useEditor(formState.isDirty);
  const start = useController({ control, name: 'start' });
  const typed = useWatch({ control });
  const chosen = shape.activity.safeParse(typed.activity).data;
  const minutes = shape.minutes.safeParse(typed.minutes).data;
  const justFinished = startOfJustFinished(minutes ?? 0, useNow(), useZone());
  const startedAt = start.field.value ?? justFinished;
  const input =
    chosen && minutes ? { ...chosen, minutes, startedAt, planId: plan?.id ?? held?.planId } : undefined;
  const body = input && exerciseFrom(logbook, input, held);

  const title = t('exercise.title');
  const onSave = handleSubmit(
    () => body && finish([{ kind: 'exercise', id: held?.id, body }], t('health.saved', { title })),
  );
  return (
    <SheetLayout
      title={t(held ? 'exercise.edit' : 'exercise.add')}
      dirty={formState.isDirty}
      footer={
        <SaveOrDelete
          onSave={onSave}
          onDelete={deleter('exercise', held?.id, t('health.deleted', { title }))}
        />
      }
    >
      <ActivityField control={control} name="activity" onChosen={() => setFocus('minutes')} />
      <View className="flex-row flex-wrap gap-3">
        <FormNumber
          control={control}
          name="minutes"
          large
          inputMode="numeric"
          label={t('exercise.minutes')}
          className="grow basis-[7rem]"
        />
        <View aria-live="polite" className="grow basis-[9rem] items-end gap-1.5 px-1">
          <Copy variant="label" tone="muted">
            {chosen ? t('exercise.burnedAt', { met: formatNumber(chosen.met, 1) }) : t('exercise.burned')}
          </Copy>
          <Copy variant="figure" tone={body ? 'plain' : 'muted'} className="py-3.5">
            {formatKcal(body?.kcal ?? 0)}
          </Copy>
        </View>
      </View>
      {input && !body && (
        <Banner
          tone="alert"
          text={t('exercise.needsWeight')}
          action={{
            label: t('wellbeing.weight.add'),
            onPress: () => navigation.navigate('WellbeingEntry', { kind: 'weight' }),
          }}
        />
      )}
      <MomentField
        timeLabel={t('exercise.started')}
        value={startedAt}
        onChange={start.field.onChange}
        error={start.fieldState.error?.message}
      />
    </SheetLayout>
  );
}
