import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { catalogues } from '@/strings';
import { aCard } from '@/tests/support/samples';
import { aStudiedCard, insertStudied } from '@/tests/support/studiedCards';

import { checkAccessibility, onboard } from './support/app';
import { openFromDeck } from './support/cards';
import { chooseDeckFile, exportFile } from './support/deckFile';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const { cards, common, deck } = catalogues.en;

test.beforeEach(({ page }) => onboard(page));

test('the Deck filters by state, and searches whatever the width, case or kana', async ({
  page,
}) => {
  const entries = page.getByTestId('deck-entry');
  await page.goto('/deck');
  await expect(page.getByText(deck.empty)).toBeVisible();
  await checkAccessibility(page);
  await seed(
    page,
    (tables) =>
      tables.cards.insert(
        aCard({ phrase: '根回し', reading: 'ねまわし', createdAt: 4 }),
        aCard({ phrase: 'サーバー', translation: 'server', state: 'relearning', createdAt: 3 }),
        aCard({
          phrase: '还钱',
          lang: 'zh',
          reading: 'huán qián',
          translation: 'pay back',
          createdAt: 2,
        }),
        aCard({
          phrase: 'Follow-up',
          lang: 'en',
          translation: '続報',
          state: 'settled',
          createdAt: 1,
        }),
      ),
    '/deck',
  );
  await expect(entries).toHaveCount(4);
  await checkAccessibility(page);

  const search = page.getByLabel(deck.search);
  for (const [typed, found] of [
    ['ネマワシ', /根回し/],
    ['ｻｰﾊﾞ', /サーバー/],
    ['huanqian', /还钱/],
    ['ＦＯＬＬＯＷ up', /Follow-up/],
    ['Groundwork', /根回し/],
  ] as const) {
    await search.fill(typed);
    await expect(entries).toHaveText([found]);
  }
  await page.getByRole('radio', { name: 'Settled 0' }).click();
  await checkAccessibility(page);
  await page.getByRole('button', { name: deck.showAll }).click();
  await page.getByRole('radio', { name: 'Learning 1' }).click();
  await expect(entries).toHaveText([/サーバー/]);
});

test('a long Deck scrolls to its last card', async ({ page }) => {
  const many = Array.from({ length: 150 }, (_, n) => aCard({ phrase: `word${n}x`, createdAt: n }));
  await seed(page, (tables) => tables.cards.insert(...many), '/deck');
  await page.getByText('word149x').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('word0x')).toBeInViewport({ timeout: 300 });
  }).toPass();
});

async function wholeDeck(page: Page) {
  const [cardRows, reviews, resets, returns] = await Promise.all(
    ['cards', 'reviews', 'resets', 'returns'].map((table) =>
      queryDevice(page, `SELECT * FROM ${table} ORDER BY id`),
    ),
  );
  const withoutNames = cardRows.map((card) => ({ ...card, imageUri: !!card.imageUri }));
  return { cards: withoutNames, reviews, resets, returns };
}

test('an exported deck comes back whole on an empty device, once', async ({
  page,
  browser,
  server,
}) => {
  const studied = [aStudiedCard(0), aStudiedCard(1)];
  const { phrase } = studied[0].card;
  server.engines.translator.currentState = 'none';
  await seed(page, (tables) => insertStudied(tables, studied), '/deck');
  const sheet = await openFromDeck(page, phrase);
  await expect(sheet.getByRole('img', { name: cards.sceneOf(phrase) })).toBeAttached();
  await page.goto('/settings');
  const path = await (await exportFile(page, deck.exportDeck)).path();
  const anki = await readFile(await (await exportFile(page, deck.exportAnki)).path(), 'utf8');
  expect(anki).toContain(`\n${phrase}\t`);

  const other = await (await browser.newContext({ baseURL: server.url })).newPage();
  await onboard(other);
  await other.goto('/settings');
  const bytes = await readFile(path);
  for (const [buffer, message] of [
    [bytes.subarray(0, bytes.length / 2), deck.importFaults.truncated],
    [Buffer.from(anki), deck.importFaults.foreign],
    [bytes, deck.importedDetail(2, 0)],
    [bytes, deck.importedDetail(0, 0)],
  ] as const) {
    await chooseDeckFile(other, { name: 'deck.ltsdeck', mimeType: 'text/plain', buffer });
    await expect(other.getByText(message)).toBeVisible();
    await checkAccessibility(other);
    await other.getByRole('button', { name: common.close }).click();
  }
  expect(await wholeDeck(other)).toEqual(await wholeDeck(page));

  await other.goto('/deck');
  const imported = await openFromDeck(other, phrase);
  await expect(imported.getByRole('img', { name: cards.sceneOf(phrase) })).toBeAttached();
  expect(server.requestsTo('POST /image')).toHaveLength(1);
  await other.context().close();
});
