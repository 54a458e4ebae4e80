import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { collectGarbageInTime } from './collectGarbage';
import { OperatorError } from './config/operatorError';
import { IN_MEMORY, readSettings, type Settings } from './config/settings';
import type { Db } from './db/connection';
import { connect } from './db/open';
import { restoreBackup, writeBackup } from './services/backup';
import { startServer } from './startServer';
import { stopWhenAsked } from './stopWhenAsked';

const USAGE = `Usage:
  [--web <folder>]              Run the server, with the app's web build if one is given
  backup <file>                 Write the whole database to a new file
  restore <file> [--replace]    Load a backup; --replace overwrites a database that has accounts
Settings come from the environment: see docs/server.md.`;

const OPTIONS = {
  web: { type: 'string' },
  replace: { type: 'boolean' },
  help: { type: 'boolean', short: 'h' },
} as const;

function readArguments(args: string[]) {
  try {
    return parseArgs({ args, options: OPTIONS, allowPositionals: true });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n${USAGE}`);
  }
}

async function serve(settings: Settings, webDir?: string): Promise<void> {
  const server = await startServer(settings, { webDir });
  stopWhenAsked(server.stop);
  collectGarbageInTime();
  console.log(`Metabolic Wellness is running at ${server.url}`);
}

async function onStoredDatabase<Result>(
  settings: Settings,
  work: (db: Db) => Promise<Result>,
): Promise<Result> {
  if (!settings.DATABASE_URL && settings.DATA_DIR === IN_MEMORY) {
    throw new OperatorError('A database in memory cannot be backed up or restored.');
  }
  const connection = await connect(settings);
  return work(connection.db).finally(connection.close);
}

export async function runCommand(args: string[]): Promise<void> {
  const { values, positionals } = readArguments(args);
  if (values.help) return console.log(USAGE);
  const settings = readSettings(process.env);
  const [command, file, ...extra] = positionals;

  if (command === undefined) return serve(settings, values.web);
  if (file === undefined || extra.length > 0) throw new OperatorError(USAGE);
  if (command === 'backup') {
    if (!settings.DATABASE_URL && !existsSync(settings.DATA_DIR)) {
      throw new OperatorError(`There is no database in ${resolve(settings.DATA_DIR)}. Check DATA_DIR.`);
    }
    const accounts = await onStoredDatabase(settings, (db) => writeBackup(db, file));
    return console.log(`Wrote ${file}. Accounts: ${accounts}.`);
  }
  if (command === 'restore') {
    const accounts = await onStoredDatabase(settings, (db) => restoreBackup(db, file, values));
    return console.log(`Restored ${file}. Accounts: ${accounts}.`);
  }
  throw new OperatorError(USAGE);
}
