// The files that the server reads beside its own code. A bundled build changes only this module.
import { dirname, join } from 'node:path';

export const migrationsFolder = (): string => join(import.meta.dir, '../db/migrations');

export const emptyDatabaseFile = (): string => join(import.meta.dir, '../db/generated/empty-database.tgz');

export const swaggerUiFolder = (): string =>
  dirname(Bun.resolveSync('swagger-ui-dist/package.json', import.meta.dir));
