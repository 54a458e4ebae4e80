import { expect, test } from 'bun:test';
import { mealReport } from '../core/src/glucose/mealReport';
import { addReadings } from '../core/test/support/glucose';
import { newStore, testMeal } from '../core/test/support/records';
import { referenceRows } from './folder';

const expected = referenceRows('glucose', 'meal-response-expected.csv');

// The studies give wall-clock times without a zone.
const momentOf = (localTime) => `${localTime}+00:00`;

const expectWithin = (actual, wanted, tolerance, what) =>
  expect(Math.abs(actual - Number(wanted)), what).toBeLessThanOrEqual(tolerance);

test('there are meals to check', () => expect(expected.length).toBeGreaterThan(0));

for (const [subject, meals] of Map.groupBy(expected, (row) => row.subject)) {
  test(`the ${meals.length} meals of ${subject} get the expected response`, async () => {
    const store = newStore();
    const rows = referenceRows('glucose', 'subjects', `${subject}.glucose.csv`);
    await addReadings(
      store,
      rows.map((row) => ({ atMs: Date.parse(momentOf(row.local_time)), mgdl: Number(row.mgdl) })),
    );

    for (const row of meals) {
      const at = row.eaten_at;
      const report = mealReport(store.logbook, { id: at, ...testMeal(momentOf(at)) }, Infinity);
      const { response } = report;
      expect([at, report.readingsBefore, report.readingsInWindow, response !== undefined]).toEqual([
        at,
        Number(row.readings_before),
        Number(row.readings_in_window),
        row.status === 'ok',
      ]);
      if (!response) continue;
      expect([at, response.score, response.minutesToBaseline]).toEqual([
        at,
        Number(row.score),
        row.minutes_to_baseline === '' ? null : Number(row.minutes_to_baseline),
      ]);
      expectWithin(response.baselineMgdl, row.baseline_mgdl, 0.001, `baseline at ${at}`);
      expectWithin(response.peakMgdl, row.peak_mgdl, 0.001, `peak at ${at}`);
      expectWithin(response.riseMgdl, row.rise_mgdl, 0.001, `rise at ${at}`);
      expectWithin(response.auc2h, row.auc2h, 0.1, `area at ${at}`);
    }
  });
}
