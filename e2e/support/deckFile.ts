import type { Download, FileChooser, Page } from '@playwright/test';

import { catalogues } from '@/strings';

/** From Settings, by the title of one of its export rows. */
export async function exportFile(page: Page, title: string): Promise<Download> {
  const download = page.waitForEvent('download', { timeout: 0 });
  await page.getByRole('button', { name: title }).click();
  return download;
}

/** From Settings. */
export async function chooseDeckFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: catalogues.en.deck.importDeck }).click();
  await (await chooser).setFiles(file);
}
