import type { FoodCategory } from '@metabolic/core/foods/categories';
import { hasBrand } from '@metabolic/core/foods/search/foodIndex';
import { termOf, wordsOf } from '@metabolic/core/foods/search/words';
import { foodSchema, type Food } from '@metabolic/core/schemas/food';
import { describeInvalid } from '@metabolic/core/schemas/values';
import type { FoodRow, GiSource } from './foodTables';
import type { Sr28Food } from './sr28';
import { otherNamesOf, tidyMeasure, tidyText, tidyUsdaName } from './usdaNames';

const GI_CITATIONS: Record<GiSource, string> = {
  'atkinson-2008': 'Atkinson 2008',
  'atkinson-2021-mean': 'Atkinson 2021',
  'atkinson-2021-item': 'Atkinson 2021',
  nci: 'Foster-Powell 2002, via NCI',
};

/** The SR28 food groups that fall within one category. The others mix several, such as fruit and juice. */
const CATEGORY_OF_GROUP: Record<string, FoodCategory> = {
  '0500': 'meat',
  '0700': 'meat',
  '0800': 'cereals',
  '1000': 'meat',
  '1300': 'meat',
  '1500': 'fish',
  '1700': 'meat',
};

const isBabyFood = ({ group, description }: Sr28Food): boolean =>
  group === '0300' || /baby ?food|infant formula|toddler|milk, human/i.test(description);

function checked(food: { id: string } & Record<string, unknown>): Food {
  const parsed = foodSchema.safeParse(food);
  if (!parsed.success) throw new Error(`Food ${food.id}: ${describeInvalid(parsed.error)}`);
  return parsed.data;
}

const ndbOf = (row: FoodRow): string | undefined => /^sr28 (\d+)$/.exec(row.nutrients_from)?.[1];

export function toEverydayFood(row: FoodRow, sr28: Map<string, Sr28Food>): Food {
  const ndb = ndbOf(row);
  const nutrients = ndb
    ? sr28.get(ndb)?.nutrients
    : {
        kcalPer100g: row.kcal,
        carbsG: row.carbs,
        proteinG: row.protein,
        fatG: row.fat,
        fiberG: row.fiber,
        sugarG: row.sugar,
      };
  if (!nutrients) throw new Error(`Food ${row.id}: SR28 has no food ${ndb}`);
  return checked({
    id: row.id,
    name: row.name,
    category: row.category,
    ...nutrients,
    gi: row.gi ?? null,
    giSource: row.gi_source && { citation: GI_CITATIONS[row.gi_source], testedFood: row.gi_tested_food },
    otherNames: row.other_names,
    servings: row.servings,
    custom: false,
  });
}

/** The SR28 foods that no row stands for, each under a name of its own and claiming no everyday word. */
export function remainingUsdaFoods(rows: FoodRow[], sr28: Map<string, Sr28Food>): Food[] {
  const covered = new Set(rows.map(ndbOf));
  const claimed = new Set(
    rows.flatMap((row) => [row.name, ...row.other_names]).map((other) => other.toLowerCase()),
  );
  const taken = new Set(rows.map((row) => row.name.toLowerCase()));
  return [...sr28.values()]
    .filter((food) => !covered.has(food.ndb) && !isBabyFood(food))
    .map(({ ndb, group, description, commonNames, nutrients, measures }) => {
      const name =
        [tidyUsdaName(description), tidyText(description)].find((tidy) => !taken.has(tidy.toLowerCase())) ??
        `${tidyText(description)} (USDA ${ndb})`;
      taken.add(name.toLowerCase());
      return checked({
        id: `sr-${ndb}`,
        name,
        category: CATEGORY_OF_GROUP[group] ?? 'other',
        ...nutrients,
        gi: null,
        otherNames: otherNamesOf(commonNames, name).filter((other) => !claimed.has(other.toLowerCase())),
        servings: measures
          .filter(({ label }) => !/yield from/i.test(label))
          .map(({ label, grams }) => ({ label: tidyMeasure(label), grams })),
        custom: false,
      });
    });
}

/** The terms that say what USDA's further foods are, less those that an everyday food has too. */
export function termsOnlyIn(further: Food[], everyday: Food[]): string[] {
  const termsOf = (names: string[]): string[] => names.flatMap(wordsOf).map(termOf);
  const known = new Set(termsOf(everyday.flatMap(({ name, otherNames }) => [name, ...otherNames])));
  // Past its first words, a brand spells as it likes ("Turk'y"), which would turn common typos into words.
  const heads = new Set(termsOf(further.flatMap(({ name }) => name.split(hasBrand(name) ? ' ' : ', ', 2))));
  return [...heads].filter((term) => /^\p{L}{3}/u.test(term) && !known.has(term));
}
