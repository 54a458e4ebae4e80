import type { Logger } from 'pino';
import type { Settings } from '../config/settings';
import type { Db } from '../db/connection';
import type { SmsSender } from './sms';

/** What services work with. A handler finds it in `c.var.backend`. */
export interface Backend {
  db: Db;
  settings: Settings;
  log: Logger;
  sms: SmsSender;
  /** The time in ms. Services never read the system's clock or the database's. */
  now: () => number;
}
