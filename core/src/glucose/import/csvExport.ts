import Papa from 'papaparse';
import { DAY_MS } from '../../time/duration';
import { findCsvLayout, type CsvLayout } from './csvLayout';
import { findDateOrder } from './dateOrder';
import { readGlucoseCell } from './glucoseCell';
import {
  noteSkipped,
  type ExportRow,
  type ParsedExport,
  type ProgressListener,
  type RefusedExport,
  type SkippedRows,
} from './parsedExport';
import { readWrittenTime, wallMsOf } from './writtenTime';

const SLICE_LENGTH = 200_000;
const CALIBRATION = /[ck]alibr|talonn/;

type RowListener = (cells: string[], row: number, brokenQuotes: boolean) => void;

/** Parses a slice of whole lines at a time, so that a large file never holds the thread for long. */
async function forEachRow(
  text: string,
  delimiter: string,
  onRow: RowListener,
  onProgress: ProgressListener,
): Promise<void> {
  let row = 0;
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + SLICE_LENGTH) + 1 || text.length;
    let lengthRead = 0;
    let next = end;
    Papa.parse<string[]>(text.slice(start, end).replace(/\n$/, ''), {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }) => {
        // The cut fell inside a note of several lines, so that row opens the next slice.
        if (lengthRead > 0 && errors.some(({ code }) => code === 'MissingQuotes')) next = start + lengthRead;
        else onRow(data, ++row, errors.length > 0);
        lengthRead = meta.cursor;
      },
    });
    start = next;
    await onProgress(start / text.length);
  }
}

interface RowGroup {
  rows: ExportRow[];
  skipped: SkippedRows;
  count: number;
  firstRow: number;
}

/** Clarity's `EGV` is translated in some languages, where it is the commonest event with a time and a value. */
function readingTypeOf({ format }: CsvLayout, groups: Map<string, RowGroup>): string | undefined {
  if (format === 'libreView') return '0';
  if (groups.has('egv')) return 'egv';
  return [...groups]
    .filter(([type, { rows }]) => rows.length > 0 && !CALIBRATION.test(type))
    .sort(([, a], [, b]) => b.rows.length - a.rows.length)[0]?.[0];
}

export async function parseCsvExport(
  source: string,
  onProgress: ProgressListener,
): Promise<ParsedExport | RefusedExport> {
  const text = source.replace(/\r\n?/g, '\n');
  const layout = findCsvLayout(text);
  if ('problem' in layout) return layout;

  const damaged: SkippedRows = {};
  const groups = new Map<string, RowGroup>();
  const readRow: RowListener = (cells, row, brokenQuotes) => {
    if (row <= layout.headRows) return;
    // A stray quote swallows the lines after it, which must not vanish unreported.
    const swallowed = brokenQuotes ? cells.join('').split('\n').length - 1 : 0;
    if (swallowed > 0) noteSkipped(damaged, 'damaged', row, '', swallowed);

    const typeCell = cells[layout.type]?.trim().toLowerCase() ?? '';
    if (typeCell === '' && cells.every((cell) => cell.trim() === '')) return;
    const type = layout.format === 'libreView' ? typeCell.replace(/[.,]0+$/, '') : typeCell;
    let group = groups.get(type);
    if (!group) groups.set(type, (group = { rows: [], skipped: {}, count: 0, firstRow: row }));
    group.count += 1;

    const timeCell = cells[layout.time]?.trim() ?? '';
    const glucoseCell = cells[layout.glucose]?.trim() ?? '';
    const value = readGlucoseCell(glucoseCell, layout.unit);
    if (typeof value === 'string') return noteSkipped(group.skipped, value, row, glucoseCell);
    const time = readWrittenTime(timeCell);
    if (time) group.rows.push({ row, time, value, device: cells[layout.device] });
    else noteSkipped(group.skipped, 'badTime', row, timeCell);
  };
  await forEachRow(text, layout.delimiter, readRow, onProgress);

  const readingType = readingTypeOf(layout, groups);
  const readings = readingType === undefined ? undefined : groups.get(readingType);
  const rows = readings?.rows ?? [];
  const skipped = { ...readings?.skipped, ...damaged };
  for (const [type, { count, firstRow }] of groups) {
    const isScan = layout.format === 'libreView' && type === '1';
    if (type !== readingType) noteSkipped(skipped, isScan ? 'scan' : 'notAReading', firstRow, '', count);
  }
  // Under the wrong heading, the few values that pass would turn 22 mmol/L into a low of 22 mg/dL.
  if ((skipped.implausible?.count ?? 0) > 2 * rows.length) return { problem: 'wrongUnit', skipped };
  if (rows.length === 0) return { problem: 'noReadings', skipped };

  const dates = findDateOrder(rows, layout.titleTime);
  if (!dates) return { problem: 'mixedDateOrders' };
  if (rows.length > 2 && rows.every(({ time }) => wallMsOf(time, dates.order) % DAY_MS === 0)) {
    return { problem: 'noTimesOfDay' };
  }
  const needsZone = rows.some(({ time }) => time.offset === undefined);
  return { format: layout.format, unit: layout.unit, dates, needsZone, rows, skipped };
}
