import { describe, expect, test } from 'bun:test';
import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { usdaFoods } from '@metabolic/catalog/usdaFoods';
import { FOOD_CATEGORIES } from '@metabolic/core/foods/categories';
import { foodSchema } from '@metabolic/core/schemas/food';

const everyday = everydayFoods();
const all = [...everyday, ...usdaFoods()];

const named = (name) => everyday.find((food) => food.name === name);
const namesWhere = (foods, isWrong) => foods.filter(isWrong).map((food) => food.name);
const folded = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
const repeats = (values) =>
  [...Map.groupBy(values, folded)].filter(([, same]) => same.length > 1).map(([value]) => value);

describe('the whole catalogue', () => {
  test('fits the food schema and its categories', () => {
    expect(namesWhere(all, (food) => !foodSchema.safeParse(food).success)).toEqual([]);
    expect(new Set(all.map((food) => food.category))).toEqual(new Set(FOOD_CATEGORIES));
  });

  test('gives each food a name of its own and a URL-safe id', () => {
    expect(repeats(all.map((food) => food.name))).toEqual([]);
    expect(repeats(all.map((food) => food.id))).toEqual([]);
    expect(namesWhere(all, (food) => encodeURIComponent(food.id) !== food.id)).toEqual([]);
  });

  test('cites a source with every GI, and with nothing else', () => {
    expect(namesWhere(all, (food) => (food.gi === null) !== (food.giSource === undefined))).toEqual([]);
  });
});

describe('everyday foods', () => {
  test('number 750 or more, 300 of them with a GI', () => {
    expect(everyday.length).toBeGreaterThanOrEqual(750);
    expect(everyday.filter((food) => food.gi !== null).length).toBeGreaterThanOrEqual(300);
  });

  test('have white rice at 130 kcal and GI 73, among lower-GI grains', () => {
    expect(named('White rice, cooked')).toMatchObject({
      category: 'grains',
      kcalPer100g: 130,
      gi: 73,
      giSource: { citation: 'Atkinson 2008', testedFood: 'White rice, boiled' },
    });
    const grains = ['Barley, cooked', 'Bulgur, cooked', 'Quinoa, cooked'].map(named);
    expect(grains.map((food) => `${food.category} ${food.gi}`)).toEqual([
      'grains 28',
      'grains 48',
      'grains 53',
    ]);
  });

  test('never share an other name, nor use the name of another food as one', () => {
    expect(repeats(everyday.flatMap((food) => [food.name, ...food.otherNames]))).toEqual([]);
  });

  test.each([
    ['rice', 'White rice, cooked'],
    ['milk', 'Whole milk'],
    ['bread', 'White bread'],
    ['chicken', 'Chicken breast, cooked'],
    ['egg', 'Egg, boiled'],
    ['coffee', 'Coffee, black'],
    ['hamburger', 'Hamburger'],
  ])('give the bare word "%s" to %s alone', (word, name) => {
    const claims = (food) => [food.name, ...food.otherNames].some((other) => folded(other) === word);
    expect(namesWhere(all, claims)).toEqual([name]);
  });

  test('have the energy that their protein, fat and carbohydrate supply', () => {
    // Alcohol supplies energy too. USDA counts far less than 4 kcal a gram for the exempt foods.
    const exempt = /chewing gum|sweetener|cocoa powder|(wheat|oat) bran|black pepper|seaweed|lime juice/i;
    const isOff = ({ kcalPer100g, proteinG, fatG, carbsG, fiberG }) => {
      const most = 4 * proteinG + 9 * fatG + 4 * carbsG;
      const least = most - 4 * (fiberG ?? 0);
      return kcalPer100g > most * 1.1 + 20 || kcalPer100g < least * 0.88 - 5;
    };
    const checked = everyday.filter((food) => food.category !== 'alcohol' && !exempt.test(food.name));
    expect(namesWhere(checked, isOff)).toEqual([]);
  });

  test('hold no more fibre than carbohydrate', () => {
    expect(namesWhere(everyday, (food) => food.fiberG > food.carbsG)).toEqual([]);
  });

  test('are as eaten: no grain, pasta or pulse has the figures of its dry form', () => {
    const staples = everyday.filter((food) => ['grains', 'pasta', 'legumes'].includes(food.category));
    expect(namesWhere(staples, (food) => food.carbsG > 42)).toEqual([]);
  });

  test('have spoons, cups and fluid ounces of a possible weight', () => {
    const heaviest = { tsp: 8, tbsp: 24, cup: 345, 'fl oz': 40 };
    const isTooHeavy = ({ label, grams }) => {
      const [, whole, part, unit] = /^(\d*)([¼½]?) (tsp|tbsp|cup|fl oz)/.exec(label) ?? [];
      return unit && grams / (Number(whole) + ({ '¼': 0.25, '½': 0.5 }[part] ?? 0)) > heaviest[unit];
    };
    expect(namesWhere(everyday, (food) => food.servings.some(isTooHeavy))).toEqual([]);
  });
});

describe('the rest of SR28', () => {
  const rest = usdaFoods();
  const byId = (id) => rest.find((food) => food.id === id);

  test('leaves out baby foods and the foods that an everyday food stands for', () => {
    expect(rest.length).toBeGreaterThan(7000);
    expect(namesWhere(rest, (food) => /baby ?food|infant|toddler|gerber/i.test(food.name))).toEqual([]);
    expect(byId('sr-20045')).toBeUndefined();
  });

  test('has tidy names and servings', () => {
    expect(byId('sr-12087').name).toBe('Cashew nuts, raw');
    expect(byId('sr-08077').name).toBe('Cereal, General Mills, Whole Grain Total');
    expect(byId('sr-08077').servings[0].label).toBe('0.75 cup');
  });

  test('has no serving with a stray bracket, a bare decimal point or USDA jargon', () => {
    const untidy = /\( | \)|\S\(|\([^)]*$|^[^(]*\)|(^| )\.\d|NLEA|refuse/;
    const labels = rest.flatMap((food) => food.servings.map(({ label }) => label));
    expect(labels.filter((label) => untidy.test(label))).toEqual([]);
  });

  test('keeps an unmeasured fibre or sugar unknown, not zero', () => {
    expect(byId('sr-09523').fiberG).toBeNull();
    expect(byId('sr-09523').sugarG).toBe(1.42);
    expect(rest.some((food) => food.sugarG === undefined)).toBe(true);
  });
});
