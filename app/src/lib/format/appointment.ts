import { endOf } from '@metabolic/core/coaching/booking';
import type { SlotTime } from '@metabolic/core/schemas/coaching';
import type { Day } from '@metabolic/core/time/day';
import { instantOf, momentAt } from '@metabolic/core/time/moment';
import { deviceZone } from '../clock';
import { formatLocalClock, formatMoment } from './time';

// The server gives times in UTC. Each person reads them on their own device's clock.

/** `09:00–09:30`. */
export const formatSlotHours = (slot: SlotTime): string =>
  `${formatLocalClock(instantOf(slot.startAt))}–${formatLocalClock(endOf(slot))}`;

/** `Tomorrow, 09:00`. */
export const formatSlotStart = ({ startAt }: SlotTime, today: Day): string =>
  formatMoment(momentAt(instantOf(startAt), deviceZone), today);
