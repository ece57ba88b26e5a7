import { randomUUID } from 'node:crypto';

import type { Card } from '@/domain/cards/card';
import { DAY_MS, dayOf, momentAt } from '@/domain/days';
import type { Tables } from '@/domain/ports/store';
import type { History } from '@/domain/review/history';
import { replay } from '@/domain/review/progress';
import type { Grade } from '@/domain/review/schedule';
import { normalise } from '@/domain/text/normalise';

import { aCard } from './samples';

/** So many days ago, a grade was given or the phrase was heard in this line. */
export type Happening = [daysAgo: number, what: Grade | string];

/** Leaves a memory of over 60 days, with Hard as the last grade, so one step short of settling. */
export const WELL_KNOWN: Happening[] = [
  [200, 4],
  [190, 4],
  [120, 2],
];

/** A card saved a day before the first happening, whose progress follows from them. */
export function aCardWith(fields: Partial<Card>, happenings: Happening[], now = Date.now()) {
  const createdAt = now - ((happenings[0]?.[0] ?? 0) + 1) * DAY_MS;
  const saved = aCard({ createdAt, sourceSpokenAt: createdAt, ...fields });
  const history: History = { reviews: [], resets: [], returns: [] };
  for (const [daysAgo, what] of happenings) {
    const { at, utcOffsetMinutes } = momentAt(Math.round(now - daysAgo * DAY_MS));
    const event = { id: randomUUID(), cardId: saved.id, sequence: at, utcOffsetMinutes };
    if (typeof what === 'number') {
      const days = { elapsedDays: 0, scheduledDays: 0 };
      history.reviews.push({ ...event, ...days, reviewedAt: at, grade: what });
      continue;
    }
    const phraseStart = what.indexOf(saved.phrase);
    history.returns.push({
      ...event,
      at,
      day: dayOf({ at, utcOffsetMinutes }),
      sessionId: randomUUID(),
      segmentId: randomUUID(),
      line: what,
      phraseStart,
      phraseEnd: phraseStart + saved.phrase.length,
    });
  }
  const card = { ...saved, normPhrase: normalise(saved.phrase), ...replay(saved, history) };
  return { card, ...history };
}

export async function insertCards(tables: Tables, ...cards: ReturnType<typeof aCardWith>[]) {
  await tables.cards.insert(...cards.map(({ card }) => card));
  await tables.reviews.insert(...cards.flatMap(({ reviews }) => reviews));
  await tables.returns.insert(...cards.flatMap(({ returns }) => returns));
}
