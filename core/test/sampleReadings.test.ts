import { expect, test } from 'bun:test';
import { sampleReadings } from '../src/glucose/sampleReadings';
import { fixedZone } from '../src/time/zone';

const START = Date.UTC(2026, 0, 1);
const DAY = 86_400_000;
const zone = fixedZone(-300);

test('sample readings are the same however they are fetched', () => {
  const cut = START + 12_345_678;
  const whole = sampleReadings(START, START + DAY, zone);
  expect(whole).toHaveLength(288);
  expect([...sampleReadings(START, cut, zone), ...sampleReadings(cut, START + DAY, zone)]).toEqual(whole);
});

test('a year of them rises after meals and never reaches an alert level', () => {
  const values = sampleReadings(START, START + 365 * DAY, zone)
    .map(({ mgdl }) => mgdl)
    .sort((a, b) => a - b);
  expect(values[0]).toBeGreaterThan(70);
  expect(values.at(-1)).toBeGreaterThan(180);
  expect(values.at(-1)).toBeLessThan(250);
});
