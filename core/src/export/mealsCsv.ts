import { glycemicLoad, isFoodPortion, totalsOf } from '../nutrition/totals';
import type { MealPart } from '../schemas/meal';
import type { Logbook } from '../sync/logbook';
import { clockOf, dayOf } from '../time/moment';
import { roundTo } from '../units/typedNumber';
import { toCsv, type Cell } from './csv';

const HEADER =
  'date,time,eaten_at,meal,food,grams,kcal,carbs_g,protein_g,fat_g,fibre_g,gi,glycemic_load'.split(',');

const figure = (value: number | null): Cell => (value === null ? null : roundTo(value, 2));

/** What is unknown stays blank, never zero. */
function partCells(part: MealPart): Cell[] {
  const { kcal, carbs, protein, fat, fiber } = totalsOf([part]);
  if (!isFoodPortion(part)) return [null, ...[null, kcal, carbs, null, null, null, null, null].map(figure)];
  const { food, grams } = part;
  const knownFiber = food.fiberG === null ? null : fiber;
  return [
    food.name,
    ...[grams, kcal, carbs, protein, fat, knownFiber, food.gi, glycemicLoad(food, grams)].map(figure),
  ];
}

/** One row for each food of each meal, oldest first. */
export const mealsCsv = (logbook: Logbook<'meal'>): string =>
  toCsv(
    HEADER,
    logbook
      .list('meal')
      .flatMap(({ eatenAt, mealType, items }) =>
        items.map((part) => [dayOf(eatenAt), clockOf(eatenAt), eatenAt, mealType, ...partCells(part)]),
      ),
  );
