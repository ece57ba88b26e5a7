import { aCard } from '@/tests/support/samples';

import { checkAccessibility, onboard } from './support/app';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { say, startListening, stopListening } from './support/listening';

const QUESTION = {
  lang: 'en',
  text: 'When is it due?',
  translations: { ja: '納期はいつですか。' },
} as const;
const ANSWER = {
  lang: 'ja',
  text: 'まず根回しが必要です。',
  translations: { en: 'First we lay the groundwork.' },
} as const;

test('acceptance 2: two minutes of Face-to-face cost two minutes', async ({ page, server }) => {
  test.setTimeout(300_000);
  const { listener } = server.engines;
  const strings = await onboard(page);
  await expect(page.getByText('60:00')).toBeVisible();
  const heardAt: number[] = [];
  listener.onAudio = () => heardAt.push(performance.now());
  const streamedSeconds = () => (heardAt.at(-1)! - heardAt[0]) / 1000;
  await startListening(page, strings, 'f2f');
  await expect.poll(streamedSeconds, { timeout: 200_000, intervals: [100] }).toBeGreaterThan(120);
  expect(listener.openStreams).toHaveLength(1);
  await page.getByRole('button', { name: 'Stop' }).click();

  // About 58:00; a slow machine streams on for a moment before the tap lands.
  const [minutes, seconds] = (await page.getByText(/^5[78]:\d\d$/).innerText())
    .split(':')
    .map(Number);
  expect(Math.abs(3600 - (minutes * 60 + seconds) - streamedSeconds())).toBeLessThan(3);
});

test('each half reads the other person in its own language, and gold stays with the owner', async ({
  page,
  server,
}) => {
  const strings = await onboard(page);
  await seed(page, ({ cards }) => cards.insert(aCard({ state: 'review', reps: 1 })));
  await startListening(page, strings, 'f2f');
  const partner = page.getByRole('group', { name: '日本語' });
  const owner = page.getByRole('group', { name: 'English' });
  await expect(partner).toHaveCSS('transform', 'matrix(-1, 0, 0, -1, 0, 0)');
  await expect(partner).toContainText('音声は録音されません');

  server.engines.listener.say(QUESTION);
  await expect(partner).toContainText('納期はいつですか。');
  await say(page, server, ANSWER);
  const toast = await page
    .getByRole('alert')
    .filter({ hasText: 'Came back: 根回し' })
    .boundingBox();
  expect(toast!.y).toBeGreaterThan((await owner.boundingBox())!.y);
  await expect(owner).toContainText('First we lay the groundwork.');
  await expect(owner).not.toContainText('納期');
  await expect(partner).not.toContainText(/根回し|\d:\d\d/);
  await expect(partner.getByRole('button')).toHaveCount(0);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await checkAccessibility(page);

  await stopListening(page);
  expect(
    await queryDevice(page, 'SELECT speakerSide, translationLang FROM segments ORDER BY rowid'),
  ).toEqual([
    { speakerSide: 'a', translationLang: 'ja' },
    { speakerSide: 'b', translationLang: 'en' },
  ]);
});

test('a half’s language can change, never to the other half’s, and key words are named in it', async ({
  page,
  server,
}) => {
  server.engines.translator.currentState = 'none';
  const { listener } = server.engines;
  const languages = () => listener.openStreams.map(({ options }) => options.sourceLangs);
  await startListening(page, await onboard(page), 'f2f');
  await page.getByRole('group', { name: '日本語' }).getByRole('radio', { name: '中文' }).click();
  await expect.poll(languages).toEqual([['en', 'zh']]);
  await expect(page.getByRole('group', { name: '中文' })).toContainText(
    '将显示关键词，而非完整翻译。',
  );

  await page.getByRole('group', { name: 'English' }).getByRole('radio', { name: '中文' }).click();
  await expect.poll(languages).toEqual([['zh', 'en']]);
});
