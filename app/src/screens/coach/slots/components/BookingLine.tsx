import { isStanding } from '@metabolic/core/coaching/booking';
import type { Appointment } from '@metabolic/core/schemas/coaching';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppointmentTag } from '@/components/coaching/AppointmentTag';
import { useCancelAppointment } from '@/components/coaching/useCancelAppointment';
import { PillButton } from '@/components/PillButton';
import { Row } from '@/components/Row';
import { useScheduleChange } from '@/hooks/useSchedule';
import { useOffline } from '@/hooks/useSyncStatus';
import { useNow, useToday } from '@/hooks/useTime';
import { formatSlotHours, formatSlotStart } from '@/lib/format/appointment';
import { confirmAppointment } from '@/services/coaching';

export function BookingLine({ booking }: { booking: Appointment }): ReactNode {
  const navigation = useNavigation();
  const change = useScheduleChange();
  const isOffline = useOffline();
  const stands = isStanding(booking, useNow());
  const about = {
    name: booking.memberName ?? t('inbox.unnamed'),
    when: formatSlotStart(booking, useToday()),
  };
  const refusals = { too_late: t('slots.over'), not_found: t('slots.over') };

  const confirm = (): Promise<boolean> =>
    change((api) => confirmAppointment(api, booking.id), { done: t('slots.confirmed'), refusals });
  const cancel = useCancelAppointment(booking.id, t('slots.cancelMessage', about), refusals);

  return (
    <View testID="booking" className="gap-1 border-border border-t pt-3">
      <Row
        title={formatSlotHours(booking)}
        detail={about.name}
        onPress={() => navigation.navigate('MemberThread', { memberId: booking.memberId })}
      />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow flex-row">
          <AppointmentTag appointment={booking} />
        </View>
        {stands && (
          <View className="max-w-full flex-row flex-wrap gap-1">
            <PillButton
              variant="dangerLink"
              label={t('common.cancel')}
              aria-label={t('slots.cancelFor', about)}
              disabled={isOffline}
              onPress={cancel}
            />
            {booking.status === 'requested' && (
              <PillButton
                label={t('slots.confirm')}
                aria-label={t('slots.confirmFor', about)}
                className="min-h-11"
                disabled={isOffline}
                onPress={confirm}
              />
            )}
          </View>
        )}
      </View>
    </View>
  );
}
