import { endOf, MAX_DAYS_AHEAD } from '@metabolic/core/coaching/booking';
import { SLOT_MINUTES, type NewSlot } from '@metabolic/core/schemas/coaching';
import { shiftDay } from '@metabolic/core/time/day';
import { momentAt, momentOn } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Segments } from '@/components/fields/Choices';
import { MomentField } from '@/components/fields/TimeFields';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { useScheduleChange } from '@/hooks/useSchedule';
import { useToday, useZone } from '@/hooks/useTime';
import { SheetLayout } from '@/layouts/Sheet.layout';
import { formatSlotStart } from '@/lib/format/appointment';
import type { ScreenProps } from '@/navigation/params';
import { createSlot } from '@/services/coaching';

export function NewSlotSheet({ navigation }: ScreenProps<'NewSlot'>): ReactNode {
  const [today, zone] = [useToday(), useZone()];
  const change = useScheduleChange();
  const [slot, setSlot] = useState<NewSlot>({
    startAt: momentOn(shiftDay(today, 1), '09:00', zone),
    minutes: 30,
  });
  const [problem, setProblem] = useState<string>();

  function edit(part: Partial<NewSlot>): void {
    setProblem(undefined);
    setSlot({ ...slot, ...part });
  }

  async function add(then: () => void): Promise<void> {
    const added = await change((api) => createSlot(api, slot), {
      done: t('slots.added', { when: formatSlotStart(slot, today) }),
      refusals: {
        too_late: t('slots.inPast'),
        overlap: t('slots.overlap'),
        invalid_request: t('slots.tooFar', { days: MAX_DAYS_AHEAD }),
      },
      onProblem: setProblem,
    });
    if (added) then();
  }

  const footer = (
    <ButtonRow>
      <PillButton
        variant="secondary"
        label={t('slots.saveAndNext')}
        className="max-w-full grow"
        onPress={() => add(() => edit({ startAt: momentAt(endOf(slot), zone) }))}
      />
      <PillButton
        label={t('common.save')}
        className="max-w-full grow"
        onPress={() => add(() => navigation.isFocused() && navigation.goBack())}
      />
    </ButtonRow>
  );
  return (
    <SheetLayout title={t('slots.add')} footer={footer}>
      <MomentField value={slot.startAt} onChange={(startAt) => edit({ startAt })} error={problem} />
      <Segments
        label={t('slots.length')}
        options={SLOT_MINUTES.map((minutes) => ({ value: minutes, label: t('time.minutes', { minutes }) }))}
        value={slot.minutes}
        onChange={(minutes) => edit({ minutes })}
      />
    </SheetLayout>
  );
}
