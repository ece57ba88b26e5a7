import type { Page } from '@playwright/test';

import { catalogues } from '@/strings';
import { aCardWith, WELL_KNOWN } from '@/tests/support/histories';
import { aSession } from '@/tests/support/samples';

import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { cardSheet, closeSheet } from './support/cards';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { say, startListening, stopListening } from './support/listening';
import { gradeShownCard, seedDeck } from './support/study';

const { cards, common, home, live, membership, recap, returns } = catalogues.en;
const HEARD = { lang: 'ja', text: '会議の前に根回しが必要です。' } as const;
const NOON = new Date('2027-03-17T12:00+09:00').getTime();
const studied = () =>
  aCardWith({ phrase: '根回し' }, [
    [11, 4],
    [3, 3],
  ]);

const countsOn = (page: Page) =>
  queryDevice(page, 'SELECT returnCount, (SELECT count(*) FROM returns) AS events FROM cards');

test.use({ timezoneId: 'Asia/Tokyo' });
test.beforeEach(({ page }) => onboard(page).then());

test('acceptance 5: a studied phrase turns gold in a new Session, and is counted', async ({
  page,
  server,
}) => {
  await seedDeck(page, [studied()]);
  await expect(page.getByRole('button', { name: 'Due today: 0' })).toBeVisible();
  await startListening(page);
  const [line] = await Promise.all([
    say(page, server, HEARD),
    page.getByRole('alert').getByText('Came back: 根回し').click(),
  ]);
  await expect(cardSheet(page).getByText('Came back after 12 days')).toBeVisible();
  await expect(cardSheet(page).getByText('Came back once')).toBeVisible();
  await closeSheet(page);
  await expect(line.getByTestId('gold-mark')).toHaveText(['根回し']);
  expect(await countsOn(page)).toEqual([{ returnCount: 1, events: 1 }]);
  await checkAccessibility(page);

  await stopListening(page);
  await page.reload();
  await expect(page.getByTestId('gold-mark').first()).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Due today: 1' })).toBeVisible();
  await expect(page.getByRole('button', { name: HEARD.text })).toBeVisible();
  await checkAccessibility(page);
});

test('acceptance 6: a repeat in the same Session is gold, but not counted again', async ({
  page,
  server,
}) => {
  await seedDeck(page, [studied()]);
  await startListening(page);
  const toast = page.getByRole('alert').getByText('Came back: 根回し');
  await Promise.all([say(page, server, HEARD), expect(toast).toBeVisible()]);
  await expect(toast).toBeHidden();
  await page.getByRole('button', { name: live.pause }).click();
  await page.getByRole('button', { name: live.resume }).click();
  const repeat = await say(page, server, { lang: 'ja', text: '根回しは大事です。' });
  await expect(repeat.getByTestId('gold-mark').first()).toBeVisible();
  expect(await toast.count()).toBe(0);
  expect(await countsOn(page)).toEqual([{ returnCount: 1, events: 1 }]);
});

test('a phrase is saved, reviewed and heard again, and "That wasn’t it" takes its gold back', async ({
  page,
  server,
}) => {
  const spoken = { lang: 'en', text: 'The deadline is near.' } as const;
  await startListening(page);
  await (
    await say(page, server, spoken)
  )
    .getByRole('button', { name: cards.savePhrase('deadline') })
    .click();
  await expect(cardSheet(page).getByText(returns.needsReview)).toBeAttached();
  await closeSheet(page);
  await stopListening(page);
  await openFromMenu(page, 'review');
  await gradeShownCard(page, 4);
  await page.getByRole('button', { name: common.back, exact: true }).click();

  await startListening(page);
  const gold = (await say(page, server, spoken)).getByTestId('gold-mark');
  await expect(page.getByRole('button', { name: cards.openSaved('deadline') })).toBeVisible();
  await gold.click();
  await expect(cardSheet(page).getByText('Came back the same day')).toBeVisible();
  await expect(cardSheet(page).getByText('1 return (2 needed)')).toBeVisible();
  await cardSheet(page).getByRole('button', { name: returns.notIt }).click();
  await checkAccessibility(page);
  await page.getByRole('button', { name: returns.remove }).click();
  await expect(cardSheet(page).getByText(returns.waiting)).toBeVisible();
  await closeSheet(page);
  await expect(gold).toHaveCount(0);
  expect(await countsOn(page)).toEqual([{ returnCount: 0, events: 0 }]);
});

