import type { Page } from '@playwright/test';

import { checkAccessibility, onboard, openFromMenu } from './support/app';
import { cardSheet } from './support/cards';
import { queryDevice } from './support/deviceDatabase';
import { expect, test } from './support/fixtures';
import { linesWith, say, startListening, stopListening } from './support/listening';

const MEETING = {
  lang: 'ja',
  text: '会議は三時からです。',
  translations: { en: 'The meeting is at three.' },
} as const;
const DEADLINE = {
  lang: 'zh',
  text: '我们下周交货。',
  translations: { en: 'We deliver next week.' },
} as const;

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const storedLines = async (page: Page) =>
  (await queryDevice<{ text: string }>(page, 'SELECT text FROM segments ORDER BY tStartMs')).map(
    ({ text }) => text,
  );

test('acceptance 1: the first hour is free, and Listen starts with no account', async ({
  page,
  server,
}) => {
  await onboard(page);
  await expect(page.getByText('60:00')).toBeVisible();
  await startListening(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Audio is not recorded')).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^59:\d\d left$/);
  await checkAccessibility(page);

  const line = await say(page, server, MEETING);
  await expect(line).toContainText('Japanese');
  await expect(line).toContainText('The meeting is at three. AI translation');
  await expect(await say(page, server, { lang: 'en', text: 'Fine by me.' })).toHaveText(
    /^English · 0:\d\dFine by me\.\W*$/,
  );
  await checkAccessibility(page);

  await stopListening(page);
  await expect(linesWith(page, MEETING.text)).toContainText('The meeting is at three.');
  await button(page, 'Back').click();
  await expect(page.getByText(/^59:\d\d$/)).toBeVisible();
});

test('acceptance 8: with no time left, Listen opens Purchase and no stream starts', async ({
  page,
  server,
}) => {
  await onboard(page);
  await server.setBalance({ freeSeconds: 0 });
  await page.reload();
  await expect(page.getByText('0:00', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Listen/ }).click();
  await page.waitForURL('**/purchase');
  expect(server.sockets.attempts).toBe(0);
});

test('acceptance 10: offline, Listen and Face-to-face are disabled under a banner', async ({
  page,
  context,
}) => {
  await onboard(page);
  await context.setOffline(true);
  await expect(page.getByText('Live translation needs a connection.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Listen/ })).toBeDisabled();
  await expect(page.getByRole('button', { name: /^Face-to-face/ })).toBeDisabled();
  await context.setOffline(false);
  await startListening(page);
});

test('a partial gives way to its final, and noise leaves nothing', async ({ page, server }) => {
  await onboard(page);
  await startListening(page);
  let finish = () => {};
  const until = new Promise<void>((resolve) => (finish = resolve));
  server.engines.listener.say(
    { lang: 'ja', text: '', partials: ['ええと'], isNoise: true },
    { ...MEETING, partials: ['会議は'], until },
  );
  await expect(page.getByRole('article')).toHaveText(['Japanese · speaking…会議は']);
  expect(await storedLines(page)).toEqual([]);
  finish();
  await expect(page.getByRole('article')).toHaveText([/会議は三時からです。/]);
});

test('the reader is told what they get, and key words are never passed off as a translation', async ({
  page,
  server,
}) => {
  server.engines.translator.currentState = 'loading';
  server.engines.lexicon.keyWordLines.set(DEADLINE.text, '来週 · 納品');
  const strings = await onboard(page, 'ja');
  const { offer, madeBy, translatorComing } = strings.live;
  let admit = () => {};
  server.faults.set('GET /stream', { until: new Promise<void>((resolve) => (admit = resolve)) });
  await page.getByRole('button', { name: /^聞き取り/ }).click();
  await expect(page.getByText(offer.keyWords + translatorComing)).toBeVisible();
  expect(server.engines.listener.streams).toEqual([]);
  admit();
  await expect(await say(page, server, DEADLINE)).toContainText(`${madeBy.dictionary} 来週 · 納品`);

  server.engines.translator.currentState = 'ready';
  await expect(page.getByText(offer.translation)).toBeVisible();
});

test('Pause releases the microphone and the socket, and Resume goes on in the same Session', async ({
  page,
  server,
}) => {
  await page.addInitScript(() => {
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    const tracks: MediaStreamTrack[] = [];
    Object.assign(window, {
      liveTracks: () => tracks.filter((track) => track.readyState === 'live').length,
    });
    navigator.mediaDevices.getUserMedia = async (wanted) => {
      const device = await open(wanted);
      tracks.push(...device.getTracks());
      return device;
    };
  });
  await onboard(page);
  await startListening(page);
  await say(page, server, MEETING);
  await expect.poll(() => page.evaluate('liveTracks()')).toBe(1);
  await button(page, 'Pause').click();
  await expect.poll(() => server.engines.listener.openStreams.length).toBe(0);
  expect(await page.evaluate('liveTracks()')).toBe(0);

  await button(page, 'Resume').click();
  await say(page, server, DEADLINE);
  await stopListening(page);
  await expect(page.getByRole('article')).toHaveText([/会議/, /我们/]);
  expect(await queryDevice(page, 'SELECT id FROM sessions')).toHaveLength(1);
});

test('a dropped socket reconnects and marks the gap; after three failures the connection is lost', async ({
  page,
  server,
}) => {
  await onboard(page);
  await startListening(page);
  await say(page, server, MEETING);
  server.sockets.drop();
  await expect.poll(() => server.engines.listener.streams.length).toBe(2);
  await say(page, server, DEADLINE);
  await expect(page.getByText('Some speech may be missing here')).toHaveCount(1);

  server.faults.set('GET /stream', { status: 503 });
  server.sockets.drop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await expect(page.getByText('Connection lost')).toBeVisible({ timeout: 60_000 });
  expect(server.sockets.attempts).toBe(2 + 3);
  await expect(page.getByRole('article')).toHaveText([/会議/, /我们/]);
  await checkAccessibility(page);

  server.faults.clear();
  await button(page, 'Resume').click();
  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
});

test('running out warns, finishes the last line, saves the Session and opens Purchase', async ({
  page,
  server,
}) => {
  await onboard(page);
  await server.setBalance({ freeSeconds: 200 });
  await startListening(page);
  await expect(page.getByText('Less than 5 minutes left.')).toBeVisible();
  await server.setBalance({ freeSeconds: 50 });
  await expect(page.getByText('Less than 1 minute left.')).toBeVisible();
  server.engines.listener.say({ ...MEETING, until: 'stop' });
  await server.setBalance({ freeSeconds: 1 });
  await page.waitForURL('**/purchase');
  expect(await queryDevice(page, 'SELECT text, translation FROM segments')).toEqual([
    { text: MEETING.text, translation: MEETING.translations.en },
  ]);
  expect(await queryDevice(page, 'SELECT id FROM sessions WHERE endedAt IS NOT NULL')).toHaveLength(
    1,
  );
});

test('a killed app loses no line, and its next launch closes the Session and finishes the translation', async ({
  page,
  server,
}) => {
  await onboard(page);
  await startListening(page);
  server.engines.translator.midway = () => new Promise(() => {});
  await say(page, server, MEETING);
  await expect.poll(() => storedLines(page)).toEqual([MEETING.text]);
  await page.goto('/health');
  server.engines.translator.midway = undefined;
  server.engines.translator.translations.set(MEETING.text, MEETING.translations);

  await page.goto('/');
  await openFromMenu(page, 'sessions');
  await page.getByRole('button', { name: /conversation/ }).click();
  await expect(linesWith(page, MEETING.text)).toContainText('The meeting is at three.');
  await expect(button(page, 'Share')).toBeVisible();
});

test('leaving Listen still saves the last utterance', async ({ page, server }) => {
  await onboard(page);
  await startListening(page);
  server.engines.listener.say({
    ...MEETING,
    partials: ['会議は'],
    until: 'stop',
    finalDelayMs: 500,
  });
  await expect(page.getByText('会議は')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(() => storedLines(page)).toEqual([MEETING.text]);
});

test('the transcript follows new lines until the reader scrolls back or selects', async ({
  page,
  server,
}) => {
  const numbered = (number: number) => ({ lang: 'en', text: `This is line ${number}.` }) as const;
  const line = (number: number) => linesWith(page, `line ${number}.`);
  await onboard(page);
  await startListening(page);
  server.engines.listener.say(...Array.from({ length: 30 }, (_, at) => numbered(at)));
  await expect(line(29)).toBeInViewport({ ratio: 0.9 });

  await line(27).hover();
  await page.mouse.wheel(0, -300);
  await expect(button(page, 'Latest')).toBeVisible();
  server.engines.listener.say(numbered(30));
  await expect.poll(() => storedLines(page)).toHaveLength(31);
  await expect(line(30)).not.toBeInViewport();
  await button(page, 'Latest').click();
  await expect(line(30)).toBeInViewport({ ratio: 0.9 });

  await line(30).getByText('line').click();
  await expect(page.getByRole('toolbar')).toBeVisible();
  await expect(line(30)).toBeInViewport({ ratio: 0.9 });
  const heldAt = await line(30).boundingBox();
  server.engines.listener.say(numbered(31), numbered(32));
  await expect.poll(() => storedLines(page)).toHaveLength(33);
  expect(await line(30).boundingBox()).toEqual(heldAt);
});

test('a line that arrives in the middle of a tap does not take the bookmark from under it', async ({
  page,
  server,
}) => {
  await onboard(page);
  await startListening(page);
  server.engines.listener.say(...Array.from({ length: 10 }, () => DEADLINE));
  const line = await say(page, server, MEETING);
  await expect(line).toContainText(MEETING.translations.en);
  await line.getByRole('button').hover();
  await page.mouse.down();
  await say(page, server, { lang: 'en', text: 'One more thing.' });
  await page.mouse.up();
  await expect(cardSheet(page)).toBeVisible();
});

test('a full server says so and is not tried again', async ({ page, server }) => {
  await onboard(page);
  server.engines.listener.capacity = 0;
  await page.getByRole('button', { name: /^Listen/ }).click();
  await expect(page.getByText('The server is full')).toBeVisible();
  expect(server.sockets.attempts).toBe(1);
  await button(page, 'Stop').click();
  await expect(page.getByText('60:00', { exact: true })).toBeVisible();
  expect(await queryDevice(page, 'SELECT id FROM sessions')).toEqual([]);
});

test('a refused microphone is explained, and nothing is streamed', async ({
  page,
  context,
  server,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await onboard(page);
  await page.getByRole('button', { name: /^Listen/ }).click();
  await expect(page.getByText('The microphone is off for this app')).toBeVisible();
  expect(server.sockets.attempts).toBe(0);
  await checkAccessibility(page);

  await context.grantPermissions(['microphone']);
  await button(page, 'Resume').click();
  await expect(page.getByText('Listening', { exact: true })).toBeVisible();
});
