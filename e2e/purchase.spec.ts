import type { Page } from '@playwright/test';

import { catalogues } from '@/strings';

import { TEST_PASSWORD } from './fake-server/TestClient';
import { createAccount, EMAIL, expectSignedIn, signIn } from './support/account';
import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { expect, test } from './support/fixtures';

const { account, purchase } = catalogues.en;

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const buyHour = (page: Page) => button(page, /Buy 1-hour pack/);
const expectPacks = (page: Page, minutes: string) =>
  expect(page.getByRole('group', { name: `Packs: ${minutes}`, exact: true })).toBeVisible();

async function openSignedIn(page: Page) {
  await onboard(page);
  await page.goto('/account');
  const code = await createAccount(page);
  await openFromMenu(page, 'purchase');
  return code;
}

test('acceptance 12: a pack adds 3600 seconds, once the server confirms it', async ({
  page,
  server,
}) => {
  await openSignedIn(page);
  await expect(page.getByText(purchase.testOnly)).toBeVisible();
  let confirm!: () => void;
  server.faults.set('POST /purchases', { until: new Promise<void>((done) => (confirm = done)) });
  await buyHour(page).click();
  await expect.poll(() => server.requestsTo('POST /purchases').length).toBe(1);
  await expectPacks(page, '0:00');

  confirm();
  await expectPacks(page, '60:00');
  await expect(page.getByRole('listitem')).toContainText(purchase.statuses.paid);
  const owner = await (await server.newDevice()).signIn(EMAIL);
  expect((await owner.balance()).packSeconds).toBe(3600);
  await checkAccessibility(page);
});

test('the first purchase asks for an account, then starts the trial', async ({ page, server }) => {
  server.clock.set('2020-05-01T12:00Z');
  await page.clock.setFixedTime('2020-05-01T12:00Z');
  await onboard(page);
  await openFromMenu(page, 'purchase');
  await button(page, purchase.steps.trial.action).click();
  await button(page, account.ways.register.submit).click();
  await expect(page.getByText(account.invalid.email)).toBeVisible();
  await expect(page.getByText(account.invalid.newPassword)).toBeVisible();
  await checkAccessibility(page);

  await createAccount(page);
  await expect(page.getByText(/You are a member until May [45], 2020/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Membership: 300:00' })).toBeVisible();
  await button(page, purchase.steps.renew.action).click();
  await expect(page.getByText(/You are a member until Jun [45], 2020/)).toBeVisible();
  await expect(page.getByText(purchase.renewLater)).toBeVisible();
});

test('a failed payment grants nothing, and a pending one waits', async ({ page, server }) => {
  await openSignedIn(page);
  await page.getByRole('radio', { name: purchase.testOutcomes.failed }).click();
  await buyHour(page).click();
  await expect(page.getByText(purchase.failed)).toBeVisible();

  await page.getByRole('radio', { name: purchase.testOutcomes.pending }).click();
  await buyHour(page).click();
  await expect(page.getByText(purchase.pending)).toBeVisible();
  await page.reload();
  await expect(page.getByText(purchase.pending)).toBeVisible();
  await expectPacks(page, '0:00');
  expect(server.requestsTo('POST /purchases')).toEqual([]);

  await page.getByRole('radio', { name: purchase.testOutcomes.approved }).click();
  await expectPacks(page, '60:00');
  await expect(page.getByText(purchase.pending)).toBeHidden();
});

test('an app killed between paying and confirming gets its pack at the next launch', async ({
  page,
  server,
}) => {
  await openSignedIn(page);
  server.faults.set('POST /purchases', { until: new Promise(() => {}) });
  await buyHour(page).click();
  await expect.poll(() => server.requestsTo('POST /purchases').length).toBe(1);
  await page.goto('/health');
  server.faults.clear();

  await page.goto('/');
  await expect(button(page, 'Minutes left: 120:00')).toBeVisible();
  await openFromMenu(page, 'settings');
  await button(page, purchase.restore).click();
  await expect(page.getByText(purchase.restored)).toBeVisible();
  await openFromMenu(page, 'purchase');
  await expectPacks(page, '60:00');
});

test('an account is left, recovered with its code, and deleted', async ({ page }) => {
  const code = await openSignedIn(page);
  await buyHour(page).click();
  await expectPacks(page, '60:00');
  await page.goto('/account');
  await expectSignedIn(page);
  await checkAccessibility(page);
  await button(page, account.showCode).click();
  await checkAccessibility(page);
  await button(page, account.newCode).click();
  await checkAccessibility(page);
  await page.keyboard.press('Escape');
  await button(page, account.signOut).click();
  await checkAccessibility(page);
  await page.getByRole('dialog').getByRole('button', { name: account.signOut }).click();
  await signIn(page, 'not the password');
  await expect(page.getByText(account.refused.password)).toBeVisible();
  await checkAccessibility(page);

  await page.getByRole('radio', { name: account.ways.recover.name }).click();
  await page.getByLabel(account.fields.newPassword).fill(`${TEST_PASSWORD}!`);
  await page.getByLabel(account.fields.code).fill('0'.repeat(32));
  await button(page, account.ways.recover.submit).click();
  await expect(page.getByText(account.refused.code)).toBeVisible();
  await checkAccessibility(page);
  await page.getByLabel(account.fields.code).fill(code.toLowerCase().replace(/\W/g, ' '));
  await button(page, account.ways.recover.submit).click();
  await expectSignedIn(page);
  await openFromMenu(page, 'purchase');
  await expectPacks(page, '60:00');

  await page.goto('/account');
  await button(page, account.delete).click();
  await checkAccessibility(page);
  await page.getByLabel(account.fields.password).fill(`${TEST_PASSWORD}!`);
  await page.getByRole('dialog').getByRole('button', { name: account.delete }).click();
  await expect(page.getByText(account.deleted)).toBeVisible();
  await openFromMenu(page, 'purchase');
  await expectPacks(page, '0:00');
});

test.describe('on a server without test purchases', () => {
  test.use({ serverSettings: { TEST_PURCHASES: 'off' } });

  test('Purchase says that buying is not set up', async ({ page }) => {
    await onboard(page);
    await openFromMenu(page, 'purchase');
    await expect(page.getByText(purchase.notSetUp)).toBeVisible();
    await checkAccessibility(page);
    await expect(buyHour(page)).toBeDisabled();
  });
});
