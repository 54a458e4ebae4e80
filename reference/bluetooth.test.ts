import { expect, test } from 'bun:test';
import { decodeMeasurements } from '../core/src/glucose/bluetooth/measurement';
import { decodeRecordAnswer, encodeRecordRequest } from '../core/src/glucose/bluetooth/recordAccess';
import {
  decodeFeature,
  decodeRunTime,
  decodeStartTime,
  decodeStatus,
} from '../core/src/glucose/bluetooth/session';
import { crcOf, shortFloatAt } from '../core/src/glucose/bluetooth/wire';
import { referenceRows } from './folder';

const hexOf = (value, digits) => `0x${value.toString(16).toUpperCase().padStart(digits, '0')}`;
const isoOf = (ms, suffix) => (ms === undefined ? null : new Date(ms).toISOString().slice(0, 19) + suffix);
const unlessError = (decoded, rename) => ('error' in decoded ? decoded : rename(decoded));

/** Each decoder's answer, in the words of the vectors. */
const DECODERS = {
  crc: (bytes) => ({ crc: hexOf(crcOf(bytes), 4) }),
  sfloat: (bytes) => ({ value: shortFloatAt(bytes, 0) }),
  measurement: (bytes) => {
    const records = decodeMeasurements(bytes);
    return records.find((record) => 'error' in record) ?? records;
  },
  feature: (bytes) =>
    unlessError(decodeFeature(bytes), ({ bits, hasCrc, fluid, site }) => ({
      features: hexOf(bits, 6),
      e2eCrc: hasCrc,
      type: fluid,
      location: site,
    })),
  status: (bytes) => decodeStatus(bytes),
  runTime: (bytes) => decodeRunTime(bytes),
  startTime: (bytes) =>
    unlessError(decodeStartTime(bytes), ({ wallMs, atMs }) => ({
      local: isoOf(wallMs, ''),
      utc: isoOf(atMs, 'Z'),
    })),
  racpResponse: decodeRecordAnswer,
};

for (const { kind, hex, expected_json } of referenceRows('glucose/bluetooth-vectors.csv')) {
  test(`${kind} ${hex}`, () => {
    const bytes = Uint8Array.from(hex.split(' '), (byte) => parseInt(byte, 16));
    const expected = JSON.parse(expected_json);
    if (kind === 'racpRequest') {
      expect(encodeRecordRequest(expected.op === 1 ? 'records' : 'count', expected.offsetMin)).toEqual(bytes);
    } else {
      expect(DECODERS[kind](bytes)).toEqual(expected);
    }
  });
}
