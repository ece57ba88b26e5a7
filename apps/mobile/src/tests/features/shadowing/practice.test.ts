import { toMono } from '@/domain/audio/pcm';
import type { Services } from '@/domain/ports/services';
import { contourOf } from '@/domain/shadowing/contour';
import { Practice } from '@/features/shadowing/services/Practice';
import { aCard } from '@/tests/support/samples';
import { sung } from '@/tests/support/sung';
import { testServices } from '@/tests/support/testServices';

const rise = (share: number) => 7 * share;
const VOICE = toMono(sung({ baseHz: 120, melody: rise }).samples);
const roomFor = (seconds: number) =>
  Float32Array.from({ length: seconds * 16000 }, (_, at) => (at % 2) / 5000);

async function start(overrides: Partial<Services> = {}) {
  const services = await testServices(overrides);
  const card = aCard();
  await services.store.write((tables) => tables.cards.insert(card));
  const contour = contourOf(sung({ baseHz: 220, melody: rise }))!;
  const practice = new Practice(services, card.id, {
    wav: new Uint8Array(),
    durationMs: 1000,
    contour,
  });
  const { hardware } = services.microphone as Awaited<
    ReturnType<typeof testServices>
  >['microphone'];
  return {
    services,
    card,
    practice,
    hardware,
    stored: () => services.store.read((tables) => tables.shadowAttempts.ofCard(card.id)),
    /** Begins an attempt and plays these sounds into it, a tenth of a second at a time. */
    async say(...sounds: Float32Array[]) {
      const ended = practice.attempt();
      await new Promise((resolve) => setImmediate(resolve));
      for (const sound of sounds) {
        for (let at = 0; at < sound.length; at += 1600)
          hardware.play(sound.subarray(at, at + 1600));
      }
      return { ended };
    },
  };
}

test('an attempt ends by itself after the phrase, and only its score is stored', async () => {
  const { services, card, practice, say, stored } = await start();
  await (
    await say(roomFor(0.5), VOICE, roomFor(1))
  ).ended;
  const { phase, result } = practice.state.getState();
  expect([phase, services.microphone.isLive.get()]).toEqual(['idle', false]);
  expect(result!.score).toBeGreaterThan(90);
  expect(await stored()).toEqual([
    { id: expect.any(String), cardId: card.id, score: result!.score, at: services.now() },
  ]);

  await services.store.write((tables) => tables.cards.remove(card.id));
  expect(await stored()).toEqual([]);
});

test('silence gets no score', async () => {
  const { practice, say, stored } = await start();
  await (
    await say(roomFor(6))
  ).ended;
  expect(practice.state.getState()).toMatchObject({
    phase: 'idle',
    problem: 'noVoice',
    result: undefined,
  });
  expect(await stored()).toEqual([]);
});

test('Done scores what was said so far', async () => {
  const { practice, say, stored } = await start();
  const { ended } = await say(VOICE);
  practice.finish();
  await ended;
  expect(await stored()).toHaveLength(1);
});

test('leaving the app drops the attempt and frees the microphone', async () => {
  let leave = () => {};
  const { services, say, stored } = await start({
    onLeftForeground: (listener) => ((leave = listener), () => {}),
  });
  const { ended } = await say(VOICE);
  leave();
  await ended;
  expect([services.microphone.isLive.get(), await stored()]).toEqual([false, []]);
});

test('leaving while the microphone opens still frees it', async () => {
  const { services, practice } = await start();
  const ended = practice.attempt();
  practice.cancel();
  await ended;
  expect([services.microphone.isLive.get(), practice.state.getState().phase]).toEqual([
    false,
    'idle',
  ]);
});

test('a refused microphone is named', async () => {
  const { practice, hardware } = await start();
  hardware.problem = 'denied';
  await practice.attempt();
  expect(practice.state.getState()).toMatchObject({ phase: 'idle', problem: 'denied' });
});

test('a score that cannot be stored is still shown, with the failure', async () => {
  const { services, card, practice, say } = await start();
  await services.store.write((tables) => tables.cards.remove(card.id));
  await (
    await say(roomFor(0.5), VOICE, roomFor(1))
  ).ended;
  expect(practice.state.getState()).toMatchObject({
    problem: 'notSaved',
    result: { score: expect.any(Number) },
  });
});

test('the voice never plays while the microphone is live', async () => {
  const signals: AbortSignal[] = [];
  const play = (_: Uint8Array, signal: AbortSignal) =>
    new Promise<void>(
      (resolve) => signals.push(signal) && signal.addEventListener('abort', () => resolve()),
    );
  const { practice, say } = await start({ voicePlayer: { play } });
  void practice.play();
  const { ended } = await say();
  await practice.play();
  expect(signals.map(({ aborted }) => aborted)).toEqual([true]);
  expect(practice.state.getState().phase).toBe('listening');
  practice.cancel();
  await ended;
});
