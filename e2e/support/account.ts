import { expect, type Page } from '@playwright/test';

import { catalogues, type Strings } from '@/strings';

import { TEST_PASSWORD } from '../fake-server/TestClient';
import { checkAccessibility } from './app';

export const EMAIL = 'learner@example.com';

/** Fills in the form that is on screen, and gives the recovery code that follows. */
export async function createAccount(page: Page, { account }: Strings = catalogues.en) {
  await page.getByLabel(account.fields.email).fill(EMAIL);
  await page.getByLabel(account.fields.newPassword).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: account.ways.register.submit }).click();
  const code = await page.getByTestId('recovery-code').innerText();
  await checkAccessibility(page);
  await page.getByRole('button', { name: account.codeKept }).click();
  return code;
}

export async function signIn(page: Page, password = TEST_PASSWORD) {
  const { account } = catalogues.en;
  await page.getByRole('radio', { name: account.ways.signIn.name }).click();
  await page.getByLabel(account.fields.email).fill(EMAIL);
  await page.getByLabel(account.fields.password, { exact: true }).fill(password);
  await page.getByRole('button', { name: account.ways.signIn.submit }).click();
}

export async function expectSignedIn(page: Page) {
  await expect(page.getByText(catalogues.en.account.signedIn)).toBeVisible();
}
