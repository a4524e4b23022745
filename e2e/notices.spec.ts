import { expect, type Locator, test } from '@playwright/test';

import { button, field, install, openRecorder, sendFeedback, tab, text } from './support/app';

const bottomOf = (target: Locator) => target.evaluate((view) => view.getBoundingClientRect().bottom);
const topOf = (target: Locator) => target.evaluate((view) => view.getBoundingClientRect().top);

test.use({ viewport: { width: 320, height: 568 } });

test('a revoked reminder goes off, and its toast has room of its own under the body', async ({
  page,
  context,
}) => {
  await page.goto('/settings');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await context.clearPermissions();
  const toast = page.getByRole('status');
  await expect(toast).toContainText('Notifications are off');
  await expect(page.getByRole('switch')).not.toBeChecked();

  const body = page.locator('[tabindex="0"]', { has: page.getByRole('switch') });
  await expect(async () => {
    expect(await topOf(toast)).toBeGreaterThanOrEqual(await bottomOf(body));
    expect(await bottomOf(toast)).toBeLessThanOrEqual(await topOf(page.getByRole('tablist')));
  }).toPass({ intervals: [100], timeout: 5_000 });
});

test('a toast moves no control', async ({ page, context }) => {
  await install(page);
  await tab(page, 'Settings').click();
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await tab(page, 'Home').click();
  await openRecorder(page);
  const places = () => Promise.all([page.getByRole('timer'), button(page, 'Record')].map(topOf));
  const before = await places();
  await context.clearPermissions();
  await expect(page.getByRole('status')).toBeInViewport({ ratio: 1 });
  expect(await places()).toEqual(before);
});

test('feedback’s error is brought into view', async ({ page }) => {
  await page.goto('/feedback');
  for (const message of ['The first message', 'The second message']) {
    await sendFeedback(page, message);
    await expect(field(page, 'Message')).toHaveValue('');
  }
  await text(page, 'The first message').scrollIntoViewIfNeeded();
  await expect(field(page, 'Message')).not.toBeInViewport();
  await button(page, 'Send').click();
  await expect(text(page, 'Write at least 10 characters.')).toBeInViewport({ ratio: 1 });
});
