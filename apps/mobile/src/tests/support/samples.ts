import { randomUUID } from 'node:crypto';

import type { Card } from '@/domain/cards/card';
import { freshSchedule } from '@/domain/review/schedule';
import type { Segment, Session } from '@/domain/sessions/session';

export const SAMPLE_TIME = Date.UTC(2027, 0, 10, 12);

export function aSession(fields: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    mode: 'listen',
    langs: ['ja', 'en'],
    startedAt: SAMPLE_TIME,
    endedAt: SAMPLE_TIME + 60_000,
    billedSeconds: 60,
    title: 'Planning',
    ...fields,
  };
}

export function aSegment(fields: Partial<Segment> & { sessionId: string }): Segment {
  const text = fields.text ?? '会議の前に根回しが必要です。';
  return {
    id: randomUUID(),
    tStartMs: 0,
    speakerSide: 'none',
    lang: 'ja',
    text,
    tokens: [],
    suggested: { start: 0, end: text.length },
    translation: '',
    translationLang: 'en',
    translationBy: 'speech',
    gold: [],
    followsGap: false,
    ...fields,
  };
}

export function aCard(fields: Partial<Card> = {}): Card {
  const phrase = fields.phrase ?? '根回し';
  return {
    id: randomUUID(),
    phrase,
    normPhrase: phrase,
    lang: 'ja',
    tokens: [],
    ruby: [],
    reading: null,
    translation: 'laying the groundwork',
    translationBy: 'model',
    isWordByWord: false,
    gloss: null,
    notes: null,
    explanation: null,
    imageUri: null,
    note: null,
    typedAt: {},
    sourceSessionId: null,
    sourceSegmentId: null,
    sourceSnippet: phrase,
    sourcePhraseStart: 0,
    sourcePhraseEnd: phrase.length,
    sourceTranslation: '',
    sourceTranslationBy: null,
    sourceTitle: 'Planning',
    sourceSpokenAt: SAMPLE_TIME,
    returnCount: 0,
    lastReturnedAt: null,
    createdAt: SAMPLE_TIME,
    updatedAt: SAMPLE_TIME,
    ...freshSchedule(SAMPLE_TIME),
    ...fields,
  };
}
