import { t } from 'i18next';
import { askToConfirm } from '@/components/confirm';
import { useScheduleChange } from '@/hooks/useSchedule';
import { cancelAppointment } from '@/services/coaching';

type Refusals = Parameters<ReturnType<typeof useScheduleChange>>[1]['refusals'];

/** Asks first, with `message`. Members and coaches differ only in their words. */
export function useCancelAppointment(id: string, message: string, refusals: Refusals): () => Promise<void> {
  const change = useScheduleChange();
  return async () => {
    const confirmed = await askToConfirm({
      title: t('appointments.cancelTitle'),
      message,
      confirmLabel: t('appointments.cancelConfirm'),
      cancelLabel: t('appointments.keep'),
    });
    if (!confirmed) return;
    await change((api) => cancelAppointment(api, id), { done: t('appointments.cancelled'), refusals });
  };
}
