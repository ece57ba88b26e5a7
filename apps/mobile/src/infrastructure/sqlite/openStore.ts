import type { Store, TableName, Tables } from '@/domain/ports/store';

import { applyMigrations } from './migrations';
import { inTransaction, type Sql } from './sql';
import { tablesOn } from './tables';

const WRITTEN_TABLE = /\b(?:INTO|UPDATE|DELETE\s+FROM)\s+(\w+)/;

export async function openStore(sql: Sql): Promise<Store> {
  await sql.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;');
  // 32 MB. With the default 2 MB, a large write spills its index pages to disk again and again.
  await sql.execAsync('PRAGMA cache_size = -32000');
  await applyMigrations(sql);

  const listeners = new Set<(changed: ReadonlySet<TableName>) => void>();
  let written = new Set<TableName>();
  const tables = tablesOn({
    execAsync: (source) => sql.execAsync(source),
    getAllAsync: (source, params) => sql.getAllAsync(source, params),
    async runAsync(source, params) {
      const result = await sql.runAsync(source, params);
      if (result.changes > 0) written.add(WRITTEN_TABLE.exec(source)?.[1] as TableName);
      return result;
    },
  });

  // Reads wait their turn too: on one connection they would see a transaction half done.
  let lastWork: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = lastWork.then(work);
    lastWork = result.catch(() => undefined);
    return result;
  }

  async function write<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result> {
    const changed = new Set<TableName>();
    const result = await inTurn(() => {
      written = changed;
      return inTransaction(sql, () => work(tables));
    });
    if (changed.size > 0) for (const listener of listeners) listener(changed);
    return result;
  }

  async function emptyEveryTable(): Promise<void> {
    const found = await sql.getAllAsync<{ name: TableName }>(
      "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
      [],
    );
    await sql.execAsync('PRAGMA defer_foreign_keys = ON');
    // Twice, since emptying one table may make a trigger write to another.
    for (const { name } of [...found, ...found]) {
      await sql.runAsync(`DELETE FROM ${name}`, []);
      written.add(name);
    }
  }

  return {
    read: (work) => inTurn(() => work(tables)),
    write,
    eraseAll: () => write(emptyEveryTable),
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
