import { expect, type Locator, type Page, test } from '@playwright/test';
import { formatClock } from '@/utils/format';
import {
  button,
  dialog,
  expectToPlay,
  field,
  goBack,
  heading,
  install,
  openRecorder,
  openSong,
  position,
  recordTake,
  scrub,
  secondsAt,
  singAndSave,
  singUntil,
  tab,
  takeRows,
  text,
} from './support/app';
import { expectAsSung, expectNoGap, inputStates, watchMicrophone } from './support/microphone';
import { storedAudio } from './support/storage';

const doubleTap = (target: Locator) => target.dblclick({ delay: 30 });

async function expectOneTake(page: Page, row: RegExp) {
  await page.goto('/archive');
  await expect(takeRows(page)).toHaveText([row]);
  const stored = await storedAudio(page);
  expect(stored).toHaveLength(1);
  expect(stored[0].seconds).toBeGreaterThanOrEqual(2);
}

/** From Home to the save sheet. */
async function singAndStop(page: Page) {
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 2);
  await button(page, 'Stop').click();
}

test.beforeEach(async ({ page }) => {
  await watchMicrophone(page);
  await install(page);
});

test('a take survives a reload, is found three ways, plays, and holds what was sung', async ({ page }) => {
  await recordTake(page, 15, 'Blue Morning');
  await page.reload();
  await goBack(page);

  const [take] = await storedAudio(page);
  expect(take.seconds).toBeGreaterThanOrEqual(15);
  expectNoGap(take);
  expectAsSung(take);

  await tab(page, 'Archive').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(takeRows(page)).toHaveText([new RegExp(`Blue Morning.*${formatClock(take.seconds * 1000)}`)]);
  await field(page, 'Search').fill('evening');
  await expect(text(page, 'Nothing matches your search.')).toBeVisible();
  await field(page, 'Search').fill('blue mor');
  await expect(takeRows(page)).toHaveText([/Blue Morning/]);
  await field(page, 'Search').clear();
  await openSong(page, 'Blue Morning');
  await takeRows(page).click();

  await scrub(position(page), 0.5);
  await expect
    .poll(async () => Math.abs((await secondsAt(position(page))) - take.seconds / 2))
    .toBeLessThan(0.7);
  await expectToPlay(page);
});

test('the browser’s Back while recording keeps the take', async ({ page }) => {
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 2);
  await page.evaluate(() => history.back());
  await field(page, 'Song').fill('Blue Morning');
  await button(page, 'Save').click();
  await expect(heading(page, 'Take')).toBeVisible();
  await expectOneTake(page, /Blue Morning/);
});

test('Escape on the save sheet keeps the take, with what was typed', async ({ page }) => {
  await singAndStop(page);
  await field(page, 'Song').fill('Blue Morning');
  await page.keyboard.press('Escape');
  await expect(heading(page, 'You recorded today')).toBeVisible();
  await expectOneTake(page, /Blue Morning/);
});

test('the save sheet plays the take, stays at a tap above it, and returns as typed', async ({ page }) => {
  await singAndStop(page);
  await field(page, 'Song').fill('Blue Mo');
  await page.getByRole('radio', { name: 'Cover' }).click();
  await field(page, 'Note').fill('Tired');
  await page.mouse.click(195, 30);
  await expectToPlay(page);
  await expect(field(page, 'Song')).toHaveValue('Blue Mo');
  await expectOneTake(page, /Blue Mo.*Cover.*Tired/);
});

test('the timer loses nothing at a pause', async ({ page }) => {
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 1);
  // By key, which may repeat at once.
  for (let pauses = 0; pauses < 20; pauses++) {
    await button(page, 'Pause').press('Enter');
    await button(page, 'Resume').press('Enter');
  }
  await button(page, 'Pause').press('Enter');
  await expect.poll(() => inputStates(page)).toEqual(Array(21).fill('ended'));
  const seconds = (await storedAudio(page)).reduce((sum, segment) => sum + segment.seconds, 0);
  await expect(page.getByRole('timer')).toHaveText(formatClock(Math.round(seconds * 1000)));
});

test('double taps on Record, Stop, Save, Analyze and Delete act once', async ({ page }) => {
  await doubleTap(button(page, 'Record'));
  await expect(text(page, 'Ready when you are')).toBeVisible();
  await doubleTap(button(page, 'Record'));
  await singUntil(page, 11);
  await doubleTap(button(page, 'Stop'));
  await field(page, 'Song').fill('Blue Morning');
  await doubleTap(button(page, 'Save'));
  await expect(heading(page, 'Take')).toBeVisible();
  expect(await storedAudio(page)).toHaveLength(1);

  await doubleTap(button(page, 'Analyze free'));
  await expect(heading(page, 'Pitch trace')).toBeVisible();
  await goBack(page);
  await expect(heading(page, 'Take')).toBeVisible();
  await goBack(page);
  await tab(page, 'Archive').click();
  await expect(takeRows(page)).toHaveCount(1);

  await takeRows(page).click();
  await doubleTap(button(page, 'Delete'));
  await doubleTap(button(dialog(page), 'Delete'));
  await expect(text(page, 'Your archive is empty.')).toBeVisible();
  expect(await storedAudio(page)).toEqual([]);
});

test('the microphone is on only while recording, and a pause joins into one take', async ({ page }) => {
  const inputs = () => inputStates(page);
  await openRecorder(page);
  await expect(text(page, 'Ready when you are')).toBeVisible();
  expect(await inputs()).toEqual([]);

  await button(page, 'Record').click();
  await singUntil(page, 1);
  expect(await inputs()).toEqual(['live']);
  await button(page, 'Pause').click();
  await expect.poll(inputs).toEqual(['ended']);
  await button(page, 'Resume').click();
  await singUntil(page, 2);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Take')).toBeVisible();
  expect(await inputs()).toEqual(['ended', 'ended']);
  await expectOneTake(page, /Unlabeled/);
});

test('a busy microphone is named, leaves no file, and can be tried again', async ({ page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      Reflect.deleteProperty(navigator.mediaDevices, 'getUserMedia');
      throw new DOMException('Could not start audio source', 'NotReadableError');
    };
  });
  await openRecorder(page);
  await button(page, 'Record').click();
  await expect(text(page, /Another app may be using it/).first()).toBeVisible();
  expect(await storedAudio(page)).toEqual([]);

  await singAndSave(page, 2, 'Blue Morning');
  await expectOneTake(page, /Blue Morning/);
});
