import { statusAt } from '@metabolic/core/coaching/booking';
import type { Appointment } from '@metabolic/core/schemas/coaching';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { useWorkspace } from '@/contexts/Workspace.context';
import { useNow } from '@/hooks/useTime';
import { Tag } from '../Tag';

const TONES = { requested: 'caution', confirmed: 'good', done: 'muted' } as const;

export function AppointmentTag({ appointment }: { appointment: Appointment }): ReactNode {
  const { role } = useWorkspace().account;
  const status = statusAt(appointment, useNow());
  if (status !== 'cancelled') return <Tag label={t(`appointments.status.${status}`)} tone={TONES[status]} />;

  const { cancelledBy } = appointment;
  if (cancelledBy === role) return <Tag label={t('appointments.status.cancelled')} />;
  return (
    <Tag
      label={t(`appointments.cancelledBy.${cancelledBy ?? 'nobody'}`)}
      tone={cancelledBy ? 'alert' : 'muted'}
    />
  );
}
