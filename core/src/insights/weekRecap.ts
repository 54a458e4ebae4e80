import { realSensorReadings } from '../glucose/readings';
import { wornMs } from '../glucose/sensorReading';
import { glucoseStatistics, wholePercentages } from '../glucose/statistics';
import { MIN_WEAR_PERCENT, type GlucoseLogbook } from '../glucose/summary';
import { meterAverages, type MeterAverage } from '../glucose/typedReading';
import { totalsOf } from '../nutrition/totals';
import { calorieTargetOn } from '../profile/calorieTarget';
import { MEAL_TYPES, type MealType } from '../schemas/meal';
import type { Logbook } from '../sync/logbook';
import { daysEnding, daysIn, shiftDay, singleDay, weekdayOf, type Day, type DayRange } from '../time/day';
import { DAY_MS } from '../time/duration';
import { dayBounds } from '../time/moment';
import type { Zone } from '../time/zone';
import { meanOf } from '../units/arithmetic';
import { MIN_MEALS, evidenceFrom, riseLevel, type Evidence } from './evidence';
import { mealOutcomes } from './outcomes';

/** Fewer days, or readings, are not a week's picture. */
const MIN_DAYS = 3;
/** Either the logs are partial or the member is eating too little; neither is an achievement. */
export const VERY_LOW_KCAL = 1000;
export const MAIN_MEALS = MEAL_TYPES.filter((type) => type !== 'snack');

/** Weeks run from Monday on every device, whatever its calendar says, so that all show the same recaps. */
export const mondayOf = (day: Day): Day => shiftDay(day, -((weekdayOf(day) + 6) % 7));

export const weekBefore = (monday: Day): DayRange => daysEnding(shiftDay(monday, -1), 7);

export interface HabitWeek {
  rule: 'habitWeek';
  week: DayRange;
  mealDays: number;
  exerciseDays: number;
  /** Over the days with breakfast, lunch and dinner: a half-logged day would flatter the average. */
  energy?: { days: number; meanKcal: number; meanCarbsG: number; targetKcal: number; isVeryLow: boolean };
}

export function habitWeek(
  logbook: Logbook<'meal' | 'exercise' | 'targetBasis' | 'weight'>,
  week: DayRange,
): HabitWeek | undefined {
  const days = daysIn(week).map((day) => ({ day, meals: logbook.list('meal', singleDay(day)) }));
  const mealDays = days.filter(({ meals }) => meals.length > 0).length;
  if (mealDays < MIN_DAYS) return undefined;
  const whole = days.filter(({ meals }) =>
    MAIN_MEALS.every((type) => meals.some(({ mealType }) => mealType === type)),
  );
  const targets = whole.flatMap(({ day }) => calorieTargetOn(logbook, day)?.kcal ?? []);
  const eaten = whole.map(({ meals }) => totalsOf(meals.flatMap(({ items }) => items)));
  const meanKcal = meanOf(eaten.map(({ kcal }) => kcal));
  return {
    rule: 'habitWeek',
    week,
    mealDays,
    exerciseDays: days.filter(({ day }) => logbook.list('exercise', singleDay(day)).length > 0).length,
    energy:
      targets.length >= MIN_DAYS
        ? {
            days: whole.length,
            meanKcal,
            meanCarbsG: meanOf(eaten.map(({ carbs }) => carbs)),
            targetKcal: meanOf(targets),
            isVeryLow: meanKcal < VERY_LOW_KCAL,
          }
        : undefined,
  };
}

export interface SensorWeek {
  wornDays: number;
  inRangePercent: number;
  belowPercent: number;
  meanMgdl: number;
}

export interface GlucoseWeek {
  rule: 'glucoseWeek';
  week: DayRange;
  sensor?: SensorWeek;
  /** Only where both weeks were worn enough to be compared. */
  sensorBefore?: SensorWeek;
  /** Only where there is no sensor figure. */
  meter: MeterAverage[];
  sharpestMeal?: Evidence & { mealType: MealType };
}

function sensorWeek(logbook: GlucoseLogbook, { from, to }: DayRange, zone: Zone): SensorWeek | undefined {
  const span = { fromMs: dayBounds(from, zone).startMs, toMs: dayBounds(to, zone).endMs - 1 };
  const readings = realSensorReadings(logbook, span);
  const wornDays = wornMs(readings) / DAY_MS;
  const statistics = glucoseStatistics(readings);
  if (!statistics || wornDays < MIN_DAYS) return undefined;
  const { inRange, low, veryLow } = wholePercentages(statistics.percentIn);
  return { wornDays, inRangePercent: inRange, belowPercent: low + veryLow, meanMgdl: statistics.meanMgdl };
}

const isWellWorn = (week?: SensorWeek): boolean => (100 * (week?.wornDays ?? 0)) / 7 >= MIN_WEAR_PERCENT;

function sharpestMealOf(logbook: GlucoseLogbook, week: DayRange, nowMs: number): GlucoseWeek['sharpestMeal'] {
  const outcomes = mealOutcomes(logbook, week, nowMs);
  const { measure } = evidenceFrom(outcomes);
  const [sharpest, next] = MAIN_MEALS.map((mealType) => ({
    ...evidenceFrom(outcomes.filter((each) => each.measure === measure && each.meal.mealType === mealType)),
    mealType,
  }))
    .filter(({ count }) => count >= MIN_MEALS)
    .sort((first, second) => second.meanMgdl - first.meanMgdl);
  return sharpest && next && riseLevel(sharpest.meanMgdl) !== 'gentle' ? sharpest : undefined;
}

export function glucoseWeek(
  logbook: GlucoseLogbook,
  week: DayRange,
  zone: Zone,
  nowMs: number,
): GlucoseWeek | undefined {
  const sensor = sensorWeek(logbook, week, zone);
  const meter = sensor
    ? []
    : meterAverages(logbook.list('typedReading', week)).filter(({ count }) => count >= MIN_DAYS);
  if (!sensor && meter.length === 0) return undefined;
  const before = isWellWorn(sensor) ? sensorWeek(logbook, weekBefore(week.from), zone) : undefined;
  return {
    rule: 'glucoseWeek',
    week,
    sensor,
    sensorBefore: isWellWorn(before) ? before : undefined,
    meter,
    sharpestMeal: sharpestMealOf(logbook, week, nowMs),
  };
}
