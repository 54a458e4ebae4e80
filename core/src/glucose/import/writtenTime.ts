import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../time/duration';

export type DateOrder = 'ymd' | 'dmy' | 'mdy';

/** A time as a file writes it. Wall times are written as if they were UTC. */
export interface WrittenTime {
  /** The wall time if the day comes before the month, or NaN if there is no such date. */
  dayFirstMs: number;
  /** Likewise with the month first. The two are equal when the date can be read only one way. */
  monthFirstMs: number;
  /** Likewise with the year first, which `25-03-20` allows too. */
  yearFirstMs: number;
  /** The date can only be read year first. */
  yearFirst: boolean;
  /** Minutes east of UTC, where the file says. */
  offset?: number;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const HALF_DAY = String.raw`[ap]\.? ?m\.?|[fe]m|vorm\.?|nachm\.?|午前|午後|上午|下午|오전|오후`;
const AFTERNOON = /^(p|em|nachm|午後|下午|오후)/i;
const DATE_AND_TIME = new RegExp(
  String.raw`^(\d{1,4}|[a-z]{3,9})[-/. ]{1,2}(\d{1,2}|[a-z]{3,9})[-/., ]{1,2}(\d{1,4})\.?(?:t|,? )` +
    String.raw`(?:(${HALF_DAY}) ?)?(\d{1,2})[:.h](\d\d)(?:[:.](\d\d)(?:[.,]\d{1,9})?)? ?(${HALF_DAY})? ?` +
    String.raw`(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$`,
  'i',
);
const MAX_TIME_LENGTH = 60;

// A spreadsheet counts days from 30 December 1899, and writes that count when a cell loses its date format.
const SPREADSHEET_SERIAL = /^[3-6]\d{4}([.,]\d+)?$/;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** No continuous monitor is older; an earlier date is a device whose clock was never set. */
export const EARLIEST_READING_MS = Date.UTC(1999, 0, 1);

function midnightMs(year: number, month: number, day: number): number {
  if (!(month >= 1 && month <= 12 && day >= 1)) return NaN;
  const fullYear = year < 100 ? 2000 + year : year;
  const ms = Date.UTC(fullYear, month - 1, day);
  return ms >= EARLIEST_READING_MS && (day <= 28 || ms < Date.UTC(fullYear, month, 1)) ? ms : NaN;
}

const isName = (part: string): boolean => part > '9999';
const monthOf = (part: string): number =>
  isName(part) ? MONTHS.indexOf(part.slice(0, 3).toLowerCase()) + 1 : Number(part);

export const exactTime = (wallMs: number, offset?: number): WrittenTime => ({
  dayFirstMs: wallMs,
  monthFirstMs: wallMs,
  yearFirstMs: wallMs,
  yearFirst: true,
  offset,
});

export function readWrittenTime(cell: string): WrittenTime | undefined {
  if (cell.length > MAX_TIME_LENGTH) return undefined;
  const match = DATE_AND_TIME.exec(cell) ?? DATE_AND_TIME.exec(cell.replace(/\s+/g, ' '));
  if (!match) {
    if (!SPREADSHEET_SERIAL.test(cell)) return undefined;
    const seconds = Math.round((Number(cell.replace(',', '.')) * DAY_MS) / SECOND_MS);
    return exactTime(SPREADSHEET_EPOCH_MS + seconds * SECOND_MS);
  }

  // Indexed, since destructuring goes through an iterator and this runs once a row.
  const first = match[1] ?? '';
  const second = match[2] ?? '';
  const third = Number(match[3]);
  const halfDay = match[4] ?? match[8];
  const hourOnClock = Number(match[5]);
  const minute = Number(match[6]);
  const seconds = Number(match[7] ?? 0);
  if (hourOnClock > (halfDay ? 12 : 23) || minute > 59 || seconds > 59) return undefined;
  const hour = halfDay ? (hourOnClock % 12) + (AFTERNOON.test(halfDay) ? 12 : 0) : hourOnClock;
  const clockMs = (hour * 60 + minute) * MINUTE_MS + seconds * SECOND_MS;

  const offsetSize = Number(match[11] ?? 0) * 60 + Number(match[12] ?? 0);
  const offset = match[9] || match[10] ? (match[10] === '-' ? -offsetSize : offsetSize) : undefined;

  if (first.length === 4 && !isName(first)) {
    const wallMs = midnightMs(Number(first), monthOf(second), third) + clockMs;
    return Number.isNaN(wallMs) ? undefined : exactTime(wallMs, offset);
  }
  const dayFirstMs = midnightMs(third, monthOf(second), Number(first)) + clockMs;
  const monthFirstMs = midnightMs(third, monthOf(first), Number(second)) + clockMs;
  if (Number.isNaN(dayFirstMs) && Number.isNaN(monthFirstMs)) return undefined;
  const yearFirstMs = third <= 31 ? midnightMs(Number(first), monthOf(second), third) + clockMs : NaN;
  return { dayFirstMs, monthFirstMs, yearFirstMs, yearFirst: false, offset };
}

export const wallMsOf = (time: WrittenTime, order: DateOrder): number =>
  order === 'ymd' ? time.yearFirstMs : order === 'mdy' ? time.monthFirstMs : time.dayFirstMs;
