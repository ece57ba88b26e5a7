import type { Locator, Page } from '@playwright/test';

import { catalogues } from '@/strings';
import { aCard, aSegment, aSession } from '@/tests/support/samples';

import { SCRIPTED_USAGE } from './fake-server/scriptedTextModels';
import type { FakeServer } from './fake-server/startFakeServer';
import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { cardSheet, closeSheet, openFromDeck } from './support/cards';
import { queryDevice, seed } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { linesWith, say, startListening, stopListening } from './support/listening';

const { cards, common } = catalogues.en;
const LINE = '会議の前に根回しが必要です。';
const SPAN = { start: 5, end: 8 };
const RUBY = [{ start: 0, end: 2, reading: 'ねまわ' }];

const button = (within: Page | Locator, name: string) =>
  within.getByRole('button', { name, exact: true });
const word = (line: Locator, text: string) =>
  line.getByTestId('line-words').getByText(text, { exact: true }).first();

test.beforeEach(async ({ page, server }) => {
  const { lexicon, translator } = server.engines;
  const bounds = [0, 2, 3, 4, 5, 8, 9, 11, 13, 14];
  lexicon.tokens.set(
    LINE,
    bounds.slice(1).map((end, at) => ({
      start: bounds[at],
      end,
      lemma: LINE.slice(bounds[at], end),
      reading: '',
      pos: end === LINE.length ? 'punctuation' : 'noun',
    })),
  );
  lexicon.lookups.set('根回し', { ruby: RUBY });
  translator.translations.set('根回し', { en: 'laying the groundwork' });
  await onboard(page);
});

/** A past Session of three lines, open on screen. */
async function openPastSession(page: Page, server: FakeServer) {
  const session = aSession();
  const sessionId = session.id;
  const tokens = server.engines.lexicon.tokens.get(LINE);
  const lines = [
    aSegment({ sessionId, text: '来週の提案はどうしますか。' }),
    aSegment({
      sessionId,
      tStartMs: 4000,
      tokens,
      suggested: SPAN,
      translation: 'We must ask first.',
    }),
    aSegment({ sessionId, tStartMs: 8000, text: '部長に話しておきます。' }),
  ];
  await seed(
    page,
    async ({ sessions, segments }) => {
      await sessions.insert(session);
      await segments.insert(...lines);
    },
    `/sessions/${sessionId}`,
  );
  await expect(linesWith(page, LINE)).toBeVisible();
}

async function openSeededCard(page: Page, fields: Parameters<typeof aCard>[0] = {}) {
  const card = aCard({
    sourceSnippet: LINE,
    sourcePhraseStart: SPAN.start,
    sourcePhraseEnd: SPAN.end,
    ...fields,
  });
  await seed(page, (tables) => tables.cards.insert(card, aCard({ phrase: '納期' })), '/deck');
  return openFromDeck(page, card.phrase);
}

test('acceptance 3: a selected phrase becomes a new card, linked to its line, in the Deck', async ({
  page,
  server,
}) => {
  await startListening(page);
  const line = await say(page, server, { lang: 'ja', text: LINE });
  const bar = page.getByRole('toolbar', { name: cards.selection });
  await word(line, 'が').click();
  await button(bar, cards.edges.start.widen).click();
  await word(line, '必要').click();
  await expect(bar.getByRole('status')).toHaveText('根回しが必要');
  await checkAccessibility(page);
  await button(bar, cards.edges.end.narrow).click();
  await word(line, 'が').click();
  await expect(bar.getByRole('status')).toHaveText('根回し');
  await button(bar, common.save).click();

  const sheet = cardSheet(page);
  await expect(sheet.getByText(cards.titles.saved)).toBeVisible();
  await expect(sheet.getByText('laying the groundwork')).toBeVisible();
  await say(page, server, { lang: 'en', text: 'The talk goes on under the sheet.' });
  await expect(sheet.getByText('The talk goes on under the sheet.')).toBeVisible();
  await closeSheet(page);
  await stopListening(page);
  await page.goto('/deck');

  await expect(page.getByTestId('deck-entry')).toHaveText(/根回し.*New/);
  const linked = 'SELECT state, text FROM cards JOIN segments ON segments.id = sourceSegmentId';
  expect(await queryDevice(page, linked)).toEqual([{ state: 'new', text: LINE }]);
});

