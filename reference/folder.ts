import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import Papa from 'papaparse';

const REFERENCE_DIR = resolve(import.meta.dir, '..', process.env.REFERENCE_DIR ?? '../shared/data');

export const referencePath = (...parts) => join(REFERENCE_DIR, ...parts);

export const referenceRows = (...parts) =>
  Papa.parse(readFileSync(referencePath(...parts), 'utf8'), { header: true, skipEmptyLines: true }).data;
