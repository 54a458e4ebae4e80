import { markDose, type DoseMark, type ScheduledDose } from '@metabolic/core/medications/doses';
import { clockOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import Pill from 'lucide-react-native/icons/pill';
import type { Tint } from '@/components/Tag';
import { useSave } from '@/hooks/useSave';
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
  return (dose) => {
    const { medicationId, name, day, time, status, marking } = dose;
    const named = { name, clock: formatClock(time) };
    const mark = (as: DoseMark) => () =>
      save(markDose(dose, as, momentNow()), t(`medications.marked.${as}`, named));
    const takenAt =
      status === 'taken' &&
      marking &&
      t('medications.takenAt', { clock: formatClock(clockOf(marking.actedAt)) });
    const actions = [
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
      key: `dose ${medicationId} ${time}`,
      time,
      icon: Pill,
      title: name,
      detail: [formatDose(dose), takenAt].filter(Boolean).join(' · '),
      done: status === 'taken',
      onPress: () => navigation.navigate('Dose', { medicationId, day, time }),
      ...(status === 'pending' ? { actions } : { status: doseStatus(dose) }),
    };
  };
}
