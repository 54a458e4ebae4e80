import type { Trend } from '../../schemas/glucose';
import { SECOND_MS } from '../../time/duration';
import { mgdlFrom } from '../../units/glucose';
import { isPlausibleMgdl } from '../sensorValue';
import { unitNamedIn } from './glucoseCell';
import {
  noteSkipped,
  type ExportRow,
  type GlucoseValue,
  type ParsedExport,
  type ProgressListener,
  type RefusedExport,
  type SkippedRows,
  type SkipReason,
} from './parsedExport';
import { EARLIEST_READING_MS, exactTime, readWrittenTime, type WrittenTime } from './writtenTime';

type Fields = Record<string, unknown>;

/** Dexcom's word for "below 40". Anything lower is an error code. */
const LOWEST_SGV = 39;
const LATEST_READING_MS = Date.UTC(2200, 0, 1);
const ENTRIES_A_TURN = 5000;

const TRENDS = new Map<unknown, Trend>([
  ['TripleUp', 'rising_fast'],
  ['DoubleUp', 'rising_fast'],
  ['SingleUp', 'rising_fast'],
  ['FortyFiveUp', 'rising'],
  ['Flat', 'flat'],
  ['FortyFiveDown', 'falling'],
  ['SingleDown', 'falling_fast'],
  ['DoubleDown', 'falling_fast'],
  ['TripleDown', 'falling_fast'],
]);

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;

/** A database dump wraps numbers, as in `{"$numberLong": "5"}`, and old uploaders quote them. */
function numberIn(field: unknown): number {
  const value = isFields(field) ? Object.values(field)[0] : field;
  if (typeof value === 'string' && value.trim() !== '') return Number(value.replace(',', '.'));
  return typeof value === 'number' ? value : NaN;
}

const textIn = (field: unknown): string => (isFields(field) ? '' : String(field ?? ''));

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** API v1 answers with an array, v3 wraps it in an object, and a database dump has one entry a line. */
function listIn(text: string): unknown[] | undefined {
  const json = parseJson(text) ?? parseJson(`[${text.trim().replace(/[\r\n]+/g, ',')}]`);
  if (!isFields(json)) return undefined;
  if (Array.isArray(json)) return json;
  return [json.result, json.entries].find(Array.isArray) ?? [json];
}

function timeOf(entry: Fields): WrittenTime | undefined {
  const date = numberIn(entry.date);
  const ms = [date, date * SECOND_MS].find((each) => each >= EARLIEST_READING_MS && each < LATEST_READING_MS);
  if (ms !== undefined) return exactTime(Math.round(ms), 0);
  const written = readWrittenTime(textIn(entry.dateString ?? entry.date));
  return written?.yearFirst ? written : undefined;
}

const saysMmol = (entry: Fields): boolean => unitNamedIn(textIn(entry.units ?? entry.unit)) === 'mmol/L';

function valueOf(entry: Fields, inMmol: boolean): GlucoseValue | SkipReason {
  const sgv = numberIn(entry.sgv);
  if (Number.isNaN(sgv)) return 'badValue';
  if (!inMmol && sgv < LOWEST_SGV) return Number.isInteger(sgv) ? 'errorCode' : 'noUnit';
  const value: GlucoseValue = { mgdl: mgdlFrom(sgv, inMmol ? 'mmol/L' : 'mg/dL') };
  if (!isPlausibleMgdl(value.mgdl)) return 'implausible';
  if (sgv === LOWEST_SGV) value.beyondRange = 'low';
  const trend = TRENDS.get(entry.direction);
  if (trend) value.trend = trend;
  return value;
}

export async function parseNightscoutExport(
  text: string,
  onProgress: ProgressListener,
): Promise<ParsedExport | RefusedExport> {
  const list = listIn(text);
  if (!list) return { problem: 'brokenJson' };
  if (list.length === 0) return { problem: 'noReadings' };
  const entries = list.map((entry) => (isFields(entry) ? entry : {}));
  if (!entries.some((entry) => 'sgv' in entry)) return { problem: 'notEntries' };

  // Some uploaders tag mg/dL values with the unit that their owner likes to see.
  const tagged = entries.filter(saysMmol);
  const tagsHold = tagged.length > 0 && !tagged.some((entry) => numberIn(entry.sgv) >= LOWEST_SGV);

  const rows: ExportRow[] = [];
  const skipped: SkippedRows = {};
  const readEntry = (entry: Fields, row: number): void => {
    if (!('sgv' in entry) || (entry.type ?? 'sgv') !== 'sgv') return noteSkipped(skipped, 'notAReading', row);
    const value = valueOf(entry, tagsHold && saysMmol(entry));
    if (typeof value === 'string') return noteSkipped(skipped, value, row, textIn(entry.sgv));
    const time = timeOf(entry);
    if (time) rows.push({ row, time, value });
    else noteSkipped(skipped, 'badTime', row, textIn(entry.date ?? entry.dateString));
  };
  for (let start = 0; start < entries.length; start += ENTRIES_A_TURN) {
    entries
      .slice(start, start + ENTRIES_A_TURN)
      .forEach((entry, index) => readEntry(entry, start + index + 1));
    await onProgress(Math.min(1, (start + ENTRIES_A_TURN) / entries.length));
  }
  if (rows.length === 0) return { problem: 'noReadings', skipped };

  return {
    format: 'nightscout',
    unit: tagsHold ? 'mmol/L' : 'mg/dL',
    dates: { order: 'ymd', basis: 'rows' },
    needsZone: rows.some(({ time }) => time.offset === undefined),
    rows,
    skipped,
  };
}
