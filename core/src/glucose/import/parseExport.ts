import { MAX_IMPORT_BYTES } from '../../schemas/limits';
import { parseCsvExport } from './csvExport';
import { parseNightscoutExport } from './nightscoutExport';
import type { ExportProblem, ParsedExport, ProgressListener, RefusedExport } from './parsedExport';

/** What people pick by mistake, told by how it starts, so that the message can say what to pick. */
const OTHER_FILES: [start: RegExp, problem: ExportProblem][] = [
  [/^$/, 'empty'],
  [/^%PDF/, 'pdf'],
  [/^PK\x03\x04/, 'workbookOrZip'],
  [/\0/, 'notUtf8'],
  [/^</, 'markup'],
];

/** Reads a Dexcom Clarity or LibreView CSV, or Nightscout JSON. Never throws: any other text gets a problem. */
export async function parseExport(
  text: string,
  onProgress: ProgressListener = () => {},
): Promise<ParsedExport | RefusedExport> {
  if (text.length > MAX_IMPORT_BYTES) return { problem: 'tooLarge' };
  const content = text.trimStart();
  const head = content.slice(0, 200);
  const other = OTHER_FILES.find(([start]) => start.test(head));
  if (other) return { problem: other[1] };
  return /^(\{|\[\s*([[\]{"\d]|$))/.test(head)
    ? parseNightscoutExport(content, onProgress)
    : parseCsvExport(text, onProgress);
}
