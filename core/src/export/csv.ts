import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

// Wherever a spreadsheet may start a cell: one set to split at semicolons or tabs does so inside quotes too.
// Papa's own `escapeFormulae` looks only at the very start, and misses text with a line break.
const FORMULA_START = /(^|[;\t\r\n])([ "]*[=+\-@＝＋－＠])/g;

/** Without it, Excel misreads every letter outside ASCII. */
const BYTE_ORDER_MARK = '\ufeff';

const inert = (cell: Cell): Cell => (typeof cell === 'string' ? cell.replace(FORMULA_START, "$1'$2") : cell);

/** Text that a spreadsheet would run as a formula gets an apostrophe before it. */
export const toCsv = (header: string[], rows: Cell[][]): string =>
  BYTE_ORDER_MARK + Papa.unparse([header, ...rows.map((row) => row.map(inert))]);
