import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { type TestContext, test } from 'node:test';

import { encodeWav, type Lang, SAMPLE_RATE_HZ, type SessionMode } from '@lts/protocol';
import { chromium, expect, type Page } from '@playwright/test';

import type { Segment } from '@/domain/sessions/session';

import { readSettings } from '../../apps/server/src/settings';
import { startServer } from '../../apps/server/src/startServer';
import { clipOf } from '../../apps/server/tests/real-engines/support/spokenClips';
import { joined, lengthMs, silence } from '../../bench/speech/clips';
import { errorPercent } from '../../bench/speech/errorRate';
import { WEB_DIR } from '../../scripts/paths';
import { onboard } from '../support/app';
import { CONTEXT_OPTIONS, launchOptions } from '../support/browser';
import { queryDevice } from '../support/deviceDatabase';
import { startListening, stopListening } from '../support/listening';

/** A fault in capture or resampling lands far above this, and a hard clip does not. */
const MAX_ERROR_PERCENT = 40;

test('speech played into the browser’s microphone, with no text model', async (suite) => {
  const folder = await mkdtemp(join(tmpdir(), 'listen-'));
  const own = {
    DATA_DIR: folder,
    DATABASE_URL: '',
    PORT: '0',
    TRANSLATOR: 'none',
    EXPLAINER: 'none',
  };
  const server = await startServer(readSettings({ ...process.env, ...own }), WEB_DIR);
  suite.after(() => server.close().then(() => rm(folder, { recursive: true })));

  /** Plays a clip in each language in turn, checks the stored transcript, and gives its lines. */
  async function converse(
    context: TestContext,
    reader: Lang,
    mode: SessionMode,
    langs: Lang[],
    look?: (page: Page) => Promise<void>,
  ) {
    const clips = [];
    for (const [at, lang] of langs.entries()) {
      clips.push(
        await clipOf(
          server.engines.voice,
          lang,
          langs.slice(0, at).filter((earlier) => earlier === lang).length,
        ),
      );
    }
    const samples = joined([
      silence(5000),
      ...clips.flatMap((clip) => [clip.samples, silence(1500)]),
    ]);
    const wav = join(folder, 'microphone.wav');
    await writeFile(wav, encodeWav({ samples, sampleRate: SAMPLE_RATE_HZ }));
    const browser = await chromium.launch(launchOptions(wav));
    context.after(() => browser.close());
    const page = await browser.newPage({ ...CONTEXT_OPTIONS, baseURL: server.url });
    const strings = await onboard(page, reader);
    await startListening(page, strings, mode);
    await page.waitForTimeout(lengthMs(samples));
    await look?.(page);
    await page.screenshot({ path: `test-results/real-engines/${mode}-${reader}.png` });
    await stopListening(page, strings);

    const lines = await queryDevice<Segment>(page, 'SELECT * FROM segments ORDER BY tStartMs');
    const turns = lines.map(({ lang }) => lang).filter((lang, at, all) => lang !== all[at - 1]);
    const textIn = (lang: Lang, all: { lang: Lang; text: string }[]) =>
      all.flatMap((line) => (line.lang === lang ? [line.text] : [])).join(' ');
    const errors = errorPercent(
      [...new Set(langs)].map((lang) => ({
        lang,
        said: textIn(lang, clips),
        heard: textIn(lang, lines),
      })),
    );
    context.diagnostic(
      `${errors.toFixed(1)}% errors: ${lines.map((line) => `${line.text} → ${line.translation}`).join(' | ')}`,
    );
    assert.deepEqual(turns, langs);
    assert.ok(errors < MAX_ERROR_PERCENT);
    for (const { translationLang, translationBy, translation } of lines) {
      assert.equal(translationBy === null, translationLang === null);
      if (translationLang === 'en' && translationBy === 'speech')
        assert.match(translation, /[a-z]{2}/);
      if (translationLang === 'ja') assert.equal(translationBy, 'dictionary');
    }
    return lines;
  }

  await suite.test('gives an English reader three languages, translated', async (context) => {
    const lines = await converse(context, 'en', 'listen', ['ja', 'zh', 'en']);
    assert.ok(lines.some(({ translationBy }) => translationBy === 'speech'));
  });

  await suite.test('gives a Japanese reader key words', async (context) => {
    const lines = await converse(context, 'ja', 'listen', ['zh', 'ja', 'en']);
    assert.ok(
      lines.some(({ translation }) => /\p{Script=Han}|\p{Script=Hiragana}/u.test(translation)),
    );
  });

  await suite.test('takes turns between the halves of Face-to-face', async (context) => {
    await converse(context, 'en', 'f2f', ['ja', 'en', 'ja', 'en'], async (page) => {
      const partner = page.getByRole('group', { name: '日本語' });
      await expect(partner).toContainText('全文の翻訳ではなく、キーワードを表示します。');
      await expect(partner.getByText('キーワード', { exact: true }).first()).toBeVisible({
        timeout: 30_000,
      });
    });
  });
});
