import type { SessionMode } from '@lts/protocol';
import { expect, type Locator, type Page } from '@playwright/test';

import { catalogues, type Strings } from '@/strings';

import type { ScriptedLine } from '../fake-server/ScriptedListener';
import type { FakeServer } from '../fake-server/startFakeServer';

/** From Home, until audio is streaming. */
export async function startListening(
  page: Page,
  { common, live }: Strings = catalogues.en,
  mode: SessionMode = 'listen',
): Promise<void> {
  const name = mode === 'listen' ? common.screens.listen : common.screens.faceToFace;
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await expect(page.getByText(live.status.listening, { exact: true })).toBeVisible();
}

/** The final lines on screen that hold this text, in Listen or in a Session. */
export function linesWith(page: Page, text: string): Locator {
  return page.locator('article[aria-busy=false]:visible').filter({ hasText: text });
}

/** Has each line spoken in turn, and gives the last one's row once it is final on screen. */
export async function say(
  page: Page,
  server: FakeServer,
  ...lines: ScriptedLine[]
): Promise<Locator> {
  for (const line of lines) {
    const before = await linesWith(page, line.text).count();
    server.engines.listener.say(line);
    await expect(linesWith(page, line.text).nth(before)).toBeVisible();
  }
  return linesWith(page, lines.at(-1)!.text).last();
}

/** Stops a Session that has lines, which leaves its transcript open. Back then leads Home. */
export async function stopListening(page: Page, { live }: Strings = catalogues.en): Promise<void> {
  await page.getByRole('button', { name: live.stop, exact: true }).click();
  await page.waitForURL('**/sessions/*');
}
