import Papa from 'papaparse';
import type { GlucoseUnit } from '../../units/glucose';
import { unitNamedIn } from './glucoseCell';
import type { RefusedExport } from './parsedExport';
import { readWrittenTime, type WrittenTime } from './writtenTime';

interface Columns {
  format: 'clarity' | 'libreView';
  time: number;
  type: number;
  glucose: number;
}

export interface CsvLayout extends Columns {
  delimiter: string;
  unit: GlucoseUnit;
  /** LibreView's serial number, or -1. It lists a reader's and a phone's history of the same hours in full. */
  device: number;
  /** The rows before the data, the header included. */
  headRows: number;
  /** When the file was made, if its title says. */
  titleTime?: WrittenTime;
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_LENGTH = 20_000;
const HEAD_ROWS = 50;

// Names are tried first, so that a column moved or removed in a spreadsheet does no harm.
const TIME_NAME =
  /time.?stamp|zeitstempel|tidsst.{1,2}mpel|horodatage|marca.temporal|sello.de.tiempo|data.e.ora|^(time|hora)$/;
const SERIAL_NAME = /\bs.{1,2}ri[ae]/;
const NAMES = {
  clarity: {
    type: /^(event.?type|ereignisart|tipo.d[ei].evento)$/,
    glucose: /glucose.?value|glukosewert|nivel.de.glucosa|valore.del.glucosio/,
  },
  libreView: {
    type: /^(record.?type|aufzeichnungstyp|registertyp|tipo.de.registro)$/,
    glucose: /hist.{1,2}ri|verlauf/,
  },
};

function columnsByName(header: string[]): Columns | undefined {
  const find = (name: RegExp): number => header.findIndex((cell) => name.test(cell));
  return (['clarity', 'libreView'] as const)
    .map((format) => ({
      format,
      time: find(TIME_NAME),
      type: find(NAMES[format].type),
      glucose: find(NAMES[format].glucose),
    }))
    .find(({ time, type, glucose }) => Math.min(time, type, glucose) >= 0);
}

/** In any language, the columns keep their places around the first one that names a unit. */
function columnsByPosition(header: string[]): Columns | undefined {
  const glucose = header.findIndex(unitNamedIn);
  const hasUnit = (column: number): boolean => unitNamedIn(header[column] ?? '') !== undefined;
  // Clarity's next unit is the rate of change; LibreView's is the scan.
  if (glucose >= 6 && !hasUnit(glucose + 1) && hasUnit(glucose + 4) && header[glucose - 6]?.includes(':')) {
    return { format: 'clarity', time: glucose - 6, type: glucose - 5, glucose };
  }
  if (glucose >= 3 && hasUnit(glucose + 1) && header.length >= glucose + 10) {
    return { format: 'libreView', time: glucose - 2, type: glucose - 1, glucose };
  }
  return undefined;
}

/** Finds the header below any title rows, and with it the separator. `text` has plain line feeds. */
export function findCsvLayout(text: string): CsvLayout | RefusedExport {
  const head = text.slice(0, HEAD_LENGTH);
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(head, { delimiter, newline: '\n', preview: HEAD_ROWS }).data;
    for (const [index, header] of rows.entries()) {
      const names = header.map((cell) => cell.trim().toLowerCase());
      const columns = columnsByName(names) ?? columnsByPosition(names);
      if (!columns) continue;
      const unit = unitNamedIn(names[columns.glucose] ?? '');
      if (!unit) return { problem: 'noUnit' };
      const titleTime = rows
        .slice(0, index)
        .flat()
        .map((cell) => readWrittenTime(cell.trim()))
        .find((time) => time?.offset === 0);
      const device = columns.format === 'libreView' ? names.findIndex((name) => SERIAL_NAME.test(name)) : -1;
      return { ...columns, delimiter, unit, device, headRows: index + 1, titleTime };
    }
  }
  return { problem: 'unknownColumns' };
}
