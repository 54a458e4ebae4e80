import { z } from 'zod';
import { foodSnapshotSchema } from './food';
import { BOUNDS, MAX_MEAL_ITEMS } from './limits';
import { goalSchema } from './profile';
import { clockTimeSchema, idSchema, momentSchema, numberWithin, weekdaysSchema } from './values';

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealType = (typeof MEAL_TYPES)[number];

const foodPortionSchema = z.object({
  food: foodSnapshotSchema,
  grams: numberWithin(BOUNDS.portionGrams),
});
export type FoodPortion = z.infer<typeof foodPortionSchema>;

export const QUICK_ENTRY_BOUNDS = { kcal: { min: 0, max: 10_000 }, carbsG: { min: 0, max: 2000 } } as const;

/** Energy and carbohydrate alone, for a meal whose foods are not listed. */
const quickEntrySchema = z.object({
  kcal: numberWithin(QUICK_ENTRY_BOUNDS.kcal),
  carbsG: numberWithin(QUICK_ENTRY_BOUNDS.carbsG),
});
export type QuickEntry = z.infer<typeof quickEntrySchema>;

const mealPartSchema = z.union([foodPortionSchema, quickEntrySchema]);
export type MealPart = z.infer<typeof mealPartSchema>;

const mealContents = {
  mealType: z.enum(MEAL_TYPES),
  items: z.array(mealPartSchema).min(1).max(MAX_MEAL_ITEMS),
};

export const mealSchema = z.object({ ...mealContents, eatenAt: momentSchema, planId: idSchema.optional() });
export type Meal = z.infer<typeof mealSchema>;

export const mealPlanSchema = z.object({
  ...mealContents,
  time: clockTimeSchema,
  weekdays: weekdaysSchema,
  goalTag: goalSchema,
});
export type MealPlan = z.infer<typeof mealPlanSchema>;
