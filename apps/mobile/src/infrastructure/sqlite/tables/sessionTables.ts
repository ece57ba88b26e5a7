import type { TranslatedBy } from '@lts/protocol';

import type { SegmentTable, SessionTable, ShareLinkTable } from '@/domain/ports/sessionTables';
import type { Segment, Session, SessionSummary, ShareLink } from '@/domain/sessions/session';

import type { Sql, SqlValue } from '../sql';
import { sqlRows } from '../sqlRows';

/** Lines that start together stand as they arrived. `segmentsBySession` holds this order. */
const SPOKEN_ORDER = 'ORDER BY tStartMs, rowid';

export function sessionTable(sql: Sql): SessionTable {
  const rows = sqlRows<Session>(sql, 'sessions', {
    id: 'plain',
    mode: 'plain',
    langs: 'json',
    startedAt: 'plain',
    endedAt: 'plain',
    billedSeconds: 'plain',
    title: 'plain',
  });

  async function summaries(clause: string, param: SqlValue): Promise<SessionSummary[]> {
    const found = await sql.getAllAsync<Omit<SessionSummary, 'langs'> & { langs: string }>(
      `SELECT *, (SELECT count(*) FROM cards WHERE sourceSessionId = sessions.id) AS phraseCount
       FROM sessions ${clause}`,
      [param],
    );
    return found.map((row) => ({ ...row, langs: JSON.parse(row.langs) }));
  }

  return {
    ...rows,
    newest: (limit) => summaries('ORDER BY startedAt DESC LIMIT ?', limit),
    summary: async (id) => (await summaries('WHERE id = ?', id))[0] ?? null,
    unfinished: () => rows.select('WHERE endedAt IS NULL'),
  };
}

export function segmentTable(sql: Sql): SegmentTable {
  const rows = sqlRows<Segment>(sql, 'segments', {
    id: 'plain',
    sessionId: 'plain',
    tStartMs: 'plain',
    speakerSide: 'plain',
    lang: 'plain',
    text: 'plain',
    tokens: 'json',
    suggested: 'json',
    translation: 'plain',
    translationLang: 'plain',
    translationBy: 'plain',
    gold: 'json',
    followsGap: 'boolean',
  });

  async function figure(source: string, ...params: SqlValue[]): Promise<number | null> {
    return (await sql.getAllAsync<{ figure: number | null }>(source, params))[0]?.figure ?? null;
  }

  return {
    ...rows,
    countIn: async (sessionId) =>
      (await figure('SELECT count(*) AS figure FROM segments WHERE sessionId = ?', sessionId))!,
    positionOf: (sessionId, id) =>
      figure(
        `SELECT (SELECT count(*) FROM segments
           WHERE sessionId = line.sessionId AND (tStartMs, rowid) < (line.tStartMs, line.rowid)
         ) AS figure FROM segments AS line WHERE sessionId = ? AND id = ?`,
        sessionId,
        id,
      ),
    slice: (sessionId, fromPosition, count) =>
      rows.select(
        `WHERE sessionId = ? ${SPOKEN_ORDER} LIMIT ? OFFSET ?`,
        sessionId,
        count,
        fromPosition,
      ),
    lastStartMs: (sessionId) =>
      figure('SELECT max(tStartMs) AS figure FROM segments WHERE sessionId = ?', sessionId),
    async goldOf(ids) {
      const found = await sql.getAllAsync<{ id: string; gold: string }>(
        'SELECT id, gold FROM segments WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids)],
      );
      return new Map(found.map(({ id, gold }) => [id, JSON.parse(gold)]));
    },
    untranslated: (limit) =>
      rows.select(
        `WHERE translationLang IS NOT NULL AND translationBy IS NULL
         AND (SELECT endedAt FROM sessions WHERE sessions.id = sessionId) IS NOT NULL LIMIT ?`,
        limit,
      ),
    async sharedTextOf(sessionId) {
      const found = await sql.getAllAsync<{
        text: string;
        translation: string;
        by: TranslatedBy | null;
      }>(
        `SELECT text, translation, translationBy AS "by" FROM segments WHERE sessionId = ? ${SPOKEN_ORDER}`,
        [sessionId],
      );
      return found.map(({ by, ...line }) => (by ? { ...line, by } : line));
    },
  };
}

export function shareLinkTable(sql: Sql): ShareLinkTable {
  const rows = sqlRows<ShareLink>(sql, 'shareLinks', {
    id: 'plain',
    sessionId: 'plain',
    serverAddress: 'plain',
    url: 'plain',
    createdAt: 'plain',
    revoked: 'boolean',
  });
  return {
    ...rows,
    list: (sessionId) =>
      rows.select(
        'WHERE sessionId = coalesce(?, sessionId) ORDER BY createdAt DESC',
        sessionId ?? null,
      ),
  };
}
