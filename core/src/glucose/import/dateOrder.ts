import { utcDay, type Day } from '../../time/day';
import { wallMsOf, type DateOrder, type WrittenTime } from './writtenTime';

export interface DateOrderFinding {
  order: DateOrder;
  /** `rows` is certain. `title` follows the date on which the file was made. A `guess` must be confirmed. */
  basis: 'rows' | 'title' | 'guess';
}

type Timed = readonly { time: WrittenTime }[];

const firstMs = (rows: Timed, order: DateOrder): number =>
  rows.reduce((first, { time }) => Math.min(first, wallMsOf(time, order)), Infinity);

const spanMs = (rows: Timed, order: DateOrder): number =>
  rows.reduce((last, { time }) => Math.max(last, wallMsOf(time, order)), -Infinity) - firstMs(rows, order);

/** The day on which a file would begin if it were read in that order. */
export const firstDayOf = (rows: Timed, order: DateOrder): Day => utcDay(firstMs(rows, order));

/** A spreadsheet in another country converts the dates that it can, swapping day and month, and leaves the rest. */
function isHalfConverted(rows: Timed): boolean {
  const converted = rows.filter(({ time }) => time.yearFirst);
  return converted.length > 0 && converted.every(({ time }) => new Date(time.yearFirstMs).getUTCDate() <= 12);
}

/** Read any other way, `25-03-20` and `25-03-21` lie a year apart. */
function hasShortYearFirst(rows: Timed): boolean {
  if (rows.some(({ time }) => Number.isNaN(time.yearFirstMs))) return false;
  const yearFirstSpanMs = spanMs(rows, 'ymd');
  return !(spanMs(rows, 'dmy') <= yearFirstSpanMs || spanMs(rows, 'mdy') <= yearFirstSpanMs);
}

/** Undefined when no one order can be trusted for all rows. */
export function findDateOrder(rows: Timed, title?: WrittenTime): DateOrderFinding | undefined {
  if (rows.every(({ time }) => time.yearFirst)) return { order: 'ymd', basis: 'rows' };
  if (isHalfConverted(rows)) return undefined;
  if (hasShortYearFirst(rows)) return { order: 'ymd', basis: 'rows' };

  const notDayFirst = rows.some(({ time }) => Number.isNaN(time.dayFirstMs));
  const notMonthFirst = rows.some(({ time }) => Number.isNaN(time.monthFirstMs));
  if (notDayFirst && notMonthFirst) return undefined;
  if (notDayFirst) return { order: 'mdy', basis: 'rows' };
  if (notMonthFirst || rows.every(({ time }) => time.dayFirstMs === time.monthFirstMs)) {
    return { order: 'dmy', basis: 'rows' };
  }

  // A sensor is worn on consecutive days, which the wrong order scatters a month apart.
  const monthFirstSavesMs = spanMs(rows, 'dmy') - spanMs(rows, 'mdy');
  const closest = monthFirstSavesMs > 0 ? 'mdy' : 'dmy';
  if (title && Number.isNaN(title.dayFirstMs + title.monthFirstMs)) {
    const order = Number.isNaN(title.dayFirstMs) ? 'mdy' : 'dmy';
    // A spreadsheet can rewrite the rows' dates and leave the title's, so a title that disagrees settles nothing.
    if (monthFirstSavesMs === 0 || order === closest) return { order, basis: 'title' };
  }
  return { order: closest, basis: 'guess' };
}
