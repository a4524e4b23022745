import { expect, type Page, test } from '@playwright/test';
import { join, silence, vibrato, voice } from '../tests/support/signals';
import { button, expectAccessible } from './support/app';
import { leaveRecordings } from './support/storage';

/** Phrases at 0.5–2.5 s on A3, 3.5–7.5 s on E4 and 9–11 s on C4, in a take of 16 s. */
const THREE_PHRASES = join(
  silence(0.5),
  voice({ hz: 220, seconds: 2, dbfs: -30 }),
  silence(1),
  voice({ hz: vibrato(329.63, 30), seconds: 4, dbfs: -15 }),
  silence(1.5),
  voice({ hz: 261.63, seconds: 2, dbfs: -20 }),
  silence(5),
);

const readout = (page: Page) => page.getByRole('group', { name: /^At \d/ });
const overview = (page: Page) => page.getByRole('slider', { name: 'Part of the take in view' });
const pitchTrace = (page: Page) => page.getByRole('img', { name: /^Pitch trace/ });

async function secondsIn(text: Promise<string | null>) {
  const times = (await text)!.matchAll(/(\d+):(\d\d\.\d)/g);
  return [...times].map(([, minutes, seconds]) => 60 * Number(minutes) + Number(seconds));
}

const playhead = async (page: Page) => (await secondsIn(readout(page).getAttribute('aria-label')))[0];

async function view(page: Page) {
  const [start, end] = await secondsIn(overview(page).getAttribute('aria-valuetext'));
  return { start, end, span: end - start };
}

/** Where a moment in view is on the pitch trace. */
async function pointAt(page: Page, seconds: number): Promise<[number, number]> {
  const { start, span } = await view(page);
  const { x, width } = (await overview(page).boundingBox())!;
  const { y, height } = (await pitchTrace(page).boundingBox())!;
  return [x + (width * (seconds - start)) / span, y + height / 2];
}

async function openAnalysisOf(page: Page, samples: Float32Array) {
  await leaveRecordings(page, { sung: samples });
  await page.goto('/take/sung/analysis');
}

test.use({ hasTouch: true });

test.describe('a finished analysis', () => {
  test.beforeEach(async ({ page }) => {
    await openAnalysisOf(page, THREE_PHRASES);
    await button(page, 'Analyze free').click();
    await expect(overview(page)).toHaveAttribute('aria-valuetext', '0:00.0 to 0:08.0 of 0:16');
  });

  test('shows every measure, accessibly in light and dark', async ({ page }) => {
    for (const name of ['Pitch trace', 'Dynamics', 'Range', 'Sustain', 'Phrases']) {
      await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
    }
    await expect(pitchTrace(page)).toHaveAccessibleName(/3 phrases, mostly within A3–E4.* 4\.0 s on E4/);
    await expect(page.getByText('Softest −30 dBFS · Loudest −15 dBFS')).toBeVisible();
    await expectAccessible(page);
  });

  test('the buttons zoom from the whole take down to half a second', async ({ page }) => {
    await button(page, 'Zoom out').click();
    expect(await view(page)).toMatchObject({ start: 0, end: 16 });
    await expect(button(page, 'Zoom out')).toBeDisabled();
    for (let press = 0; press < 5; press++) await button(page, 'Zoom in').click();
    expect(await view(page)).toMatchObject({ span: 0.5 });
    await expect(button(page, 'Zoom in')).toBeDisabled();
  });

  test('the wheel zooms around the pointer, and a drag pans without seeking', async ({ page }) => {
    await page.mouse.move(...(await pointAt(page, 4)));
    await page.mouse.wheel(0, -240);
    await expect.poll(async () => (await view(page)).span).toBeLessThan(7);
    const zoomed = await view(page);
    expect(zoomed.start + zoomed.span / 2).toBeCloseTo(4, 0);

    await page.mouse.down();
    await page.mouse.move(...(await pointAt(page, zoomed.start)), { steps: 20 });
    await page.mouse.up();
    expect((await view(page)).start).toBeCloseTo(4, 0);
    expect(await playhead(page)).toBe(0);
  });

  test('a finger that moves up over a chart scrolls the page', async ({ page, context }) => {
    const [x, y] = await pointAt(page, 4);
    const session = await context.newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let up = 10; up <= 200; up += 10) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: y - up }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(async () => (await pointAt(page, 4))[1]).toBeLessThan(y - 100);
    expect(await playhead(page)).toBe(0);
  });

  test('a tap seeks, and the readout gives the note, cents and level there', async ({ page }) => {
    await page.mouse.click(...(await pointAt(page, 1.55)));
    await expect(readout(page)).toHaveAccessibleName('At 0:01.5: A3, 0 cents, −30 dBFS');
    await page.mouse.click(...(await pointAt(page, 3.05)));
    await expect(readout(page)).toHaveAccessibleName(/^At 0:03\.0: No pitch/);
  });

  test('the view follows playback', async ({ page }) => {
    await page.mouse.click(...(await pointAt(page, 7)));
    await button(page, 'Play').click();
    await expect.poll(async () => (await view(page)).start).toBeGreaterThan(6);
  });

  test('a phrase seeks without playing, and comes into view', async ({ page }) => {
    await button(page, /^Phrase 3,/).click();
    await expect(button(page, /^Phrase 3,/)).toHaveAttribute('aria-current', 'true');
    await expect(button(page, 'Play')).toBeVisible();
    expect(await playhead(page)).toBeCloseTo(9, 0);
    expect((await view(page)).end).toBeGreaterThan(11);
  });

  test('a phrase loops until it is stopped', async ({ page }) => {
    const position = () => expect.poll(() => playhead(page), { intervals: [50] });
    await button(page, 'Loop phrase 1').click();
    await position().toBeGreaterThan(1.6);
    await position().toBeLessThan(1.4);
    await expect(button(page, 'Pause')).toBeVisible();
    await button(page, 'Stop looping phrase 1').click();
    await expect(button(page, 'Play')).toBeVisible();
  });

  test('a held note plays on its own', async ({ page }) => {
    await button(page, /^Hear A3\. Lowest held note/).click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(button(page, 'Play')).toBeVisible();
    expect(await playhead(page)).toBeGreaterThan(2.3);
    expect(await playhead(page)).toBeLessThan(3.5);
  });
});

test('Cancel goes back, and keeps the free analysis', async ({ page }) => {
  await openAnalysisOf(page, THREE_PHRASES);
  await expect(button(page, 'Analyze free')).toBeEnabled();
  // Reading the audio waits for the test, so that the run can't end before Cancel is pressed.
  await page.evaluate(() => {
    const read = Blob.prototype.arrayBuffer;
    const resumed = new Promise((resume) => addEventListener('resume-reading', resume));
    Blob.prototype.arrayBuffer = function () {
      return resumed.then(() => read.call(this));
    };
  });
  await button(page, 'Analyze free').click();
  await expect(page.getByRole('progressbar', { name: 'Analysis progress' })).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page).not.toHaveURL(/analysis/);
  await page.evaluate(() => dispatchEvent(new Event('resume-reading')));

  await page.goto('/take/sung/analysis');
  await expect(button(page, 'Analyze free')).toBeEnabled();
});

test('silence fails with advice, and keeps the free analysis', async ({ page }) => {
  await openAnalysisOf(page, silence(12));
  await button(page, 'Analyze free').click();
  await expect(page.getByText('No clear singing found.')).toBeVisible();
  await expect(page.getByText('Your free analysis was not spent.')).toBeVisible();
  await expect(button(page, 'Record another take')).toBeVisible();
});
