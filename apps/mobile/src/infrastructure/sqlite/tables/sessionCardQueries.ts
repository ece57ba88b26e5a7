import type { Hint, Lang } from '@lts/protocol';

import type { SessionCardQueries } from '@/domain/ports/sessionTables';

import type { Sql } from '../sql';

export function sessionCardQueries(sql: Sql): SessionCardQueries {
  /** One JSON value crosses from the database much faster than hundreds of rows. */
  async function hints(
    index: string,
    order: string,
    langs: Lang[],
    limit: number,
  ): Promise<Hint[]> {
    const [row] = await sql.getAllAsync<{ hints: string }>(
      `SELECT json_group_array(json_object('lang', lang, 'text', phrase)) AS hints FROM (
         SELECT lang, phrase FROM cards INDEXED BY ${index}
         WHERE lang IN (SELECT value FROM json_each(?)) ORDER BY ${order} LIMIT ?)`,
      [JSON.stringify(langs), limit],
    );
    return JSON.parse(row!.hints);
  }

  return {
    mostReturnedHints: (langs, limit) =>
      hints('cardsAsReturnedHints', 'returnCount DESC, createdAt DESC', langs, limit),
    newestHints: (langs, limit) => hints('cardsAsNewHints', 'createdAt DESC', langs, limit),
    async retitleQuotesOf(sessionId, title, now) {
      await sql.runAsync(
        'UPDATE cards SET sourceTitle = ?, updatedAt = ? WHERE sourceSessionId = ?',
        [title, now, sessionId],
      );
    },
    async blankQuotesOf(sessionId, now) {
      await sql.runAsync(
        `UPDATE cards SET sourceSnippet = '', sourcePhraseStart = 0, sourcePhraseEnd = 0,
           sourceTranslation = '', sourceTranslationBy = NULL, updatedAt = ?
         WHERE sourceSessionId = ?`,
        [now, sessionId],
      );
    },
  };
}
