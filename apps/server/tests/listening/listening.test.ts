import assert from 'node:assert/strict';
import { setImmediate as settle } from 'node:timers/promises';
import { test } from 'node:test';

import { type Call, startStory, VOICE } from './scriptedEars';

const isErased = ({ job }: Call) => job.samples.every((sample) => sample === 0);

test('silence and clicks never reach the recogniser', async () => {
  const { recogniser, listening, speak, pause, told } = startStory();
  await pause(2000);
  await speak(64);
  await pause(2000);
  await listening.finish();
  assert.deepEqual([recogniser.calls, told], [[], []]);
});

test('partials and their final share an id, and the time at which the speech began', async () => {
  const { recogniser, speak, pause, told, partials, finals } = startStory();
  await pause(960);
  await speak(1000);
  await recogniser.partials[0]!.answer({ text: '今日は', tokens: [7] });
  await pause(700);
  await recogniser.finals[0]!.answer({ text: '今日は暑い' }, 'It is hot today.');

  assert.deepEqual(told, ['partial 今日は', 'final 今日は暑い']);
  assert.equal(finals[0]!.id, partials[0]!.id);
  assert.equal(finals[0]!.tStartMs, 960);
  assert.equal((await finals[0]!.toEnglish())[0]?.text, 'It is hot today.');
  assert.deepEqual(recogniser.finals[0]!.job.draft?.tokens, [7]);
});

test('the final is begun as the silence begins, and told only once that has lasted', async () => {
  const { recogniser, speak, pause, told } = startStory();
  await speak(500);
  await pause(160);
  await recogniser.finals[0]!.answer({});
  assert.deepEqual(told, ['partial はい']);
  await pause(500);
  assert.deepEqual(told, ['partial はい', 'final はい']);
  assert.equal(recogniser.calls.length, 1);
});

test('a final begun at a mere pause is dropped, and the line goes on', async () => {
  const { recogniser, speak, pause, told } = startStory();
  await speak(300);
  await pause(200);
  await speak(200);
  const [early] = recogniser.finals;
  assert.ok(early!.signal.aborted && isErased(early!));
  await pause(700);
  assert.equal(recogniser.finals[1]!.job.samples[0], VOICE);
  await recogniser.finals[1]!.answer({ text: 'はい、どうぞ' });
  assert.deepEqual(told, ['final はい、どうぞ']);
});

test('a slow partial makes the next one wait longer, and none is left to delay the final', async () => {
  const { recogniser, speak, pause } = startStory();
  await speak(3000);
  assert.equal(recogniser.partials.length, 1);
  await recogniser.partials[0]!.answer({});
  await speak(4000);
  assert.equal(recogniser.partials.length, 1);
  await speak(1000);
  assert.equal(recogniser.partials.length, 2);
  await pause(700);
  assert.ok(recogniser.partials[1]!.signal.aborted);
});

test('lines keep their spoken order, and no partial is made while a final is owed', async () => {
  const { recogniser, speak, pause, told } = startStory();
  await speak(400);
  await pause(700);
  await speak(2000);
  await pause(700);
  assert.deepEqual(recogniser.partials, []);
  await recogniser.finals[1]!.answer({ text: '二つ目' });
  assert.deepEqual(told, []);
  await recogniser.finals[0]!.answer({ text: '一つ目' });
  assert.deepEqual(told, ['final 一つ目', 'final 二つ目']);
});

test('a partial that turns out to be noise is retracted', async () => {
  const { recogniser, speak, pause, told } = startStory();
  await speak(1000);
  await recogniser.partials[0]!.answer({ text: 'あの' });
  await pause(700);
  await recogniser.finals[0]!.answer({ text: 'Bye.', lang: 'en', noSpeech: 0.8, confidence: -1.9 });
  assert.deepEqual(told, ['partial あの', 'retracted']);
  assert.ok(recogniser.calls.every(isErased));
});

