import { calorieTargetOn } from '../profile/calorieTarget';
import type { Logbook } from '../sync/logbook';
import { daysEnding, daysIn, singleDay, type Day } from '../time/day';
import { meanOf } from '../units/arithmetic';
import { totalsOn } from './dayTotals';
import { guideAmounts } from './guideAmounts';
import type { NutrientTotals } from './totals';

export interface DayIntake {
  day: Day;
  /** Undefined on a day with no meal logged, which is unknown and not a fast. */
  totals?: NutrientTotals;
  target?: NutrientTotals;
}

export interface WeekIntake {
  days: DayIntake[];
  loggedDays: number;
  /** Both over the logged days alone. */
  average?: NutrientTotals;
  averageTarget?: NutrientTotals;
}

function meanTotals(days: NutrientTotals[]): NutrientTotals | undefined {
  if (days.length === 0) return undefined;
  const mean = (name: keyof NutrientTotals): number => meanOf(days.map((totals) => totals[name]));
  return {
    kcal: mean('kcal'),
    carbs: mean('carbs'),
    protein: mean('protein'),
    fat: mean('fat'),
    fiber: mean('fiber'),
  };
}

/** The seven days that end on `lastDay`. */
export function weekIntake(logbook: Logbook<'meal' | 'targetBasis' | 'weight'>, lastDay: Day): WeekIntake {
  const days = daysIn(daysEnding(lastDay, 7)).map((day): DayIntake => {
    const kcal = calorieTargetOn(logbook, day)?.kcal;
    return {
      day,
      totals: logbook.list('meal', singleDay(day)).length > 0 ? totalsOn(logbook, day) : undefined,
      target: kcal === undefined ? undefined : { kcal, ...guideAmounts(kcal) },
    };
  });
  const logged = days.filter(({ totals }) => totals);
  return {
    days,
    loggedDays: logged.length,
    average: meanTotals(logged.flatMap(({ totals }) => totals ?? [])),
    averageTarget: meanTotals(logged.flatMap(({ target }) => target ?? [])),
  };
}
