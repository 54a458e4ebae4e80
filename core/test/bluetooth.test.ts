import { describe, expect, test } from 'bun:test';
import fc from 'fast-check';
import { decodeMeasurements, readingFrom } from '../src/glucose/bluetooth/measurement';
import { decodeRecordAnswer, encodeRecordRequest } from '../src/glucose/bluetooth/recordAccess';
import {
  decodeFeature,
  decodeRunTime,
  decodeStartTime,
  decodeStatus,
  sessionStart,
} from '../src/glucose/bluetooth/session';
import { crcOf, shortFloatAt } from '../src/glucose/bluetooth/wire';

const bytes = (...values) => Uint8Array.from(values);
const withCrc = (...values) => [...values, crcOf(bytes(...values)) & 0xff, crcOf(bytes(...values)) >> 8];

test('the CRC gives the check value of CRC-16/MCRF4XX', () => {
  expect(crcOf(new TextEncoder().encode('123456789'))).toBe(0x6f91);
});

test('a short float has a signed mantissa and exponent, and five words that are not numbers', () => {
  const read = (word) => shortFloatAt(bytes(word & 0xff, word >> 8), 0);
  expect([0x0071, 0xf46b, 0x100b, 0xffe7].map(read)).toEqual([113, 113.1, 110, -2.5]);
  expect([0x07fe, 0x0802, 0x07ff, 0x0800, 0x0801].map(read)).toEqual([
    '+INF',
    '-INF',
    'NaN',
    'NRes',
    'reserved',
  ]);
});

describe('a notification', () => {
  test('keeps the records around one with a bad CRC', () => {
    const damaged = withCrc(8, 0, 101, 0, 10, 0).with(2, 41);
    const all = bytes(...withCrc(8, 0, 100, 0, 5, 0), ...damaged, ...withCrc(8, 0, 102, 0, 15, 0));
    expect(decodeMeasurements(all)).toEqual([
      { mgdl: 100, offsetMin: 5 },
      { error: 'crc' },
      { mgdl: 102, offsetMin: 15 },
    ]);
  });

  test('must carry a CRC if the sensor promised one', () => {
    expect(decodeMeasurements(bytes(6, 0, 100, 0, 5, 0), true)).toEqual([{ error: 'crc' }]);
  });

  test('ends at a size of zero', () => {
    expect(decodeMeasurements(new Uint8Array(20))).toEqual([{ error: 'length' }]);
  });
});

describe('a measurement', () => {
  const read = (fields) => readingFrom({ mgdl: 104, offsetMin: 1, ...fields }, 0);

  test.each([
    { mgdl: 'NaN' },
    { mgdl: 'NRes' },
    { mgdl: 0 },
    { status: 8 },
    { status: 32 },
    { calTemp: 16 },
    { calTemp: 32 },
  ])('with %o is dropped', (fields) => expect(read(fields)).toBeUndefined());

  test('beyond the range is kept as Low or High', () => {
    const low = { atMs: 60_000, mgdl: 40, beyondRange: 'low' };
    const high = { atMs: 60_000, mgdl: 400, beyondRange: 'high' };
    expect(
      [{ mgdl: '-INF' }, { mgdl: 'NaN', warning: 64 }, { mgdl: '+INF' }, { warning: 128 }].map(read),
    ).toEqual([low, low, high, high]);
  });

  test('survives a low battery, and says when it needs calibration', () => {
    expect(read({ status: 2, calTemp: 8 })).toEqual({ atMs: 60_000, mgdl: 104, needsCalibration: true });
  });

  test('has a trend by its rate', () => {
    expect([-2, -1.9, -1, -0.9, 0.9, 1, 2, 'NaN'].map((trend) => read({ trend })?.trend)).toEqual([
      'falling_fast',
      'falling',
      'falling',
      'flat',
      'flat',
      'rising',
      'rising_fast',
      undefined,
    ]);
  });
});

describe("a session's start", () => {
  const NOW = Date.UTC(2026, 5, 1, 12);
  const HOUR_AGO = NOW - 3_600_000;
  const sessionStartMs = (claimed, status, nowMs, knownMs?) =>
    sessionStart(claimed, status, nowMs, knownMs && { atMs: knownMs })?.atMs;
  const running = { offsetMin: 60, status: 0, calTemp: 0, warning: 0 };

  test('is read with its zone and daylight saving in quarter hours', () => {
    expect(decodeStartTime(bytes(0xea, 7, 6, 1, 4, 0, 0, -32, 4))).toMatchObject({ atMs: HOUR_AGO });
  });

  test("is the sensor's own when the phone's clock agrees, and the phone's when not", () => {
    expect(sessionStartMs({ atMs: HOUR_AGO - 30_000 }, running, NOW)).toBe(HOUR_AGO - 30_000);
    expect(sessionStartMs({ atMs: HOUR_AGO + 3_600_000 }, running, NOW)).toBe(HOUR_AGO);
    expect(sessionStartMs({}, running, NOW)).toBe(HOUR_AGO);
  });

  test('stays put on reconnecting, and moves for a new session', () => {
    expect(sessionStartMs({}, running, NOW + 50_000, HOUR_AGO)).toBe(HOUR_AGO);
    expect(sessionStartMs({}, { ...running, offsetMin: 0 }, NOW, HOUR_AGO)).toBe(NOW);
  });

  test('does not slide forward after the session has stopped', () => {
    expect(sessionStartMs({}, { ...running, status: 1 }, NOW + 86_400_000, HOUR_AGO)).toBe(HOUR_AGO);
    expect(sessionStartMs({}, { ...running, status: 1 }, NOW)).toBeUndefined();
  });
});

test('records are asked for from an offset', () => {
  expect([...encodeRecordRequest('records')]).toEqual([1, 1]);
  expect([...encodeRecordRequest('records', 0x1234)]).toEqual([1, 3, 1, 0x34, 0x12]);
});

test('no bytes crash a decoder or yield an impossible reading', () => {
  const sized = fc.uint8Array({ minLength: 5, maxLength: 14 }).map((rest) => bytes(rest.length + 1, ...rest));
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array({ maxLength: 40 }), sized), (value) => {
      for (const decode of [decodeFeature, decodeStatus, decodeRunTime, decodeStartTime, decodeRecordAnswer])
        decode(value);
      return decodeMeasurements(value)
        .flatMap((record) => ('error' in record ? [] : (readingFrom(record, 0) ?? [])))
        .every(({ mgdl }) => mgdl >= 19.5 && mgdl < 600.5);
    }),
    { seed: 5, numRuns: 5000 },
  );
});
