import type { Card } from '@/domain/cards/card';
import type {
  CardIdTable,
  CardLink,
  CardLinkTable,
  RecordQueries,
  SyncState,
  SyncTables,
  UnsentCard,
} from '@/domain/ports/syncTables';

import type { Sql } from '../sql';
import { type Columns, sqlRows } from '../sqlRows';

/** A list goes in as one JSON parameter, so that its length has no limit. */
const LIST = 'SELECT value FROM json_each(?)';

async function runOver(sql: Sql, source: string, list: unknown[]): Promise<void> {
  if (list.length > 0) await sql.runAsync(source, [JSON.stringify(list)]);
}

async function selectIds(sql: Sql, source: string, ...lists: unknown[][]): Promise<string[]> {
  const params = lists.map((list) => JSON.stringify(list));
  return (await sql.getAllAsync<{ id: string }>(source, params)).map(({ id }) => id);
}

function cardLinkTable(sql: Sql, table: string): CardLinkTable {
  const where = (column: string) => (ids: string[]) =>
    sql.getAllAsync<CardLink>(
      `SELECT id, cardId FROM ${table} WHERE ${column} IN (${LIST}) ORDER BY id`,
      [JSON.stringify(ids)],
    );
  return {
    ofCards: where('cardId'),
    withIds: where('id'),
    add: (links) =>
      runOver(
        sql,
        `REPLACE INTO ${table} (id, cardId) SELECT value ->> 'id', value ->> 'cardId' FROM json_each(?)`,
        links,
      ),
  };
}

function cardIdTable(sql: Sql, table: string): CardIdTable {
  return {
    among: (ids) =>
      selectIds(sql, `SELECT cardId AS id FROM ${table} WHERE cardId IN (${LIST})`, ids),
    add: (ids) => runOver(sql, `REPLACE INTO ${table} (cardId) ${LIST}`, ids),
    remove: (ids) => runOver(sql, `DELETE FROM ${table} WHERE cardId IN (${LIST})`, ids),
  };
}

export function syncTables(sql: Sql): SyncTables {
  return {
    cardAliases: cardLinkTable(sql, 'cardAliases'),
    removedEvents: cardLinkTable(sql, 'removedEvents'),
    deletedCards: cardIdTable(sql, 'deletedCards'),
    unsentCards: {
      ...cardIdTable(sql, 'unsentCards'),
      async next(limit) {
        const rows = await sql.getAllAsync<UnsentCard>(
          `SELECT cardId, revision, cardId IN (SELECT cardId FROM deletedCards) AS isDeleted
           FROM unsentCards ORDER BY isDeleted DESC, revision LIMIT ?`,
          [limit],
        );
        return rows.map((row) => ({ ...row, isDeleted: Boolean(row.isDeleted) }));
      },
      markSent: (revisions) =>
        runOver(sql, `DELETE FROM unsentCards WHERE revision IN (${LIST})`, revisions),
      async addAll() {
        await sql.runAsync(
          'REPLACE INTO unsentCards (cardId) SELECT id FROM cards UNION SELECT cardId FROM deletedCards',
          [],
        );
      },
    },
    syncState: {
      get: async () =>
        (await sql.getAllAsync<SyncState>('SELECT scope, cursor, skipped FROM syncState', []))[0] ??
        null,
      async put({ scope, cursor, skipped }) {
        await sql.runAsync('REPLACE INTO syncState VALUES (1, ?, ?, ?)', [scope, cursor, skipped]);
      },
    },
  };
}

export function recordQueries(sql: Sql, columns: Columns<Card>): RecordQueries {
  const cards = sqlRows<Card>(sql, 'cards', columns);
  return {
    allIds: () => selectIds(sql, 'SELECT id FROM cards'),
    withIds: (ids) => cards.select(`WHERE id IN (${LIST}) ORDER BY createdAt`, JSON.stringify(ids)),
    idsWithPhrases: (phrases) =>
      selectIds(
        sql,
        `SELECT cards.id FROM json_each(?) CROSS JOIN cards
         ON lang = value ->> 0 AND normPhrase = value ->> 1`,
        phrases.map(({ lang, normPhrase }) => [lang, normPhrase]),
      ),
  };
}
