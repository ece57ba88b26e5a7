import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { encodeWav, type Lang, LANGS, SAMPLE_RATE_HZ } from '@lts/protocol';
import { chromium, expect } from '@playwright/test';

import { aCardWith } from '@/tests/support/histories';

import type { Engines } from '../../apps/server/src/engines/engines';
import { readSettings } from '../../apps/server/src/settings';
import { startServer } from '../../apps/server/src/startServer';
import { synthesise } from '../../apps/server/tests/real-engines/support/spokenClips';
import returnsBenchmark from '../../bench/returns.bench';
import { joined, lengthMs, readClips, silence } from '../../bench/speech/clips';
import { WEB_DIR } from '../../scripts/paths';
import { onboard } from '../support/app';
import { CONTEXT_OPTIONS, launchOptions } from '../support/browser';
import { queryDevice } from '../support/deviceDatabase';
import { startListening, stopListening } from '../support/listening';
import { seedDeck } from '../support/study';

const SENTENCES: [Lang, phrase: string, text: string][] = [
  ['ja', '間に合う', 'なんとか会議に間に合いました。'],
  ['zh', '開會', '我们下个星期一起去北京开会。'],
  ['en', 'bring up', 'She brought up the budget again.'],
];
const NEVER_SAID: [Lang, string][] = [
  ['ja', '根回し'],
  ['zh', '靠谱'],
  ['en', 'touch base'],
];
const CLIPS_PER_LANGUAGE = 3;

/** People's voices if a clips folder was given, each with the phrase that one tap would save. */
async function speechOf({ lexicon, voice }: Engines) {
  const spoken: { lang: Lang; phrase: string; samples: Int16Array }[] = [];
  if (process.env.CLIPS_DIR) {
    const clips = readClips(process.env.CLIPS_DIR).filter((clip) => lengthMs(clip.samples) < 6000);
    for (const lang of LANGS) {
      const inLang = clips.filter((clip) => clip.lang === lang);
      for (const { text, samples } of inLang.slice(0, CLIPS_PER_LANGUAGE)) {
        const { start, end } = (await lexicon.analyse(text, lang)).suggested;
        spoken.push({ lang, phrase: text.slice(start, end), samples });
      }
    }
    return spoken;
  }
  for (const [lang, phrase, text] of SENTENCES) {
    spoken.push({ ...(await synthesise(voice, lang, text)), phrase });
  }
  return spoken;
}

test('every case of a gold return comes out right with the real tokenizer', async () => {
  const data = fileURLToPath(new URL('../../bench/returns/cases.json', import.meta.url));
  assert.deepEqual((await returnsBenchmark({ data, flags: {} })).failures, []);
});

test('acceptance 5: studied phrases spoken into the microphone turn gold', async (context) => {
  const folder = await mkdtemp(join(tmpdir(), 'gold-'));
  const textModels = { TRANSLATOR: 'none', EXPLAINER: 'none' };
  const environment = { ...process.env, ...textModels, DATA_DIR: folder, DATABASE_URL: '' };
  const server = await startServer(readSettings({ ...environment, PORT: '0' }), WEB_DIR);
  context.after(() => server.close().then(() => rm(folder, { recursive: true })));

  const spoken = await speechOf(server.engines);
  const deck = [];
  for (const [lang, phrase] of [...spoken.map((s) => [s.lang, s.phrase] as const), ...NEVER_SAID]) {
    const { tokens } = await server.engines.lexicon.analyse(phrase, lang);
    deck.push(aCardWith({ lang, phrase, tokens }, [[1, 4]]));
  }
  const samples = joined([silence(5000), ...spoken.flatMap((s) => [s.samples, silence(1500)])]);
  const wav = join(folder, 'microphone.wav');
  await writeFile(wav, encodeWav({ samples, sampleRate: SAMPLE_RATE_HZ }));

  const browser = await chromium.launch(launchOptions(wav));
  context.after(() => browser.close());
  const page = await browser.newPage({ ...CONTEXT_OPTIONS, baseURL: server.url });
  await onboard(page);
  await seedDeck(page, deck);
  await startListening(page);
  await page.waitForTimeout(lengthMs(samples));
  await stopListening(page);
  await expect(page.getByTestId('gold-mark').first()).toBeVisible();
  await page.screenshot({ path: 'test-results/real-engines/gold.png' });

  const returned = await queryDevice<{ phrase: string; lang: Lang; returnCount: number }>(
    page,
    'SELECT phrase, lang, returnCount FROM returns JOIN cards ON cards.id = cardId',
  );
  const lines = await queryDevice<{ text: string }>(page, 'SELECT text FROM segments');
  const said = spoken.map(({ phrase }) => phrase);
  const missed = said.filter((phrase) => !returned.some((card) => card.phrase === phrase));
  context.diagnostic(
    `${returned.length} of ${said.length} came back. Missed: ${missed.join(', ')}`,
  );
  context.diagnostic(lines.map(({ text }) => text).join(' | '));
  // The recogniser mishears some people's words, so each language need not return them all.
  assert.deepEqual(new Set(returned.map(({ lang }) => lang)), new Set(LANGS));
  assert.ok(returned.every((card) => said.includes(card.phrase) && card.returnCount === 1));
});
