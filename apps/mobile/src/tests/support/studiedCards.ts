import { randomUUID } from 'node:crypto';

import { DAY_MS, dayOf } from '@/domain/days';
import type { Tables } from '@/domain/ports/store';
import { replay } from '@/domain/review/progress';
import type { CardRecord } from '@/domain/sync/cardRecord';
import { withCardId } from '@/domain/sync/mergeRecords';
import { normalise } from '@/domain/text/normalise';

import { aCard, SAMPLE_TIME } from './samples';

/** Passes for a WebP picture, and differs from seed to seed. */
export function anImage(seed: number, length = 64): Uint8Array {
  const bytes = Buffer.alloc(length, seed);
  bytes.write('RIFF....WEBP');
  bytes.writeUInt32LE(seed, 12);
  return new Uint8Array(bytes);
}

/** A card with every part filled in, ten reviews, a reset and a return. */
export function aStudiedCard(serial: number): CardRecord {
  const phrase = `根回し${serial}号`;
  const line = `会議の前に${phrase}が必要だと思いますが、どうでしょうか。`;
  const createdAt = SAMPLE_TIME - 400 * DAY_MS + serial * 1000;
  const event = (days: number) => ({ id: randomUUID(), sequence: createdAt + days * DAY_MS });
  const heard = { at: createdAt + 99 * DAY_MS, utcOffsetMinutes: 540 };
  const history = {
    reviews: Array.from({ length: 10 }, (_, n) => ({
      ...event(n * n),
      reviewedAt: createdAt + n * n * DAY_MS,
      utcOffsetMinutes: 540,
      grade: n === 4 ? (1 as const) : (3 as const),
      elapsedDays: n,
      scheduledDays: n + 1,
    })),
    resets: [{ ...event(2), at: createdAt + 2 * DAY_MS }],
    returns: [
      {
        ...event(99),
        ...heard,
        day: dayOf(heard),
        sessionId: randomUUID(),
        segmentId: randomUUID(),
        line,
        phraseStart: 5,
        phraseEnd: 5 + phrase.length,
      },
    ],
    removedEventIds: [],
  };
  const usage = 'Said at work, of winning people over one by one before a formal meeting.';
  const { imageUri, ...card } = aCard({
    phrase,
    normPhrase: normalise(phrase),
    tokens: [{ start: 0, end: phrase.length, lemma: phrase, reading: 'ねまわし', pos: 'noun' }],
    ruby: [{ start: 0, end: 2, reading: 'ねまわ' }],
    reading: `ねまわし${serial}ごう`,
    translation: 'groundwork, "quietly"\tdone\nin advance',
    gloss: 'laying the groundwork; digging around the roots of a tree before moving it',
    notes: {
      headword: { text: '根回し', reading: 'ねまわし' },
      sense: 'laying the groundwork',
      otherSenses: ['digging around the roots of a tree before moving it'],
      pieces: [{ text: '根回し', reading: 'ねまわし', meaning: 'groundwork', grammar: 'noun' }],
      literal: 'going round the roots',
      tone: ['business'],
    },
    explanation: { text: usage, usage, example: line, exampleTranslation: 'We should ask first.' },
    note: 'Heard on Monday.',
    typedAt: { note: createdAt },
    sourceSnippet: line,
    sourcePhraseStart: 5,
    sourcePhraseEnd: 5 + phrase.length,
    sourceTranslation: 'I think we need to lay the groundwork before the meeting.',
    sourceTranslationBy: 'speech',
    createdAt,
    ...replay({ createdAt }, withCardId(history, '')),
  });
  return { card, aliases: [], ...history };
}

export async function insertStudied(tables: Tables, records: CardRecord[]): Promise<void> {
  for (const record of records) {
    const { reviews, resets, returns } = withCardId(record, record.card.id);
    await tables.cards.insert({ ...record.card, imageUri: null });
    await tables.reviews.insert(...reviews);
    await tables.resets.insert(...resets);
    await tables.returns.insert(...returns);
  }
}
