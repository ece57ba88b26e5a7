import type { ShadowAttempt, ShadowAttemptTable } from '@/domain/ports/shadowing';

import type { Sql } from '../sql';
import { sqlRows } from '../sqlRows';

export function shadowAttemptTable(sql: Sql): ShadowAttemptTable {
  const rows = sqlRows<ShadowAttempt>(sql, 'shadowAttempts', {
    id: 'plain',
    cardId: 'plain',
    score: 'plain',
    at: 'plain',
  });
  return {
    ...rows,
    ofCard: (cardId) => rows.select('WHERE cardId = ? ORDER BY at DESC, rowid DESC', cardId),
  };
}
