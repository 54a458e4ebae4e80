import { bandOf } from '../glucose/bands';
import { highestLoadFirst, totalsOf } from '../nutrition/totals';
import type { Food, FoodSnapshot } from '../schemas/food';
import { DAY_MS } from '../time/duration';
import { EVIDENCE_DAYS, MIN_MEALS, evidenceByFood, evidenceFrom, riseLevel, type Evidence } from './evidence';
import { isLowCarb, type MealOutcome } from './outcomes';
import { DRINK_CATEGORIES, standsInFor, swapIdea, type SwapIdea } from './swaps';

/** Glucose without diabetes mostly stays under this after a meal, so a lower peak is no news. */
const NOTABLE_PEAK_MGDL = 140;
const REPEAT_DAYS = 7;
const USUAL_DAYS = 14;
const GENTLER_BY_MGDL = 20;
const FULL_MEAL_KCAL = 250;
/** A smaller difference between two averages of a few meals is within a sensor's own error. */
const CLEAR_DIFFERENCE_MGDL = 15;

export type SwapVerdict = 'gentler' | 'alike' | 'sharper';

export type MealFinding = { outcome: MealOutcome } & (
  | { rule: 'sharpMeal'; swap?: SwapIdea; tip?: 'drink' | 'portion' | 'littleCarb' }
  | { rule: 'gentleMeal'; usual: Evidence }
  | {
      rule: 'swapResult';
      verdict: SwapVerdict;
      before: Evidence & { food: FoodSnapshot };
      after: Evidence & { food: FoodSnapshot };
    }
);

/** `earlier` holds outcomes of the same measure. A rule looks only back, so later meals never change a finding. */
type MealRule = (
  outcome: MealOutcome,
  earlier: MealOutcome[],
  catalogue: readonly Food[],
) => MealFinding | undefined;

const within = (days: number, { eatenMs }: MealOutcome, earlier: MealOutcome[]): MealOutcome[] =>
  earlier.filter((other) => eatenMs - other.eatenMs <= days * DAY_MS);

const has = ({ mainFoods }: MealOutcome, { id }: FoodSnapshot): boolean =>
  mainFoods.some(({ food }) => food.id === id);

const isSharp = ({ riseMgdl, reachedMgdl }: MealOutcome): boolean =>
  riseLevel(riseMgdl) === 'sharp' && Math.round(reachedMgdl) >= NOTABLE_PEAK_MGDL;

/** Told only when it is news: someone who eats rice daily hears of it when it tops the week, not every day. */
const sharpMeal: MealRule = (outcome, earlier, catalogue) => {
  if (!isSharp(outcome)) return undefined;
  const lead = outcome.mainFoods[0];
  const alike = within(REPEAT_DAYS, outcome, earlier).filter((other) =>
    lead ? has(other, lead.food) : other.meal.mealType === outcome.meal.mealType,
  );
  const rivals = [...alike, ...within(1, outcome, earlier)].filter(isSharp);
  if (rivals.some(({ riseMgdl }) => riseMgdl + CLEAR_DIFFERENCE_MGDL > outcome.riseMgdl)) return undefined;
  if (isLowCarb(outcome.meal)) return { rule: 'sharpMeal', outcome, tip: 'littleCarb' };
  if (lead && DRINK_CATEGORIES.includes(lead.food.category))
    return { rule: 'sharpMeal', outcome, tip: 'drink' };
  const known = evidenceByFood(earlier);
  const [swap] = outcome.mainFoods
    .flatMap((portion) => swapIdea(portion, catalogue, known) ?? [])
    .sort((first, second) => highestLoadFirst(first.from, second.from));
  return { rule: 'sharpMeal', outcome, ...(swap ? { swap } : { tip: 'portion' }) };
};

const gentleMeal: MealRule = (outcome, earlier) => {
  const { meal, riseMgdl, reachedMgdl } = outcome;
  if (meal.mealType === 'snack' || totalsOf(meal.items).kcal < FULL_MEAL_KCAL) return undefined;
  if (riseLevel(riseMgdl) !== 'gentle' || bandOf(reachedMgdl) !== 'inRange') return undefined;
  const alike = within(USUAL_DAYS, outcome, earlier).filter((other) => other.meal.mealType === meal.mealType);
  const isKnownGentle = alike.some(
    (other) =>
      riseLevel(other.riseMgdl) === 'gentle' && outcome.mainFoods.some(({ food }) => has(other, food)),
  );
  if (alike.length < MIN_MEALS || isKnownGentle) return undefined;
  const usual = evidenceFrom(alike);
  const standsOut = riseMgdl < usual.lowestMgdl && usual.meanMgdl - riseMgdl >= GENTLER_BY_MGDL;
  return standsOut && riseLevel(usual.meanMgdl) !== 'gentle'
    ? { rule: 'gentleMeal', outcome, usual }
    : undefined;
};

/** At the third meal with a new food, against the higher-GI food of its group that was eaten most before it. */
const swapResult: MealRule = (outcome, earlier) => {
  for (const { food } of outcome.mainFoods) {
    const tries = [...earlier.filter((other) => has(other, food)), outcome];
    // All three lie in the later half of the days read, so a food eaten now and then is not new each time.
    if (tries.length !== MIN_MEALS || within(EVIDENCE_DAYS / 2, outcome, tries).length < MIN_MEALS) continue;
    const firstTryMs = tries[0]?.eatenMs ?? 0;
    const without = earlier.filter((other) => !has(other, food));
    const [usual] = evidenceByFood(without)
      .filter(({ portion, count }) => count >= MIN_MEALS && standsInFor(food, portion.food))
      .filter(({ portion }) =>
        without.some((other) => other.eatenMs < firstTryMs && has(other, portion.food)),
      )
      .filter(({ portion }) => !tries.some((other) => has(other, portion.food)))
      .sort((first, second) => second.count - first.count);
    if (!usual) continue;
    const after = { ...evidenceFrom(tries), food };
    const saved = Math.round(usual.meanMgdl) - Math.round(after.meanMgdl);
    const verdict = Math.abs(saved) < CLEAR_DIFFERENCE_MGDL ? 'alike' : saved > 0 ? 'gentler' : 'sharper';
    return { rule: 'swapResult', outcome, verdict, before: { ...usual, food: usual.portion.food }, after };
  }
  return undefined;
};

/** At most one finding a meal. `outcomes` must reach `EVIDENCE_DAYS` back from it. */
export function mealFinding(
  outcome: MealOutcome,
  outcomes: MealOutcome[],
  catalogue: readonly Food[],
): MealFinding | undefined {
  const earlier = within(EVIDENCE_DAYS, outcome, outcomes).filter(
    ({ eatenMs, measure }) => eatenMs < outcome.eatenMs && measure === outcome.measure,
  );
  return (
    swapResult(outcome, earlier, catalogue) ??
    sharpMeal(outcome, earlier, catalogue) ??
    gentleMeal(outcome, earlier, catalogue)
  );
}
