import type { SegmentTable, SessionTable } from '@/domain/ports/sessionTables';
import type { Segment, Session } from '@/domain/sessions/session';

import type { Sql } from '../sql';
import { sqlRows } from '../sqlRows';

export function sessionTable(sql: Sql): SessionTable {
  return sqlRows<Session>(sql, 'sessions', {
    id: 'plain',
    mode: 'plain',
    langs: 'json',
    startedAt: 'plain',
    endedAt: 'plain',
    billedSeconds: 'plain',
    title: 'plain',
  });
}

export function segmentTable(sql: Sql): SegmentTable {
  return sqlRows<Segment>(sql, 'segments', {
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
}