test('one tap makes a whole card, and a second opens the same one', async ({ page, server }) => {
  await openPastSession(page, server);
  await button(page, cards.savePhrase('根回し')).click();

  const sheet = cardSheet(page);
  const ruby = sheet.getByTestId('ruby');
  await expect(ruby).toHaveText('ねまわ');
  await expect(sheet.getByRole('img', { name: cards.sceneOf('根回し') })).toBeAttached();
  await expect(sheet.getByTestId('marked-phrase')).toHaveText('根回し');
  for (const text of ['来週の提案は', 'We must ask first.', '部長に話して', 'sense of 根回し'])
    await expect(sheet.getByText(text)).toBeVisible();
  await expect(async () => {
    const above = (await ruby.boundingBox())!;
    const base = (await sheet.getByText('根回', { exact: true }).boundingBox())!;
    expect(above.y + above.height).toBeLessThanOrEqual(base.y + 1);
  }).toPass();
  await checkAccessibility(page);
  expect(server.requestsTo('POST /explain')).toEqual([]);

  await page.keyboard.press('Escape');
  await button(page, cards.openSaved('根回し')).click();
  await expect(sheet.getByText(cards.titles.alreadySaved)).toBeVisible();
  expect(await queryDevice(page, 'SELECT phrase FROM cards')).toHaveLength(1);
  expect(server.requestsTo('POST /image')).toHaveLength(1);

  await page.goto('/deck');
  await (await openFromDeck(page, '根回し')).getByRole('link', { name: /Planning/ }).click();
  await expect(page).toHaveURL(/sessions\/.*line=/);
  await expect(sheet).toBeHidden();
});

test('a card that is opened just as the last one has slid away stays open', async ({
  page,
  server,
}) => {
  await openPastSession(page, server);
  await button(page, cards.savePhrase('根回し')).click();
  const close = button(cardSheet(page), common.close);
  const bookmark = await linesWith(page, LINE).locator('button').elementHandle();
  // Around the end of the slide. The page waits, since a driver's own taps take longer than that.
  for (let waitMs = 220; waitMs <= 250; waitMs += 2) {
    await close.hover();
    await close.evaluate(
      async (closeButton: HTMLElement, [opener, ms]) => {
        closeButton.click();
        await new Promise((resolve) => setTimeout(resolve, ms));
        (opener as HTMLElement).click();
      },
      [bookmark, waitMs] as const,
    );
    await expect(cardSheet(page).getByText(cards.titles.alreadySaved)).toBeInViewport();
  }
});

test('a selection that is too long says so and cannot be saved', async ({ page, server }) => {
  await startListening(page);
  const text = `First ${'and then some more '.repeat(5)}last`;
  const line = await say(page, server, { lang: 'en', text });
  await word(line, 'First').click({ delay: 700 });
  await word(line, 'last').click();
  await expect(page.getByText(cards.faults.tooLong)).toBeVisible();
  await expect(button(page.getByRole('toolbar'), common.save)).toBeDisabled();
  await line.getByRole('button').click();
  await expect(page.getByRole('alert').getByText(cards.faults.tooLong)).toBeVisible();
  expect(await queryDevice(page, 'SELECT id FROM cards')).toEqual([]);
});

