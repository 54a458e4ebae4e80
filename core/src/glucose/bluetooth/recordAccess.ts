import { uint16At, type Unreadable } from './wire';

const REPORT = 1;
const COUNT = 4;
const COUNT_ANSWER = 5;
const RESULT = 6;
const ALL = 1;
const AT_LEAST = 3;
const BY_TIME_OFFSET = 1;

export const MAX_OFFSET_MIN = 0xffff;

/** Asks for the stored records, or their number, from an offset on. There is no way here to delete them. */
export function encodeRecordRequest(want: 'records' | 'count', fromOffsetMin = 0): Uint8Array {
  const op = want === 'records' ? REPORT : COUNT;
  if (fromOffsetMin <= 0) return Uint8Array.of(op, ALL);
  return Uint8Array.of(op, AT_LEAST, BY_TIME_OFFSET, fromOffsetMin & 0xff, fromOffsetMin >> 8);
}

export type RecordAnswer = { request: number; code: number } | { count: number };

export function decodeRecordAnswer(bytes: Uint8Array): RecordAnswer | Unreadable {
  const [op, , request = 0, code = 0] = bytes;
  if (bytes.length !== 4 || (op !== RESULT && op !== COUNT_ANSWER)) return { error: 'length' };
  return op === RESULT ? { request, code } : { count: uint16At(bytes, 2) };
}

const SUCCESS = 1;
const NO_RECORDS = 6;

export const isReportComplete = (answer: RecordAnswer | Unreadable): boolean =>
  'code' in answer && answer.request === REPORT && (answer.code === SUCCESS || answer.code === NO_RECORDS);
