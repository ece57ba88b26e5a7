import type { Lang } from '@lts/protocol';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { catalogues, ownNameOf, type Strings } from '@/strings';

/** Goes through Onboarding to Home, and waits until the server knows this device. */
export async function onboard(page: Page, lang: Lang = 'en'): Promise<Strings> {
  const strings = catalogues[lang];
  await page.goto('/');
  await page.getByRole('radio', { name: ownNameOf(lang) }).click();
  const balance = page.waitForResponse('**/balance');
  await page.getByRole('button', { name: strings.onboarding.begin }).click();
  await balance;
  return strings;
}

export async function openFromMenu(
  page: Page,
  screen: keyof Strings['common']['screens'],
  { common }: Strings = catalogues.en,
): Promise<void> {
  await page.getByRole('button', { name: common.menu }).click();
  await page.getByRole('dialog').getByRole('button', { name: common.screens[screen] }).click();
  await expect(page.getByRole('dialog', { name: common.menu })).toBeHidden();
}

async function violationsOn(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Looks again after a failure, since a toast lacks contrast while it fades. */
export async function checkAccessibility(page: Page): Promise<void> {
  await expect.poll(() => violationsOn(page), { timeout: 60_000 }).toEqual([]);
}
