import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { readSettings } from '../../src/config/settings';
import { ALL_TABLES } from '../../src/db/dump';
import { openDatabase } from '../../src/db/open';

/** When set, tests run on this PostgreSQL server, whose user must be able to create databases. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function createPostgresDatabase() {
  const name = `test_${crypto.randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(POSTGRES_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}

// PGlite takes seconds to start, so test files take turns on one, emptied in between.
let inMemory;

/** An empty database with every table. Hold one at a time. */
export async function emptyDatabase() {
  if (POSTGRES_URL) {
    const { url, drop } = await createPostgresDatabase();
    const connection = await openDatabase(readSettings({ DATABASE_URL: url }));
    return { ...connection, url, close: () => connection.close().then(drop) };
  }
  const connection = await (inMemory ??= openDatabase(readSettings({ DATA_DIR: 'memory' })));
  await connection.db.execute(sql`truncate ${sql.join(ALL_TABLES, sql`, `)}`);
  return { ...connection, close: async () => {} };
}
