import { realSensorReadings } from '../glucose/readings';
import { usualMealTime } from '../meals/habits';
import { loadLevel } from '../nutrition/levels';
import { knownLoad } from '../nutrition/totals';
import type { FoodPortion, Meal, MealType } from '../schemas/meal';
import type { Profile } from '../schemas/profile';
import type { Logbook } from '../sync/logbook';
import { daysBetween, daysEnding, shiftDay, singleDay, weekdayOf, type Day } from '../time/day';
import { DAY_MS, HOUR_MS } from '../time/duration';
import { clockOf, dayOf, instantOf, momentAt, momentOn, type Moment } from '../time/moment';
import { MIN_MEALS, riseLevel, yourFoods, type Evidence } from './evidence';
import { FEED_KINDS, latestInsight, type Setting } from './feed';
import { openMeterCheck, type MeterCheck } from './meterCheck';
import { mainFoodsOf, mealOutcomes } from './outcomes';
import { swapIdea, type SwapIdea } from './swaps';
import { unexplainedRise } from './unexplainedRise';
import { MAIN_MEALS, mondayOf } from './weekRecap';

export const STEP_KINDS = [...FEED_KINDS, 'mealPlan', 'dismissedStep'] as const;
export type StepLogbook = Logbook<(typeof STEP_KINDS)[number]>;

const HABIT_DAYS = 14;
const MIN_HABIT_DAYS = 3;
const USUAL_MEAL = { lateAfterMs: HOUR_MS, askedForMs: 4 * HOUR_MS, earlyByMs: 1.5 * HOUR_MS };
const WEIGH_IN_DAYS = 7;
const PAIR_REST_DAYS = 3;
const SWAP_REST_DAYS = 7;
/** The subject of a step that is offered once. */
const ONCE = 'once';

/** `subject` tells one occasion of a rule from the next, so that dismissing one leaves the others. */
export type Step = { subject: string } & (
  | ({ rule: 'meterCheck' } & MeterCheck)
  | { rule: 'unexplainedRise'; at: Moment; riseMgdl: number }
  | { rule: 'firstReading'; measuresWith: NonNullable<Profile['measuresWith']> }
  | { rule: 'firstMeal' }
  | { rule: 'usualMeal'; mealType: MealType; usualAt: Moment }
  | { rule: 'weighIn'; lastDay: Day }
  | { rule: 'noWeight' }
  | { rule: 'meterPair' }
  | { rule: 'trySwap'; swap: SwapIdea; meals: number; evidence?: Evidence }
);

export interface StepContext extends Setting {
  logbook: StepLogbook;
  profile: Profile;
  today: Day;
}

type StepRule = (context: StepContext) => Step | undefined;

const watchesGlucose = ({ goal }: Profile): boolean => goal !== 'weight';

/** By what the member does, as well as by what they said at the start. */
function usesMeter({ logbook, profile, today, nowMs }: StepContext): boolean {
  const typesReadings = logbook.list('typedReading', daysEnding(today, HABIT_DAYS)).length > 0;
  if (!typesReadings && !(watchesGlucose(profile) && profile.measuresWith === 'meter')) return false;
  return realSensorReadings(logbook, { fromMs: nowMs - DAY_MS, toMs: nowMs }).length === 0;
}

/** Strips cost money and fingers hurt: unless the member began a pair, a check is suggested sparingly. */
const meterCheck: StepRule = (context) => {
  const { logbook, profile, today, nowMs, zone } = context;
  const check = openMeterCheck(logbook, nowMs);
  if (!check || !usesMeter(context)) return undefined;
  if (check.beforeMgdl === undefined) {
    const [firstMeal = check.meal] = logbook.list('meal', singleDay(today));
    const checkedToday = logbook
      .list('typedReading', singleDay(today))
      .some(({ at }) => instantOf(at) > instantOf(firstMeal.eatenAt));
    const isDueAtNight = clockOf(momentAt(check.dueMs, zone)) < '06:00';
    const hasRecentPair = mealOutcomes(logbook, daysEnding(today, PAIR_REST_DAYS), nowMs).length > 0;
    const isWorthAStrip = check.meal.mealType !== 'snack' && !checkedToday && !hasRecentPair && !isDueAtNight;
    if (!watchesGlucose(profile) || !isWorthAStrip) return undefined;
  }
  return { rule: 'meterCheck', subject: check.meal.id, ...check };
};

const rise: StepRule = ({ logbook, nowMs, zone }) => {
  const climb = unexplainedRise(logbook, nowMs, zone);
  if (!climb) return undefined;
  const { from, to } = climb;
  const at = momentAt(from.atMs, zone);
  return { rule: 'unexplainedRise', subject: String(from.atMs), at, riseMgdl: to.mgdl - from.mgdl };
};

