import type { Page } from '@playwright/test';

import { catalogues } from '@/strings';
import { aCard } from '@/tests/support/samples';

import { createAccount, expectSignedIn, signIn } from './support/account';
import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { CONTEXT_OPTIONS } from './support/browser';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const { account, membership, purchase, review, sync } = catalogues.en;

const syncSwitch = (page: Page) => page.getByRole('switch', { name: sync.title });
const expectSynced = (page: Page) => expect(page.getByText(/^Synced at/)).toBeVisible();

test('a non-member who turns sync on gets the membership prompt', async ({ page, server }) => {
  await onboard(page);
  await openFromMenu(page, 'settings');
  await syncSwitch(page).click();
  await expect(page.getByText(membership.reasons.sync)).toBeVisible();
  await page.getByRole('button', { name: membership.notNow }).click();
  await expect(syncSwitch(page)).not.toBeChecked();
  expect(server.requestsTo('PUT /sync')).toEqual([]);
});

test('a deck reaches a second device that has the recovery code', async ({
  page,
  server,
  browser,
}) => {
  const [kept, damaged] = [aCard({ phrase: '根回し', due: 0 }), aCard({ phrase: '納期' })];
  await onboard(page);
  await seed(page, ({ cards }) => cards.insert(kept, damaged), '/purchase');
  await page.getByRole('button', { name: purchase.steps.trial.action }).click();
  const code = await createAccount(page);
  await expect(page.getByText(/You are a member/)).toBeVisible();
  await openFromMenu(page, 'settings');
  await expect(syncSwitch(page)).not.toBeChecked();
  await syncSwitch(page).click();
  await expectSynced(page);
  await checkAccessibility(page);
  await server.database
    .updateTable('sync_records')
    .set({ body: 'AAAA' })
    .where('id', '=', damaged.id)
    .execute();

  const context = await browser.newContext({ ...CONTEXT_OPTIONS, baseURL: server.url });
  const tablet = await context.newPage();
  await onboard(tablet);
  await tablet.goto('/account');
  await signIn(tablet);
  await expectSignedIn(tablet);
  await openFromMenu(tablet, 'settings');
  await syncSwitch(tablet).click();
  await tablet.getByRole('textbox', { name: account.fields.code }).fill('A'.repeat(32));
  await tablet.getByRole('button', { name: sync.turnOn }).click();
  await expect(tablet.getByText(account.refused.code)).toBeVisible();
  await checkAccessibility(tablet);
  await tablet.getByRole('textbox', { name: account.fields.code }).fill(code);
  await tablet.getByRole('button', { name: sync.turnOn }).click();
  await expect(tablet.getByText(sync.skipped(1))).toBeVisible();
  expect(await queryDevice(tablet, 'SELECT phrase FROM cards')).toEqual([{ phrase: '根回し' }]);

  // A grade goes up by itself.
  await openFromMenu(tablet, 'review');
  await tablet.getByRole('button', { name: review.showAnswer }).click();
  await tablet.getByRole('button', { name: /^Easy/ }).click();
  await expect(async () => {
    await page.getByRole('button', { name: sync.now }).click();
    expect(await queryDevice(page, 'SELECT phrase, reps FROM cards ORDER BY reps')).toEqual([
      { phrase: '納期', reps: 0 },
      { phrase: '根回し', reps: 1 },
    ]);
  }).toPass({ timeout: 60_000 });
  await context.close();
});
