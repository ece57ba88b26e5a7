import { type Hint, type Lang, MAX_HINTS } from '@lts/protocol';

import type { Services } from '@/domain/ports/services';

const PLACES_FOR_NEWEST = 100;

/** The cards in these languages, most returned first, with some places kept for the newest. */
export function readHints({ store }: Services, langs: Lang[]): Promise<Hint[]> {
  return store.read(async ({ cards }) => {
    const mostReturned = await cards.mostReturnedHints(langs, MAX_HINTS);
    if (mostReturned.length < MAX_HINTS) return mostReturned;
    const newest = await cards.newestHints(langs, PLACES_FOR_NEWEST);
    const ranked = [
      ...mostReturned.slice(0, MAX_HINTS - PLACES_FOR_NEWEST),
      ...newest,
      ...mostReturned,
    ];
    const distinct = new Map(ranked.map((hint) => [hint.lang + hint.text, hint]));
    return [...distinct.values()].slice(0, MAX_HINTS);
  });
}
