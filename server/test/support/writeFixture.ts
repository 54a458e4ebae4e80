// Writes this release's fixtures of the database and of a device's store: `npm run fixture -w server`. A released fixture is never rewritten.
import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { ALL_KINDS, rulesOf } from '@metabolic/core/sync/kinds';
import { getTableName } from 'drizzle-orm';
import { version } from '../../../package.json';
import { BACKED_UP_TABLES, writeBackup } from '../../src/services/backup';
import { exampleStore } from './exampleStore';
import { emptyDatabase } from './database';
import { memberInEveryTable } from './everyTable';
import { exampleOfEveryKind } from './records';
import { startTestServer } from './server';

const server = await startTestServer(await emptyDatabase());
await memberInEveryTable(server, '+14155550100');
await (await memberInEveryTable(server, '+14155550101')).delete('/me');

const examples = exampleOfEveryKind().map(({ kind }) => kind);
const missing = ALL_KINDS.filter((kind) => !rulesOf(kind).deviceOnly && !examples.includes(kind));
for (const table of BACKED_UP_TABLES)
  if ((await server.db.$count(table)) === 0) missing.push(getTableName(table));
if (missing.length > 0) {
  throw new Error(`Add an example to records.ts or everyTable.ts for: ${missing.join(', ')}`);
}

const file = join(import.meta.dir, `../fixtures/database-${version}.jsonl.gz`);
rmSync(file, { force: true });
await writeBackup(server.db, file);
await server.stop();
await server.connection.close();

const storeFile = join(import.meta.dir, `../../../core/test/fixtures/store-${version}.json`);
writeFileSync(storeFile, `${JSON.stringify(await exampleStore(), null, 2)}\n`);
console.log(`Wrote ${file} and ${storeFile}`);
// The database in memory is shared between tests and never closed, and would keep this process alive.
process.exit();
