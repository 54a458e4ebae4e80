/** Groups of foods that can stand in for each other on a plate. A lower-GI swap never leaves its group. */
export const FOOD_CATEGORIES = [
  'grains',
  'pasta',
  'breads',
  'flatbreads',
  'cereals',
  'pancakes',
  'potatoes', // and the other starchy vegetables
  'vegetables', // and salads
  'legumes', // and tofu
  'fruit',
  'dried-fruit',
  'nuts', // and seeds
  'milks',
  'yogurts',
  'cheese',
  'eggs',
  'meat',
  'fish',
  'soups',
  'sandwiches', // burgers, wraps and tacos too
  'dishes',
  'snacks', // savoury ones, and crackers
  'bars',
  'cookies',
  'cakes', // and pastries
  'desserts',
  'sweets',
  'sugars', // and syrups
  'spreads',
  'sauces', // dips and dressings too
  'fats',
  'cold-drinks',
  'hot-drinks',
  'alcohol',
  'other', // Not a group: its foods are no swaps for each other.
] as const;

export type FoodCategory = (typeof FOOD_CATEGORIES)[number];
