import { sql } from 'kysely';

import { isPostgres } from './dialects';
import { firstMigration } from './migrations/001-first';
import type { Database } from './tables';

const MIGRATIONS = [firstMigration];

/**
 * One transaction under one lock, so copies that start together take turns and a killed start
 * leaves the old schema. Kysely's own migrator promises neither on SQLite.
 */
export async function migrate(database: Database): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    if (isPostgres(transaction)) {
      await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(transaction);
    }
    await sql`create table if not exists migrations (number integer primary key)`.execute(
      transaction,
    );
    const { rows: applied } = await sql`select number from migrations`.execute(transaction);
    if (applied.length > MIGRATIONS.length) {
      throw new Error('A newer version of the server wrote this database. Upgrade this one.');
    }
    for (const [index, statements] of MIGRATIONS.entries()) {
      if (index < applied.length) continue;
      for (const statement of statements) await sql.raw(statement).execute(transaction);
      await sql`insert into migrations values (${index + 1})`.execute(transaction);
    }
  });
}
