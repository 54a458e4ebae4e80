import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { snapshotOf } from '@metabolic/core/foods/snapshot';
import type { FoodPortion } from '@metabolic/core/schemas/meal';

/** Grams of each catalogue food. */
export type Plate = Record<string, number>;

/** Each meal's time on the sample glucose curve, and its plates from the lowest glycaemic load to the highest. */
export const MENU = {
  breakfast: {
    time: '08:00',
    plates: [
      { 'plain-yogurt': 200, 'blueberries-raw': 100, almonds: 28 },
      { 'steel-cut-oatmeal-cooked': 230, 'banana-raw': 118 },
      { 'white-toast': 66, 'egg-fried': 46, 'orange-juice': 249 },
    ],
  },
  lunch: {
    time: '12:45',
    plates: [
      { 'chickpeas-cooked': 160, 'green-salad-no-dressing': 146, 'chicken-breast-cooked': 120 },
      { 'lentil-soup': 300, 'cheddar-cheese': 40, 'apple-raw': 182 },
      { 'whole-wheat-bread': 96, 'egg-boiled': 100, 'salad-greens': 70 },
    ],
  },
  dinner: {
    time: '19:00',
    plates: [
      { 'lentils-cooked': 200, 'salmon-cooked': 170, 'broccoli-cooked': 156 },
      { 'spaghetti-cooked': 220, 'chicken-breast-cooked': 120, 'cheddar-cheese': 28 },
      { 'white-rice-cooked': 240, 'beef-and-broccoli': 260 },
    ],
  },
} satisfies Record<string, { time: string; plates: [Plate, Plate, Plate] }>;

export const SNACK: Plate = { almonds: 28 };

const foods = new Map(everydayFoods().map((food) => [food.id, snapshotOf(food)]));

export const portionsOf = (plate: Plate): FoodPortion[] =>
  Object.entries(plate).map(([id, grams]) => {
    const food = foods.get(id);
    if (!food) throw new Error(`The catalogue has no food "${id}".`);
    return { food, grams };
  });
