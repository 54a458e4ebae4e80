// Writes the empty embedded database that a server's first start unpacks.
import { renameSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { emptyDatabaseFile } from '../server/src/config/paths';

const database = await PGlite.create();
const unfinished = `${emptyDatabaseFile()}.part`;
await Bun.write(unfinished, await database.dumpDataDir('gzip'));
renameSync(unfinished, emptyDatabaseFile());
await database.close();
