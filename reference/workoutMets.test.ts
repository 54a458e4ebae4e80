import { expect, test } from 'bun:test';
import { WORKOUT_METS } from '../core/src/health/workoutMets';
import { referenceRows } from './folder';

test("imported workouts' MET values are the Compendium's", () => {
  const published = new Map(
    referenceRows('food/met_compendium_2024.csv').map((row) => [
      row['Activity Code'],
      Number(row['MET Value']),
    ]),
  );
  for (const [, met, code] of WORKOUT_METS) expect(met, code).toBe(published.get(code));
});
