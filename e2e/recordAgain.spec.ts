import { expect, type Page, test } from '@playwright/test';
import {
  button,
  field,
  goBack,
  heading,
  install,
  openRecorder,
  openSong,
  singUntil,
  tab,
  takeRows,
  text,
} from './support/app';
import { expectNoGap, inputStates, watchMicrophone } from './support/microphone';
import { storedAudio } from './support/storage';

async function singAgain(page: Page) {
  await button(page, 'Record again').click();
  await singUntil(page, 1);
  await button(page, 'Stop').click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/take\//);
}

test.beforeEach(async ({ page }) => {
  await watchMicrophone(page);
  await install(page);
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 1);
  await button(page, 'Stop').click();
  await field(page, 'Song').fill('Blue Morning');
  await page.getByRole('radio', { name: 'Cover' }).click();
  await button(page, 'Save').click();
  await expect(page).toHaveURL(/\/take\//);
});

test('a round is three taps, and the browser’s Back leaves five of them at once', async ({ page }) => {
  for (let round = 0; round < 5; round++) await singAgain(page);
  await page.goBack();
  await expect(heading(page, 'You recorded today')).toBeVisible();

  await tab(page, 'Archive').click();
  await expect(takeRows(page)).toHaveText(Array(6).fill(/Blue Morning.*Cover/));
  (await storedAudio(page)).forEach(expectNoGap);
});

test('rounds begun on a song lead back to that song', async ({ page }) => {
  await goBack(page);
  await openSong(page, 'Blue Morning');
  await singAgain(page);
  await singAgain(page);
  await goBack(page);
  await expect(page).toHaveURL(/\/song\//);
  await expect(takeRows(page)).toHaveText(Array(3).fill(/Cover/));
});

test('neither Forward nor a reload starts the microphone', async ({ page }) => {
  await singAgain(page);
  await page.goForward();
  await expect(text(page, 'Ready when you are')).toBeVisible();
  await expect(heading(page, 'Blue Morning')).toBeVisible();
  expect(await inputStates(page)).toEqual(['ended', 'ended']);

  await goBack(page);
  await button(page, 'Record again').click();
  await singUntil(page, 2);
  await page.reload();
  await expect(text(page, /Recovered an unsaved take.*under “Blue Morning”/)).toBeVisible();
  await expect(heading(page, 'Blue Morning')).toBeVisible();
  await expect(text(page, 'Ready when you are')).toBeVisible();
  expect(await inputStates(page)).toEqual([]);
});
