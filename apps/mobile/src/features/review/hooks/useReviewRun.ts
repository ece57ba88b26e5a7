import type { UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { Card } from '@/domain/cards/card';
import type { Review } from '@/domain/review/history';
import type { Grade } from '@/domain/review/schedule';
import { useAction } from '@/features/shell/hooks/useAction';
import { useCatalogue } from '@/features/shell/hooks/useCatalogue';
import { useLocalQuery } from '@/features/shell/hooks/useLocalQuery';
import { useServices } from '@/features/shell/hooks/useServices';
import { useToday } from '@/features/shell/hooks/useToday';
import { queryKeys } from '@/features/shell/services/queryKeys';
import { showNotice } from '@/features/shell/services/toasts';

import { gradeCard, undoGrade } from '../services/gradeCard';
import { readTurn, type ShownCard, type Turn } from '../services/readTurn';

interface ReviewRun {
  turn: UseQueryResult<Turn & { gradedCount: number }>;
  grade(choice: { card: Card; grade: Grade }): void;
  undo(): void;
}

/** One visit to Review. The queue itself is the database, so leaving loses nothing. */
export function useReviewRun(): ReviewRun {
  const services = useServices();
  const strings = useCatalogue();
  // Refs, so that the count and the card change together, when the next turn has been read.
  const shown = useRef<ShownCard>(undefined);
  const graded = useRef<{ card: ShownCard; review: Review }[]>([]);

  const turn = useLocalQuery(
    queryKeys.reviewTurn(useToday()),
    ['cards'],
    async (tables) => {
      const held = shown.current;
      const next = await readTurn(tables, services.now(), held);
      // Undo may have asked for another card meanwhile.
      if (shown.current === held) shown.current = next.card ?? undefined;
      return { ...next, gradedCount: graded.current.length };
    },
    { gcTime: 0 },
  );

  const grading = useAction(async ({ card, grade }: { card: Card; grade: Grade }) => {
    const result = await gradeCard(services, card, grade);
    if (!result) return;
    graded.current.push({ card, review: result.review });
    if (result.hasSettled) showNotice(strings.review.settledNow(card.phrase));
  });

  const undoing = useAction(async () => {
    const last = graded.current.at(-1);
    if (!last) return;
    await undoGrade(services, last.review);
    graded.current.pop();
    shown.current = last.card;
    await turn.refetch();
  });

  return { turn, grade: grading.run, undo: undoing.run };
}
