import { catalogues } from '@/strings';
import { aCardWith, WELL_KNOWN } from '@/tests/support/histories';

import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { gradeButton, gradeShownCard, seedDeck } from './support/study';

const { common, home, review } = catalogues.en;
const LINE = '会議の前に根回しが必要です。';
const IN_LINE = { sourceSnippet: LINE, sourcePhraseStart: 5, sourcePhraseEnd: 8 };
const dueCard = (fields = {}) => aCardWith({ ...IN_LINE, ...fields }, [[9, 4]]);

test.beforeEach(({ page }) => onboard(page).then());

test('an empty deck says how to begin, and has nothing to review', async ({ page }) => {
  await expect(page.getByText('Start listening to catch your first phrase.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Minutes left: 60:00' })).toBeVisible();
  await checkAccessibility(page);
  await page.getByRole('button', { name: 'Due today: 0' }).click();
  await expect(page.getByText('Deck is clear for today.')).toBeVisible();
  await checkAccessibility(page);
});

test('acceptance 4: Good moves a due card forward, and makes two reviews', async ({ page }) => {
  const due = dueCard();
  await seedDeck(page, [due]);
  await page.getByRole('button', { name: home.review(1) }).click();
  await expect(page.getByText(LINE)).toBeVisible();
  await expect(page.getByText(due.card.translation)).toHaveCount(0);
  await checkAccessibility(page);

  await page.getByRole('button', { name: review.showAnswer }).click();
  await expect(page.getByText(due.card.translation)).toBeVisible();
  await expect(gradeButton(page, 1)).toHaveAccessibleName('Again, 10 min');
  await checkAccessibility(page);
  const promised = Number((await gradeButton(page, 3).innerText()).match(/(\d+) days/)![1]);
  await gradeButton(page, 3).click();
  await expect(page.getByText(review.clear)).toBeVisible();

  const [card] = await queryDevice<{ reps: number; days: number }>(
    page,
    'SELECT reps, round((due - lastReview) / 86400000.0) AS days FROM cards',
  );
  expect(card).toEqual({ reps: 2, days: promised });
  await page.getByRole('button', { name: review.toHome }).click();
  await expect(page.getByRole('button', { name: 'Due today: 0' })).toBeVisible();
});

test('acceptance 7: Good settles a well-known card that came back twice, for good', async ({
  page,
}) => {
  const known = aCardWith(IN_LINE, [...WELL_KNOWN, [9, LINE], [2, LINE]]);
  expect(known.card).toMatchObject({ state: 'review', returnCount: 2 });
  expect(known.card.stability).toBeGreaterThanOrEqual(60);
  await seedDeck(page, [known], '/review');
  await gradeShownCard(page, 3);
  await expect(page.getByText(review.settledNow('根回し'))).toBeVisible();
  expect(await queryDevice(page, 'SELECT state FROM cards')).toEqual([{ state: 'settled' }]);

  await page.clock.setSystemTime(new Date(new Date().getFullYear() + 50, 0));
  await page.reload();
  await expect(page.getByText(review.clear)).toBeVisible();
  await page.getByRole('button', { name: review.toHome }).click();
  await expect(page.getByText('Deck 100% finished')).toBeVisible();
});

test('acceptance 10: Review works offline, and Listen shows the banner', async ({
  page,
  context,
}) => {
  await seedDeck(page, [dueCard()]);
  await expect(page.getByRole('button', { name: home.review(1) })).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Live translation needs a connection.')).toBeVisible();
  for (const name of [common.screens.listen, common.screens.faceToFace]) {
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }
  await expect(page.getByText('60:00')).toBeVisible();
  await checkAccessibility(page);

  await openFromMenu(page, 'review');
  await gradeShownCard(page, 3);
  await expect(page.getByText(review.clear)).toBeVisible();
  expect(await queryDevice(page, 'SELECT reps FROM cards')).toEqual([{ reps: 2 }]);
});

test('a returned card comes first, a double tap grades once, and undo steps back', async ({
  page,
}) => {
  const returned = aCardWith({ phrase: '納期' }, [
    [3, 4],
    [1, '納期です'],
  ]);
  await seedDeck(page, [dueCard(), returned], '/review');
  await expect(page.getByText('Came back once')).toBeVisible();
  await expect(page.getByText('1 / 2')).toBeVisible();
  await page.getByRole('button', { name: review.showAnswer }).click();
  await gradeButton(page, 3).dblclick();
  await expect(page.getByText('2 / 2')).toBeVisible();
  await expect(page.getByText(LINE)).toBeVisible();
  expect(await queryDevice(page, 'SELECT id FROM reviews')).toHaveLength(3);

  await page.getByRole('button', { name: review.undo }).click();
  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect(page.getByText('納期')).toBeVisible();
  await expect(page.getByRole('button', { name: review.undo })).toBeDisabled();
  const [card] = await queryDevice(page, "SELECT reps, due FROM cards WHERE phrase = '納期'");
  expect(card).toEqual({ reps: 1, due: returned.card.due });
});

test('a grade that cannot be saved is shown, and the card stays', async ({ page }) => {
  await seedDeck(page, [dueCard()]);
  await seed(
    page,
    (_, sql) =>
      sql.execAsync(
        "CREATE TRIGGER refuse BEFORE INSERT ON reviews BEGIN SELECT RAISE(FAIL, 'full'); END",
      ),
    '/review',
  );
  await page.getByRole('button', { name: review.showAnswer }).click();
  await gradeButton(page, 3).click();
  await expect(page.getByText(common.saveFailed)).toBeVisible();
  await expect(gradeButton(page, 3)).toBeVisible();
  expect(await queryDevice(page, 'SELECT reps FROM cards')).toEqual([{ reps: 1 }]);
});
