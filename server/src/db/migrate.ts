import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { OperatorError } from '../config/operatorError';
import { migrationsFolder } from '../config/paths';
import { rowsOf, type Db } from './connection';

const readMigrations = (): MigrationMeta[] => readMigrationFiles({ migrationsFolder: migrationsFolder() });

/** A database's version is the number of migrations that it has had. */
export const latestVersion = (): number => readMigrations().length;

/** 0 for a database that no server has run on. */
export async function storedVersion(db: Db): Promise<number> {
  const tables = await rowsOf(db, sql`select 1 where to_regclass('migrations') is not null`);
  return tables.length && (await rowsOf(db, sql`select version from migrations`)).length;
}

/**
 * Call inside a transaction. Drizzle's own runner takes no lock, so instances that start together collide, and
 * it cannot stop at a version, which restoring an older backup needs.
 */
export async function migrate(tx: Db, toVersion = latestVersion()): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('migrations'))`);
  await tx.execute(sql`create table if not exists migrations (version integer primary key)`);
  const version = await storedVersion(tx);
  if (version > toVersion) {
    throw new OperatorError('This database was written by a later release. Run that release or a newer one.');
  }
  for (const [index, migration] of readMigrations().slice(version, toVersion).entries()) {
    for (const statement of migration.sql) await tx.execute(sql.raw(statement));
    await tx.execute(sql`insert into migrations values (${version + index + 1})`);
  }
}
