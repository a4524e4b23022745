/** These need a profile on disk: a private window keeps its files in memory, and counts quota another way. */
import { test as base, expect, type Page } from '@playwright/test';
import { voice } from '../tests/support/signals';
import { button, dialog, field, goBack, install, recordTake, tab, takeRows, text } from './support/app';
import { leaveRecordings, storedAudio, storedText } from './support/storage';

const test = base.extend({
  context: async ({ playwright }, provide, { outputDir }) => {
    const context = await playwright.chromium.launchPersistentContext(outputDir);
    await provide(context);
    await context.close();
  },
});

/** Closes the app, and lowers its quota to what it uses plus `bytes`. */
async function leaveQuota(page: Page, bytes: number) {
  await page.goto('/storage-worker.js');
  const usage = () => page.evaluate(async () => (await navigator.storage.estimate()).usage!);
  // What the app's open files had set aside comes back a moment after they close.
  await expect.poll(async () => (await usage()) - (await storedText(page)).length).toBeLessThan(100_000);
  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: (await usage()) + bytes });
}

async function deleteAll(page: Page) {
  await tab(page, 'Settings').click();
  await button(page, 'Delete all data').click();
  await button(page, 'Delete everything').click();
  await expect(button(page, 'Skip')).toBeVisible();
}

for (const megabytes of [1.5, 0]) {
  test(`with ${megabytes} MB of quota left, Delete and Delete all make room`, async ({ page }) => {
    const sung = voice({ hz: 220, seconds: 2 });
    await leaveRecordings(page, { a: sung, b: sung, c: sung });
    await page.goto('/archive');
    await expect(takeRows(page)).toHaveCount(3);

    await leaveQuota(page, megabytes * 1e6);
    await page.goto('/archive');
    await takeRows(page).first().click();
    await button(page, 'Delete').click();
    await button(dialog(page), 'Delete').click();
    await expect(takeRows(page)).toHaveCount(2);
    expect(await storedAudio(page)).toHaveLength(2);

    await page.reload();
    await expect(takeRows(page)).toHaveCount(2);
    await deleteAll(page);
    expect(await storedAudio(page)).toEqual([]);
  });
}

test('after Delete all, no file holds what was typed, and a late localStorage brings nothing back', async ({
  page,
}) => {
  await install(page);
  await recordTake(page, 2, 'Secret title');
  await button(page, 'Edit').click();
  await field(page, 'Note').fill('Secret note');
  await button(page, 'Save').click();
  await goBack(page);
  await tab(page, 'Settings').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  expect(await storedText(page)).toContain('Secret note');
  const onDisk = await page.evaluate(() => ({ ...localStorage }));

  await deleteAll(page);
  expect(/secret/i.test(await storedText(page))).toBe(false);

  // As a browser that is killed within seconds finds it.
  await page.goto('/storage-worker.js');
  await page.evaluate((items) => {
    localStorage.clear();
    Object.assign(localStorage, items);
  }, onDisk);
  await install(page);
  await expect(text(page, 'No take yet today')).toBeVisible();
  await page.reload();
  await tab(page, 'Settings').click();
  await expect(page.getByRole('switch')).not.toBeChecked();
});
