/** Does one job on a database file, and is killed partway. Run by deviceKills.test.ts. */
import { writeSync } from 'node:fs';

import type { Services } from '@/domain/ports/services';
import { watchReturns } from '@/features/returns/services/returnWatch';
import { gradeCard } from '@/features/review/services/gradeCard';
import { openStore } from '@/infrastructure/sqlite/openStore';
import { memorySql } from '@/tests/support/memorySql';
import { aSegment, SAMPLE_TIME } from '@/tests/support/samples';

const [path, job, death] = process.argv.slice(2);
const sql = memorySql(path);
// Unfinished work then spills into the file, as it does in a large transaction.
sql.database.pragma('cache_size = 1');

let isWorking = job === 'migration';
let statementCount = 0;

function watched<Run extends (source: string, params: never) => Promise<unknown>>(run: Run) {
  return (async (source, params) => {
    if (isWorking && source === 'COMMIT' && death === 'duringCommit') writeSync(1, 'committing');
    const result = await run(source, params);
    if (isWorking && String(++statementCount) === death) process.kill(process.pid, 'SIGKILL');
    return result;
  }) as Run;
}

const store = await openStore({
  execAsync: watched(sql.execAsync),
  runAsync: watched(sql.runAsync),
  getAllAsync: watched(sql.getAllAsync),
});
const services = { store, now: () => SAMPLE_TIME, newId: () => 'event' } as Services;
isWorking = true;

if (job === 'grade') await gradeCard(services, { id: 'card', reps: 1 }, 3);
if (job === 'return') {
  const watch = watchReturns(services, { id: 'session', startedAt: SAMPLE_TIME });
  const line = aSegment({ id: 'line', sessionId: 'session' });
  await store.write((tables) => watch.insertLine(tables, line));
}

if (death === 'never') writeSync(1, String(statementCount));
else setTimeout(() => undefined, 60_000);
