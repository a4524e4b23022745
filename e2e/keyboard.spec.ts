import { expect, type Locator, test } from '@playwright/test';
import { button, field, heading, position, secondsAt, singUntil, tab, text } from './support/app';

const MAX_TABS = 40;

/** Tabs to a control, checks that its focus shows, and presses a key on it. */
async function reach(control: Locator, key?: string) {
  const { keyboard } = control.page();
  await expect(control).toBeEnabled();
  const focusShows = () =>
    control.evaluate((it) => it.matches(':focus-visible') && getComputedStyle(it).outlineStyle !== 'none');
  for (let tabs = 0; tabs < MAX_TABS && !(await focusShows()); tabs++) await keyboard.press('Tab');
  expect(await focusShows(), `${control} shows focus`).toBe(true);
  if (key) await keyboard.press(key);
}

test('a take is recorded, labeled, played and found by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await reach(button(page, 'Skip'), 'Enter');
  await reach(button(page, 'Record'), 'Enter');
  await expect(heading(page, 'New take')).toBeVisible();
  await reach(button(page, 'Record'), 'Space');
  await singUntil(page, 6);
  await reach(button(page, 'Stop'), 'Space');

  await reach(field(page, 'Song'));
  await page.keyboard.type('Blue Morning');
  await reach(page.getByRole('radio', { name: 'Cover' }), 'Space');
  await reach(button(page, 'Save'), 'Enter');
  await expect(heading(page, 'Blue Morning')).toBeVisible();
  await expect(text(page, 'Cover')).toBeVisible();

  await reach(position(page), 'ArrowRight');
  await expect.poll(() => secondsAt(position(page))).toBe(5);
  await page.keyboard.press('ArrowLeft');
  await reach(button(page, 'Play'), 'Space');
  await reach(button(page, 'Pause'), 'Space');
  await reach(button(page, 'Delete'), 'Enter');
  await reach(button(page, 'Cancel'), 'Escape');
  await reach(button(page, 'Back'), 'Enter');

  await reach(tab(page, 'Archive'), 'Space');
  await reach(tab(page, 'By song'), 'Space');
  await reach(button(page, /^Blue Morning/), 'Enter');
  await reach(page.getByRole('checkbox'), 'Space');
  await expect(page.getByRole('checkbox')).toBeChecked();
});

test('the reminder and the plans work by keyboard alone', async ({ page }) => {
  await page.goto('/settings');
  const [reminder, sunday] = [page.getByRole('switch'), page.getByRole('checkbox', { name: 'Sunday' })];
  await reach(reminder, 'Space');
  await expect(reminder).toBeChecked();
  await reach(sunday, 'Space');
  await expect(sunday).not.toBeChecked();

  await reach(button(page, 'Manage'), 'Enter');
  const annual = page.getByRole('radio', { name: /^Annual/ });
  await reach(annual, 'Space');
  await expect(annual).toBeChecked();
  await reach(button(page, 'Subscribe'), 'Enter');
  await expect(text(page, /^Active until/)).toBeVisible();
});
