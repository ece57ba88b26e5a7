import { catalogues } from '@/strings';
import { aCard } from '@/tests/support/samples';

import { checkAccessibility, onboard } from './support/app';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const { common, onboarding } = catalogues.en;

for (const [locale, lang] of [
  ['ja-JP', 'ja'],
  ['zh-TW', 'zh'],
  ['de-DE', 'en'],
] as const) {
  test.describe(() => {
    test.use({ locale });
    test(`a ${locale} device starts in ${lang}`, async ({ page }) => {
      await page.goto('/');
      await expect(
        page.getByRole('heading', { name: catalogues[lang].onboarding.title }),
      ).toBeVisible();
      await checkAccessibility(page);
    });
  });
}

test('onboarding keeps one language to hear, and is asked once', async ({ page }) => {
  await page.goto('/');
  for (const name of Object.values(common.languageNames))
    await page.getByRole('checkbox', { name }).click();
  await expect(page.getByText(onboarding.needOneLanguage)).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await page.getByRole('button', { name: onboarding.begin }).click();
  await expect(page.getByText('60:00')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: common.menu }).click();
  await checkAccessibility(page);
});

test('a second tab says why it cannot open the deck, and opens it once the first is closed', async ({
  page,
  context,
}) => {
  await onboard(page);
  await seed(page, ({ cards }) => cards.insert(aCard()));
  await expect(page.getByText('60:00')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(common.openElsewhere)).toBeVisible();
  await checkAccessibility(second);
  await page.close();
  await second.getByRole('button', { name: common.retry }).click();
  await expect(second.getByText('60:00')).toBeVisible();
  expect(await queryDevice(second, 'SELECT phrase FROM cards')).toEqual([{ phrase: '根回し' }]);
});

test('an unknown address says so and leads Home', async ({ page }) => {
  await onboard(page);
  await page.goto('/nowhere');
  await expect(page.getByText(common.notFound)).toBeVisible();
  await checkAccessibility(page);
  await page.getByRole('button', { name: common.screens.home }).click();
  await expect(page.getByText('60:00')).toBeVisible();
});
