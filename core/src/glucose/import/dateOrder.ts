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

/** Undefined when some rows can only be day-first and others only month-first. */
export function findDateOrder(rows: Timed, title?: WrittenTime): DateOrderFinding | undefined {
  if (rows.every(({ time }) => time.yearFirst)) return { order: 'ymd', basis: 'rows' };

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