test('a change of language at a short pause gives a line for each side', async () => {
  const { recogniser, speak, pause, finals } = startStory();
  await speak(960);
  await pause(256);
  await speak(960);
  await pause(700);
  const whole = recogniser.finals.at(-1)!;
  await whole.answer({ changesAt: whole.job.pauses[0]! });
  const [before, after] = recogniser.finals.slice(-2) as [Call, Call];
  assert.equal(before.job.samples.length + after.job.samples.length, whole.job.samples.length);
  await before.answer({ text: 'どうぞ' });
  await after.answer({ text: 'Thank you.', lang: 'en' });
  assert.deepEqual(
    finals.map(({ lang, tStartMs }) => [lang, tStartMs]),
    [
      ['ja', 0],
      ['en', 1216],
    ],
  );
  assert.notEqual(finals[0]!.id, finals[1]!.id);
});

test('stopping 100 ms after a sentence waits for its line', async () => {
  const { recogniser, listening, speak, pause, told } = startStory();
  await speak(500);
  await pause(100);
  const finished = listening.finish().then(() => told.push('finished'));
  await settle();
  await recogniser.finals[0]!.answer({});
  await finished;
  assert.deepEqual(told, ['final はい', 'finished']);
});

test('each job has all the hints, the languages, and the language of the line before', async () => {
  const hints = Array.from({ length: 500 }, (_, at) => ({ lang: 'ja' as const, text: `語${at}` }));
  const { recogniser, speak, pause } = startStory({ hints });
  await speak(400);
  await pause(700);
  await recogniser.finals[0]!.answer({ lang: 'en', text: 'Yes.' });
  await speak(400);
  await pause(700);
  const { job } = recogniser.finals[1]!;
  assert.deepEqual([job.hints, job.langs, job.previousLang], [hints, ['ja', 'en'], 'en']);
});

test('a line’s audio is erased once it has its English', async () => {
  const { recogniser, speak, pause } = startStory();
  await speak(400);
  await pause(700);
  assert.ok(!isErased(recogniser.finals[0]!));
  await recogniser.finals[0]!.answer({}, 'Yes.');
  assert.ok(isErased(recogniser.finals[0]!));
});

test('English can still be had for a while when the translator fails, and then the audio goes', async (context) => {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const { recogniser, speak, pause, finals } = startStory({ wantsEnglish: () => false });
  for (const line of [0, 1]) {
    await speak(400);
    await pause(700);
    await recogniser.finals[line]!.answer({});
  }
  const english = finals[0]!.toEnglish();
  await recogniser.finals[2]!.answer({}, 'Yes.');
  assert.equal((await english)[0]?.text, 'Yes.');

  context.mock.timers.tick(10_000);
  assert.ok(recogniser.calls.every(isErased));
  assert.deepEqual(await finals[1]!.toEnglish(), []);
});

test('release drops all work and audio, and tells nothing more', async () => {
  const { recogniser, listening, speak, pause, told } = startStory();
  await speak(1000);
  await pause(700);
  await speak(300);
  await pause(200);
  listening.release();
  await listening.finish();
  assert.equal(recogniser.calls.length, 3);
  assert.ok(recogniser.calls.every((call) => call.signal.aborted && isErased(call)));
  assert.deepEqual(told, []);
});

test('a lost recogniser is told once, while a failed partial is no failure', async () => {
  const { recogniser, listening, speak, pause, told } = startStory();
  await speak(1000);
  await recogniser.partials[0]!.fail();
  await pause(700);
  await speak(400);
  await pause(700);
  assert.deepEqual(told, []);
  await recogniser.finals[0]!.fail();
  await listening.finish();
  assert.deepEqual(told, ['failure']);
});

test('audio cannot pile up behind an engine that has stopped answering', async () => {
  const deaf = startStory({}, { detect: () => new Promise(() => undefined) });
  await deaf.speak(61_000);
  const stuck = startStory();
  await stuck.speak(120_000);
  assert.deepEqual([deaf.told, stuck.told], [['failure'], ['failure']]);
  assert.ok(stuck.recogniser.calls.every(isErased));
});
