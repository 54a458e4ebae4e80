import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { FOOD_CATEGORIES } from '@metabolic/core/foods/categories';
import { z } from 'zod';
import { parseTable } from './csvTable';

const TABLES = join(import.meta.dir, '../../tables/foods');

/** Most trusted first. */
const GI_SOURCES = ['atkinson-2008', 'atkinson-2021-mean', 'atkinson-2021-item', 'nci'] as const;
export type GiSource = (typeof GI_SOURCES)[number];

const blankOr = <Cell extends z.ZodType<unknown, string>>(cell: Cell) =>
  z
    .string()
    .transform((text) => text || undefined)
    .pipe(cell.optional());

const figure = z
  .string()
  .regex(/^\d+(\.\d+)?$/)
  .transform(Number);
const list = z.string().transform((text) => (text ? text.split('; ') : []));
const usdaRow = z.string().regex(/^(sr28 \d{5}|fndds \d{8})$/);
const serving = z
  .string()
  .regex(/^.+ = \d+(\.\d+)?$/)
  .transform((text) => text.split(' = '))
  .transform(([label = '', grams]) => ({ label, grams: Number(grams) }));

const rowSchema = z
  .object({
    id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
    name: z.string(),
    other_names: list,
    category: z.enum(FOOD_CATEGORIES),
    servings: list.pipe(z.array(serving).min(1).max(3)),
    servings_from: blankOr(usdaRow),
    nutrients_from: usdaRow,
    kcal: blankOr(figure),
    carbs: blankOr(figure),
    protein: blankOr(figure),
    fat: blankOr(figure),
    fiber: blankOr(figure),
    sugar: blankOr(figure),
    gi: blankOr(figure),
    gi_source: blankOr(z.string().pipe(z.enum(GI_SOURCES))),
    gi_row: blankOr(z.string()),
    gi_tested_food: blankOr(z.string()),
  })
  .refine(
    (row) =>
      [row.gi_source, row.gi_row, row.gi_tested_food].every((cell) => !cell === (row.gi === undefined)),
    'A GI comes with its source, its row and the food that was tested',
  )
  .refine(
    (row) =>
      [row.kcal, row.carbs, row.protein, row.fat, row.fiber, row.sugar].every(
        (cell) => (cell === undefined) === row.nutrients_from.startsWith('sr28'),
      ),
    'An FNDDS food gives all six figures, and an SR28 food none',
  );

export type FoodRow = z.infer<typeof rowSchema>;

export const parseFoodTable = (file: string, text: string): FoodRow[] => parseTable(file, text, rowSchema);

/** Every row of `tables/foods`, in the order of the files' names and of their lines. */
export const readFoodTables = (): FoodRow[] =>
  readdirSync(TABLES)
    .filter((file) => file.endsWith('.csv'))
    .sort()
    .flatMap((file) => parseFoodTable(file, readFileSync(join(TABLES, file), 'utf8')));
