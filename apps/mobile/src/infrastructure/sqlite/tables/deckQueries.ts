import type { Card } from '@/domain/cards/card';
import { foldForSearch, searchTextOf } from '@/domain/cards/search';
import type { DeckQueries, DeckRow, NearbyLine } from '@/domain/ports/deckQueries';
import type { Rows } from '@/domain/ports/rows';
import type { CardState } from '@/domain/review/schedule';

import type { Sql } from '../sql';
import { type Columns, sqlRows } from '../sqlRows';

type Searched = Pick<Card, 'phrase' | 'reading' | 'translation'>;

/** Keeps each card's `searchText` in step with it, since SQLite cannot fold width or kana. */
export function searchableWrites(
  sql: Sql,
  columns: Columns<Card>,
): Pick<Rows<Card>, 'insert' | 'update'> {
  const rows = sqlRows<Card & { searchText: string }>(sql, 'cards', {
    ...columns,
    searchText: 'plain',
  });
  return {
    insert: (...cards) =>
      rows.insert(...cards.map((card) => ({ ...card, searchText: searchTextOf(card) }))),
    async update(id, changes) {
      const { phrase, reading, translation } = changes;
      if ([phrase, reading, translation].every((text) => text === undefined))
        return rows.update(id, changes);
      const [stored] = await sql.getAllAsync<Searched>(
        'SELECT phrase, reading, translation FROM cards WHERE id = ?',
        [id],
      );
      if (!stored) return;
      const searchText = searchTextOf({
        phrase: phrase ?? stored.phrase,
        reading: reading === undefined ? stored.reading : reading,
        translation: translation ?? stored.translation,
      });
      await rows.update(id, { ...changes, searchText });
    },
  };
}

export function deckQueries(sql: Sql, columns: Columns<Card>): DeckQueries {
  const { select } = sqlRows<Card>(sql, 'cards', columns);
  const deckRows = sqlRows<DeckRow>(sql, 'cards', {
    id: 'plain',
    phrase: 'plain',
    lang: 'plain',
    reading: 'plain',
    translation: 'plain',
    isWordByWord: 'boolean',
    state: 'plain',
    returnCount: 'plain',
    createdAt: 'plain',
  });

  async function lineBeside(segmentId: string, side: '<' | '>'): Promise<NearbyLine | null> {
    const order = side === '<' ? 'DESC' : 'ASC';
    const [line] = await sql.getAllAsync<NearbyLine>(
      `SELECT other.lang, other.text FROM segments AS own
       JOIN segments AS other ON other.sessionId = own.sessionId
         AND (other.tStartMs, other.rowid) ${side} (own.tStartMs, own.rowid)
       WHERE own.id = ? ORDER BY other.tStartMs ${order}, other.rowid ${order} LIMIT 1`,
      [segmentId],
    );
    return line ?? null;
  }

  return {
    withPhrase: async (lang, normPhrase) =>
      (await select('WHERE lang = ? AND normPhrase = ?', lang, normPhrase))[0] ?? null,

    deckPage: ({ states, search, after, limit }) =>
      deckRows.select(
        `INDEXED BY cardsForDeck
         WHERE (createdAt, id) < (?, ?) AND state IN (${states.map(() => '?').join(', ')})
           AND instr(searchText, ?) > 0
         ORDER BY createdAt DESC, id DESC LIMIT ?`,
        after?.createdAt ?? Number.MAX_SAFE_INTEGER,
        after?.id ?? '',
        ...states,
        foldForSearch(search),
        limit,
      ),

    async countMatches(search) {
      const counts = await sql.getAllAsync<{ state: CardState; count: number }>(
        `SELECT state, count(*) AS count FROM cards INDEXED BY cardsForDeck
         WHERE instr(searchText, ?) > 0 GROUP BY state`,
        [foldForSearch(search)],
      );
      return Object.fromEntries(counts.map(({ state, count }) => [state, count]));
    },

    savedSpans: (sessionId) =>
      sql.getAllAsync(
        `SELECT sourceSegmentId AS segmentId, sourcePhraseStart AS start, sourcePhraseEnd AS "end"
         FROM cards WHERE sourceSessionId = ?`,
        [sessionId],
      ),

    async surroundings(segmentId) {
      const [session] = await sql.getAllAsync<{ title: string }>(
        'SELECT title FROM sessions JOIN segments ON sessionId = sessions.id WHERE segments.id = ?',
        [segmentId],
      );
      if (!session) return null;
      return {
        title: session.title,
        before: await lineBeside(segmentId, '<'),
        after: await lineBeside(segmentId, '>'),
      };
    },

    withLesserTranslation: (nativeLang, limit) =>
      select(
        `WHERE id IN (SELECT id FROM cards WHERE lang != ?
           AND 'dictionary' IN (translationBy, sourceTranslationBy)
           ORDER BY state = 'settled', due LIMIT ?)
         ORDER BY due`,
        nativeLang,
        limit,
      ),

    lackingImage: (ids) =>
      sql.getAllAsync(
        `SELECT id, phrase FROM cards
         WHERE id IN (SELECT value FROM json_each(?)) AND imageUri IS NULL`,
        [JSON.stringify(ids)],
      ),

    async nameImages(names) {
      await sql.runAsync(
        `UPDATE cards SET imageUri = named.value ->> 'name' FROM json_each(?) AS named
         WHERE cards.id = named.value ->> 'id'`,
        [JSON.stringify(names)],
      );
    },

    imageIndex: () => sql.getAllAsync('SELECT id, imageUri FROM cards ORDER BY createdAt, id', []),
  };
}
