import { sql } from 'kysely';

import { isPostgres } from './dialects';
import type { Database } from './tables';

/** `secure_delete` blanks deleted rows in SQLite's file, but its log keeps them until this runs. */
export async function eraseDeletedRows(database: Database): Promise<void> {
  if (!isPostgres(database)) await sql`pragma wal_checkpoint(truncate)`.execute(database);
}
