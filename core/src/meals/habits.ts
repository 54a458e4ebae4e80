import type { Meal, MealType } from '../schemas/meal';
import type { Entry } from '../sync/kinds';
import { latestEntries, type Logbook } from '../sync/logbook';
import type { Day } from '../time/day';
import { MINUTE_MS, DAY_MINUTES } from '../time/duration';
import {
  clockOf,
  clockTime,
  dayOf,
  instantOf,
  minuteOfDay,
  type ClockTime,
  type Moment,
} from '../time/moment';

/** About a month of meals. */
const MEALS_READ = 100;
/** A meal before 04:00 is the end of an evening, not the start of a morning. */
const WAKING_MINUTE = 4 * 60;
const NEARBY_MINUTES = 75;
const MEALS_FOR_A_HABIT = 3;
/** Food logged this soon after a meal is more of that meal. */
const SAME_SITTING_MS = 45 * MINUTE_MS;

const COMMON_TIMES: Record<MealType, ClockTime> = {
  breakfast: '08:00',
  lunch: '12:30',
  dinner: '19:00',
  snack: '15:30',
};
const COMMON_HOURS: { type: MealType; from: ClockTime; until: ClockTime }[] = [
  { type: 'breakfast', from: '04:00', until: '11:00' },
  { type: 'lunch', from: '11:00', until: '15:00' },
  { type: 'dinner', from: '17:00', until: '22:00' },
];

/** What habits are read from: the latest meals up to the end of `day`, newest first. */
export const latestMeals = (logbook: Logbook<'meal'>, day: Day): Entry<'meal'>[] =>
  latestEntries(logbook, 'meal', MEALS_READ, day);

const minutesAwake = (time: ClockTime): number =>
  (minuteOfDay(time) - WAKING_MINUTE + DAY_MINUTES) % DAY_MINUTES;

/** The member's median time for a type of meal, to five minutes; a common one until there is a habit. */
export function usualMealTime(history: readonly Meal[], type: MealType): ClockTime {
  const minutes = history
    .filter(({ mealType }) => mealType === type)
    .map(({ eatenAt }) => minutesAwake(clockOf(eatenAt)))
    .sort((first, second) => first - second);
  const median = minutes[minutes.length >> 1];
  if (median === undefined || minutes.length < MEALS_FOR_A_HABIT) return COMMON_TIMES[type];
  return clockTime((Math.round(median / 5) * 5 + WAKING_MINUTE) % DAY_MINUTES);
}

function typeAtHour(history: readonly Meal[], time: ClockTime): MealType {
  const votes = new Map<MealType, number>();
  for (const { mealType, eatenAt } of history) {
    if (Math.abs(minutesAwake(clockOf(eatenAt)) - minutesAwake(time)) > NEARBY_MINUTES) continue;
    votes.set(mealType, (votes.get(mealType) ?? 0) + 1);
  }
  const [habit] = [...votes].filter(([, count]) => count >= MEALS_FOR_A_HABIT).sort((a, b) => b[1] - a[1]);
  return habit?.[0] ?? COMMON_HOURS.find(({ from, until }) => time >= from && time < until)?.type ?? 'snack';
}

/** What the member usually eats at this hour, or a snack once that meal has been had. */
export function guessMealType(history: readonly Meal[], moment: Moment): MealType {
  const type = typeAtHour(history, clockOf(moment));
  const alreadyHad = history.some(
    ({ mealType, eatenAt }) =>
      mealType === type &&
      dayOf(eatenAt) === dayOf(moment) &&
      instantOf(moment) - instantOf(eatenAt) > SAME_SITTING_MS &&
      minutesAwake(clockOf(eatenAt)) < minutesAwake(clockOf(moment)),
  );
  return alreadyHad ? 'snack' : type;
}

/** For filling in a past day. */
export const firstMissingType = (history: readonly Meal[], day: Day): MealType =>
  COMMON_HOURS.find(
    ({ type }) => !history.some(({ mealType, eatenAt }) => mealType === type && dayOf(eatenAt) === day),
  )?.type ?? 'snack';
