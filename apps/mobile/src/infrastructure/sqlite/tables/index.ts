import type { Tables } from '@/domain/ports/store';

import type { Sql } from '../sql';
import { cardTable } from './cardTable';
import { resetTable, returnTable, reviewTable } from './historyTables';
import { segmentTable, sessionTable, shareLinkTable } from './sessionTables';
import { shadowAttemptTable } from './shadowAttemptTable';
import { syncTables } from './syncTables';

export function tablesOn(sql: Sql): Tables {
  return {
    sessions: sessionTable(sql),
    segments: segmentTable(sql),
    shareLinks: shareLinkTable(sql),
    cards: cardTable(sql),
    reviews: reviewTable(sql),
    resets: resetTable(sql),
    returns: returnTable(sql),
    shadowAttempts: shadowAttemptTable(sql),
    ...syncTables(sql),
  };
}
