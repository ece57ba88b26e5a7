import { explanationsLeft } from '@/domain/cards/allowance';
import type { Card } from '@/domain/cards/card';
import { type CardPart, lesserParts, missingParts } from '@/domain/cards/parts';
import type { Services } from '@/domain/ports/services';
import { readKeptBalance } from '@/features/purchase/services/balance';

import { cardQueueOf, type CardRequest, type Wish } from './CardQueue';

/** Leaves most of the server's daily cap for new cards. The rest follow at later launches. */
const REFRESHES_PER_LAUNCH = 300;

function wishesFor(cardId: string, parts: CardPart[]): Wish[] {
  return parts.map((part) => ({ cardId, part }));
}

export function askForMissingParts(services: Services, card: Card): Promise<void> {
  const parts = missingParts(card, services.profile.get().nativeLang);
  return cardQueueOf(services).add(wishesFor(card.id, parts));
}

export function askForBetterParts(services: Services, card: Card): Promise<void> {
  const parts = lesserParts(card, services.profile.get().nativeLang);
  return cardQueueOf(services).add(wishesFor(card.id, parts));
}

/** Members get the explanation too. Others choose which three to spend. */
export async function completeNewCard(services: Services, card: Card): Promise<void> {
  await askForMissingParts(services, card);
  if ((await readKeptBalance(services))?.isMember) await askForExplanation(services, card.id);
}

export function countQueuedExplanations(requests: CardRequest[]): number {
  return requests.filter(({ part, status }) => part === 'explanation' && status !== 'failed')
    .length;
}

/** False, with nothing sent, where today's allowance is spent or spoken for. */
export async function askForExplanation(services: Services, cardId: string): Promise<boolean> {
  const queue = cardQueueOf(services);
  const balance = await readKeptBalance(services);
  const requests = queue.requests.getState();
  const own = requests.find((other) => other.part === 'explanation' && other.cardId === cardId);
  const queued = countQueuedExplanations(requests.filter((other) => other !== own));
  if (explanationsLeft(balance, queued, services.now()) === 0) return false;
  await (own ? queue.retry(own) : queue.add(wishesFor(cardId, ['explanation'])));
  return true;
}

/** For when a translator has become ready. */
export async function refreshLesserCards(services: Services): Promise<void> {
  const { nativeLang } = services.profile.get();
  const lesser = await services.store.read(({ cards }) =>
    cards.withLesserTranslation(nativeLang, REFRESHES_PER_LAUNCH),
  );
  const wishes = lesser.flatMap((card) => wishesFor(card.id, lesserParts(card, nativeLang)));
  await cardQueueOf(services).add(wishes, 'last');
}
