import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { Kysely } from 'kysely';

import type { Settings } from '../settings';
import { postgresDialect, sqliteDialect } from './dialects';
import { migrate } from './migrate';
import type { Database, Tables } from './tables';

/** Connects and brings the schema up to date. `destroy()` closes it. */
export async function openDatabase({
  DATABASE_URL,
  DATA_DIR,
}: Pick<Settings, 'DATABASE_URL' | 'DATA_DIR'>): Promise<Database> {
  if (!DATABASE_URL) await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const database = new Kysely<Tables>({
    dialect: DATABASE_URL
      ? postgresDialect(DATABASE_URL)
      : sqliteDialect(join(DATA_DIR, 'server.sqlite')),
  });
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
