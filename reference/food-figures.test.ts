import { describe, expect, test } from 'bun:test';
import { readFoodTables } from '@metabolic/catalog/build/foodTables';
import { everydayFoods } from '@metabolic/catalog/everydayFoods';
import { referenceRows } from './folder';

const GRAMS_PER_OUNCE = 28.35;

const source = (file) => referenceRows('food', `${file}.csv`);
const keyed = (file, column) => new Map(source(file).map((row) => [row[column], row]));

const built = new Map(everydayFoods().map((food) => [food.id, food]));
const entries = readFoodTables().map((row) => ({ row, food: built.get(row.id) }));
const codeOf = (citation) => citation.split(' ')[1];

const figuresOf = (food) => [
  food.kcalPer100g,
  food.carbsG,
  food.proteinG,
  food.fatG,
  food.fiberG,
  food.sugarG ?? null,
];
const figuresIn = (row, columns) =>
  columns.map((column) => (row[column] === '' ? null : Number(row[column])));

describe('every GI equals its cited row, which names the tested food', () => {
  const index = (file, column, keep, describeRow) =>
    Map.groupBy(
      source(file)
        .filter(keep)
        .map((row) => ({ key: row[column], ...describeRow(row) })),
      (row) => row.key,
    );
  const any = () => true;
  const sources = {
    'atkinson-2008': index('gi_atkinson_2008_table1', 'food', any, (row) => ({ gi: row.gi, text: row.food })),
    'atkinson-2021-mean': index('gi_atkinson_2021_means', 'follows_item', any, (row) => ({
      gi: row.gi,
      text: row.food,
    })),
    'atkinson-2021-item': index(
      'gi_atkinson_2021_items',
      'item',
      (row) => row.table === '1',
      (row) => ({ gi: row.gi, text: `${row.description} ${row.category}` }),
    ),
    // Only a row that links to one item of the 2002 table: the others are placeholders or computed.
    nci: index(
      'gi_nci_csfii_by_dhq_group',
      'CSFII 1994-96 Food Code',
      (row) => /^\d+;[^|]+$/.test(row['GI Links']) && !/imputed/i.test(row['GI Links']),
      (row) => ({ gi: row['GI Value'], text: row['GI Links'] }),
    ),
  };

  test.each(entries.filter(({ food }) => food.gi !== null).map((entry) => [entry.food.name, entry]))(
    '%s',
    (_, { row, food }) => {
      const cited = (sources[row.gi_source].get(row.gi_row) ?? []).find(({ gi }) => Number(gi) === food.gi);
      expect(cited).toBeDefined();
      const words = food.giSource.testedFood.toLowerCase().match(/\p{L}{3,}/gu);
      expect(words.filter((word) => !cited.text.toLowerCase().includes(word))).toEqual([]);
    },
  );
});

describe('every FNDDS figure equals its cited row', () => {
  const fndds = keyed('fndds_2021_2023_foods', 'Food code');
  const columns = [
    'Energy (kcal)',
    'Carbohydrate (g)',
    'Protein (g)',
    'Total Fat (g)',
    'Fiber, total dietary (g)',
    'Sugars, total (g)',
  ];

  test.each(
    entries
      .filter(({ row }) => row.nutrients_from.startsWith('fndds'))
      .map((entry) => [entry.food.name, entry]),
  )('%s', (_, { row, food }) => {
    expect(figuresOf(food)).toEqual(figuresIn(fndds.get(codeOf(row.nutrients_from)), columns));
  });
});

test('every everyday food from SR28 agrees with an independent copy of SR28', () => {
  const sr28 = keyed('sr28_foods', 'NDB_No');
  const columns = [
    'Energ_Kcal',
    'Carbohydrt_(g)',
    'Protein_(g)',
    'Lipid_Tot_(g)',
    'Fiber_TD_(g)',
    'Sugar_Tot_(g)',
  ];
  const differing = entries
    .filter(({ row }) => row.nutrients_from.startsWith('sr28'))
    .filter(
      ({ row, food }) =>
        !Bun.deepEquals(figuresOf(food), figuresIn(sr28.get(codeOf(row.nutrients_from)), columns)),
    );
  expect(differing.map(({ food }) => food.name)).toEqual([]);
});

test('every serving is ounces, or a multiple of a USDA portion of the cited food', () => {
  const portions = Map.groupBy(
    [
      ...source('sr28_weights').map((row) => ({ code: row.NDB_No, grams: row.Gm_Wgt / row.Amount })),
      ...source('fndds_2021_2023_portions').map((row) => ({
        code: row['Food code'],
        grams: Number(row['Portion weight (g)']),
      })),
    ],
    (portion) => portion.code,
  );
  const unfounded = entries.flatMap(({ row, food }) =>
    food.servings
      .filter(({ label, grams }) => {
        const [, whole, part, unit] = /^(\d*)([¼½]?) (.+)/.exec(label);
        const count = Number(whole) + ({ '¼': 0.25, '½': 0.5 }[part] ?? 0);
        const units =
          unit === 'oz'
            ? [{ grams: GRAMS_PER_OUNCE }]
            : portions.get(codeOf(row.servings_from ?? row.nutrients_from));
        return !units.some((one) => Math.abs(one.grams * count - grams) <= 0.51);
      })
      .map(({ label }) => `${food.name}: ${label}`),
  );
  expect(unfounded).toEqual([]);
});