test.describe('with a past', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.setSystemTime(NOON);
    await seedDeck(page, [
      aCardWith(
        { phrase: '根回し' },
        [...WELL_KNOWN, [20, '二月の根回し'], [2, '月曜の根回し'], [1, 3]],
        NOON,
      ),
      aCardWith(
        { phrase: '納期' },
        [
          [8, 4],
          [7, '先週の納期'],
          [2, '月曜の納期'],
        ],
        NOON,
      ),
      aCardWith({ phrase: '見積もり' }, [], NOON),
    ]);
  });

  test('Home opens a calendar of gold days, each with what came back', async ({ page }) => {
    await expect(page.getByText(home.finishedDetail(1, 3))).toBeVisible();
    await page.getByRole('button', { name: common.screens.goldDays }).click();
    await expect(page.getByText('3 returns on 2 days')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Monday, March 15: 2 returns' })).toBeChecked();
    await checkAccessibility(page);

    await page.getByRole('radio', { name: 'March 10' }).click();
    await expect(page.getByRole('button', { name: '月曜の納期' })).toBeHidden();
    await page.getByRole('button', { name: '先週の納期' }).click();
    await expect(cardSheet(page).getByText('Came back after 5 days')).toBeVisible();
    await checkAccessibility(page);
    await closeSheet(page);

    await page.getByRole('button', { name: returns.calendar.previous }).click();
    await expect(page.getByRole('button', { name: '二月の根回し' })).toBeVisible();
    await page.getByRole('button', { name: returns.calendar.previous }).click();
    await expect(page.getByText(returns.calendar.empty)).toBeVisible();
    await checkAccessibility(page);
  });

  test('the weekly recap is for members, and goes by the local week', async ({ page, server }) => {
    const sundayStart = new Date('2027-03-14T00:00+09:00').getTime();
    const sessions = [
      aSession({ startedAt: sundayStart, billedSeconds: 750 }),
      aSession({ startedAt: sundayStart - 1, billedSeconds: 60 }),
    ];
    await seed(page, (tables) => tables.sessions.insert(...sessions), '/recap');
    await expect(page.getByText(membership.reasons.recap)).toBeVisible();
    await expect(page.getByText(recap.minutes)).toHaveCount(0);
    await checkAccessibility(page);
    await page.getByRole('button', { name: membership.see }).click();
    await page.waitForURL('**/purchase');

    await server.setBalance({ isMember: true });
    await page.goto('/recap');
    const expectFigures = async (figures: string[]) => {
      for (const name of figures) await expect(page.getByRole('group', { name })).toBeVisible();
    };
    await expect(page.getByRole('heading', { name: 'Mar 14 – Mar 20' })).toBeVisible();
    await expectFigures([
      'Minutes listened: 12:30',
      'Phrases saved: 1',
      'Gold returns: 2',
      'Cards settled: 1',
    ]);
    await checkAccessibility(page);
    await page.getByRole('button', { name: recap.previous }).click();
    await expectFigures([
      'Minutes listened: 1:00',
      'Phrases saved: 1',
      'Gold returns: 1',
      'Cards settled: 0',
    ]);
    await page.getByRole('button', { name: recap.previous }).click();
    await page.getByRole('button', { name: recap.previous }).click();
    await page.getByRole('button', { name: recap.previous }).click();
    await expect(page.getByText(recap.empty)).toBeVisible();
  });
});
