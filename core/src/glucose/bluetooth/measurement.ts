import { MINUTE_MS } from '../../time/duration';
import { ABOVE_RANGE, BELOW_RANGE, isPlausibleMgdl, trendOf } from '../sensorValue';
import type { SensorReading } from '../readings';
import { faultIn, shortFloatAt, uint16At, type ShortFloat, type Unreadable } from './wire';

export interface Measurement {
  mgdl: ShortFloat;
  /** Minutes since the session began. */
  offsetMin: number;
  status?: number;
  calTemp?: number;
  warning?: number;
  /** mg/dL a minute. */
  trend?: ShortFloat;
  quality?: ShortFloat;
}

const FIXED_SIZE = 6;
// In their order on the wire. Some implementations swap the first and third; this follows Nordic's firmware.
const OCTETS = [
  ['status', 0x80],
  ['calTemp', 0x40],
  ['warning', 0x20],
] as const;
const FLOATS = [
  ['trend', 0x01],
  ['quality', 0x02],
] as const;

function decodeRecord(bytes: Uint8Array, needsCrc: boolean): Measurement | Unreadable {
  const flags = bytes[1] ?? 0;
  const record: Measurement = { mgdl: shortFloatAt(bytes, 2), offsetMin: uint16At(bytes, 4) };
  let size = FIXED_SIZE;
  for (const [field, flag] of OCTETS) if (flags & flag) record[field] = bytes[size++];
  for (const [field, flag] of FLOATS) {
    if (!(flags & flag)) continue;
    record[field] = shortFloatAt(bytes, size);
    size += 2;
  }
  return faultIn(bytes, size, needsCrc) ?? record;
}

/** The records of one notification. A bad record spares its neighbours, unless its size hides where they start. */
export function decodeMeasurements(bytes: Uint8Array, needsCrc = false): (Measurement | Unreadable)[] {
  const records: (Measurement | Unreadable)[] = [];
  for (let start = 0; start < bytes.length;) {
    const end = start + (bytes[start] ?? 0);
    if (end < start + FIXED_SIZE || end > bytes.length) return [...records, { error: 'length' }];
    records.push(decodeRecord(bytes.subarray(start, end), needsCrc));
    start = end;
  }
  return records;
}

const WRONG_SENSOR_MALFUNCTION_OR_FAULT = 0b0010_1100;
const TOO_HOT_OR_COLD = 0b0011_0000;
const CALIBRATION_REQUIRED = 0b0000_1000;
const UNDER_MEASURABLE = 0b0100_0000;
const OVER_MEASURABLE = 0b1000_0000;

/** Undefined for a value that the sensor disowns. One beyond its range is kept, since the worst low must alert. */
export function readingFrom(measurement: Measurement, sessionStartMs: number): SensorReading | undefined {
  const { mgdl, offsetMin, trend, status = 0, calTemp = 0, warning = 0 } = measurement;
  if (status & WRONG_SENSOR_MALFUNCTION_OR_FAULT || calTemp & TOO_HOT_OR_COLD) return undefined;

  const context: Omit<SensorReading, 'mgdl'> = { atMs: sessionStartMs + offsetMin * MINUTE_MS };
  if (typeof trend === 'number') context.trend = trendOf(trend);
  if (calTemp & CALIBRATION_REQUIRED) context.needsCalibration = true;

  if (mgdl === '-INF' || warning & UNDER_MEASURABLE) return { ...context, ...BELOW_RANGE };
  if (mgdl === '+INF' || warning & OVER_MEASURABLE) return { ...context, ...ABOVE_RANGE };
  return typeof mgdl === 'number' && isPlausibleMgdl(mgdl) ? { ...context, mgdl } : undefined;
}
