import { CANCEL_NOTICE_HOURS, memberMayCancel } from '@metabolic/core/coaching/booking';
import type { Slot } from '@metabolic/core/schemas/coaching';
import { instantOf } from '@metabolic/core/time/moment';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/Banner';
import { askToConfirm } from '@/components/confirm';
import { EmptyState } from '@/components/EmptyState';
import { FetchState } from '@/components/FetchState';
import { PillButton } from '@/components/PillButton';
import { useOpenSlots, useScheduleChange } from '@/hooks/useSchedule';
import { useOffline } from '@/hooks/useSyncStatus';
import { useNow, useToday } from '@/hooks/useTime';
import { PageLayout } from '@/layouts/Page.layout';
import { formatSlotStart } from '@/lib/format/appointment';
import type { ScreenProps } from '@/navigation/params';
import { bookSlot } from '@/services/coaching';
import { SlotPicker } from './components/SlotPicker';

export function BookingScreen({ navigation }: ScreenProps<'Booking'>): ReactNode {
  const query = useOpenSlots();
  const change = useScheduleChange();
  const isOffline = useOffline();
  const nowMs = useNow();
  const today = useToday();
  const [problem, setProblem] = useState<string>();
  const slots = query.data?.filter(({ startAt }) => instantOf(startAt) > nowMs);

  async function book(slot: Slot): Promise<void> {
    const when = formatSlotStart(slot, today);
    const message = t('booking.soonMessage', { when, hours: CANCEL_NOTICE_HOURS });
    const question = {
      title: t('booking.soonTitle'),
      message,
      confirmLabel: t('booking.book'),
      cancelLabel: t('common.back'),
    };
    // A stray tap can be undone, except this close to the start.
    if (!memberMayCancel(slot, Date.now()) && !(await askToConfirm(question))) return;
    const gone = t('booking.gone');
    const booked = await change((api) => bookSlot(api, slot.id), {
      done: t('booking.requested', { when }),
      refusals: {
        slot_taken: t('booking.taken'),
        overlap: t('booking.overlap'),
        not_found: gone,
        too_late: gone,
      },
      onProblem: setProblem,
    });
    if (booked && navigation.isFocused()) navigation.goBack();
  }

  return (
    <PageLayout
      title={t('booking.title')}
      footer={problem && <Banner tone="alert" icon={CircleAlert} text={problem} />}
    >
      {isOffline ? (
        <Banner icon={CloudOff} text={t('booking.offline')} />
      ) : (
        <FetchState query={query} offline={t('booking.offline')} />
      )}
      {slots && slots.length > 0 && <SlotPicker slots={slots} disabled={isOffline} onBook={book} />}
      {slots?.length === 0 && (
        <EmptyState icon={CalendarDays} title={t('booking.none')} message={t('booking.noneHelp')}>
          <PillButton
            variant="secondary"
            label={t('booking.askForTime')}
            onPress={() => navigation.replace('Messages')}
          />
        </EmptyState>
      )}
    </PageLayout>
  );
}
