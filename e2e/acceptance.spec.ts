import { expect, type Page, test } from '@playwright/test';
import { silence, voice } from '../tests/support/signals';
import {
  button,
  compareTwoTakes,
  dialog,
  expectToPlay,
  goBack,
  heading,
  install,
  openRecorder,
  openSong,
  position,
  recordTake,
  scrub,
  secondsAt,
  sendFeedback,
  tab,
  takeRows,
  text,
} from './support/app';
import { FEEDBACK_URL } from './support/settings';
import { leaveRecordings, storedAudio } from './support/storage';

const sung = (seconds: number) => voice({ hz: 220, seconds });

const setDay = (page: Page, day: number) => page.clock.setSystemTime(`2030-03-${day}T12:00:00Z`);

async function expectStreaks(page: Page, current: string, longest: string) {
  await expect(page.getByRole('group', { name: `Current streak: ${current}` })).toBeVisible();
  await expect(page.getByRole('group', { name: `Longest streak: ${longest}` })).toBeVisible();
}

async function recordOn(page: Page, day: number, song = '') {
  await setDay(page, day);
  await page.reload();
  await recordTake(page, 1, song);
  await goBack(page);
}

test.beforeEach(({ page }) => install(page));

test('Acceptance 1: the first take starts a streak and earns its milestone', async ({ page }) => {
  await recordTake(page, 15, 'Blue Morning');
  await goBack(page);
  await expectStreaks(page, '1 day', '1 day');
  await expect(text(page, 'Earned: First take')).toBeVisible();
  await expect(takeRows(page)).toHaveText([/Blue Morning/]);
});

test('Acceptance 2: a first take of 8 s is too short to analyze', async ({ page }) => {
  await recordTake(page, 8);
  await expect(text(page, 'Needs over 10 s')).toBeVisible();
  await expect(button(page, 'Analyze')).toBeDisabled();
});

test('Acceptance 3: the first analysis is free, and the second opens the Paywall', async ({ page }) => {
  await leaveRecordings(page, { first: sung(15), second: sung(15) });
  await page.goto('/take/first');
  await button(page, 'Analyze free').click();
  for (const name of ['Pitch trace', 'Range', 'Dynamics', 'Sustain', 'Phrases']) {
    await expect(heading(page, name)).toBeVisible();
  }
  await page.goto('/take/second');
  await button(page, 'Analyze').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
});

test('Acceptance 4: a failed analysis keeps the free one', async ({ page }) => {
  await leaveRecordings(page, { silent: silence(12), valid: sung(12) });
  await page.goto('/take/silent');
  await button(page, 'Analyze free').click();
  await expect(text(page, /No clear singing found/)).toBeVisible();
  await page.goto('/take/valid');
  await button(page, 'Analyze free').click();
  await expect(heading(page, 'Pitch trace')).toBeVisible();
});

test('Acceptance 5: a missed day resets the streak, and the longest stays', async ({ page }) => {
  await recordOn(page, 11);
  await recordOn(page, 12);
  await expectStreaks(page, '2 days', '2 days');
  await recordOn(page, 14);
  await expectStreaks(page, '1 day', '2 days');
});

test('Acceptance 6: the archive groups takes by day and by song', async ({ page }) => {
  await recordOn(page, 11, 'Blue Morning');
  await recordOn(page, 12, 'Blue Morning');
  // With the clock left running, so that this take is the later of the day's two.
  await recordTake(page, 1, 'Red Evening');
  await goBack(page);
  await tab(page, 'Archive').click();
  const days = page.getByRole('heading', { name: /^(Today|Yesterday)$/ });
  await expect(days.or(takeRows(page))).toHaveText([
    'Today',
    /Red Evening/,
    /Blue Morning/,
    'Yesterday',
    /Blue Morning/,
  ]);
  await tab(page, 'By song').click();
  await expect(button(page, /\d takes?$/)).toHaveCount(2);
  await expect(button(page, /^Blue Morning\W+2 takes$/)).toBeVisible();
  await expect(button(page, /^Red Evening\W+1 take$/)).toBeVisible();
});

