import { expect, test } from '@playwright/test';
import { voice } from '../tests/support/signals';
import { field, goBack, heading, takeRows } from './support/app';
import { leaveRecordings } from './support/storage';

const TAKES = 90;
/** Two heights in the middle of the screen. A gap between rows may lie at one, but not at both. */
const MIDDLE = [400, 440];

test('the Archive scrolls on during writes, keeps its place under a take, and starts a search from the top', async ({
  page,
}) => {
  const sung = voice({ hz: 220, seconds: 1.1 });
  await leaveRecordings(
    page,
    Object.fromEntries(Array.from({ length: TAKES }, (_, i) => [`take-${i}`, sung])),
  );
  await page.goto('/milestones');
  await expect(page.getByText(`${TAKES} takes`)).toBeVisible({ timeout: 60_000 });
  // This launch is still drawing the waveforms that the last one left.
  await page.goto('/archive');
  await takeRows(page).nth(2).hover();

  const scrolled = () =>
    page.evaluate(() => Math.max(...[...document.querySelectorAll('div')].map((it) => it.scrollTop)));
  while ((await scrolled()) < 5_000) await page.mouse.wheel(0, 600);
  let taps = 0;
  await expect(async () => {
    await page.mouse.click(195, MIDDLE[taps++ % 2]);
    await expect(heading(page, 'Take')).toBeVisible({ timeout: 300 });
  }).toPass();
  await page.waitForTimeout(500);
  await goBack(page);

  await expect.poll(scrolled).toBeGreaterThanOrEqual(5_000);
  const rowsAt = (heights: number[]) =>
    heights.map((y) => document.elementFromPoint(195, y)?.closest('button')?.innerText).join();
  await expect.poll(() => page.evaluate(rowsAt, MIDDLE)).toContain('Unlabeled');

  await field(page, 'Search').fill('unlabeled');
  await expect.poll(scrolled).toBe(0);
  await expect(takeRows(page).first()).toContainText(`Take ${TAKES}`);
});
