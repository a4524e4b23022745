import { expect, type Locator, type Page, test } from '@playwright/test';

import {
  button,
  dialog,
  field,
  goBack,
  heading,
  install,
  openRecorder,
  recordTake,
  singUntil,
  tab,
  text,
} from './support/app';

declare const window: Window & { gapMs: number; endGap(): void };

/**
 * A busy machine would stretch the gap between two taps. So during a gap, the page's timers that are longer
 * than the gap wait for its end.
 */
function installGaps() {
  const { setTimeout } = window;
  const late: (() => void)[] = [];
  window.gapMs = Infinity;
  window.endGap = () => {
    window.gapMs = Infinity;
    for (const run of late.splice(0)) run();
  };
  window.setTimeout = (run: () => void, ms = 0) =>
    setTimeout(() => (ms > window.gapMs ? late.push(run) : run()), ms);
}

async function within(page: Page, gapMs: number, act: () => Promise<void>) {
  await page.evaluate((ms) => (window.gapMs = ms), gapMs);
  await act();
  await page.evaluate(() => window.endGap());
}

/** As a click does, this waits until nothing covers the target. */
async function centreOf(target: Locator) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  return [x + width / 2, y + height / 2] as const;
}

/** The second tap comes 700 ms after the first, a little to the side, when `result` has taken its place. */
async function tapTwice(target: Locator, result: Locator) {
  const page = target.page();
  const [x, y] = await centreOf(target);
  await within(page, 700, async () => {
    await page.touchscreen.tap(x, y);
    await page.waitForTimeout(700);
    await expect(result).toBeVisible();
    await page.touchscreen.tap(x + 6, y - 4);
  });
}

test.use({ hasTouch: true });
test.beforeEach(({ page }) => page.addInitScript(installGaps));

test('a second tap skips no page of the introduction, and opens no tab', async ({ page }) => {
  await page.goto('/');
  await tapTwice(button(page, 'Continue'), heading(page, 'See what your voice did'));
  await expect(heading(page, 'See what your voice did')).toBeVisible();
  await tapTwice(button(page, 'Skip'), button(page, 'Record'));
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
});

test('a second tap undoes no pause, spends no free analysis and buys nothing', async ({ page }) => {
  await install(page);
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 1);
  await tapTwice(button(page, 'Pause'), button(page, 'Resume'));
  await tapTwice(button(page, 'Resume'), button(page, 'Pause'));
  await singUntil(page, 11);
  await button(page, 'Stop').click();
  await tapTwice(button(page, 'Save'), button(page, 'Analyze free'));
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Steadier');
  await tapTwice(button(page, 'Save'), button(page, 'Analyze free'));
  await button(page, 'Analyze free').click();
  await expect(heading(page, 'Pitch trace')).toBeVisible();

  await goBack(page);
  await goBack(page);
  await recordTake(page, 1);
  await tapTwice(button(page, 'Analyze'), button(page, 'Restore'));
  await page.goto('/settings');
  await expect(text(page, 'Not subscribed')).toBeVisible();
});

test('a second tap flips no switch back, and sends no empty message', async ({ page }) => {
  await page.goto('/settings');
  await tapTwice(page.getByRole('switch'), page.getByRole('switch', { checked: true }));
  await button(page, /^Feedback/).click();
  await field(page, 'Message').fill('The warm-ups are lovely.');
  await tapTwice(button(page, 'Send'), text(page, 'Thank you for your feedback'));
  await expect(page.getByRole('alert')).toHaveCount(0);
  await goBack(page);
  await expect(page.getByRole('switch')).toBeChecked();
});

test('quick taps on neighbours, on a stepper, and from the keyboard all count', async ({ page }) => {
  await page.goto('/settings');
  const day = (name: string) => page.getByRole('checkbox', { name });
  const [x, y] = await centreOf(day('Monday'));
  await within(page, 0, async () => {
    await page.mouse.click(x + 18, y);
    await page.mouse.click(x + 26, y);
    for (const name of ['Monday', 'Tuesday']) await expect(day(name)).not.toBeChecked();
    await page.keyboard.press('Enter');
    await expect(day('Tuesday')).toBeChecked();
  });

  await tab(page, 'Warm-ups').click();
  await button(page, /^Arpeggio/).click();
  const tempo = async () => parseInt(await text(page, /^\d+ bpm$/i).innerText());
  const spot = await centreOf(button(page, 'Raise tempo'));
  await within(page, 0, async () => {
    for (let taps = 0; taps < 3; taps++) {
      const before = await tempo();
      await page.touchscreen.tap(...spot);
      await expect.poll(tempo).toBeGreaterThan(before);
    }
  });
});

test('typed text outlasts a tap above its sheet, and the browser’s Back asks first', async ({ page }) => {
  await install(page);
  await openRecorder(page);
  await button(page, 'Record').click();
  await singUntil(page, 1);
  await button(page, 'Stop').click();
  await field(page, 'Song').fill('Blue Mo');
  await page.touchscreen.tap(195, 8);
  await expect(field(page, 'Song')).not.toBeFocused();
  await expect(field(page, 'Song')).toHaveValue('Blue Mo');
  await field(page, 'Song').fill('Blue Morning');
  await button(page, 'Save').click();

  await button(page, 'Edit').click();
  const address = page.url();
  await field(page, 'Note').fill('Breathe earlier');
  await page.goBack();
  await expect(heading(page, 'Discard your changes?')).toBeVisible();
  await button(dialog(page), 'Cancel').click();
  await expect(field(page, 'Note')).toHaveValue('Breathe earlier');
  await expect(page).toHaveURL(address);

  const asked = page
    .waitForEvent('dialog')
    .then(async (question) => (await question.dismiss(), question.type()));
  await page.evaluate(() => location.reload());
  expect(await asked).toBe('beforeunload');

  await page.goBack();
  await button(dialog(page), 'Discard').click();
  await expect(heading(page, 'You recorded today')).toBeVisible();
  await expect(button(page, /^Blue Morning/)).not.toContainText('Breathe');
});
