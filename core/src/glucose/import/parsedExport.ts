import type { GlucoseUnit } from '../../units/glucose';
import type { SensorReading } from '../readings';
import type { DateOrderFinding } from './dateOrder';
import type { WrittenTime } from './writtenTime';

export type ExportFormat = 'clarity' | 'libreView' | 'nightscout';

export const SKIP_REASONS = [
  'damaged',
  'badTime',
  'badValue',
  'noUnit',
  'implausible',
  'future',
  'skippedHour',
  'errorCode',
  'repeat',
  'otherDevice',
  'scan',
  'notAReading',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** How many rows were left out for each reason, with the first of them: its number and the cell at fault. */
export type SkippedRows = Partial<Record<SkipReason, { count: number; row: number; example: string }>>;

const MAX_EXAMPLE_LENGTH = 40;

export function noteSkipped(
  skipped: SkippedRows,
  reason: SkipReason,
  row: number,
  cell = '',
  count = 1,
): void {
  (skipped[reason] ??= { count: 0, row, example: cell.slice(0, MAX_EXAMPLE_LENGTH) }).count += count;
}

export type GlucoseValue = Omit<SensorReading, 'atMs'>;

export interface ExportRow {
  /** Counted from 1, as a spreadsheet shows it. */
  row: number;
  time: WrittenTime;
  value: GlucoseValue;
  /** Where a file can hold several devices' readings of the same hours. */
  device?: string;
}

/** A file's readings as it writes them, before a zone and a date order turn their times into instants. */
export interface ParsedExport {
  format: ExportFormat;
  unit: GlucoseUnit;
  dates: DateOrderFinding;
  /** False when every time carries its own UTC offset. */
  needsZone: boolean;
  rows: ExportRow[];
  skipped: SkippedRows;
}

export type ExportProblem =
  | 'empty'
  | 'tooLarge'
  | 'pdf'
  | 'workbookOrZip'
  | 'markup'
  | 'notUtf8'
  | 'brokenJson'
  | 'notEntries'
  | 'unknownColumns'
  | 'noUnit'
  | 'wrongUnit'
  | 'mixedDateOrders'
  | 'noTimesOfDay'
  | 'noReadings';

export interface RefusedExport {
  problem: ExportProblem;
  skipped?: SkippedRows;
}

/** Told the share done, from 0 to 1. Work waits for the promise, which lets a screen draw. */
export type ProgressListener = (share: number) => Promise<void> | void;
