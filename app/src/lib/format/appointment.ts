import { endOf } from '@metabolic/core/coaching/booking';
import type { SlotTime } from '@metabolic/core/schemas/coaching';
import type { Day } from '@metabolic/core/time/day';
import { clockOf, instantOf, momentAt } from '@metabolic/core/time/moment';
import { deviceZone } from '../clock';
import { formatClock, formatMoment } from './time';

// The server gives times in UTC. Each person reads them on their own device's clock.
export const formatLocalClock = (ms: number): string => formatClock(clockOf(momentAt(ms, deviceZone)));

/** `09:00–09:30`. */
export const formatSlotHours = (slot: SlotTime): string =>
  `${formatLocalClock(instantOf(slot.startAt))}–${formatLocalClock(endOf(slot))}`;

/** `Tomorrow, 09:00`. */
export const formatSlotStart = ({ startAt }: SlotTime, today: Day): string =>
  formatMoment(momentAt(instantOf(startAt), deviceZone), today);
