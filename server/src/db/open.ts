import type { Settings } from '../config/settings';
import type { Connection } from './connection';
import { openEmbedded } from './embedded';
import { migrate } from './migrate';
import { openPostgres } from './postgres';

/** Opens the database that the settings name, and changes nothing in it. */
export const connect = ({ DATABASE_URL, DATA_DIR }: Settings): Promise<Connection> =>
  DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(DATA_DIR);

/** Connects, and brings the tables up to date. */
export async function openDatabase(settings: Settings): Promise<Connection> {
  const connection = await connect(settings);
  try {
    await connection.db.transaction((tx) => migrate(tx));
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
