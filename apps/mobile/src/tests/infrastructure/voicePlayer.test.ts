import { createAudioPlayer } from 'expo-audio';

import { scratchFile } from '@/infrastructure/files/scratch';
import { voicePlayer } from '@/infrastructure/playback/voicePlayer';

// A stand-in shaped after expo-audio's source; the real player needs a phone.
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('@/infrastructure/files/appendBytes', () => ({ appendBytes: jest.fn() }));
jest.mock('@/infrastructure/files/scratch', () => ({ scratchFile: jest.fn() }));

const LOADING = { playing: false, isBuffering: false, currentTime: 0 };
const PLAYING = { playing: true, isBuffering: false, currentTime: 0.5 };

/** How `play` stands once the player has reported these. */
async function outcomeAfter(statuses: object[]) {
  const file = { exists: true, delete: jest.fn() };
  const player = {
    addListener: jest.fn(),
    play: () => statuses.forEach((status) => player.addListener.mock.calls[0][1](status)),
    pause() {},
    remove() {},
    release() {},
  };
  jest.mocked(scratchFile).mockReturnValue(file as never);
  jest.mocked(createAudioPlayer).mockReturnValue(player as never);
  const outcome = await Promise.race([
    voicePlayer.play(new Uint8Array(), new AbortController().signal).then(
      () => 'ended',
      () => 'failed',
    ),
    new Promise((resolve) => setTimeout(resolve, 0, 'playing')),
  ]);
  return [outcome, file.delete.mock.calls.length];
}

test.each([
  ['loads', [LOADING, { ...LOADING, playing: true }, LOADING], 'playing', 0],
  ['buffers', [PLAYING, { ...PLAYING, playing: false, isBuffering: true }], 'playing', 0],
  ['finishes', [LOADING, { ...LOADING, didJustFinish: true }], 'ended', 1],
  ['is paused by the system', [PLAYING, { ...PLAYING, playing: false }], 'ended', 1],
  ['cannot be read', [{ ...LOADING, error: 'Unknown error' }], 'failed', 1],
])('a voice that %s', async (_, statuses, outcome, deletions) => {
  expect(await outcomeAfter(statuses)).toEqual([outcome, deletions]);
});
