import { createStore } from 'zustand/vanilla';

import { CARD_PARTS, type CardPart } from '@/domain/cards/parts';
import { type Backend, BackendError } from '@/domain/ports/backend';
import type { Services } from '@/domain/ports/services';
import { refreshBalance } from '@/features/purchase/services/balance';
import { queryClient } from '@/features/shell/services/queryClient';
import { queryKeys } from '@/features/shell/services/queryKeys';

import { fetchPart } from './fetchPart';

const FIRST_PAUSE_MS = 1000;
const LONGEST_PAUSE_MS = 30_000;
const CAPPED_PAUSE_MS = 15 * 60_000;

/** Holds no text: the request is made from the card when its turn comes. */
export interface CardRequest {
  /** Stays the same over retries, so that the server counts an explanation once. */
  id: string;
  cardId: string;
  part: CardPart;
  /** `stalled` is tried again by itself; `failed` waits for Retry. */
  status: 'waiting' | 'stalled' | 'failed';
}

export type Wish = Pick<CardRequest, 'cardId' | 'part'>;

const keyOf = ({ cardId, part }: Wish): string => `${part} ${cardId}`;

/**
 * The requests that cards still have for one server, kept across launches. Each part has a lane of
 * its own, so that a slow explanation never holds up a reading.
 */
export class CardQueue {
  readonly requests = createStore<CardRequest[]>(() => []);
  /** Names the card each time that the server refuses its explanation for the daily limit. */
  readonly refusedAtLimit = createStore<{ cardId: string } | null>(() => null);
  private readonly storageKey: string;
  private readonly loaded: Promise<void>;
  private readonly busyLanes = new Set<CardPart>();
  private readonly pauses = new Map<string, ReturnType<typeof setTimeout>>();
  private readonly stallCounts = new Map<string, number>();
  private isRunning = false;

  constructor(
    private readonly services: Services,
    private readonly backend: Backend,
  ) {
    this.storageKey = `cardQueue:${backend.address}`;
    // If the list cannot be read, each card asks again for what it lacks when it is next shown.
    this.loaded = services.keyValues.read<CardRequest[]>(this.storageKey).then(
      (stored) => this.requests.setState(stored ?? [], true),
      () => undefined,
    );
  }

  /** Gives the function that ends this. */
  start(): () => void {
    this.isRunning = true;
    const unsubscribe = this.services.isOnline.subscribe(() => this.wake());
    void this.loaded.then(() => this.advance());
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.wake();
    };
  }

  /** Queues what is not queued yet. The newest goes first, since that is the card on screen. */
  add(wishes: Wish[], place: 'first' | 'last' = 'first'): Promise<void> {
    return this.change((requests) => {
      const queued = new Set(requests.map(keyOf));
      const added = wishes.filter((wish) => !queued.has(keyOf(wish))).map(this.requestFor);
      if (added.length === 0) return requests;
      return place === 'first' ? [...added, ...requests] : [...requests, ...added];
    });
  }

  async retry(request: CardRequest): Promise<void> {
    if (request.status === 'failed') await this.replace(request, this.requestFor(request));
    this.wake();
  }

  forget(cardId: string): Promise<void> {
    return this.change((requests) => requests.filter((request) => request.cardId !== cardId));
  }

  /** Ends every pause, for when the connection or an engine is back. */
  wake(): void {
    this.pauses.forEach((pause) => clearTimeout(pause));
    this.pauses.clear();
    this.advance();
  }

  private readonly requestFor = ({ cardId, part }: Wish): CardRequest => ({
    id: this.services.newId(),
    cardId,
    part,
    status: 'waiting',
  });

  private async change(edit: (requests: CardRequest[]) => CardRequest[]): Promise<void> {
    await this.loaded;
    const before = this.requests.getState();
    const after = edit(before);
    if (after === before) return;
    this.requests.setState(after, true);
    await this.services.keyValues.write(this.storageKey, after).catch(() => undefined);
    this.advance();
  }

  private replace(request: CardRequest, ...successors: CardRequest[]): Promise<void> {
    return this.change((requests) =>
      requests.flatMap((other) => (other.id === request.id ? successors : [other])),
    );
  }

  private advance(): void {
    if (!this.isRunning || !this.services.isOnline.get()) return;
    for (const lane of CARD_PARTS) {
      if (this.busyLanes.has(lane)) continue;
      const next = this.requests
        .getState()
        .find(
          ({ id, part, status }) => part === lane && status !== 'failed' && !this.pauses.has(id),
        );
      if (!next) continue;
      this.busyLanes.add(lane);
      void this.send(next).finally(() => {
        this.busyLanes.delete(lane);
        this.advance();
      });
    }
  }

  private async send(request: CardRequest): Promise<void> {
    try {
      await fetchPart(this.services, this.backend, request);
    } catch (error) {
      return this.afterFailure(request, error);
    }
    await this.finish(request);
  }

  private async finish(request: CardRequest): Promise<void> {
    // First, so that the allowance never seems to have one more left than it has.
    if (request.part === 'explanation') await refreshBalance(this.services).catch(() => undefined);
    this.stallCounts.delete(request.id);
    await this.replace(request);
  }

  private async afterFailure(request: CardRequest, error: unknown): Promise<void> {
    if (error instanceof BackendError) {
      if (error.isPassing) return this.pause(request, error);
      // The reader's language or time zone changed between two tries.
      if (error.code === 'request_id_reused')
        return this.replace(request, this.requestFor(request));
      if (error.code === 'no_explainer') {
        void queryClient.invalidateQueries({ queryKey: queryKeys.health(this.backend.address) });
        return this.replace(request);
      }
      if (error.status === 402) {
        this.refusedAtLimit.setState({ cardId: request.cardId }, true);
        return this.finish(request);
      }
    }
    await this.replace(request, { ...request, status: 'failed' });
  }

  private async pause(request: CardRequest, error: BackendError): Promise<void> {
    const stalls = this.stallCounts.get(request.id) ?? 0;
    this.stallCounts.set(request.id, stalls + 1);
    const pauseMs =
      error.status === 429
        ? CAPPED_PAUSE_MS
        : Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** stalls);
    const resume = (): void => {
      this.pauses.delete(request.id);
      this.advance();
    };
    if (this.isRunning) this.pauses.set(request.id, setTimeout(resume, pauseMs));
    if (request.status === 'waiting')
      await this.replace(request, { ...request, status: 'stalled' });
  }
}

const queuesByDevice = new WeakMap<Services, Map<string, CardQueue>>();

/** The queue for the server in the profile. */
export function cardQueueOf(services: Services): CardQueue {
  const backend = services.backend();
  const queues = queuesByDevice.get(services) ?? new Map<string, CardQueue>();
  const queue = queues.get(backend.address) ?? new CardQueue(services, backend);
  queuesByDevice.set(services, queues.set(backend.address, queue));
  return queue;
}

/** For when the whole deck has been erased, and the stored queues with it. */
export function emptyCardQueues(services: Services): void {
  queuesByDevice.get(services)?.forEach(({ requests }) => requests.setState([], true));
}
