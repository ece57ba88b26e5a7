import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { encodeWav } from '@lts/protocol';
import type { Page } from '@playwright/test';

import { catalogues } from '@/strings';
import { aCard } from '@/tests/support/samples';
import { sung } from '@/tests/support/sung';

import { checkAccessibility, onboard } from './support/app';
import { launchOptions } from './support/browser';
import { openFromDeck } from './support/cards';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const { cards, common, membership, shadowing } = catalogues.en;
const card = aCard();

// The scripted voice rises by nine semitones in a second. The learner does so too, an octave lower.
const microphoneWav = join(mkdtempSync(join(tmpdir(), 'shadowing-')), 'learner.wav');
const melody = (share: number) => (share < 0.4 || share > 0.7 ? null : 30 * (share - 0.4));
writeFileSync(microphoneWav, encodeWav(sung({ baseHz: 95, seconds: 4, melody })));
test.use({ launchOptions: launchOptions(microphoneWav) });

test.beforeEach(({ page }) => onboard(page));

const openAt = (page: Page, path = `/shadowing/${card.id}`) =>
  seed(page, (tables) => tables.cards.insert(card), path);
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('a member hears the voice, says it back, and keeps only a score', async ({ page, server }) => {
  await server.setBalance({ isMember: true });
  await openAt(page, '/deck');
  await openFromDeck(page, card.phrase);
  // The sheet asks for the parts that the card lacks, and those requests are not shadowing's.
  const whole =
    'SELECT id FROM cards WHERE reading || notes || sourceTranslationBy || imageUri IS NOT NULL';
  await expect.poll(() => queryDevice(page, whole)).toHaveLength(1);
  await page.getByRole('button', { name: cards.shadowing }).click();
  await expect(page.getByTestId('contour')).toHaveCount(1);

  const sent: string[] = [];
  page.on('request', (request) => request.postData() && sent.push(request.url()));
  await button(page, shadowing.play).click();
  await button(page, shadowing.sayIt).click();
  await expect(page.getByTestId('score')).toHaveText(/^(9\d|100) \/ 100$/);
  await expect(page.getByTestId('contour')).toHaveCount(2);
  await expect(page.getByTestId('past-score')).toHaveCount(1);
  await expect(page.getByText(shadowing.problems.notPlayed)).toBeHidden();
  await checkAccessibility(page);

  expect(sent).toEqual([]);
  expect(server.engines.voice.requests).toEqual([{ phrase: card.phrase, lang: card.lang }]);
  const [attempt] = await queryDevice(page, 'SELECT * FROM shadowAttempts');
  expect(Object.keys(attempt!)).toEqual(['id', 'cardId', 'score', 'at']);
});

test('a non-member gets the membership prompt, and no voice is asked for', async ({
  page,
  server,
}) => {
  await openAt(page);
  await expect(page.getByText(membership.reasons.shadowing)).toBeVisible();
  await checkAccessibility(page);
  await button(page, membership.see).click();
  await expect(page.getByRole('heading', { name: common.screens.purchase })).toBeVisible();
  expect(server.requestsTo('POST /speak')).toEqual([]);
});

test('a voice that fails can be retried, and a refusal shows the prompt', async ({
  page,
  server,
}) => {
  await server.setBalance({ isMember: true });
  server.faults.set('POST /speak', { status: 503 });
  await openAt(page);
  await expect(page.getByText(shadowing.voiceFailed)).toBeVisible();
  await checkAccessibility(page);
  server.faults.clear();
  await button(page, common.retry).click();
  await button(page, shadowing.play).click();
  await expect(button(page, shadowing.stop)).toBeVisible();
  await expect(button(page, shadowing.play)).toBeVisible();
  await expect(page.getByText(shadowing.problems.notPlayed)).toBeHidden();

  server.faults.set('POST /speak', { status: 402 });
  await page.reload();
  await expect(page.getByText(membership.reasons.shadowing)).toBeVisible();
});
