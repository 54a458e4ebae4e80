import { byStartDay, endOf } from '@metabolic/core/coaching/booking';
import type { Appointment, Slot } from '@metabolic/core/schemas/coaching';
import { DAY_MS } from '@metabolic/core/time/duration';
import { instantOf } from '@metabolic/core/time/moment';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Copy } from '@/components/Copy';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { EmptyState } from '@/components/EmptyState';
import { FetchState } from '@/components/FetchState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/PillButton';
import { useAppointments, useOpenSlots } from '@/hooks/useSchedule';
import { useOffline } from '@/hooks/useSyncStatus';
import { useNow, useToday, useZone } from '@/hooks/useTime';
import { TabLayout } from '@/layouts/Tab.layout';
import { formatDay } from '@/lib/format/time';
import { BookingLine } from './components/BookingLine';
import { OpenSlotLine } from './components/OpenSlotLine';

export function SlotsScreen(): ReactNode {
  const navigation = useNavigation();
  const [slots, bookings] = [useOpenSlots(), useAppointments()];
  const isOffline = useOffline();
  const [nowMs, today, zone] = [useNow(), useToday(), useZone()];
  const lines: (Slot | Appointment)[] = [
    ...(bookings.data ?? []).filter((each) => endOf(each) > nowMs - DAY_MS),
    ...(slots.data ?? []).filter(({ startAt }) => instantOf(startAt) > nowMs),
  ].sort((first, second) => instantOf(first.startAt) - instantOf(second.startAt));

  return (
    <TabLayout title={t('tabs.Slots')} scroll={false}>
      <FlatList
        tabIndex={0}
        data={[...byStartDay(lines, zone)]}
        keyExtractor={([day]) => day}
        contentContainerClassName="gap-3 p-4"
        renderItem={({ item: [day, ofDay] }) => (
          <Panel>
            <Copy variant="heading">{formatDay(day, today)}</Copy>
            {ofDay.map((line) =>
              'slotId' in line ? (
                <BookingLine key={line.id} booking={line} />
              ) : (
                <OpenSlotLine key={line.id} slot={line} />
              ),
            )}
            <DoubleTapShield key={lines.length} />
          </Panel>
        )}
        ListHeaderComponent={
          <View className="gap-3">
            <PillButton
              icon={Plus}
              label={t('slots.add')}
              disabled={isOffline}
              onPress={() => navigation.navigate('NewSlot')}
            />
            <FetchState
              query={slots.isSuccess && !slots.isPaused ? bookings : slots}
              offline={t('slots.offline')}
            />
          </View>
        }
        ListEmptyComponent={
          slots.data &&
          bookings.data && (
            <EmptyState icon={CalendarDays} title={t('slots.none')} message={t('slots.noneHelp')} />
          )
        }
      />
    </TabLayout>
  );
}
