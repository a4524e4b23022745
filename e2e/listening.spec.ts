import { expect, type Page, test } from '@playwright/test';
import {
  button,
  expectAccessible,
  field,
  install,
  position,
  secondsAt,
  tab,
  takeRows,
  text,
} from './support/app';
import { type Block, BLOCK_MS, listenIn } from './support/ear';
import { leaveRecordings } from './support/storage';

const RATE_HZ = 16_000;
const TONE_HZ = 440;

/** The tone swells at an even pace, so its level tells which moment of it is sounding. */
const levelAt = (tMs: number) => 0.1 + tMs / 5_000;
const momentOf = ({ peak }: Block) => (peak - 0.1) * 5_000;

/** How long the sound ran from each return to `startMs` until the next. */
function lapsOf(blocks: Block[], startMs: number) {
  const atStart = (block: Block) => Math.abs(momentOf(block) - startMs) < 30;
  const starts: number[] = [];
  for (let index = 0; index + 3 <= blocks.length; index++) {
    const heardMs = index * BLOCK_MS;
    const isNewLap = heardMs > (starts.at(-1) ?? -Infinity) + 100;
    if (isNewLap && blocks.slice(index, index + 3).every(atStart)) starts.push(heardMs);
  }
  return starts.slice(1).map((heardMs, lap) => heardMs - starts[lap]);
}

function longestRun(values: number[], passes: (value: number) => boolean) {
  let run = 0;
  return Math.max(0, ...values.map((value) => (run = passes(value) ? run + 1 : 0)));
}

async function openTone(page: Page) {
  const tone = Float32Array.from(
    { length: 4 * RATE_HZ },
    (_, i) => levelAt((1000 * i) / RATE_HZ) * Math.sin((2 * Math.PI * TONE_HZ * i) / RATE_HZ),
  );
  await leaveRecordings(page, { tone });
  await page.goto('/');
  await takeRows(page).click();
  // A click that has to wait scrolls the page, which would move the waveform from under a drag.
  await expect(button(page, 'Loop')).toBeEnabled();
}

async function pressKey(page: Page, slider: string, key: string, times: number) {
  for (let i = 0; i < times; i++) await position(page, slider).press(key);
}

const expectLoop = (page: Page, start: string, end: string) =>
  Promise.all([
    expect(position(page, 'Loop start')).toHaveAttribute('aria-valuetext', start),
    expect(position(page, 'Loop end')).toHaveAttribute('aria-valuetext', end),
  ]);

test('at half speed a tone keeps its pitch and lasts twice as long', async ({ page }) => {
  const heard = await listenIn(page);
  await openTone(page);
  await button(page, 'Speed 1×').click();
  await button(page, 'Speed 0.75×').click();
  await button(page, 'Play').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible({ timeout: 30_000 });

  const blocks = await heard();
  const seconds = (blocks.length * BLOCK_MS) / 1000;
  const hz = blocks.reduce((sum, { cycles }) => sum + cycles, 0) / seconds;
  expect(Math.abs(seconds - 8)).toBeLessThan(0.25);
  expect(Math.abs(1200 * Math.log2(hz / TONE_HZ))).toBeLessThan(15);
});

test('a loop turns within 30 ms of its end, twenty times running', async ({ page }) => {
  test.slow();
  const heard = await listenIn(page);
  await openTone(page);
  await button(page, 'Loop').click();
  await pressKey(page, 'Loop start', 'ArrowRight', 10);
  await pressKey(page, 'Loop end', 'ArrowLeft', 25);
  await expectLoop(page, '0:01.0', '0:01.5');
  await button(page, 'Play').click();

  // A busy machine can freeze the whole page across a turn, so the count may have to start again.
  const turnsOnTime = async () =>
    longestRun(lapsOf(await heard(), 1_000), (lapMs) => Math.abs(lapMs - 500) <= 30);
  await expect.poll(turnsOnTime, { intervals: [2_000], timeout: 180_000 }).toBeGreaterThanOrEqual(20);
});

test('a loop is set at the playhead or by a drag, and ends only at a tap outside it', async ({ page }) => {
  await openTone(page);
  await button(page, 'Loop').click();
  const { x, y, width } = (await position(page).boundingBox())!;
  const tapAt = (share: number) => position(page).click({ position: { x: share * width, y: 20 } });
  await tapAt(0.26);
  await button(page, 'Start here').click();
  await expectLoop(page, '0:01.0', '0:04.0');

  await page.mouse.move(x + width - 5, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 0.6 * width, y + 40, { steps: 12 });
  await page.mouse.up();
  await expect(position(page, 'Loop end')).toHaveAttribute('aria-valuetext', /^0:02\.[4-7]$/);
  await expectAccessible(page);

  await tapAt(0.5);
  await expect.poll(() => secondsAt(position(page))).toBe(2);
  await expect(button(page, 'Stop looping')).toBeVisible();
  await tapAt(0.9);
  await expect(button(page, 'Loop')).toBeVisible();
});

test('a mark and a star are still there after a reload', async ({ page }) => {
  await openTone(page);
  await position(page).click({ position: { x: 0.9 * (await position(page).boundingBox())!.width, y: 20 } });
  await button(page, 'Mark').click();
  await page.getByRole('checkbox', { name: 'Star' }).click();
  await button(page, 'Edit mark at 0:03').click();
  await field(page, 'Text').fill('Top note');
  await button(page, 'Save').click();
  await expect(button(page, 'Mark at 0:03, Top note')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Star' })).toBeChecked();
  await expectAccessible(page);
  await button(page, 'Mark at 0:03, Top note').click();
  await expect(text(page, '1 listen')).toBeVisible();
});

test('a warm-up keeps its notes and tempo, also for recording', async ({ page }) => {
  await install(page);
  await tab(page, 'Warm-ups').click();
  await button(page, /^Arpeggio/).click();
  await button(page, 'Raise start note').click({ clickCount: 2, delay: 100 });
  await expect(text(page, 'D5')).toBeVisible();
  await button(page, 'Lower top note').click({ clickCount: 5, delay: 100 });
  await button(page, 'Raise start note').click({ clickCount: 2, delay: 100 });
  await button(page, 'Lower tempo').click();

  await page.reload();
  for (const shown of ['Round 1 of 6', 'A4', '100 bpm']) await expect(text(page, shown)).toBeVisible();
  await button(page, 'Record while doing').click();
  await expect(button(page, 'Record')).toBeVisible();
  for (const shown of ['E3', 'Round 1 of 6']) await expect(text(page, shown)).toBeVisible();
});
