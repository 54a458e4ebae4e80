import { byStartDay } from '@metabolic/core/coaching/booking';
import type { Slot } from '@metabolic/core/schemas/coaching';
import type { Day } from '@metabolic/core/time/day';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Copy } from '@/components/Copy';
import { ChoiceChip } from '@/components/fields/Choices';
import { MonthCalendar } from '@/components/MonthCalendar';
import { Panel } from '@/components/Panel';
import { useToday, useZone } from '@/hooks/useTime';
import { formatSlotHours } from '@/lib/format/appointment';
import { formatDay } from '@/lib/format/time';

interface SlotPickerProps {
  /** Soonest first, and at least one. */
  slots: Slot[];
  disabled: boolean;
  onBook: (slot: Slot) => Promise<void>;
}

/** A calendar of the days that have open slots, and the chosen day's times. */
export function SlotPicker({ slots, disabled, onBook }: SlotPickerProps): ReactNode {
  const today = useToday();
  const days = byStartDay(slots, useZone());
  const [firstDay = today] = days.keys();
  // The day stays as it is when its last slot goes, so that no other time slips under the member's thumb.
  const [day, setDay] = useState<Day>(firstDay);
  const [bookingId, setBookingId] = useState<string>();
  // Two coaches can offer the same time, and the member has no way to tell them apart.
  const choices = new Map(days.get(day)?.map((slot) => [`${slot.startAt} ${slot.minutes}`, slot]));
  const hasSlots = (each: Day): boolean => days.has(each);

  async function book(slot: Slot): Promise<void> {
    setBookingId(slot.id);
    await onBook(slot).finally(() => setBookingId(undefined));
  }

  return (
    <>
      <Panel className="px-2">
        <MonthCalendar selected={day} onSelect={setDay} canSelect={hasSlots} isMarked={hasSlots} />
      </Panel>
      <Panel>
        <View>
          <Copy variant="heading">{formatDay(day, today)}</Copy>
          <Copy variant="caption">{t(hasSlots(day) ? 'booking.help' : 'booking.noneThatDay')}</Copy>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {[...choices.values()].map((slot) => (
            <ChoiceChip
              key={slot.id}
              label={formatSlotHours(slot)}
              aria-label={t('booking.bookAt', { hours: formatSlotHours(slot) })}
              className="min-w-[31%] px-2"
              selected={slot.id === bookingId}
              disabled={disabled || bookingId !== undefined}
              onPress={() => book(slot)}
            />
          ))}
        </View>
      </Panel>
    </>
  );
}