const firstReading: StepRule = ({ logbook, profile }) => {
  const { measuresWith = 'notYet' } = profile;
  const origins = logbook.list('glucoseOrigin');
  // Someone with nothing to measure with has taken this step by trying the sample.
  const hasSource = origins.some(({ type }) => type !== 'sample' || measuresWith === 'notYet');
  if (!watchesGlucose(profile) || hasSource || logbook.days('typedReading').length > 0) return undefined;
  return { rule: 'firstReading', subject: ONCE, measuresWith };
};

const firstMeal: StepRule = ({ logbook }) =>
  logbook.days('meal').length === 0 ? { rule: 'firstMeal', subject: ONCE } : undefined;

const countDays = (meals: Meal[]): number => new Set(meals.map(({ eatenAt }) => dayOf(eatenAt))).size;

const usualMeal: StepRule = ({ logbook, today, nowMs, zone }) => {
  const past = logbook.list('meal', daysEnding(shiftDay(today, -1), HABIT_DAYS));
  const todays = logbook.list('meal', singleDay(today));
  // A planned meal is already on Home, with its own button.
  const planned = logbook.list('mealPlan').filter(({ weekdays }) => weekdays.includes(weekdayOf(today)));

  for (const mealType of [...MAIN_MEALS].reverse()) {
    if ([...todays, ...planned].some((meal) => meal.mealType === mealType)) continue;
    const ofType = past.filter((meal) => meal.mealType === mealType);
    if (countDays(ofType) < Math.max(MIN_HABIT_DAYS, (2 * countDays(past)) / 3)) continue;
    const usualAt = momentOn(today, usualMealTime(ofType, mealType), zone);
    const usualMs = instantOf(usualAt);
    const isLate = nowMs - usualMs >= USUAL_MEAL.lateAfterMs && nowMs - usualMs <= USUAL_MEAL.askedForMs;
    const hasEaten = todays.some(({ eatenAt }) => instantOf(eatenAt) >= usualMs - USUAL_MEAL.earlyByMs);
    if (isLate && !hasEaten) return { rule: 'usualMeal', subject: `${today}/${mealType}`, mealType, usualAt };
  }
  return undefined;
};

const weighIn: StepRule = ({ logbook, profile, today }) => {
  const lastDay = logbook.days('weight').at(-1);
  if (!lastDay) return { rule: 'noWeight', subject: mondayOf(today) };
  if (profile.goal === 'glucose' || daysBetween(lastDay, today) < WEIGH_IN_DAYS) return undefined;
  return { rule: 'weighIn', subject: mondayOf(today), lastDay };
};

const meterPair: StepRule = (context) => {
  const { logbook, profile, today, nowMs } = context;
  if (!watchesGlucose(profile) || !usesMeter(context)) return undefined;
  const justChecked = logbook
    .list('typedReading', singleDay(today))
    .some(({ at }) => nowMs - instantOf(at) < HOUR_MS);
  if (justChecked || mealOutcomes(logbook, daysEnding(today, 7), nowMs).length > 0) return undefined;
  return { rule: 'meterPair', subject: mondayOf(today) };
};

/** For the regular food that brings the most glycemic load, unless the member's own readings clear it. */
const trySwap: StepRule = (context) => {
  const { logbook, profile, today, nowMs, catalogue } = context;
  const hadOne = logbook
    .list('dismissedStep', daysEnding(today, SWAP_REST_DAYS))
    .some(({ rule }) => rule === 'trySwap');
  if (!watchesGlucose(profile) || hadOne) return undefined;
  const eaten = new Map<string, { portion: FoodPortion; meals: number; load: number }>();
  for (const portion of logbook.list('meal', daysEnding(today, HABIT_DAYS)).flatMap(mainFoodsOf)) {
    const { meals = 0, load = 0 } = eaten.get(portion.food.id) ?? {};
    const added = knownLoad(portion.food, portion.grams);
    eaten.set(portion.food.id, { portion, meals: meals + 1, load: load + added });
  }
  const foods = [...eaten.values()].sort((first, second) => second.load - first.load);
  const regulars = foods.filter(({ meals, load }) => meals >= MIN_MEALS && loadLevel(load / meals) !== 'low');
  if (regulars.length === 0) return undefined;

  const news = latestInsight(logbook, context);
  // Home's insight card is already offering a swap.
  if (news?.rule === 'sharpMeal' && news.swap) return undefined;

  const known = yourFoods(logbook, today, nowMs).foods;
  for (const { portion, meals } of regulars) {
    const evidence = known.find((each) => each.portion.food.id === portion.food.id);
    if (evidence && riseLevel(evidence.meanMgdl) === 'gentle') continue;
    const swap = swapIdea(portion, catalogue, known);
    if (!swap || eaten.has(swap.to.id)) continue;
    return { rule: 'trySwap', subject: portion.food.id, swap, meals, evidence };
  }
  return undefined;
};

/** What will not keep comes first. */
export const STEP_RULES = [meterCheck, rise, firstReading, firstMeal, usualMeal, weighIn, meterPair, trySwap];