test('acceptance 9: at the limit Generate opens the membership prompt and sends nothing', async ({
  page,
  server,
}) => {
  await server.setBalance({ explanationsUsedToday: 2 });
  let sheet = await openSeededCard(page);
  await expect(sheet.getByText(cards.explanationsLeft(1, 3))).toBeVisible();
  await button(sheet, cards.generate).click();
  await expect(sheet.getByText(SCRIPTED_USAGE.en)).toBeVisible();
  await checkAccessibility(page);
  await closeSheet(page);

  sheet = await openFromDeck(page, '納期');
  await expect(sheet.getByText(cards.explanationsLeft(0, 3))).toBeVisible();
  await button(sheet, cards.generate).click();
  await expect(page.getByText(catalogues.en.membership.reasons.explanations)).toBeVisible();
  await checkAccessibility(page);
  await button(page, catalogues.en.membership.see).click();
  await expect(page).toHaveURL(/purchase/);
  await expect(sheet).toBeHidden();
  expect(server.requestsTo('POST /explain')).toHaveLength(1);
});

test('a 402 in answer to Generate opens the membership prompt', async ({ page, server }) => {
  server.faults.set('POST /explain', { status: 402, code: 'explanation_limit' });
  const sheet = await openSeededCard(page);
  await button(sheet, cards.generate).click();
  await button(page, catalogues.en.membership.notNow).click();
  await expect(button(sheet, cards.generate)).toBeVisible();
});

test('a card saved offline is whole after a restart and a reconnection', async ({
  page,
  context,
  server,
}) => {
  await openPastSession(page, server);
  await context.setOffline(true);
  await button(page, cards.savePhrase('根回し')).click();
  let sheet = cardSheet(page);
  await button(sheet, cards.generate).click();
  for (const part of ['reading', 'image', 'explanation'] as const)
    await expect(sheet.getByText(cards.awaitsConnection(cards.partNames[part]))).toBeVisible();
  await checkAccessibility(page);

  // The page itself must load, so for the restart it is the server that is away.
  for (const route of ['lookup', 'translate', 'image', 'explain'])
    server.faults.set(`POST /${route}`, { status: 503 });
  await context.setOffline(false);
  await page.goto('/deck');
  await expect(page.getByTestId('deck-entry')).toBeVisible();
  await context.setOffline(true);
  server.faults.clear();
  await context.setOffline(false);

  const whole = `SELECT id FROM cards WHERE reading = 'ねまわし' AND translationBy = 'model'
    AND imageUri IS NOT NULL AND explanation IS NOT NULL`;
  await expect.poll(() => queryDevice(page, whole)).toHaveLength(1);
  sheet = await openFromDeck(page, '根回し');
  await expect(sheet.getByText(SCRIPTED_USAGE.en)).toBeVisible();
  await expect(sheet.getByRole('img', { name: cards.sceneOf('根回し') })).toBeAttached();
  expect(server.engines.explainer.requests).toHaveLength(1);
});

test('the AI part follows the explainer through its states', async ({ page, server }) => {
  const { explainer } = server.engines;
  explainer.currentState = 'none';
  const sheet = await openSeededCard(page);
  await expect(sheet.getByText(cards.noExplainer)).toBeVisible();
  await expect(button(sheet, cards.generate)).toBeHidden();

  explainer.currentState = 'loading';
  await page.reload();
  await openFromDeck(page, '根回し');
  await button(sheet, cards.generate).click();
  await expect(sheet.getByText(cards.explainer.loading)).toBeVisible();

  explainer.nextAnswers.push({ example: '関係のない文です。' }, { example: '関係のない文です。' });
  explainer.currentState = 'ready';
  await expect(sheet.getByText(cards.partFailed(cards.partNames.explanation))).toBeVisible();
  await checkAccessibility(page);
  await button(sheet, common.retry).click();
  await expect(sheet.getByText(SCRIPTED_USAGE.en)).toBeVisible();
});

