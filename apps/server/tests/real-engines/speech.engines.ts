import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { type Hint, type Lang, LANGS } from '@lts/protocol';
import pidtree from 'pidtree';

import { type Clip, joined, readClips, silence } from '../../../../bench/speech/clips';
import { errorPercent } from '../../../../bench/speech/errorRate';
import { hearAtOnce } from '../../../../bench/speech/hearAtOnce';
import { startLexicon } from '../../src/engines/lexicon/startLexicon';
import { startListener } from '../../src/engines/speech/startListener';
import { startVoice } from '../../src/engines/voice/startVoice';
import { readSettings } from '../../src/settings';
import { clipOf, synthesise } from './support/spokenClips';

const settings = readSettings(process.env);
const lexicon = await startLexicon(settings);
const voice = startVoice(settings, lexicon);
const [ja, en, zh] = [
  await clipOf(voice, 'ja', 1),
  await clipOf(voice, 'en', 0),
  await clipOf(voice, 'zh', 1),
];
const yes = await synthesise(voice, 'zh', '对');
const hot = await synthesise(voice, 'ja', '今日は暑いですね。');
const rareName = await synthesise(voice, 'zh', '这位是我的同事李铭。');
await Promise.all([voice.close(), lexicon.close()]);

const otherPids = await pidtree(process.pid);
const listener = await startListener(settings);
const newPids = (await pidtree(process.pid)).filter((pid) => !otherPids.includes(pid));
after(() => listener.close());

/** A fault lands far above this, and a hard clip does not. */
const MAX_ERROR_PERCENT = 40;

function assertHeard(lines: { text: string }[], clip: { lang: Lang; text: string }) {
  const heard = lines.map(({ text }) => text).join(' ');
  assert.ok(
    errorPercent([{ lang: clip.lang, said: clip.text, heard }]) <= MAX_ERROR_PERCENT,
    heard,
  );
}

function trimmed({ samples }: Clip) {
  const peak = samples.reduce((most, sample) => Math.max(most, sample));
  const isLoud = (sample: number) => sample > peak / 8;
  return samples
    .slice(samples.findIndex(isLoud), samples.findLastIndex(isLoud))
    .map((sample) => (sample * 16000) / peak);
}

/** Hiss that swells and fades, over a chord. */
function roomNoise(ms: number, level: number) {
  let seed = 1;
  return silence(ms).map((_, at) => {
    seed = (seed * 48271) % 2147483647;
    const chord = [220, 277, 330].reduce(
      (sum, hz) => sum + Math.sin((at * hz * Math.PI) / 8000),
      0,
    );
    return level * ((seed / 2 ** 30 - 1) * Math.sin(at / 5000) + chord / 4);
  });
}

const hintsOf = (lang: Lang, ...texts: string[]): Hint[] => texts.map((text) => ({ lang, text }));

test('three languages in one stream are told apart, and the others get their English', async () => {
  const audio = joined([ja, en, zh].flatMap(({ samples }) => [samples, silence(800)]));
  const lines = await hearAtOnce(listener, audio, { inEnglishToo: true });
  assert.deepEqual([...new Set(lines.map(({ lang }) => lang))], LANGS);
  for (const clip of [ja, en, zh])
    assertHeard(
      lines.filter(({ lang }) => lang === clip.lang),
      clip,
    );
  for (const { lang, english } of lines)
    assert.match(english ?? '', lang === 'en' ? /^$/ : /^[ -~]*[a-z]{3}[ -~]*$/i);
});

test('a reply in another language after a quarter of a second gets a line of its own', async () => {
  const lines = await hearAtOnce(
    listener,
    joined([silence(300), trimmed(ja), silence(280), trimmed(en)]),
  );
  assert.deepEqual(
    lines.map(({ lang }) => lang),
    ['ja', 'en'],
  );
  assertHeard(lines.slice(0, 1), ja);
  assertHeard(lines.slice(1), en);
});

test('a half-second 对 is Chinese', async () => {
  const lines = await hearAtOnce(listener, yes.samples, { sourceLangs: ['zh', 'en'] });
  assert.deepEqual(
    lines.map(({ lang }) => lang),
    ['zh'],
  );
});

test('a line is never in a language that was not chosen', async () => {
  const lines = await hearAtOnce(listener, ja.samples, { sourceLangs: ['zh', 'en'] });
  assert.ok(lines.every(({ lang, text }) => lang !== 'ja' && !/[ぁ-ヶ]/.test(text)));
});

const HARDSHIPS = {
  'quiet speakers': (clip: Clip) => clip.samples.map((sample) => sample / 30),
  'speakers in a noisy room': (clip: Clip) => {
    const speech = joined([silence(500), trimmed(clip)]);
    return roomNoise(8000, 1200).map((sample, at) => sample + (speech[at] ?? 0));
  },
};
for (const [who, audioOf] of Object.entries(HARDSHIPS)) {
  test(`${who} are heard`, async (context) => {
    const hearings = [];
    for (const clip of [ja, en, zh]) {
      const lines = await hearAtOnce(listener, audioOf(clip));
      assert.equal(lines[0]?.lang, clip.lang);
      hearings.push({
        lang: clip.lang,
        said: clip.text,
        heard: lines.map(({ text }) => text).join(' '),
      });
    }
    context.diagnostic(hearings.map(({ heard }) => heard).join(' | '));
    assert.ok(errorPercent(hearings) <= MAX_ERROR_PERCENT);
  });
}

test('noise and music give no line and no hint, and the speech after them is kept', async () => {
  const hints = hintsOf('ja', '根回し', '納期', '見積もり');
  const recorded = process.env.CLIPS_DIR
    ? readClips(process.env.CLIPS_DIR).filter(({ lang }) => !lang)
    : [];
  for (const { samples, file } of recorded) {
    assert.deepEqual(await hearAtOnce(listener, samples, { hints }), [], file);
  }
  const lines = await hearAtOnce(listener, joined([roomNoise(30_000, 4000), hot.samples]), {
    hints,
  });
  assert.equal(lines.length, 1);
  assert.match(lines[0]!.text, /^今日は[暑熱]いですね/);
});

test('the last of 500 hints gives a name its spelling', async () => {
  const others = Array.from({ length: 499 }, (_, at) => `第${at}课`);
  const textWith = async (hints: Hint[]) =>
    (await hearAtOnce(listener, rareName.samples, { hints }))[0]!.text;
  assert.doesNotMatch(await textWith([]), /李铭/);
  assert.match(await textWith(hintsOf('zh', ...others, '李銘')), /同事.?李铭/);
});

test('a line in flight when the engines are killed is still heard', async () => {
  // Each listing also holds the short-lived process that made it.
  const enginePids = (await pidtree(process.pid)).filter((pid) => newPids.includes(pid));
  const heard = hearAtOnce(listener, zh.samples);
  await sleep(150);
  for (const pid of enginePids) process.kill(pid, 'SIGKILL');
  assertHeard(await heard, zh);
  assert.equal(listener.state(), 'ready');
});

test('a folder that holds no model is refused with what it lacks', async () => {
  const SPEECH_MODEL = import.meta.dirname;
  await assert.rejects(startListener({ ...settings, SPEECH_MODEL }), /lacks config\.json/);
});
