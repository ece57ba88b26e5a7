import { LANGS } from '@lts/protocol';
import type { Page } from '@playwright/test';

import { aCardWith, insertCards } from '@/tests/support/histories';
import { aSegment, aSession } from '@/tests/support/samples';

import { filesUnder } from '../scripts/run';
import { checkAccessibility, onboard } from './support/app';
import { LARGE_TEXT, SMALL_PHONE } from './support/browser';
import { openFromDeck } from './support/cards';
import { seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { say, startListening } from './support/listening';

const LINE = { lang: 'ja', text: '会議の前に根回しが必要です。' } as const;

const ROUTES_FOLDER = 'apps/mobile/src/app';
/** From the router's own files, so that a new screen is checked without being listed. */
const ROUTES = filesUnder(ROUTES_FOLDER, '.tsx')
  .map((file) => file.slice(ROUTES_FOLDER.length).replace(/(index)?\.tsx$/, ''))
  .filter((route) => !route.endsWith('_layout'));

/** The texts and buttons that reach past a side of the window, or past their own box. */
function spillage(): string[] {
  function scrollsSideways(element: Element | null): boolean {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement);
  }
  return [...document.querySelectorAll('[dir=auto], button')]
    .filter((element) => {
      if (!element.checkVisibility() || element.matches('input') || scrollsSideways(element))
        return false;
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > innerWidth + 1 || element.scrollWidth > element.clientWidth + 1;
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

async function checkScreen(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading').or(page.getByRole('timer')).first()).toBeVisible();
  await expect(
    page.getByRole('progressbar').and(page.locator(':not([aria-valuenow])')),
  ).toHaveCount(0);
  await page.evaluate(() => document.fonts.ready);
  for (const size of [LARGE_TEXT, SMALL_PHONE]) {
    await page.setViewportSize(size);
    await expect.poll(() => page.evaluate(spillage), `${name} at ${size.width}`).toEqual([]);
  }
  await checkAccessibility(page);
}

for (const lang of LANGS) {
  test(`in ${lang}, every screen is accessible, and fits a small phone and large text`, async ({
    page,
    server,
  }) => {
    test.slow();
    await page.goto('/');
    await checkScreen(page, 'Onboarding');
    const strings = await onboard(page, lang);
    await server.setBalance({ isMember: true });
    const session = aSession();
    const studied = aCardWith({}, [
      [9, 4],
      [0, LINE.text],
    ]);
    await seed(page, async (tables) => {
      await tables.sessions.insert(session);
      await tables.segments.insert(aSegment({ sessionId: session.id }));
      await insertCards(tables, studied);
    });

    await startListening(page, strings);
    const line = await say(page, server, LINE);
    await checkScreen(page, 'Listen');
    await line.getByTestId('line-words').press('Enter');
    await checkScreen(page, 'The selection bar');

    for (const route of ROUTES) {
      const address = route.replace('[id]', session.id).replace('[cardId]', studied.card.id);
      await page.goto(address);
      await checkScreen(page, address);
    }

    await page.goto('/deck');
    await page.getByRole('button', { name: strings.common.menu }).click();
    await checkScreen(page, 'The menu');
    await page.keyboard.press('Escape');
    const sheet = await openFromDeck(page, studied.card.phrase, strings);
    await expect(sheet.getByText(strings.returns.history)).toBeAttached();
    await checkScreen(page, 'The Card sheet');
  });
}
