import { expect, test } from 'bun:test';
import { glucoseStatistics } from '../core/src/glucose/statistics';
import { referenceRows } from './folder';

const published = referenceRows('glucose', 'reference', 'iglu-expected.csv');

test('there are published figures to check', () => expect(published.length).toBeGreaterThan(0));

for (const row of published) {
  test(`the statistics of ${row.input} match iglu's`, async () => {
    const readings = referenceRows('glucose', 'reference', row.input).map(({ local_time, mgdl }) => ({
      atMs: Date.parse(`${local_time}Z`),
      mgdl: Number(mgdl),
    }));
    const { meanMgdl, sdMgdl, cvPercent, gmiPercent, percentIn } = glucoseStatistics(readings);

    const ours = {
      mean: meanMgdl,
      SD: sdMgdl,
      CV: cvPercent,
      GMI: gmiPercent,
      below_54: percentIn.veryLow,
      below_70: percentIn.veryLow + percentIn.low,
      in_range_70_180: percentIn.inRange,
      above_180: percentIn.high + percentIn.veryHigh,
      above_250: percentIn.veryHigh,
    };
    for (const [name, value] of Object.entries(ours)) expect(value, name).toBeCloseTo(Number(row[name]), 9);
  });
}
