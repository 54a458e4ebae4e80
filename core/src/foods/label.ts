import type { Per100g } from '../schemas/food';
import { MAX_KCAL_PER_100G } from '../schemas/limits';
import { roundTo } from '../units/typedNumber';

const KJ_PER_KCAL = 4.184;
/** Labels round each nutrient to a gram and energy to 10 kcal, so a spoon of oil can seem to outweigh itself. */
const ROUNDING = { grams: 1.5, kcal: 5 };

/** A nutrition label's figures, as printed. */
export interface NutritionLabel {
  /** The weight that the figures are for: 100, or one serving. */
  perGrams: number;
  kcal: number;
  carbs: number;
  protein: number;
  fat: number;
  fiber: number | null;
  /** US and Canadian labels count fibre within carbohydrate; EU, UK and Australian ones list it apart. */
  fiberApart: boolean;
}

export type LabelProblem =
  | { code: 'tooMuchEnergy'; field: 'kcal' }
  | { code: 'energyInKilojoules'; field: 'kcal'; kcal: number }
  | { code: 'tooLittleEnergy'; field: 'kcal'; kcal: number }
  | { code: 'heavierThanFood'; field: 'carbs'; grams: number }
  | { code: 'moreFiberThanCarbs'; field: 'fiber' };

const totalCarbsOf = ({ carbs, fiber, fiberApart }: NutritionLabel): number =>
  carbs + (fiberApart ? (fiber ?? 0) : 0);

/** Why no food can have these figures, if that is so. */
export function labelProblem(label: NutritionLabel): LabelProblem | undefined {
  const { perGrams, kcal, protein, fat, fiber } = label;
  const mostKcal = (MAX_KCAL_PER_100G * perGrams) / 100 + ROUNDING.kcal;
  if (kcal > mostKcal) {
    return kcal / KJ_PER_KCAL <= mostKcal
      ? { code: 'energyInKilojoules', field: 'kcal', kcal: roundTo(kcal / KJ_PER_KCAL) }
      : { code: 'tooMuchEnergy', field: 'kcal' };
  }
  if ((fiber ?? 0) > totalCarbsOf(label)) return { code: 'moreFiberThanCarbs', field: 'fiber' };

  const grams = totalCarbsOf(label) + protein + fat;
  if (grams > perGrams + ROUNDING.grams)
    return { code: 'heavierThanFood', field: 'carbs', grams: roundTo(grams, 1) };

  // Carbohydrate is left out, since sweeteners that labels count under it can have no energy.
  const leastKcal = 4 * protein + 9 * fat;
  return leastKcal > 1.5 * kcal + 20
    ? { code: 'tooLittleEnergy', field: 'kcal', kcal: roundTo(leastKcal) }
    : undefined;
}

/**
 * The energy in kcal, when the figure typed looks like kilojoules. One that only fits the nutrients better that
 * way is not refused, because alcohol has energy that the nutrients do not show.
 */
export function kcalIfKilojoules(label: NutritionLabel): number | undefined {
  const problem = labelProblem(label);
  if (problem?.code === 'energyInKilojoules') return problem.kcal;
  const expected = 4 * (totalCarbsOf(label) + label.protein) + 9 * label.fat;
  const converted = label.kcal / KJ_PER_KCAL;
  return Math.abs(converted - expected) < 0.2 * expected ? roundTo(converted) : undefined;
}

/** For a label that has no problem. */
export function per100gFrom(label: NutritionLabel): Per100g {
  const scaled = (figure: number, most = 100): number => Math.min(most, (figure * 100) / label.perGrams);
  return {
    kcalPer100g: scaled(label.kcal, MAX_KCAL_PER_100G),
    carbsG: scaled(totalCarbsOf(label)),
    proteinG: scaled(label.protein),
    fatG: scaled(label.fat),
    fiberG: label.fiber === null ? null : scaled(label.fiber),
  };
}

/** The label that a stored food was typed from. */
export function labelFrom(food: Per100g, perGrams: number, fiberApart: boolean): NutritionLabel {
  const printed = (per100g: number): number => roundTo((per100g * perGrams) / 100, 4);
  return {
    perGrams,
    fiberApart,
    kcal: printed(food.kcalPer100g),
    carbs: printed(food.carbsG - (fiberApart ? (food.fiberG ?? 0) : 0)),
    protein: printed(food.proteinG),
    fat: printed(food.fatG),
    fiber: food.fiberG === null ? null : printed(food.fiberG),
  };
}

const FIGURE = String.raw`(?:^|[^\d.,])([\d.,]*\d(?: \d{3})?)\s*`;
const WITH_UNIT = {
  g: new RegExp(`${FIGURE}(?:g|gr|gm|grams?|ml)\\b`, 'i'),
  kcal: new RegExp(`${FIGURE}(?:kcals?|cals?|calories)\\b`, 'i'),
};

/**
 * The number in a figure copied whole from a label: "12 g", "<0.5g", "trace", "2/3 cup (55g)" or
 * "1046 kJ / 250 kcal". Other text comes back as it is, for the number field to read or refuse.
 */
export function bareFigure(printed: string, unit: keyof typeof WITH_UNIT): string {
  const text = printed.trim().replace(/^(<|less than)\s*/i, '');
  if (/^(trace|tr|nil)$/i.test(text)) return '0';
  // "1/2 g" and "-5 g" are not 2 g and 5 g.
  if (/^(-|\d+\/\d+\s*(g|ml|k?cal))/i.test(text)) return text;
  return WITH_UNIT[unit].exec(text)?.[1] ?? text;
}
