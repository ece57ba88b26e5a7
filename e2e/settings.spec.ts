import { catalogues } from '@/strings';
import { aCard, aSegment, aSession } from '@/tests/support/samples';

import { startFakeServer } from './fake-server/startFakeServer';
import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';

const { common, onboarding, settings } = catalogues.en;

test('the interface follows the native language, and Settings names the version and the credits', async ({
  page,
}) => {
  await onboard(page);
  await openFromMenu(page, 'settings');
  await expect(page.getByText(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await checkAccessibility(page);
  await page.getByRole('radio', { name: '日本語' }).click();
  await page.reload();
  await page.getByRole('button', { name: catalogues.ja.settings.credits }).click();
  await expect(page.getByText('CC-CEDICT', { exact: true })).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ja-JP');
  await checkAccessibility(page);
});

test('Settings leads to what the app keeps and sends', async ({ page }) => {
  await onboard(page);
  await openFromMenu(page, 'settings');
  await page.getByRole('button', { name: common.screens.privacy }).click();
  await expect(page.getByRole('heading', { name: common.screens.privacy, level: 1 })).toBeVisible();
  await checkAccessibility(page);
});

test('another server is taken only once it answers, and gets neither the token nor the id of the first', async ({
  page,
  server,
}) => {
  const other = await startFakeServer();
  const sent = new Map([
    [server.url, new Set()],
    [other.url, new Set()],
  ]);
  page.on('request', (request) => {
    const { authorization } = request.headers();
    if (authorization) sent.get(new URL(request.url()).origin).add(authorization);
  });
  await onboard(page);
  await server.setBalance({ freeSeconds: 600 });
  await openFromMenu(page, 'settings');
  async function connect(address) {
    await page.getByRole('textbox', { name: settings.serverAddress }).fill(address);
    await page.getByRole('button', { name: settings.connect }).click();
  }

  await connect('two words');
  await expect(page.getByText(settings.addressProblems.malformed)).toBeVisible();
  await connect(`${other.url}/wrong`);
  await expect(page.getByText(settings.addressProblems.unanswered)).toBeVisible();
  await checkAccessibility(page);
  await connect(other.url.replace('http://', ' '));
  await expect(page.getByText(settings.connected)).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('60:00')).toBeVisible();

  const [[firstToken], [otherToken, ...more]] = [...sent.values()].map((tokens) => [...tokens]);
  expect(otherToken).not.toBe(firstToken);
  expect(more).toEqual([]);
  expect(other.requestsTo('POST /device')[0]).not.toEqual(server.requestsTo('POST /device')[0]);
  await other.close();
});

test('deleting all local data offline revokes the links later, and does not renew the free hour', async ({
  page,
  server,
  context,
}) => {
  await onboard(page);
  await server.setBalance({ freeSeconds: 600 });
  const session = aSession();
  await seed(
    page,
    async ({ sessions, segments, cards }) => {
      await sessions.insert(session);
      await segments.insert(aSegment({ sessionId: session.id }));
      await cards.insert(aCard());
    },
    `/sessions/${session.id}`,
  );
  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Create link' }).click();
  const link = await page.getByText(/^http.*\/s\//).innerText();

  await page.goto('/settings');
  await page.getByRole('button', { name: settings.eraseAll }).click();
  await checkAccessibility(page);
  await page.getByRole('button', { name: common.cancel }).click();
  expect(await queryDevice(page, 'SELECT id FROM cards')).toHaveLength(1);

  await context.setOffline(true);
  await page.getByRole('button', { name: settings.eraseAll }).click();
  await page.getByRole('button', { name: settings.eraseConfirm }).click();
  await expect(page.getByRole('heading', { name: onboarding.title })).toBeVisible();
  for (const { name } of await queryDevice(
    page,
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'",
  )) {
    expect(await queryDevice(page, `SELECT * FROM ${name}`)).toEqual([]);
  }
  expect((await fetch(link)).status).toBe(200);

  await context.setOffline(false);
  await expect.poll(async () => (await fetch(link)).status).toBe(404);
  await page.getByRole('button', { name: onboarding.begin }).click();
  await expect(page.getByText('10:00')).toBeVisible();
});
