import type {
  OftenHeard,
  ResetTable,
  ReturnOfPhrase,
  ReturnTable,
  ReviewTable,
} from '@/domain/ports/historyTables';
import type { Rows } from '@/domain/ports/rows';
import type { CardEvent, Reset, ReturnEvent, Review } from '@/domain/review/history';

import type { Sql } from '../sql';
import { type Columns, sqlRows } from '../sqlRows';

const RETURNS_OF_PHRASES = `SELECT returns.*, phrase, lang
  FROM returns CROSS JOIN cards ON cards.id = cardId`;

function eventTable<Event extends CardEvent>(
  sql: Sql,
  table: string,
  ownFields: Exclude<keyof Event & string, keyof CardEvent>[],
): Rows<Event> & { ofCards(cardIds: string[]): Promise<Event[]> } {
  const fields = ['id', 'cardId', 'sequence', ...ownFields];
  const columns = Object.fromEntries(fields.map((field) => [field, 'plain'])) as Columns<Event>;
  const rows = sqlRows<Event>(sql, table, columns);
  return {
    ...rows,
    ofCards: (cardIds) =>
      rows.select(
        'WHERE cardId IN (SELECT value FROM json_each(?)) ORDER BY sequence',
        JSON.stringify(cardIds),
      ),
  };
}

export function reviewTable(sql: Sql): ReviewTable {
  return eventTable<Review>(sql, 'reviews', [
    'reviewedAt',
    'utcOffsetMinutes',
    'grade',
    'elapsedDays',
    'scheduledDays',
  ]);
}

export function resetTable(sql: Sql): ResetTable {
  return eventTable<Reset>(sql, 'resets', ['at']);
}

export function returnTable(sql: Sql): ReturnTable {
  return {
    ...eventTable<ReturnEvent>(sql, 'returns', [
      'at',
      'utcOffsetMinutes',
      'day',
      'sessionId',
      'segmentId',
      'line',
      'phraseStart',
      'phraseEnd',
    ]),
    async count() {
      const rows = await sql.getAllAsync<{ n: number }>('SELECT count(*) AS n FROM returns', []);
      return rows[0]!.n;
    },
    latest: (limit) =>
      sql.getAllAsync<ReturnOfPhrase>(`${RETURNS_OF_PHRASES} ORDER BY at DESC LIMIT ?`, [limit]),
    onDay: (day) =>
      sql.getAllAsync<ReturnOfPhrase>(`${RETURNS_OF_PHRASES} WHERE day = ? ORDER BY at DESC`, [
        day,
      ]),
    async countByDay(first, last) {
      const rows = await sql.getAllAsync<{ day: string; n: number }>(
        'SELECT day, count(*) AS n FROM returns WHERE day BETWEEN ? AND ? GROUP BY day',
        [first, last],
      );
      return Object.fromEntries(rows.map(({ day, n }) => [day, n]));
    },
    oftenHeard: (first, last, limit) =>
      sql.getAllAsync<OftenHeard>(
        `SELECT cardId, phrase, lang, count FROM (
          SELECT cardId, count(*) AS count, max(at) AS lastAt FROM returns
          WHERE day BETWEEN ? AND ? GROUP BY cardId ORDER BY count DESC, lastAt DESC LIMIT ?
        ) CROSS JOIN cards ON cards.id = cardId ORDER BY count DESC, lastAt DESC`,
        [first, last, limit],
      ),
    async clearGold({ cardId, sessionId }) {
      await sql.runAsync(
        `UPDATE segments SET gold = (SELECT json_group_array(json(value)) FROM json_each(gold)
          WHERE json_extract(value, '$.cardId') != ?) WHERE sessionId = ? AND instr(gold, ?)`,
        [cardId, sessionId, cardId],
      );
    },
    async blankLinesOf(sessionId) {
      await sql.runAsync(
        "UPDATE returns SET line = '', phraseStart = 0, phraseEnd = 0 WHERE sessionId = ?",
        [sessionId],
      );
    },
  };
}
