/**
 * A whole use of the app, in legs. No screen may have a serious accessibility violation, in light or dark,
 * and the app may ask the network for nothing but its own files and the posting of feedback.
 */
import { test as base, expect, type Page } from '@playwright/test';
import { voice } from '../tests/support/signals';
import {
  button,
  dialog,
  expectAccessible,
  expectToPlay,
  field,
  goBack,
  heading,
  install,
  openSong,
  recordTake,
  sendFeedback,
  singUntil,
  tab,
  text,
} from './support/app';
import { APP_URL, FEEDBACK_URL } from './support/settings';
import { leaveRecordings } from './support/storage';

const test = base.extend<{ outsideRequests: string[] }>({
  /** A leg lists here the requests that it should make. */
  outsideRequests: [
    async ({ context, page }, provide) => {
      const [made, expected]: string[][] = [[], []];
      context.on('request', (request) => made.push(`${request.method()} ${request.url()}`));
      page.on('websocket', (socket) => made.push(socket.url()));
      await provide(expected);
      const own = [`GET ${APP_URL}/`, `GET blob:${APP_URL}/`];
      expect(made.filter((line) => !own.some((start) => line.startsWith(start)))).toEqual(expected);
    },
    { auto: true },
  ],
});

test.slow();

/** Presses a button, waits for the `landmark` button of what it opens, and checks that. */
async function open(page: Page, name: string | RegExp, landmark: string | RegExp) {
  await button(page, name).click();
  await button(page, landmark).hover();
  await expectAccessible(page);
}

test('the introduction, the first take, and Home', async ({ page }) => {
  await page.goto('/');
  await open(page, 'Continue', 'Skip');
  for (const name of ['Continue', 'Continue', 'Allow microphone']) await button(page, name).click();
  await open(page, 'Record your first take', 'Back');
  await button(page, 'Record').click();
  await singUntil(page, 1);
  await open(page, 'Mark', 'Stop');
  await open(page, 'Stop', 'Save');
  await open(page, 'Discard', 'Cancel');
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Take')).toBeVisible();
  await open(page, 'Back', 'Record');
  await open(page, /^Next milestone/, 'Back');
});

test('a take, with its loop, marks and analysis', async ({ page }) => {
  await leaveRecordings(page, { sung: voice({ hz: 220, seconds: 11 }) });
  await page.goto('/take/sung');
  await expectToPlay(page);
  for (const name of ['Pause', 'Loop']) await button(page, name).click();
  await open(page, 'Mark', /^Edit mark/);
  await open(page, /^Edit mark/, 'Delete mark');
  await button(page, 'Close').click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('la '.repeat(200));
  await open(page, 'Save', 'Close');
  for (const name of ['Close', 'Discard']) await button(page, name).click();
  await open(page, 'Analyze free', 'Zoom in');
  await open(page, 'About this analysis', 'Close');
});

test('the archive, and a song with its lyrics, selection and comparison', async ({ page }) => {
  await install(page);
  for (let takes = 0; takes < 2; takes++) {
    await recordTake(page, 1, 'Blue Morning');
    await goBack(page);
  }
  await tab(page, 'Archive').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expectAccessible(page);
  await openSong(page, 'Blue Morning');
  await open(page, /^Add lyrics/, 'Close');
  await field(page, 'Lyrics').fill('Blue morning\nOver the hill');
  await button(page, 'Save').click();
  for (const index of [0, 1]) await page.getByRole('checkbox').nth(index).click();
  await expectAccessible(page);
  await open(page, 'Delete 2 takes', 'Cancel');
  await button(dialog(page), 'Cancel').click();
  await open(page, 'Compare', 'Swap A/B');
  await goBack(page);
  await button(page, 'Clear selection').click();
  await open(page, 'Record again', 'Stop');
  await expect(text(page, 'Blue morning Over the hill')).toBeVisible();
});

test('warm-ups, Settings, the plans and feedback', async ({ page, outsideRequests }) => {
  await page.goto('/warm-ups');
  await expect(heading(page, 'Warm-ups')).toBeVisible();
  await expectAccessible(page);
  await open(page, /^Five-note scale/, 'Play');
  await open(page, 'Play', 'Stop');
  await goBack(page);
  await tab(page, 'Settings').click();
  await expectAccessible(page);
  await open(page, 'Manage', 'Restore');
  await button(page, 'Subscribe').click();
  await button(page, /^Feedback/).click();
  await sendFeedback(page, 'Thank you for the app');
  outsideRequests.push(`POST ${FEEDBACK_URL}`);
  await expect(text(page, 'Sent')).toBeVisible();
  await expectAccessible(page);
});

test('empty and error states', async ({ page, context }) => {
  await install(page);
  for (const [path, words] of [
    ['/archive', 'Your archive is empty.'],
    ['/take/gone', 'This take is no longer in your archive.'],
    ['/song/gone', 'This song is no longer in your archive.'],
    ['/warm-ups/gone', 'There is no such exercise.'],
  ]) {
    await page.goto(path);
    await expect(text(page, words)).toBeVisible();
    await expectAccessible(page);
  }
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, /open in another tab/)).toBeVisible();
  await expectAccessible(second);
});
