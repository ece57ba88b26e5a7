import { openDatabaseAsync } from 'expo-sqlite';

import type { Sql } from './sql';

export function openDatabase(name: string): Promise<Sql> {
  return openDatabaseAsync(name);
}
