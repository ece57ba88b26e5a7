import type { Rows } from '@/domain/ports/rows';

import type { Sql, SqlValue } from './sql';

/** SQLite allows 32,766 parameters in a statement. */
const PARAMETERS_PER_INSERT = 8000;

/** How each field is stored. Columns are named as their fields. */
export type Columns<Row> = Record<keyof Row & string, 'plain' | 'json' | 'boolean'>;

export interface SqlRows<Row extends { id: string }> extends Rows<Row> {
  /** `clause` is all that follows `FROM table`. */
  select(clause: string, ...params: SqlValue[]): Promise<Row[]>;
}

export function sqlRows<Row extends { id: string }>(
  sql: Sql,
  table: string,
  columns: Columns<Row>,
): SqlRows<Row> {
  type Name = keyof Row & string;
  const names = Object.keys(columns) as Name[];
  const encodedNames = names.filter((name) => columns[name] !== 'plain');

  function encode(name: Name, value: unknown): SqlValue {
    if (value === null || columns[name] === 'plain') return value as SqlValue;
    return columns[name] === 'json' ? JSON.stringify(value) : Number(value);
  }

  function decode(row: Record<string, unknown>): Row {
    for (const name of encodedNames) {
      const value = row[name];
      if (value === null) continue;
      row[name] = columns[name] === 'json' ? JSON.parse(value as string) : value === 1;
    }
    return row as Row;
  }

  async function select(clause: string, ...params: SqlValue[]): Promise<Row[]> {
    const fields = names.map((name) => `${table}.${name}`).join(', ');
    const source = `SELECT ${fields} FROM ${table} ${clause}`;
    return (await sql.getAllAsync<Record<string, unknown>>(source, params)).map(decode);
  }

  return {
    select,
    get: async (id) => (await select('WHERE id = ?', id))[0] ?? null,
    async insert(...rows) {
      const batchSize = Math.floor(PARAMETERS_PER_INSERT / names.length);
      const placeholders = `(${names.map(() => '?').join(', ')})`;
      for (let at = 0; at < rows.length; at += batchSize) {
        const batch = rows.slice(at, at + batchSize);
        await sql.runAsync(
          `INSERT INTO ${table} (${names.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
          batch.flatMap((row) => names.map((name) => encode(name, row[name]))),
        );
      }
    },
    async update(id, changes) {
      const changed = names.filter((name) => changes[name] !== undefined);
      if (changed.length === 0) return;
      await sql.runAsync(
        `UPDATE ${table} SET ${changed.map((name) => `${name} = ?`).join(', ')} WHERE id = ?`,
        [...changed.map((name) => encode(name, changes[name])), id],
      );
    },
    async remove(id) {
      await sql.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
    },
  };
}
