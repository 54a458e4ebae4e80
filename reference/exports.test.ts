import { expect, test } from 'bun:test';
import { readFileSync } from 'node:fs';
import { parseExport } from '../core/src/glucose/import/parseExport';
import { placeRows } from '../core/src/glucose/import/placeReadings';
import { wholeSecond } from '../core/src/glucose/sensorReading';
import { momentAt, zoneOf } from '../core/src/time/moment';
import { fixedZone, namedZone } from '../core/src/time/zone';
import { referencePath, referenceRows } from './folder';

// The expected values allow for other mmol/L factors than ours.
const TOLERANCE_MGDL = 0.5;

const listed = referenceRows('glucose/exports/expected.csv');

test('there are exports to check', () => expect(listed.length).toBeGreaterThan(0));

for (const expected of listed) {
  test(`${expected.file} reads as expected`, async () => {
    const parsed = await parseExport(readFileSync(referencePath('glucose/exports', expected.file), 'utf8'));
    if ('problem' in parsed) throw new Error(`Refused: ${parsed.problem}`);
    const zone = expected.utc_offset
      ? zoneOf(`2020-01-01T00:00:00${expected.utc_offset}`)
      : namedZone('America/New_York');
    const { skipped, dates } = parsed;
    // The expected figures count repeated rows, which an import leaves out.
    const readings = placeRows(parsed, zone, dates.order).map(({ atMs, value }) => ({ atMs, ...value }));
    // A file from elsewhere can hold the hour that New York's clocks skip.
    const writtenSeconds = placeRows(parsed, fixedZone(0), dates.order).map(({ atMs }) => wholeSecond(atMs));
    const wallTimes = readings.map(({ atMs }) => momentAt(atMs, zone).slice(0, 19));
    const countBeyond = (side) => readings.filter(({ beyondRange }) => beyondRange === side).length;

    const found = {
      unit: parsed.unit,
      date_order: parsed.dates.order,
      readings: readings.length,
      distinct_timestamps: new Set(writtenSeconds).size,
      // Nightscout has no such words: it writes Low as the number 39.
      low_strings: parsed.format === 'nightscout' ? 0 : countBeyond('low'),
      high_strings: countBeyond('high'),
      scan_rows: skipped.scan?.count ?? 0,
      error_code_rows: skipped.errorCode?.count ?? 0,
      first_local: wallTimes[0],
      last_local: wallTimes.at(-1),
    };
    expect(expected).toMatchObject(
      Object.fromEntries(Object.entries(found).map(([column, value]) => [column, String(value)])),
    );

    const mean = readings.reduce((sum, { mgdl }) => sum + mgdl, 0) / readings.length;
    const values = { first_mgdl: readings[0]!.mgdl, last_mgdl: readings.at(-1)!.mgdl, mean_mgdl: mean };
    for (const [column, value] of Object.entries(values)) {
      expect(Math.abs(value - Number(expected[column])), column).toBeLessThanOrEqual(TOLERANCE_MGDL);
    }
  });
}
