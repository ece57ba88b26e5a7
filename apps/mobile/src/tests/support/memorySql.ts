import Database from 'better-sqlite3';

import type { Sql } from '@/infrastructure/sqlite/sql';

/** Real SQLite behind expo-sqlite's methods. */
export function memorySql(path: string | Buffer = ':memory:') {
  const database = new Database(path);
  const sql: Sql = {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(params),
    getAllAsync: async (source, params) => database.prepare(source).all(params) as never,
  };
  return { ...sql, database };
}
