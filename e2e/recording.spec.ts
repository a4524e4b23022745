import { expect, type Locator, type Page, test } from '@playwright/test';
import { PitchDetector } from 'pitchy';
import { rmsOf } from '../tests/support/signals';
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
import { SUNG } from './support/settings';
import { storedAudio } from './support/storage';

/** The level in dBFS of each whole stretch of `length` samples. */
const levelsOf = (samples: Float32Array, length: number) =>
  Array.from(
    { length: Math.floor(samples.length / length) },
    (_, i) => 20 * Math.log10(rmsOf(samples.subarray(i * length, (i + 1) * length))),
  );

const doubleTap = (target: Locator) => target.dblclick({ delay: 30 });

async function expectOneTake(page: Page, row: RegExp) {
  await page.goto('/archive');
  await expect(takeRows(page)).toHaveText([row]);
  const stored = await storedAudio(page);
  expect(stored).toHaveLength(1);
  expect(stored[0].seconds).toBeGreaterThanOrEqual(2);
}

/** Returns a function that gives the state of every input opened from now on. */
async function watchInputs(page: Page) {
  const tracks = await page.evaluateHandle(() => {
    const opened: MediaStreamTrack[] = [];
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await open(constraints);
      opened.push(...stream.getTracks());
      return stream;
    };
    return opened;
  });
  return () => tracks.evaluate((opened) => opened.map(({ readyState }) => readyState));
}

test.beforeEach(({ page }) => install(page));

test('a take survives a reload, is found three ways, plays, and holds what was sung', async ({ page }) => {
  await recordTake(page, 15, 'Blue Morning');
  await page.reload();
  await goBack(page);

  await tab(page, 'Archive').click();
  await expect(heading(page, 'Today')).toBeVisible();
  await expect(takeRows(page)).toHaveText([/Blue Morning.*0:1[56]/]);
  await field(page, 'Search').fill('evening');
  await expect(text(page, 'Nothing matches your search.')).toBeVisible();
  await field(page, 'Search').fill('blue mor');
  await expect(takeRows(page)).toHaveText([/Blue Morning/]);
  await field(page, 'Search').clear();
  await openSong(page, 'Blue Morning');
  await takeRows(page).click();

  await scrub(position(page), 0.5);
  await expect.poll(() => secondsAt(position(page))).toBe(8);
  await expectToPlay(page);

  const [{ samples, rateHz, seconds }] = await storedAudio(page);
  expect(seconds).toBeGreaterThanOrEqual(15);
  // The input takes a moment to open.
  const steady = samples.subarray(rateHz / 4);
  const [hz] = PitchDetector.forFloat32Array(4096).findPitch(steady.subarray(0, 4096), rateHz);
  expect(Math.abs(1200 * Math.log2(hz / SUNG.hz)), 'cents off').toBeLessThan(5);
  // Measured over every two cycles, so a gap of a few milliseconds shows as a dip.
  const levels = levelsOf(steady, Math.round((2 * rateHz) / SUNG.hz));
  expect(levels.filter((dbfs) => Math.abs(dbfs - SUNG.dbfs) > 1)).toEqual([]);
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
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 2);
  await button(page, 'Stop').click();
  await field(page, 'Song').fill('Blue Morning');
  await page.keyboard.press('Escape');
  await expect(heading(page, 'You recorded today')).toBeVisible();
  await expectOneTake(page, /Blue Morning/);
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
  const inputs = await watchInputs(page);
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
