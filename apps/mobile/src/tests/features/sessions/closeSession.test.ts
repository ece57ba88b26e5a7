import { closeUnfinishedSessions } from '@/features/sessions/services/closeSession';
import { aSegment, aSession, SAMPLE_TIME } from '@/tests/support/samples';
import { testServices } from '@/tests/support/testServices';

test('a launch closes what a killed app left open, and drops a Session with no lines', async () => {
  const services = await testServices();
  const spoken = aSession({ endedAt: null, billedSeconds: 10 });
  await services.store.write(async ({ sessions, segments }) => {
    await sessions.insert(spoken, aSession({ endedAt: null }));
    await segments.insert(aSegment({ sessionId: spoken.id, tStartMs: 14_000 }));
  });
  await closeUnfinishedSessions(services);
  expect(await services.store.read(({ sessions }) => sessions.newest(9))).toMatchObject([
    { id: spoken.id, endedAt: SAMPLE_TIME + 14_000 },
  ]);
});
