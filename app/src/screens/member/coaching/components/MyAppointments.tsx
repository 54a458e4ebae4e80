import { CANCEL_NOTICE_HOURS, endOf, isStanding, memberMayCancel } from '@metabolic/core/coaching/booking';
import type { Appointment } from '@metabolic/core/schemas/coaching';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppointmentTag } from '@/components/coaching/AppointmentTag';
import { useCancelAppointment } from '@/components/coaching/useCancelAppointment';
import { Copy } from '@/components/Copy';
import { FetchState } from '@/components/FetchState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useAppointments } from '@/hooks/useSchedule';
import { useOffline } from '@/hooks/useSyncStatus';
import { useNow, useToday } from '@/hooks/useTime';
import { formatSlotStart } from '@/lib/format/appointment';
import { formatMinutes } from '@/lib/format/time';

const PAST_SHOWN = 3;

function AppointmentLine({ appointment }: { appointment: Appointment }): ReactNode {
  const isOffline = useOffline();
  const nowMs = useNow();
  const when = formatSlotStart(appointment, useToday());
  const stands = isStanding(appointment, nowMs);
  const mayCancel = stands && memberMayCancel(appointment, nowMs);
  const tooLate = t('appointments.tooLateToCancel', { hours: CANCEL_NOTICE_HOURS });
  const cancel = useCancelAppointment(appointment.id, t('appointments.cancelMessage', { when }), {
    too_late: tooLate,
  });

  return (
    <View
      testID="appointment"
      className="flex-row flex-wrap items-center gap-x-3 gap-y-1 border-border border-t pt-3"
    >
      <View className="max-w-full grow gap-1">
        <Copy variant="strong" tone={stands ? 'plain' : 'muted'}>
          {when}
        </Copy>
        <View className="flex-row flex-wrap items-center gap-2">
          <AppointmentTag appointment={appointment} />
          <Copy variant="caption">{formatMinutes(appointment.minutes)}</Copy>
        </View>
      </View>
      {mayCancel && (
        <PillButton
          variant="dangerLink"
          label={t('common.cancel')}
          aria-label={t('appointments.cancelAt', { when })}
          className="-mx-3"
          disabled={isOffline}
          onPress={cancel}
        />
      )}
      {stands && !mayCancel && (
        <Copy variant="caption" className="basis-full">
          {tooLate}
        </Copy>
      )}
    </View>
  );
}

export function MyAppointments(): ReactNode {
  const navigation = useNavigation();
  const query = useAppointments();
  const isOffline = useOffline();
  const nowMs = useNow();
  const all = query.data ?? [];
  const coming = all.filter((each) => endOf(each) > nowMs);
  const past = all
    .filter((each) => endOf(each) <= nowMs)
    .slice(-PAST_SHOWN)
    .reverse();
  // One that the member cancelled is no news to them, so it goes below those that are.
  const isOwnDoing = ({ cancelledBy }: Appointment): boolean => cancelledBy === 'member';
  const shown = [...coming.filter((each) => !isOwnDoing(each)), ...coming.filter(isOwnDoing), ...past];

  return (
    <Panel>
      <Copy variant="heading">{t('appointments.title')}</Copy>
      {query.data?.length === 0 && (
        <Copy tone="muted" className="-mt-2 text-sm">
          {t('appointments.none')}
        </Copy>
      )}
      {shown.map((appointment) => (
        <AppointmentLine key={appointment.id} appointment={appointment} />
      ))}
      {!isOffline && <FetchState query={query} offline={t('booking.offline')} />}
      <PillButton
        label={t('booking.title')}
        disabled={isOffline}
        onPress={() => navigation.navigate('Booking')}
      />
      {isOffline && (
        <Copy variant="caption" className="text-center">
          {t('booking.offline')}
        </Copy>
      )}
    </Panel>
  );
}
