import { expect, type Page, test } from '@playwright/test';
import {
  button,
  compareTwoTakes,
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

/** A whole use of the app from its first launch, with a `look` at each screen. */
async function tour(page: Page, look: (page: Page) => Promise<void> = async () => {}) {
  async function open(name: string | RegExp, landmark: string) {
    await button(page, name).click();
    await button(page, landmark).hover();
    await look(page);
  }

  await page.goto('/');
  await open('Continue', 'Skip');
  for (const name of ['Continue', 'Continue', 'Allow microphone']) await button(page, name).click();
  await open('Record your first take', 'Back');
  await open('Record', 'Stop');
  await singUntil(page, 11);
  await open('Stop', 'Save');
  await field(page, 'Song').fill('Blue Morning');
  await open('Discard', 'Cancel');
  await button(page, 'Cancel').click();
  await open('Save', 'Analyze free');
  await expectToPlay(page);
  await button(page, 'Pause').click();
  await open('Delete', 'Cancel');
  await button(dialog(page), 'Cancel').click();
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('la '.repeat(200));
  await open('Save', 'Close');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await open('Analyze free', 'Zoom in');
  await open('About this analysis', 'Close');
  await button(page, 'Close').click();
  await goBack(page);
  await open('Back', 'Record');
  await open(/^Next milestone/, 'Back');
  await goBack(page);

  await recordTake(page, 1, 'Blue Morning');
  await goBack(page);
  await tab(page, 'Archive').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await look(page);
  await openSong(page, 'Blue Morning');
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await look(page);
  await open('Rename', 'Close');
  await button(page, 'Close').click();
  await compareTwoTakes(page);
  await look(page);
  await goBack(page);
  await open('Back', 'Blue Morning 2 takes');

  await tab(page, 'Warm-ups').click();
  await look(page);
  await open(/^Five-note scale/, 'Play');
  await open('Play', 'Stop');
  await goBack(page);

  await tab(page, 'Settings').click();
  await look(page);
  await open('Manage', 'Restore');
  await button(page, 'Subscribe').click();
  await button(page, /^Feedback/).click();
  await sendFeedback(page, 'Thank you for the app');
  await expect(text(page, 'Sent')).toBeVisible();
  await look(page);
}

test('the app asks the network only for its own files, and posts only feedback', async ({
  page,
  context,
}) => {
  const requests: string[] = [];
  context.on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await tour(page);
  const own = [`GET ${APP_URL}/`, `GET blob:${APP_URL}/`];
  expect(requests.filter((line) => !own.some((start) => line.startsWith(start)))).toEqual([
    `POST ${FEEDBACK_URL}`,
  ]);
});

test('no screen has a serious accessibility violation, in light or dark', async ({ page }) => {
  test.slow();
  await tour(page, expectAccessible);
});

test('nor has an empty or error state', async ({ page, context }) => {
  await install(page);
  for (const [path, words] of [
    ['/archive', 'Your archive is empty.'],
    ['/take/gone', 'This take is no longer in your archive.'],
    ['/song/gone', 'There are no takes here.'],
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
