import type { CardEvent, History } from '../review/history';
import { type Progress, replay } from '../review/progress';
import { freshSchedule } from '../review/schedule';
import { type CardRecord, idsOf, type RecordedCard } from './cardRecord';
import { mergeContent } from './mergeContent';
import { canonicalJson, fieldsOf, higherRanked } from './ranking';

type RecordedEvent = Omit<CardEvent, 'cardId'>;
type RecordedHistory = Pick<CardRecord, 'reviews' | 'resets' | 'returns' | 'removedEventIds'>;

const progressOf = fieldsOf<RecordedCard, keyof Progress>(
  ...(Object.keys(freshSchedule(0)) as (keyof Progress)[]),
  'returnCount',
  'lastReturnedAt',
);

const sortedSet = (ids: string[]): string[] => [...new Set(ids)].sort();

/** Each event once, in order. Of two with one id, the later in the list stands. */
function eventSet<Event extends RecordedEvent>(events: Event[], removed: Set<string>): Event[] {
  return [...new Map(events.map((event) => [event.id, event])).values()]
    .filter(({ id }) => !removed.has(id))
    .sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

export function mergeHistory(...records: RecordedHistory[]): RecordedHistory {
  const removed = new Set(records.flatMap(({ removedEventIds }) => removedEventIds));
  const heard = records.flatMap(({ returns }) => returns);
  const blankedLast = [...heard.filter(({ line }) => line), ...heard.filter(({ line }) => !line)];
  // A card returns once in a Session, but two cards that became one may each have.
  const sessionIds = new Set<string>();
  for (const { id, sessionId } of eventSet(heard, removed)) {
    if (sessionIds.has(sessionId)) removed.add(id);
    sessionIds.add(sessionId);
  }
  return {
    reviews: eventSet(
      records.flatMap(({ reviews }) => reviews),
      removed,
    ),
    resets: eventSet(
      records.flatMap(({ resets }) => resets),
      removed,
    ),
    returns: eventSet(blankedLast, removed),
    removedEventIds: sortedSet([...removed]),
  };
}

function eventIdsOf({ reviews, resets, returns }: RecordedHistory): string {
  return sortedSet([...reviews, ...resets, ...returns].map(({ id }) => id)).join();
}

/** The result has the first record's id. In all else their order makes no difference. */
export function mergeRecords(a: CardRecord, b: CardRecord): CardRecord {
  const content = mergeContent(a.card, b.card);
  const history = mergeHistory(a, b);
  // A record that already holds the whole history has already worked its progress out.
  const wholeHistory = eventIdsOf(history);
  const [whole, alsoWhole = whole] = [a, b].filter((side) => eventIdsOf(side) === wholeHistory);
  const progress =
    whole && alsoWhole
      ? higherRanked(whole.card, alsoWhole.card, ({ updatedAt }) => [updatedAt], progressOf)
      : replay(content, withCardId(history, a.card.id));
  return {
    card: { id: a.card.id, ...content, ...progress },
    aliases: sortedSet([...a.aliases, ...idsOf(b)]).filter((id) => id !== a.card.id),
    ...history,
  };
}

export function withCardId({ reviews, resets, returns }: RecordedHistory, cardId: string): History {
  const own = <Event>(event: Event): Event & { cardId: string } => ({ ...event, cardId });
  return { reviews: reviews.map(own), resets: resets.map(own), returns: returns.map(own) };
}

/** Whether two records say the same, whichever of the card's ids each goes by. */
export function isSameRecord(a: CardRecord, b: CardRecord): boolean {
  const essence = (record: CardRecord): string =>
    canonicalJson([{ ...record.card, id: sortedSet(idsOf(record)) }, mergeHistory(record)]);
  return a === b || essence(a) === essence(b);
}

/** Merges the records that share a key, directly or through others. */
export function mergeSharing(
  records: CardRecord[],
  keysOf: (record: CardRecord) => string[],
): CardRecord[] {
  const byKey = new Map<string, CardRecord>();
  for (const record of records) {
    const met = new Set(keysOf(record).flatMap((key) => byKey.get(key) ?? []));
    const merged = [...met, record].reduce(mergeRecords);
    for (const key of keysOf(merged)) byKey.set(key, merged);
  }
  return [...new Set(byKey.values())];
}
