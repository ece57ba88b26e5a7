import type { Page } from '@playwright/test';

import { aCard, aSegment, aSession } from '@/tests/support/samples';

import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { linesWith } from './support/listening';

const session = aSession({ billedSeconds: 754 });
const sessionId = session.id;
const first = aSegment({ sessionId, translation: 'We need <b>groundwork</b> first.' });
const second = aSegment({
  sessionId,
  tStartMs: 4000,
  lang: 'en',
  text: 'Agreed.',
  translationLang: null,
  translationBy: null,
});
const card = aCard({
  sourceSessionId: sessionId,
  sourceSegmentId: first.id,
  sourceSnippet: first.text,
});

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

async function openSaved(page: Page, path = `/sessions/${sessionId}`) {
  await onboard(page);
  await seed(
    page,
    async ({ sessions, segments, cards }) => {
      await sessions.insert(session);
      await segments.insert(first, second);
      await cards.insert(card);
    },
    path,
  );
}

async function share(page: Page): Promise<string> {
  await button(page, 'Share').click();
  await inDialog(page, 'Create link').click();
  return page.getByText(/^http.*\/s\//).innerText();
}

test('with no Sessions, the list says so', async ({ page }) => {
  await onboard(page);
  await openFromMenu(page, 'sessions');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await checkAccessibility(page);
});

test('offline, a Session is listed, opened, saved from and renamed', async ({ page, context }) => {
  await openSaved(page, '/sessions');
  const row = page.getByRole('button', { name: /Planning/ });
  await expect(row).toContainText(/Jan 10, 2027.*13 min · 1 phrase/s);
  await checkAccessibility(page);
  await context.setOffline(true);
  await row.click();
  await expect(page.getByRole('article')).toHaveText([/根回し.*<b>groundwork/, /Agreed/]);
  await checkAccessibility(page);

  await button(page, 'Rename').click();
  await page.getByRole('textbox').fill('  ');
  await expect(page.getByText('Type a name.')).toBeVisible();
  await checkAccessibility(page);
  await page.getByRole('textbox').fill(' Budget ');
  await inDialog(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Budget' })).toBeVisible();

  await linesWith(page, 'Agreed').getByRole('button').click();
  await expect
    .poll(() => queryDevice(page, 'SELECT sourceTitle, sourceSegmentId FROM cards ORDER BY rowid'))
    .toEqual([first, second].map(({ id }) => ({ sourceTitle: 'Budget', sourceSegmentId: id })));
});

test('a long Session opens at the line asked for, and scrolls on from there', async ({ page }) => {
  const lines = Array.from({ length: 600 }, (_, at) =>
    aSegment({
      sessionId,
      tStartMs: at * 1000,
      lang: 'en',
      text: `Line ${at}${' and so on'.repeat(at % 9)}.`,
    }),
  );
  await onboard(page);
  await seed(
    page,
    async ({ sessions, segments }) => {
      await sessions.insert(session);
      await segments.insert(...lines);
    },
    `/sessions/${sessionId}?line=${lines[431].id}`,
  );
  await expect(page.getByTestId('marked-line')).toContainText('Line 431');
  await expect(page.getByTestId('marked-line')).toBeInViewport({ ratio: 0.9 });
  await page.getByTestId('marked-line').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(linesWith(page, 'Line 599')).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});

test('acceptance 11: a share carries only text and translations', async ({ page, server }) => {
  await openSaved(page);
  await button(page, 'Share').click();
  await checkAccessibility(page);
  await inDialog(page, 'Cancel').click();
  expect(server.requestsTo('POST /share')).toEqual([]);

  const url = await share(page);
  expect(server.requestsTo('POST /share')).toEqual([
    {
      segments: [
        { text: first.text, translation: first.translation, by: 'speech' },
        { text: 'Agreed.', translation: '' },
      ],
    },
  ]);
  await checkAccessibility(page);
  await page.goto(url);
  await expect(page.getByText(first.translation)).toBeVisible();
});

test('a failed share says so and makes no link', async ({ page, server }) => {
  await openSaved(page);
  server.faults.set('POST /share', { status: 503 });
  await button(page, 'Share').click();
  await inDialog(page, 'Create link').click();
  await expect(page.getByRole('alert')).toContainText('No link was made.');
  expect(await queryDevice(page, 'SELECT id FROM shareLinks')).toEqual([]);
});

test('a link revoked offline says that it still works, and goes once the connection returns', async ({
  page,
  context,
}) => {
  await openSaved(page);
  const url = await share(page);
  await context.setOffline(true);
  await button(page, 'Revoke').click();
  await expect(page.getByText('Being revoked.')).toBeVisible();
  expect((await fetch(url)).status).toBe(200);
  await context.setOffline(false);
  await expect(page.getByText('Revoked. Its text is erased')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});

for (const blanks of [false, true]) {
  test(`deleting a Session revokes its links and keeps its cards ${blanks ? 'without' : 'with'} their quotes`, async ({
    page,
  }) => {
    await openSaved(page);
    const url = await share(page);
    await button(page, 'Delete').click();
    await expect(page.getByRole('dialog')).toContainText('Its cards and gold days are kept');
    if (blanks) await page.getByRole('checkbox', { name: 'Also erase the quoted lines' }).click();
    await checkAccessibility(page);
    await inDialog(page, 'Delete').click();
    await expect(page.getByText('Conversation deleted')).toBeVisible();

    await expect.poll(async () => (await fetch(url)).status).toBe(404);
    expect(await queryDevice(page, 'SELECT id FROM segments')).toEqual([]);
    expect(await queryDevice(page, 'SELECT phrase, sourceSnippet FROM cards')).toEqual([
      { phrase: card.phrase, sourceSnippet: blanks ? '' : first.text },
    ]);
    await page.goto(`/sessions/${sessionId}`);
    await expect(page.getByText('This conversation is not on this device')).toBeVisible();
    await checkAccessibility(page);
  });
}
