import { expect, type Page, test } from '@playwright/test';
import * as fc from 'fast-check';
import { button, heading, install, openRecorder, tab, takeRows } from './support/app';
import { audioSeconds, expectNoGap, watchMicrophone } from './support/microphone';
import { storedAudio } from './support/storage';

const MOMENTS_MS = fc.sample(fc.noBias(fc.integer({ min: 1_600, max: 4_000 })), { seed: 20, numRuns: 20 });
const MOST_LOST_SECONDS = 0.5;

/** Ends the page's process, so that none of the app's code gets a last word. Returns the audio clock. */
async function kill(page: Page) {
  const session = await page.context().newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  const at = await audioSeconds(page);
  session.send('Page.crash').catch(() => 'A dead page never answers.');
  await crashed;
  await page.close();
  return at;
}

for (const [index, ms] of MOMENTS_MS.entries()) {
  test(`kill ${index + 1}, ${ms} ms into a take: it comes back once`, async ({ page, context }) => {
    await watchMicrophone(page);
    await install(page);
    await openRecorder(page);
    await button(page, 'Record').click();
    await button(page, 'Stop').waitFor();
    const startedAt = await audioSeconds(page);
    await expect
      .poll(() => audioSeconds(page), { intervals: [ms, 50], timeout: 40_000 })
      .toBeGreaterThan(startedAt + ms / 1000);
    const sungSeconds = (await kill(page)) - startedAt;

    const next = await context.newPage();
    await next.goto('/');
    await expect(takeRows(next)).toHaveCount(1);
    await next.reload();
    await tab(next, 'Archive').click();
    await expect(heading(next, 'Archive')).toBeVisible();
    await expect(takeRows(next)).toHaveCount(1);
    const stored = await storedAudio(next);
    expect(stored).toHaveLength(1);
    expect(sungSeconds - stored[0].seconds, 'seconds lost').toBeLessThanOrEqual(MOST_LOST_SECONDS);
    expectNoGap(stored[0]);
  });
}
