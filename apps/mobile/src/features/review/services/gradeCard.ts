import { momentAt } from '@/domain/days';
import type { Services } from '@/domain/ports/services';
import { outcomeOf } from '@/domain/review/grading';
import { nextSequence, type Review } from '@/domain/review/history';
import { afterGrade } from '@/domain/review/progress';
import type { Grade } from '@/domain/review/schedule';

import { readHistory, replayCard } from './cardHistory';
import type { ShownCard } from './readTurn';

export interface Graded {
  review: Review;
  hasSettled: boolean;
}

/** Gives null, and writes nothing, if the card was graded or deleted since it was shown. */
export function gradeCard(
  { store, now, newId }: Services,
  shown: ShownCard,
  grade: Grade,
): Promise<Graded | null> {
  return store.write(async (tables) => {
    const card = await tables.cards.get(shown.id);
    if (!card || card.reps !== shown.reps) return null;
    const moment = momentAt(now());
    const { elapsedDays, scheduledDays } = outcomeOf(card, grade, moment);
    const review: Review = {
      id: newId(),
      cardId: card.id,
      sequence: nextSequence(await readHistory(tables, card.id), moment.at),
      reviewedAt: moment.at,
      utcOffsetMinutes: moment.utcOffsetMinutes,
      grade,
      elapsedDays,
      scheduledDays,
    };
    const progress = afterGrade(card, grade, moment);
    await tables.reviews.insert(review);
    await tables.cards.update(card.id, { ...progress, updatedAt: moment.at });
    return { review, hasSettled: progress.state === 'settled' };
  });
}

export function undoGrade({ store, now }: Services, review: Review): Promise<void> {
  return store.write(async (tables) => {
    await tables.reviews.remove(review.id);
    await replayCard(tables, review.cardId, now());
  });
}
