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

  async function countReturn(
    tables: Tables,
    card: Card,
    segment: Segment,
    span: GoldSpan,
  ): Promise<boolean> {
    const history = await readHistory(tables, card.id);
    if (history.returns.some(({ sessionId }) => sessionId === session.id)) return false;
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
    return true;
  }

  // If this fails, the first line reads the same pages, and its caller is told of a failure.
  indexInBackground().catch(() => undefined);

  return {
    async insertLine(tables, line) {
      while (await indexPage(tables));
      const spans = matcher.find(line);
      const cards = new Map<string, Card>();
      for (const cardId of new Set(spans.map((span) => span.cardId))) {
        const card = await tables.cards.get(cardId);
        if (card && canReturn(card) && card.sourceSessionId !== session.id) cards.set(cardId, card);
      }
      const segment = { ...line, gold: spans.filter(({ cardId }) => cards.has(cardId)) };
      await tables.segments.insert(segment);
      const returned: Card[] = [];
      for (const card of cards.values()) {
        const firstSpan = spans.find(({ cardId }) => cardId === card.id)!;
        if (await countReturn(tables, card, segment, firstSpan)) returned.push(card);
      }
      return { segment, returned: returned.sort((a, b) => b.phrase.length - a.phrase.length) };
    },
  };
}
