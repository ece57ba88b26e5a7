import type { Card } from '../cards/card';

export interface CardLink {
  id: string;
  cardId: string;
}

/** Ids that belong to a card: its aliases, or its removed events. */
export interface CardLinkTable {
  ofCards(cardIds: string[]): Promise<CardLink[]>;
  withIds(ids: string[]): Promise<CardLink[]>;
  add(links: CardLink[]): Promise<void>;
}

export interface CardIdTable {
  /** Those of the ids that the table holds. */
  among(cardIds: string[]): Promise<string[]>;
  add(cardIds: string[]): Promise<void>;
  remove(cardIds: string[]): Promise<void>;
}

export interface UnsentCard {
  cardId: string;
  /** A later change to the card gives it a new one. */
  revision: number;
  isDeleted: boolean;
}

/** The cards that changed since the server last had them. Triggers keep it. */
export interface UnsentCardTable extends CardIdTable {
  /** Deletions come first, so that a phrase saved anew never meets its deleted self elsewhere. */
  next(limit: number): Promise<UnsentCard[]>;
  markSent(revisions: number[]): Promise<void>;
  addAll(): Promise<void>;
}

export interface SyncState {
  /** The server, account and key that the cursor belongs to. */
  scope: string;
  cursor: number;
  /** Records that were damaged or too large, since the user was last told. */
  skipped: number;
}

export interface SyncStateTable {
  get(): Promise<SyncState | null>;
  put(state: SyncState): Promise<void>;
}

export interface RecordQueries {
  allIds(): Promise<string[]>;
  withIds(ids: string[]): Promise<Card[]>;
  idsWithPhrases(phrases: Pick<Card, 'lang' | 'normPhrase'>[]): Promise<string[]>;
}

export interface SyncTables {
  cardAliases: CardLinkTable;
  removedEvents: CardLinkTable;
  deletedCards: CardIdTable;
  unsentCards: UnsentCardTable;
  syncState: SyncStateTable;
}
