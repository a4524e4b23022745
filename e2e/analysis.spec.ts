import { expect, type Page, test } from '@playwright/test';
import { hzOfMidi } from '@/audio/noteNames';
import { join, silence, vibrato, voice } from '../tests/support/signals';
import { button, expectAccessible, text } from './support/app';
import { leaveRecordings } from './support/storage';

/** Phrases at 0.5–2.5 s on A3, 3.5–7.5 s 20 cents over E4 with vibrato, and 9–11 s on C4, in a take of 16 s. */
const THREE_PHRASES = join(
  silence(0.5),
  voice({ hz: vibrato(220, 5), seconds: 2, dbfs: -30 }),
  silence(1),
  voice({ hz: vibrato(hzOfMidi(64.2), 60, 5.8), seconds: 4, dbfs: -15 }),
  silence(1.5),
  voice({ hz: vibrato(261.63, 5), seconds: 2, dbfs: -20 }),
  silence(5),
);

const TOP_NOTE = /E4 · (19|20|21) cents above · 4\.0 s · vibrato 5\.8 a second, ±(5[5-9]|6[0-5]) cents$/;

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
    await expect(page.getByRole('img', { name: /^Keyboard/ })).toHaveAccessibleName(
      /2\.0 s on A3, 2\.0 s on C4, 4\.0 s on E4/,
    );
    await expect(button(page, /^Hear 4\.0 s on E4\..* ends at the same pitch and level/)).toBeVisible();
    await expect(text(page, '15 dB from softest to loudest')).toBeVisible();
    await expect(button(page, /^Phrase 2,.* Longest, Highest, Loudest$/)).toBeVisible();
    await expectAccessible(page);
  });

  test('opens on its answers and its first note, and one tap gives the top note’s vibrato', async ({
    page,
  }) => {
    for (const answer of [
      text(page, 'Unlabeled'),
      pitchTrace(page),
      text(page, 'A3–E4'),
      button(page, /^Hear 4\.0 s\. Longest sustain/),
      button(page, /^Hear E4\. Top note/),
    ]) {
      await expect(answer).toBeInViewport({ ratio: 1 });
    }
    await expect(readout(page)).toHaveAccessibleName(/^At 0:00\.0: A3 · \d cents?.* · 2\.0 s$/);
    await button(page, /Top note/).click();
    await expect(readout(page)).toHaveAccessibleName(TOP_NOTE);
  });

  test('the arrows step through the notes however quickly they are tapped, and say each one', async ({
    page,
  }) => {
    await button(page, 'Next note').dblclick();
    await expect(readout(page)).toHaveAccessibleName(/: C4 · /);
    await expect(button(page, 'Next note')).toBeDisabled();
    await button(page, 'Previous note').press('Enter');
    await expect(page.locator('[aria-live]', { hasText: TOP_NOTE })).toBeAttached();
  });

  test('the zoom onto a note is undone when the take plays on', async ({ page }) => {
    await button(page, /^Hear −30 dBFS\. Softest/).click();
    await expect.poll(async () => (await view(page)).span).toBeLessThan(2);
    await expect(readout(page)).toHaveAccessibleName(/: (A3|No pitch)/);
    await button(page, 'Play').click();
    await expect.poll(async () => (await view(page)).span).toBeCloseTo(8, 0);
  });

  test('the buttons zoom from the whole take down to half a second of the first note', async ({ page }) => {
    await button(page, 'Zoom out').click();
    expect(await view(page)).toMatchObject({ start: 0, end: 16 });
    await expect(button(page, 'Zoom out')).toBeDisabled();
    for (let press = 0; press < 5; press++) await button(page, 'Zoom in').click();
    const { span, end } = await view(page);
    expect(span).toBeCloseTo(0.5);
    expect(end).toBeGreaterThan(0.8);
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
    const dynamics = page.getByRole('img', { name: /^Dynamics/ });
    await dynamics.evaluate((chart) => chart.scrollIntoView({ block: 'end' }));
    const top = async () => (await dynamics.boundingBox())!.y;
    const [x, y] = [200, (await top()) + 10];
    const session = await context.newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let up = 10; up <= 200; up += 10) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y: y - up }] });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(top).toBeLessThan(y - 100);
    expect(await playhead(page)).toBe(0);
  });

  test('a tap anywhere on a note plays it with one steady reading, and a tap in a pause seeks', async ({
    page,
  }) => {
    for (const seconds of [4.1, 5.23, 6.9]) {
      await page.mouse.click(...(await pointAt(page, seconds)));
      await expect(readout(page)).toHaveAccessibleName(TOP_NOTE);
    }
    await expect(button(page, 'Play')).toBeVisible();
    expect(await playhead(page)).toBeCloseTo(7.5, 0);
    await expect(readout(page)).toHaveAccessibleName(TOP_NOTE);
    await page.mouse.click(...(await pointAt(page, 3.05)));
    await expect(readout(page)).toHaveAccessibleName('At 0:03.0: No pitch');
  });

  test('the view follows playback', async ({ page }) => {
    await button(page, 'Forward 5 seconds').click();
    await button(page, 'Play').click();
    await expect.poll(async () => (await view(page)).start).toBeGreaterThan(6);
  });

  test('a phrase plays to its end, with the trace in view', async ({ page }) => {
    await button(page, /^Phrase 3,/).click();
    await expect.poll(() => playhead(page)).toBeGreaterThan(10);
    await expect(button(page, 'Play')).toBeVisible();
    expect(await playhead(page)).toBeCloseTo(11, 0);
    await expect(button(page, /^Phrase 3,/)).toHaveAttribute('aria-current', 'true');
    await expect(pitchTrace(page)).toBeInViewport({ ratio: 1 });
    expect((await view(page)).end).toBeGreaterThan(11);
  });

  test('a phrase loops through a tap inside it, until the pinned control stops the loop', async ({
    page,
  }) => {
    const position = () => expect.poll(() => playhead(page), { intervals: [50] });
    await button(page, 'Loop phrase 1').click();
    await page.mouse.click(...(await pointAt(page, 1.5)));
    await position().toBeGreaterThan(1.6);
    await position().toBeLessThan(1.4);
    await expect(button(page, 'Stop looping phrase 1')).toBeVisible();
    await button(page, 'Stop looping').click();
    await expect(button(page, 'Loop phrase 1')).toBeVisible();
  });

  test('the pinned Loop repeats the phrase at the playhead, and its row stops it', async ({ page }) => {
    await button(page, 'Forward 5 seconds').click();
    await button(page, 'Loop').click();
    await button(page, 'Play').click();
    await button(page, 'Stop looping phrase 2').click();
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

test('subscribing from Analyze starts the analysis, and turning back does not', async ({ page }) => {
  await leaveRecordings(page, { first: THREE_PHRASES, second: THREE_PHRASES });
  await page.goto('/take/first');
  await button(page, 'Analyze free').click();
  await expect(pitchTrace(page)).toBeVisible();

  await page.goto('/take/second');
  await button(page, 'Analyze').click();
  await expect(button(page, 'Subscribe')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Analyze').click();
  await button(page, 'Subscribe').click();
  await expect(pitchTrace(page)).toBeVisible();
  await expect(page).toHaveURL(/second\/analysis/);
  await button(page, 'Back').click();
  await expect(button(page, /^Studio analysis/)).toBeVisible();
});
