import type { StartMessage } from '@lts/protocol';

import { Connection } from '@/domain/live/Connection';
import type { StreamSocketEvents } from '@/domain/ports/streamSocket';

const SECOND = new Int16Array(16000);

/** Talks until the connection ends, a minute at most, while only a share of the audio gets through. */
function secondsTalked(shareReceived: number) {
  let server!: StreamSocketEvents;
  const connection = new Connection(
    (events) => {
      server = events;
      return { send() {}, sendAudio() {}, close() {} };
    },
    {} as StartMessage,
    5000,
    () => {},
  );
  server.onMessage({ type: 'ready' });
  let seconds = 0;
  while (connection.takesAudio && seconds < 60) {
    connection.sendAudio(SECOND);
    const receivedMs = ++seconds * 1000 * shareReceived;
    const meter = { billedSeconds: seconds, secondsLeft: 100 };
    server.onMessage({ type: 'tick', ...meter, receivedMs, translator: 'none' });
  }
  server.onMessage({ type: 'closed', reason: 'stopped' });
  return connection.outcome.then((outcome) => [seconds, outcome]);
}

test('a link that falls ten seconds behind is dropped, and one that keeps up is not', async () => {
  expect(await secondsTalked(0.5)).toEqual([21, 'dropped']);
  expect(await secondsTalked(1)).toEqual([60, 'stopped']);
});
