import type { QuickEntry } from '../schemas/meal';

/** Starch and sugar give 4 kcal a gram; fibre and sugar alcohols about half of that. */
const LEAST_KCAL_PER_CARB_G = 2;
const LABEL_ROUNDING_KCAL = 10;

/** False where the carbohydrate alone would hold more energy than was typed, as when the two are swapped. */
export const carbsFitEnergy = ({ kcal, carbsG }: QuickEntry): boolean =>
  carbsG * LEAST_KCAL_PER_CARB_G <= kcal + LABEL_ROUNDING_KCAL;
