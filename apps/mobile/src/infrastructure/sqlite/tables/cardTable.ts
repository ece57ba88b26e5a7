import type { Card } from '@/domain/cards/card';
import type { CardTable } from '@/domain/ports/cardTable';

import type { Sql } from '../sql';
import { type Columns, sqlRows } from '../sqlRows';
import { deckQueries, searchableWrites } from './deckQueries';
import { sessionCardQueries } from './sessionCardQueries';
import { studyQueries } from './studyQueries';
import { recordQueries } from './syncTables';

export const cardColumns: Columns<Card> = {
  id: 'plain',
  phrase: 'plain',
  normPhrase: 'plain',
  lang: 'plain',
  state: 'plain',
  due: 'plain',
  stability: 'plain',
  difficulty: 'plain',
  reps: 'plain',
  lapses: 'plain',
  learningSteps: 'plain',
  lastReview: 'plain',
  lastReviewDay: 'plain',
  lastGrade: 'plain',
  settledAt: 'plain',
  returnCount: 'plain',
  lastReturnedAt: 'plain',
  createdAt: 'plain',
  updatedAt: 'plain',
  tokens: 'json',
  ruby: 'json',
  reading: 'plain',
  translation: 'plain',
  translationBy: 'plain',
  isWordByWord: 'boolean',
  imageUri: 'plain',
  note: 'plain',
  typedAt: 'json',
  sourceSessionId: 'plain',
  sourceSegmentId: 'plain',
  sourceSnippet: 'plain',
  sourcePhraseStart: 'plain',
  sourcePhraseEnd: 'plain',
  sourceTranslation: 'plain',
  sourceTranslationBy: 'plain',
  sourceTitle: 'plain',
  sourceSpokenAt: 'plain',
  gloss: 'plain',
  notes: 'json',
  explanation: 'json',
};

export function cardTable(sql: Sql): CardTable {
  return {
    ...sqlRows<Card>(sql, 'cards', cardColumns),
    ...searchableWrites(sql, cardColumns),
    ...deckQueries(sql, cardColumns),
    ...recordQueries(sql, cardColumns),
    ...studyQueries(sql),
    ...sessionCardQueries(sql),
  };
}
