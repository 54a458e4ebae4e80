// Joins the tables to USDA's data and writes `generated/`.
import { join } from 'node:path';
import { remainingUsdaFoods, termsOnlyIn, toEverydayFood } from './foods';
import { readFoodTables } from './foodTables';
import { readActivities, readDrugRows, toDrug } from './healthTables';
import { readSr28 } from './sr28';

const write = (file: string, value: unknown): Promise<number> =>
  Bun.write(join(import.meta.dir, '../../generated', file), JSON.stringify(value));

const sr28 = readSr28();
const rows = readFoodTables();
const everyday = rows.map((row) => toEverydayFood(row, sr28));
const further = remainingUsdaFoods(rows, sr28);

await write('activities.json', readActivities());
await write('drugs.json', readDrugRows().map(toDrug));
await write('usda-foods.json', further);
await write('usda-terms.json', termsOnlyIn(further, everyday));
// Written last: scripts/build.ts takes this file's age for the whole catalogue's.
await write('everyday-foods.json', everyday);