test('the user corrects a card, and typed text is never lost without a question', async ({
  page,
}) => {
  const sheet = await openSeededCard(page, {
    phrase: '寝回し',
    sourceSnippet: '会議の前に寝回しが',
  });
  const form = page.getByRole('dialog', { name: cards.edit });
  await button(sheet, cards.edit).click();
  await form.getByLabel(cards.fields.translation).fill('my own words');
  for (const [phrase, fault] of [
    ['。。', cards.faults.noWords],
    ['納期', cards.faults.duplicate],
  ]) {
    await form.getByLabel(cards.fields.phrase).fill(phrase);
    await button(form, common.save).click();
    await expect(form.getByText(fault)).toBeVisible();
  }
  await checkAccessibility(page);
  await form.getByLabel(cards.fields.phrase).fill('根回し');
  await page.keyboard.press('Escape');
  await checkAccessibility(page);
  await button(page, cards.keepEditing).click();
  await button(form, common.save).click();

  await expect(sheet.getByTestId('ruby')).toHaveText('ねまわ');
  await expect(sheet.getByText('sense of 根回し')).toBeVisible();
  await expect(sheet.getByText('my own words')).toBeVisible();
  await expect(sheet.getByText('会議の前に根回しが')).toBeVisible();
});

test('the note is reached by keys alone, and stays in view above a keyboard', async ({ page }) => {
  const sheet = await openSeededCard(page);
  await button(sheet, cards.addNote).waitFor();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(button(sheet, cards.addNote)).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await page.keyboard.press('Enter');

  // What a phone's keyboard leaves of the screen.
  await page.setViewportSize({ width: 390, height: 400 });
  const field = page.getByRole('textbox', { name: cards.fields.note });
  await field.fill('<b>Heard on Monday</b>');
  await expect(field).toBeInViewport({ ratio: 1 });
  await checkAccessibility(page);
  await button(page, common.save).click();
  await expect(button(sheet, '<b>Heard on Monday</b>')).toBeVisible();
});

test('a card is reset, and then deleted', async ({ page }) => {
  const sheet = await openSeededCard(page, {
    state: 'review',
    reps: 3,
    stability: 9,
    difficulty: 5,
  });
  await button(sheet, cards.reset.label).click();
  await checkAccessibility(page);
  await button(page, cards.reset.confirm).click();
  await expect(sheet.getByRole('group', { name: 'State: New' })).toBeVisible();
  await button(sheet, cards.delete.label).click();
  await checkAccessibility(page);
  await button(page, cards.delete.confirm).click();
  await expect(sheet).toBeHidden();
  await expect(page.getByTestId('deck-entry')).toHaveText([/納期/]);
});

test.describe('with a finger', () => {
  test.use({ hasTouch: true });

  test('the sheet scrolls, and a pull from its top closes it', async ({ page, context }) => {
    const sheet = await openSeededCard(page);
    const devTools = await context.newCDPSession(page);
    async function swipe(fromY: number, toY: number) {
      const touch = (type, y?: number) =>
        devTools.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
      await touch('touchStart', fromY);
      for (let step = 1; step <= 12; step++)
        await touch('touchMove', fromY + ((toY - fromY) * step) / 12);
      await touch('touchEnd');
    }
    await button(sheet, cards.generate).waitFor();
    await button(sheet, common.close).hover();
    await swipe(700, 200);
    await expect(sheet.getByRole('heading', { level: 1 })).toHaveText('根回し');

    await page.reload();
    await openFromDeck(page, '根回し');
    await button(sheet, common.close).hover();
    await swipe(70, 760);
    await expect(sheet).toBeHidden();
    await openFromDeck(page, '納期');
    await expect(button(sheet, common.close)).toBeInViewport();
  });
});

test('a phrase is drawn in the font of its own language', async ({ page }) => {
  const [ja, zh] = [aCard({ phrase: '直' }), aCard({ phrase: '骨', lang: 'zh' })];
  await seed(page, (tables) => tables.cards.insert(ja, zh));
  await openFromMenu(page, 'deck');
  for (const { phrase, lang } of [ja, zh]) {
    const sheet = await openFromDeck(page, phrase);
    const headline = sheet.getByText(phrase, { exact: true }).first();
    await expect(headline).toHaveCSS('font-family', new RegExp(`^"?${lang}-bold`));
    await closeSheet(page);
  }
});
