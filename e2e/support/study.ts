import { expect, type Page } from '@playwright/test';

import type { Grade } from '@/domain/review/schedule';
import { catalogues, type Strings } from '@/strings';
import { type aCardWith, insertCards } from '@/tests/support/histories';

import { seed } from './deviceDatabase';

export function seedDeck(page: Page, deck: ReturnType<typeof aCardWith>[], path?: string) {
  return seed(page, (tables) => insertCards(tables, ...deck), path);
}

export function gradeButton(page: Page, grade: Grade, { review }: Strings = catalogues.en) {
  return page.getByRole('button', { name: new RegExp(`^${review.grades[grade]},`) });
}

/** Turns the card that Review shows, and grades it. */
export async function gradeShownCard(page: Page, grade: Grade, strings: Strings = catalogues.en) {
  await page.getByRole('button', { name: strings.review.showAnswer }).click();
  await gradeButton(page, grade, strings).click();
  await expect(gradeButton(page, grade, strings)).toBeHidden();
}
