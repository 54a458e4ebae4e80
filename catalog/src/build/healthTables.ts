import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { activitySchema, type Activity } from '@metabolic/core/schemas/exercise';
import type { Drug } from '@metabolic/core/schemas/medication';
import { nameSchema } from '@metabolic/core/schemas/values';
import { z } from 'zod';
import { parseTable } from './csvTable';

const readTable = <Row>(file: string, rowSchema: z.ZodType<Row>): Row[] =>
  parseTable(file, readFileSync(join(import.meta.dir, '../../tables', file), 'utf8'), rowSchema);

export const readActivities = (): Activity[] =>
  readTable(
    'activities.csv',
    activitySchema.extend({ met: z.coerce.number().pipe(activitySchema.shape.met) }),
  );

const drugRowSchema = z.object({
  name: nameSchema,
  form: nameSchema,
  also_called: z.string(),
  rxcui: z.string().regex(/^\d+$/),
  rxterms_name: nameSchema,
});
type DrugRow = z.infer<typeof drugRowSchema>;

export const readDrugRows = (): DrugRow[] => readTable('drugs.csv', drugRowSchema);

export const toDrug = ({ name, form, also_called, rxcui }: DrugRow): Drug => ({
  name,
  form,
  alsoCalled: also_called || undefined,
  rxcui,
});
