import type { Token } from '@lts/protocol';

import type { Activity, Candidate, DeckTotals, StudyQueries } from '@/domain/ports/studyQueries';
import type { Wording } from '@/domain/returns/wording';

import type { Sql } from '../sql';

/** Answered from the index alone, without reading a card's wide row. */
const DUE = "FROM cards INDEXED BY cardsInQueue WHERE state != 'settled' AND due < ?";

export function studyQueries(sql: Sql): StudyQueries {
  return {
    async countDue(before) {
      const rows = await sql.getAllAsync<{ n: number }>(`SELECT count(*) AS n ${DUE}`, [before]);
      return rows[0]!.n;
    },
    async nextDueId(now, before) {
      const rows = await sql.getAllAsync<{ id: string }>(
        `SELECT id FROM cards WHERE rowid = coalesce(
          (SELECT rowid ${DUE} AND (due <= ? OR state IN ('new', 'review'))
            ORDER BY returnCount DESC, due LIMIT 1),
          (SELECT rowid ${DUE} ORDER BY due LIMIT 1))`,
        [before, now, before],
      );
      return rows[0]?.id ?? null;
    },
    async totals() {
      const rows = await sql.getAllAsync<DeckTotals>(
        `SELECT (SELECT count(*) FROM cards) AS cardCount,
          (SELECT count(*) FROM cards WHERE state = 'settled') AS settledCount`,
        [],
      );
      return rows[0]!;
    },
    async activityBetween(start, end) {
      const rows = await sql.getAllAsync<Activity>(
        `SELECT
          (SELECT total(billedSeconds) FROM sessions WHERE startedAt >= ? AND startedAt < ?)
            AS listenedSeconds,
          (SELECT count(*) FROM cards WHERE createdAt >= ? AND createdAt < ?) AS savedCount,
          (SELECT count(*) FROM cards WHERE state = 'settled' AND settledAt >= ? AND settledAt < ?)
            AS settledCount`,
        [start, end, start, end, start, end],
      );
      return rows[0]!;
    },
    candidates: (cardIds, sessionId) =>
      sql.getAllAsync<Candidate>(
        `SELECT cards.id, reps, state, sourceSessionId, returns.id AS returnId
          FROM cards LEFT JOIN returns ON cardId = cards.id AND sessionId = ?
          WHERE cards.id IN (SELECT value FROM json_each(?))`,
        [sessionId, JSON.stringify(cardIds)],
      ),
    async wordingsAfter(revision, limit) {
      type Row = Omit<Wording, 'tokens'> & { revision: number; tokens: string };
      const rows = await sql.getAllAsync<Row>(
        `SELECT wordings.revision, cardId, lang, phrase AS text, tokens, sourceSnippet
          FROM wordings CROSS JOIN cards ON cards.id = cardId
          WHERE wordings.revision > ? ORDER BY wordings.revision LIMIT ?`,
        [revision, limit],
      );
      return rows.map((row) => ({ ...row, tokens: JSON.parse(row.tokens) as Token[] }));
    },
  };
}
