import { expect, type Locator, type Page } from '@playwright/test';

import { catalogues, type Strings } from '@/strings';

export function cardSheet(page: Page, { cards }: Strings = catalogues.en): Locator {
  return page.getByRole('dialog', { name: cards.titles.opened, exact: true });
}

export async function closeSheet(page: Page, strings: Strings = catalogues.en): Promise<void> {
  await cardSheet(page, strings).getByRole('button', { name: strings.common.close }).click();
  await expect(cardSheet(page, strings)).toBeHidden();
}

export async function openFromDeck(
  page: Page,
  phrase: string,
  strings: Strings = catalogues.en,
): Promise<Locator> {
  await page.getByTestId('deck-entry').filter({ hasText: phrase }).click();
  await expect(cardSheet(page, strings)).toBeVisible();
  return cardSheet(page, strings);
}
