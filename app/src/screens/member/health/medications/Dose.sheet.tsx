import { dosesOn, markDose, type DoseMark, type ScheduledDose } from '@metabolic/core/medications/doses';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { Banner } from '@/components/Banner';
import { Copy } from '@/components/Copy';
import { MomentField } from '@/components/fields/TimeFields';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { Tag } from '@/components/Tag';
import { useLogbook } from '@/hooks/useLogbook';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useNow, useToday, useZone } from '@/hooks/useTime';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { momentNow } from '@/lib/clock';
import { formatDose } from '@/lib/format/schedule';
import { formatMoment } from '@/lib/format/time';
import { pastMomentInput } from '@/lib/forms/inputs';
import type { ScreenProps } from '@/navigation/params';
import { useEditor } from '../hooks/useEditor';
import { doseStatus } from './useDoseLine';

function DoseForm({ dose }: { dose: ScheduledDose }): ReactNode {
  const { name, status, scheduledAt, isEditable, marking } = dose;
  const today = useToday();
  const { control, formState, handleSubmit } = useSchemaForm(z.object({ takenAt: pastMomentInput() }), {
    takenAt: status === 'taken' && marking ? marking.actedAt : momentNow(),
  });
  const { field, fieldState } = useController({ control, name: 'takenAt' });
  const { finish, deleter } = useEditor(formState.isDirty);
  const mark = (as: DoseMark, actedAt?: string): Promise<void> =>
    finish(markDose(dose, as, momentNow(), actedAt), t(`medications.marked.${as}`, { name }));
  const clear = deleter('dose', marking?.id, t('medications.cleared'));

  const footer = isEditable && (
    <ButtonRow>
      <PillButton
        variant="secondary"
        label={t('notifications.skip')}
        className="grow basis-32"
        onPress={() => mark('skipped')}
      />
      <PillButton
        label={t('notifications.taken')}
        className="grow basis-32"
        onPress={handleSubmit(({ takenAt }) => mark('taken', takenAt))}
      />
    </ButtonRow>
  );
  return (
    <SheetLayout title={name} dirty={formState.isDirty} footer={footer}>
      <View className="-mt-2 flex-row flex-wrap items-center gap-2 px-1">
        <Tag {...doseStatus(dose)} />
        <Copy
          tone="muted"
          className="shrink"
        >{`${formatDose(dose)} · ${formatMoment(scheduledAt, today)}`}</Copy>
      </View>
      {isEditable ? (
        <MomentField
          timeLabel={t('medications.takenTime')}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      ) : (
        <Banner text={t('medications.locked')} />
      )}
      {isEditable && status === 'missed' && <Banner text={t('medications.missedHelp')} />}
      {isEditable && clear && <PillButton variant="link" label={t('medications.clear')} onPress={clear} />}
    </SheetLayout>
  );
}

export function DoseSheet({ route: { params } }: ScreenProps<'Dose'>): ReactNode {
  const dose = dosesOn(useLogbook('medication', 'dose'), params.day, useNow(), useZone()).find(
    ({ medicationId, time }) => medicationId === params.medicationId && time === params.time,
  );
  return dose ? (
    <DoseForm dose={dose} />
  ) : (
    <SheetLayout title={t('medications.one')}>
      <Banner text={t('medications.gone')} />
    </SheetLayout>
  );
}
