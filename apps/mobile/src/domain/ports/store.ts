import type { CardTable } from './cardTable';
import type { ResetTable, ReturnTable, ReviewTable } from './historyTables';
import type { SegmentTable, SessionTable, ShareLinkTable } from './sessionTables';
import type { ShadowAttemptTable } from './shadowing';
import type { SyncTables } from './syncTables';

/** Each key is also the name of its SQL table. */
export interface Tables extends SyncTables {
  sessions: SessionTable;
  segments: SegmentTable;
  shareLinks: ShareLinkTable;
  cards: CardTable;
  reviews: ReviewTable;
  resets: ResetTable;
  returns: ReturnTable;
  shadowAttempts: ShadowAttemptTable;
}

export type TableName = keyof Tables;

/** The local database. Work runs one piece at a time, so it must not call the store again. */
export interface Store {
  read<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** One transaction: all of it is kept, or none. */
  write<Result>(work: (tables: Tables) => Promise<Result>): Promise<Result>;
  /** Told after each commit which tables it wrote to. Gives the function that ends this. */
  onChange(listener: (changed: ReadonlySet<TableName>) => void): () => void;
  eraseAll(): Promise<void>;
}

export class StoreOpenError extends Error {
  constructor(readonly reason: 'openElsewhere' | 'newerData') {
    super(reason);
  }
}
