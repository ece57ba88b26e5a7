import { sql } from 'kysely';

import { isPostgres } from './dialects';
import type { Database } from './tables';

/**
 * On SQLite, whose wait for the disk would stall every stream, a transaction that does not wait.
 * It is still whole or absent, and outlives a killed server; a power cut may undo the last few.
 */
export function unflushedTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (isPostgres(database)) return database.transaction().execute(work);
  return database.connection().execute(async (connection) => {
    await sql`pragma synchronous = normal`.execute(connection);
    try {
      return await connection.transaction().execute(work);
    } finally {
      await sql`pragma synchronous = full`.execute(connection);
    }
  });
}
