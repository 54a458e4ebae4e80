import { markDose, type DoseMark, type ScheduledDose } from '@metabolic/core/medications/doses';
import { HOUR_MS } from '@metabolic/core/time/duration';
import { clockOf, instantOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Pill from 'lucide-react-native/icons/pill';
import type { Tint } from '@/components/Tag';
import { useSave } from '@/hooks/useSave';
import { useMinute, useToday } from '@/hooks/useTime';
import { momentNow } from '@/lib/clock';
import { formatDose } from '@/lib/format/schedule';
import { formatClock } from '@/lib/format/time';
import type { ScheduleLine } from '../../today/components/ScheduleRow';

const TONES = { pending: 'accent', taken: 'good', skipped: 'muted', missed: 'caution' } as const;

export const doseStatus = ({ status }: ScheduledDose): { label: string; tone: Tint } => ({
  label: t(`medications.status.${status}`),
  tone: TONES[status],
});

/** Turns a dose into a line of a day's schedule. */
export function useDoseLine(): (dose: ScheduledDose) => ScheduleLine {
  const navigation = useNavigation();
  const save = useSave();
  const nowMs = useMinute();
  const today = useToday();
  return (dose) => {
    const { medicationId, name, day, time, status, marking } = dose;
    const named = { name, clock: formatClock(time) };
    const mark = (as: DoseMark) => () =>
      save(markDose(dose, as, momentNow()), t(`medications.marked.${as}`, named));
    const takenAt =
      status === 'taken' &&
      marking &&
      t('medications.takenAt', { clock: formatClock(clockOf(marking.actedAt)) });
    const open = (): void => navigation.navigate('Dose', { medicationId, day, time });
    // A later dose is marked in its sheet, so that a stray tap cannot take tonight's in place of this morning's.
    const actions =
      instantOf(dose.scheduledAt) - nowMs > HOUR_MS
        ? [{ label: t('medications.mark'), spoken: t('medications.markSpoken', named), onPress: open }]
        : [
            {
              label: t('notifications.taken'),
              spoken: t('medications.takenSpoken', named),
              onPress: mark('taken'),
            },
            {
              label: t('notifications.skip'),
              spoken: t('medications.skipSpoken', named),
              onPress: mark('skipped'),
            },
          ];
    return {
      key: `dose ${medicationId} ${day} ${time}`,
      time,
      isYesterdays: day < today,
      icon: Pill,
      title: name,
      detail: [formatDose(dose), takenAt].filter(Boolean).join(' · '),
      done: status === 'taken',
      status: status === 'missed' || status === 'skipped' ? doseStatus(dose) : undefined,
      onPress: open,
      actions: status === 'pending' ? actions : undefined,
    };
  };
}
