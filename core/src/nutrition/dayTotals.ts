import type { Logbook } from '../sync/logbook';
import { singleDay, type Day } from '../time/day';
import { totalsOf, type NutrientTotals } from './totals';

export const totalsOn = (logbook: Logbook<'meal'>, day: Day): NutrientTotals =>
  totalsOf(logbook.list('meal', singleDay(day)).flatMap(({ items }) => items));
