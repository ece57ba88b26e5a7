import type { Card } from '@/domain/cards/card';
import { dayOf, momentAt } from '@/domain/days';
import type { Services } from '@/domain/ports/services';
import type { Tables } from '@/domain/ports/store';
import { Matcher } from '@/domain/returns/Matcher';
import { nextSequence } from '@/domain/review/history';
import { canReturn, changesOnReturn } from '@/domain/review/progress';
import type { GoldSpan, Segment, Session } from '@/domain/sessions/session';
import { readHistory } from '@/features/review/services/cardHistory';

/** Few enough to be indexed between two frames. */
const CARDS_PER_PAGE = 200;

export interface InsertedLine {
  segment: Segment;
  /** The cards that came back for the first time in this Session, longest phrase first. */
  returned: Card[];
}

export interface ReturnWatch {
  /** Stores a final line with its gold and all that follows from it. Call it in `store.write`. */
  insertLine(tables: Tables, line: Omit<Segment, 'gold'>): Promise<InsertedLine>;
}

/** Returns at once. The deck is indexed in the background, and a line waits for what is left. */
export function watchReturns(
  { store, now, newId }: Services,
  session: Pick<Session, 'id' | 'startedAt'>,
): ReturnWatch {
  const matcher = new Matcher();
  let revision = 0;

  /** Says whether more is left. */
  async function indexPage(tables: Tables): Promise<boolean> {
    const page = await tables.cards.wordingsAfter(revision, CARDS_PER_PAGE);
    for (const wording of page) matcher.put(wording);
    revision = page.at(-1)?.revision ?? revision;
    return page.length === CARDS_PER_PAGE;
  }

  async function indexInBackground(): Promise<void> {
    while (await store.read(indexPage));
  }

  async function countReturn(tables: Tables, segment: Segment, span: GoldSpan): Promise<Card> {
    const [card, history] = await Promise.all([
      tables.cards.get(span.cardId) as Promise<Card>,
      readHistory(tables, span.cardId),
    ]);
    const moment = momentAt(Math.round(session.startedAt + segment.tStartMs));
    await tables.returns.insert({
      id: newId(),
      cardId: card.id,
      sequence: nextSequence(history, now()),
      ...moment,
      day: dayOf(moment),
      sessionId: session.id,
      segmentId: segment.id,
      line: segment.text,
      phraseStart: span.start,
      phraseEnd: span.end,
    });
    await tables.cards.update(card.id, { ...changesOnReturn(card, moment), updatedAt: now() });
    return card;
  }

  // If this fails, the first line reads the same pages, and its caller is told of a failure.
  indexInBackground().catch(() => undefined);

  return {
    async insertLine(tables, line) {
      while (await indexPage(tables));
      const spans = matcher.find(line);
      const heardIds = spans.map(({ cardId }) => cardId);
      const heard = spans.length > 0 ? await tables.cards.candidates(heardIds, session.id) : [];
      const eligible = heard.filter(
        (card) => canReturn(card) && card.sourceSessionId !== session.id,
      );
      const gold = spans.filter(({ cardId }) => eligible.some(({ id }) => id === cardId));
      const segment = { ...line, gold };
      await tables.segments.insert(segment);

      const uncounted = new Set(eligible.filter((card) => !card.returnId).map(({ id }) => id));
      const returned: Card[] = [];
      for (const span of gold) {
        if (uncounted.delete(span.cardId)) returned.push(await countReturn(tables, segment, span));
      }
      return { segment, returned: returned.sort((a, b) => b.phrase.length - a.phrase.length) };
    },
  };
}
