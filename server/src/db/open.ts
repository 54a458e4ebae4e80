import { SECOND_MS } from '@metabolic/core/time/duration';
import type { Settings } from '../config/settings';
import type { Connection } from './connection';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

/** Opens the database that the settings name, and changes nothing in it. Queries may take any time. */
export const connect = ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> =>
  DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR);

/** Brings the tables up to date, and connects for serving requests. */
export async function openDatabase(settings: Settings): Promise<Connection> {
  const connection = await connect(settings);
  try {
    await connection.db.transaction((tx) => migrate(tx));
  } catch (error) {
    await connection.close();
    throw error;
  }
  if (!settings.DATABASE_URL) return connection;
  // A migration may take longer than a request is allowed to.
  await connection.close();
  return openPostgres(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_SEC * SECOND_MS);
}
