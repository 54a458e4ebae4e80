import { afterAll } from 'bun:test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Call at the top of a test file. Returns the way to get paths that are removed after its last test. */
export function scratchPaths() {
  const folder = mkdtempSync(join(tmpdir(), 'metabolic-'));
  afterAll(() => rmSync(folder, { recursive: true }));
  return (name = crypto.randomUUID()) => join(folder, name);
}
