export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export async function inTransaction<Result>(
  sql: Sql,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