test('Acceptance 7: both takes of a comparison play, and a swap keeps the relative position', async ({
  page,
}) => {
  for (const seconds of [4, 10]) {
    await recordTake(page, seconds, 'Blue Morning');
    await goBack(page);
  }
  await openSong(page, 'Blue Morning');
  await compareTwoTakes(page);
  for (const side of ['B', 'A']) {
    await expectToPlay(page, side);
    await button(page, `Pause ${side}`).click();
  }
  const other = position(page, 'Position B');
  await scrub(position(page, 'Position A'), 0.6);
  await button(page, 'Swap A/B').click();
  const expected = 0.6 * Number(await other.getAttribute('aria-valuemax'));
  await expect
    .poll(async () => Math.abs((await secondsAt(other)) - expected), { intervals: [50] })
    .toBeLessThan(1);
});

test('Acceptance 8: a subscriber analyzes any take of 3 s or more', async ({ page }) => {
  await tab(page, 'Settings').click();
  await button(page, 'Manage').click();
  await button(page, 'Subscribe').click();
  await expect(heading(page, 'Settings')).toBeVisible();
  await leaveRecordings(page, { short: sung(3), long: sung(15) });
  for (const id of ['short', 'long']) {
    await page.goto(`/take/${id}`);
    await button(page, 'Analyze').click();
    await expect(heading(page, 'Pitch trace')).toBeVisible();
  }
});

test('Acceptance 9: without the microphone, the Recorder points to settings and takes still play', async ({
  page,
  context,
}) => {
  await recordTake(page, 3);
  await goBack(page);
  // Granting nothing denies everything.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openRecorder(page);
  await expect(text(page, 'Microphone access is off')).toBeVisible();
  await expect(text(page, /settings.*allow the microphone/)).toBeVisible();
  await goBack(page);
  await takeRows(page).click();
  await expectToPlay(page);
});

test('Acceptance 10: a reminder arrives, and a tap on it opens the Recorder', async ({ page }) => {
  // A test can't reach the system's notification tray, so it keeps hold of what is sent there.
  await page.addInitScript(() => {
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        Object.assign(window, { arrived: this });
      }
    };
  });
  await setDay(page, 11);
  await page.goto('/settings');
  await page.getByLabel('Time', { exact: true }).fill('12:01');
  await page.getByRole('switch', { name: 'Reminder' }).click();
  await expect(page.getByRole('switch', { name: 'Reminder' })).toBeChecked();
  expect(await page.evaluate(() => 'arrived' in window)).toBe(false);
  await page.clock.fastForward('01:00');
  await expect.poll(() => page.evaluate(() => 'arrived' in window)).toBe(true);
  await page.evaluate(() => Reflect.get(window, 'arrived').dispatchEvent(new Event('click')));
  await expect(heading(page, 'New take')).toBeVisible();
});

test('Acceptance 11: feedback is queued offline, and sent on reconnecting', async ({ page, context }) => {
  await tab(page, 'Settings').click();
  await button(page, /^Feedback/).click();
  await context.setOffline(true);
  await sendFeedback(page, 'Written in airplane mode');
  await expect(text(page, 'Queued')).toBeVisible();
  const answer = page.waitForResponse(FEEDBACK_URL);
  await context.setOffline(false);
  await expect(text(page, 'Sent')).toBeVisible();
  expect((await answer).request().postDataJSON()).toMatchObject({ message: 'Written in airplane mode' });
});

test('Acceptance 12: deleting a take removes its file and analysis, and frees storage', async ({ page }) => {
  await leaveRecordings(page, { sung: sung(15) });
  await page.goto('/take/sung');
  await button(page, 'Analyze free').click();
  await expect(heading(page, 'Pitch trace')).toBeVisible();
  await page.goto('/settings');
  await expect(text(page, '481 KB')).toBeVisible();
  await tab(page, 'Archive').click();
  await takeRows(page).click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await tab(page, 'Settings').click();
  await expect(text(page, '0 KB')).toBeVisible();
  expect(await storedAudio(page)).toEqual([]);
  await page.goto('/take/sung/analysis');
  await expect(text(page, 'This take is no longer in your archive.')).toBeVisible();
});
