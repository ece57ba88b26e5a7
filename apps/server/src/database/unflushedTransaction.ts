import { sql } from 'kysely';

import { isPostgres } from './dialects';
import type { Database } from './tables';

/**
 * A transaction that does not wait for the disk, since SQLite's wait would stall every stream. It
 * is still whole or absent, and outlives a killed server; a crash of the database or its machine
 * may undo the last few.
 */
export function unflushedTransaction<Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  if (isPostgres(database)) {
    return database.transaction().execute(async (transaction) => {
      await sql`set local synchronous_commit = off`.execute(transaction);
      return work(transaction);
    });
  }
  return database.connection().execute(async (connection) => {
    await sql`pragma synchronous = normal`.execute(connection);
    try {
      return await connection.transaction().execute(work);
    } finally {
      await sql`pragma synchronous = full`.execute(connection);
    }
  });
}
