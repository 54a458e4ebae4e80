import { expect, test } from 'bun:test';
import { join } from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { sql } from 'drizzle-orm';
import { migrationsFolder } from '../src/config/paths';
import { latestVersion, migrate } from '../src/db/migrate';
import * as schema from '../src/db/schema';
import { serverForFile } from './support/server';

const server = serverForFile();

test('the migrations make the tables that the schema declares', async () => {
  const snapshot = `meta/${String(latestVersion() - 1).padStart(4, '0')}_snapshot.json`;
  const migrated = await Bun.file(join(migrationsFolder(), snapshot)).json();
  expect(await generateMigration(migrated, generateDrizzleJson(schema))).toEqual([]);
});

test('a database of a later release is refused', async () => {
  const opening = server.db.transaction(async (tx) => {
    await tx.execute(sql`insert into migrations values (${latestVersion() + 1})`);
    await migrate(tx);
  });
  await expect(opening).rejects.toThrow('later release');
});
