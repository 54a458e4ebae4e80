import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { SyncRecord } from '@metabolic/core/schemas/sync';
import { isNotNull, isNull, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { OperatorError } from '../config/operatorError';
import type { Db } from '../db/connection';
import { ALL_TABLES, dumpLines, loadDump } from '../db/dump';
import { migrate } from '../db/migrate';
import { deletedTokens, rateLimits, secrets, signIns, users } from '../db/schema';
import { deleteAccount } from './accountDeletion';
import { deletionMark } from './hashing';
import { readKind } from './recordRows';
import { storeRecords } from './sync';

// They matter for minutes, and without them a backup holds nothing that helps anyone to sign in.
const SHORT_LIVED: PgTable[] = [signIns, rateLimits, secrets];

export const BACKED_UP_TABLES = ALL_TABLES.filter((table) => !SHORT_LIVED.includes(table));

/** The file appears only once it is whole. Returns the number of accounts in it. */
export async function writeBackup(db: Db, file: string): Promise<number> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose a new name.`);
  const unfinished = `${file}.part`;
  try {
    const accounts = await db.transaction(
      async (tx) => {
        const output = createWriteStream(unfinished, { mode: 0o600, flush: true });
        await pipeline(dumpLines(tx, BACKED_UP_TABLES), createGzip(), output);
        return tx.$count(users);
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
    return accounts;
  } finally {
    await rm(unfinished, { force: true });
  }
}

async function* linesOf(file: string): AsyncGenerator<string> {
  const text = createGunzip();
  const lines = createInterface({ input: text, crlfDelay: Infinity });
  createReadStream(file)
    .on('error', (error) => text.destroy(error))
    .pipe(text);
  try {
    yield* lines;
  } catch (error) {
    throw new OperatorError(`${file} is not a whole backup, so nothing was changed. (${String(error)})`);
  }
}

/** An account deleted since the backup must not come back. */
async function repeatDeletions(tx: Db): Promise<void> {
  await tx.execute(sql`insert into ${deletedTokens} select * from deleted_before on conflict do nothing`);
  const deleted = new Set((await tx.select().from(deletedTokens)).map(({ tokenHash }) => tokenHash));
  for (const account of await tx.select({ userId: users.id, phone: users.phone }).from(users)) {
    if (deleted.has(deletionMark(account.userId))) await deleteAccount(tx, account, Date.now());
  }
}

/** The sharing switch of each member who does not share, by user id. */
async function readSwitchesOff(tx: Db): Promise<Map<string, SyncRecord[]>> {
  const switches = new Map<string, SyncRecord[]>();
  for (const { id } of await tx.select({ id: users.id }).from(users).where(isNull(users.digest))) {
    switches.set(id, await readKind(tx, id, 'sharing'));
  }
  return switches;
}

/** Sharing that has ended since the backup must not start again. */
async function repeatSwitchesOff(tx: Db, switches: Map<string, SyncRecord[]>): Promise<void> {
  for (const { id } of await tx.select({ id: users.id }).from(users).where(isNotNull(users.digest))) {
    const off = switches.get(id);
    if (off?.length) await storeRecords({ db: tx, now: Date.now }, id, off);
  }
}

/** All or nothing. Returns the number of accounts restored. */
export function restoreBackup(db: Db, file: string, { replace = false } = {}): Promise<number> {
  return db.transaction(async (tx) => {
    await migrate(tx);
    if (!replace && (await tx.$count(users)) > 0) {
      throw new OperatorError('This database has accounts. Add --replace to overwrite them with the backup.');
    }
    await tx.execute(sql`create temp table deleted_before on commit drop as table ${deletedTokens}`);
    const switchesOff = await readSwitchesOff(tx);
    await loadDump(tx, linesOf(file));
    await repeatDeletions(tx);
    await repeatSwitchesOff(tx, switchesOff);
    // Devices hold records that the backup lacks; a new epoch makes them send everything again.
    await tx.update(users).set({ epoch: sql`default` });
    return tx.$count(users);
  });
}
