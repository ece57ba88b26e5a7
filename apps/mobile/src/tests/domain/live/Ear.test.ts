import { Ear } from '@/domain/live/Ear';
import { testMicrophone } from '@/tests/support/testMicrophone';

const ROOM = new Float32Array(1600).fill(0.0001);
const ZEROS = new Float32Array(1600);

function anEar() {
  const microphone = testMicrophone();
  const halts: string[] = [];
  const ear = new Ear(
    () => {},
    (halt) => {
      halts.push(halt);
      ear.close();
    },
  );
  function hear(buffer: Float32Array | null, seconds: number) {
    for (let tenth = 0; tenth < seconds * 10; tenth++) {
      if (buffer) microphone.hardware.play(buffer);
      jest.advanceTimersByTime(100);
    }
  }
  return { ear, microphone, halts, hear };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['buffers stop with no event', null, 1.8, 'microphoneStopped'],
  ['buffers hold only zeros', ZEROS, 19.5, 'microphoneMuted'],
  ['nobody speaks', ROOM, 298.5, 'noSpeech'],
])('it says so and lets go of the microphone when %s', async (_, buffer, patience, halt) => {
  const { ear, microphone, halts, hear } = anEar();
  await ear.open(microphone);
  hear(ROOM, 1);
  hear(buffer, patience);
  expect(halts).toEqual([]);
  hear(buffer, 0.5);
  expect(halts).toEqual([halt]);
  expect(microphone.isLive.get()).toBe(false);
});

test('a sound or a word starts the count again', async () => {
  const { ear, microphone, halts, hear } = anEar();
  await ear.open(microphone);
  for (let round = 0; round < 3; round++) {
    hear(ZEROS, 19);
    hear(ROOM, 200);
    ear.noteSpeech();
  }
  expect(halts).toEqual([]);
});

test('a microphone that opens after the user has left is released at once', async () => {
  const { ear, microphone } = anEar();
  const opening = ear.open(microphone);
  ear.close();
  await opening;
  expect(microphone.isLive.get()).toBe(false);
});

test('a refusal is passed on', async () => {
  const { ear, microphone, halts } = anEar();
  microphone.hardware.problem = 'denied';
  await ear.open(microphone);
  expect(halts).toEqual(['denied']);
  expect(microphone.isLive.get()).toBe(false);
});
