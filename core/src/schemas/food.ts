import { z } from 'zod';
import { BOUNDS, MAX_GI, MAX_KCAL_PER_100G } from './limits';
import { idSchema, nameSchema, numberWithin, textUpTo } from './values';

const gramsPer100g = z.number().min(0).max(100);

/** Per 100 g. Carbohydrate includes fibre, as in USDA data; a null fibre is unknown, not zero. */
export const per100gSchema = z.object({
  kcalPer100g: z.number().min(0).max(MAX_KCAL_PER_100G),
  carbsG: gramsPer100g,
  proteinG: gramsPer100g,
  fatG: gramsPer100g,
  fiberG: gramsPer100g.nullable(),
});
export type Per100g = z.infer<typeof per100gSchema>;

const servingSchema = z.object({ label: nameSchema, grams: numberWithin(BOUNDS.portionGrams) });
export type Serving = z.infer<typeof servingSchema>;

/** What a meal keeps of a food, so that editing or deleting the food never changes the meal. */
export const foodSnapshotSchema = per100gSchema.extend({
  id: idSchema,
  name: nameSchema,
  category: idSchema,
  gi: z.int().min(0).max(MAX_GI).nullable(),
});
export type FoodSnapshot = z.infer<typeof foodSnapshotSchema>;

export const foodSchema = foodSnapshotSchema.extend({
  /** Present with every GI that is not the member's own figure. */
  giSource: z.object({ citation: nameSchema, testedFood: textUpTo(500) }).optional(),
  /** Total sugars per 100 g, where known. */
  sugarG: gramsPer100g.optional(),
  otherNames: z.array(nameSchema).max(50),
  /** The first is the usual portion. */
  servings: z.array(servingSchema).max(5),
  custom: z.boolean(),
});
export type Food = z.infer<typeof foodSchema>;

export const customFoodSchema = foodSchema
  .pick({
    name: true,
    category: true,
    kcalPer100g: true,
    carbsG: true,
    proteinG: true,
    fatG: true,
    fiberG: true,
    gi: true,
    servings: true,
  })
  .extend({
    /** How its label was typed, so that the editor shows the same figures again. */
    typedAs: z.object({ perServing: z.boolean(), fiberApart: z.boolean() }).optional(),
  });
export type CustomFood = z.infer<typeof customFoodSchema>;
