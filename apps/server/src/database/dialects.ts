import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  PostgresAdapter,
  PostgresDialect,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';

import { logFailure } from '../logFailure';
import type { Database } from './tables';

const POSTGRES_TIMEOUT_MS = 10_000;

/** A transaction that reads first cannot wait for another process's write, so it locks at once. */
class ImmediateSqliteDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

async function openSqlite(file: string, triesLeft = 20): Promise<Sqlite.Database> {
  const database = new Sqlite(file);
  try {
    return database.exec(
      'pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on',
    );
  } catch (error) {
    database.close();
    // SQLite does not wait for the lock when two processes switch a new file to WAL together.
    const isBusy = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
    if (!isBusy || triesLeft === 0) throw error;
    await sleep(Math.random() * 100);
    return openSqlite(file, triesLeft - 1);
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = (): Promise<Sqlite.Database> => openSqlite(file);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new ImmediateSqliteDriver({ database }),
  });
}

export function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: POSTGRES_TIMEOUT_MS,
    // A copy that hangs inside a transaction must not hold a balance locked for the others.
    idle_in_transaction_session_timeout: POSTGRES_TIMEOUT_MS,
  });
  // Without these listeners a restart of PostgreSQL would end this process. A connection in use
  // reports its failure through its query.
  pool.on('error', (error) => logFailure('An idle database connection', error));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({ pool });
}

export function isPostgres(database: Database): boolean {
  return database.getExecutor().adapter instanceof PostgresAdapter;
}
