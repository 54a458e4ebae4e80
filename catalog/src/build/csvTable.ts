import { describeInvalid } from '@metabolic/core/schemas/values';
import Papa from 'papaparse';
import type { z } from 'zod';

/** A table's rows, or an error that names the first bad line. */
export function parseTable<Row>(file: string, text: string, rowSchema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: true });
  const fault = (row: number, message: string): Error => new Error(`${file}, line ${row + 2}: ${message}`);
  if (errors[0]) throw fault(errors[0].row ?? 0, errors[0].message);
  return data.map((cells, row) => {
    const parsed = rowSchema.safeParse(cells);
    if (!parsed.success) throw fault(row, describeInvalid(parsed.error));
    return parsed.data;
  });
}
