import { expect, type Page, test } from '@playwright/test';
import { voice } from '../tests/support/signals';
import {
  button,
  dialog,
  expectAccessible,
  field,
  goBack,
  heading,
  openSong,
  tab,
  takeRows,
  text,
} from './support/app';
import { leaveRecordings, storedAudio } from './support/storage';

const LONG_NOTE = 'It started well enough, and then went on for a good while before the bridge';

/** Three takes of "Aria". The newest is starred and has a long note. Ends on the Archive. */
async function singAria(page: Page) {
  const sung = voice({ hz: 220, seconds: 2 });
  await leaveRecordings(page, { a: sung, b: sung, c: sung });
  await page.goto('/archive');
  await expect(takeRows(page)).toHaveCount(3);
  for (const row of [2, 1, 0]) {
    await takeRows(page).nth(row).click();
    if (row === 0) await page.getByRole('checkbox', { name: 'Star' }).click();
    await button(page, 'Edit').click();
    await field(page, 'Song').fill('Aria');
    if (row === 0) await field(page, 'Note').fill(LONG_NOTE);
    await button(page, 'Save').click();
    await goBack(page);
  }
}

const select = (page: Page, row: number) => page.getByRole('checkbox').nth(row).click();
const starredOnly = (page: Page) => page.getByRole('switch', { name: 'Starred only' });

test('a search and the star filter show what they found, by date and inside a song', async ({ page }) => {
  await singAria(page);
  await starredOnly(page).click();
  await expect(takeRows(page)).toHaveCount(1);
  await expect(takeRows(page)).toHaveAccessibleName(/^Aria Starred Take 3/);
  await starredOnly(page).click();

  await field(page, 'Search').fill('bridge');
  await expect(takeRows(page)).toHaveText([/…the bridge$/]);
  await tab(page, 'By song').click();
  await button(page, 'Aria 1 of 3 takes').click();
  await expect(takeRows(page)).toHaveCount(1);
  await expectAccessible(page);
  await button(page, 'Show all').click();
  await expect(takeRows(page)).toHaveCount(3);
});

test('a song keeps its lyrics while its takes are selected and deleted', async ({ page }) => {
  await singAria(page);
  await openSong(page, 'Aria');
  await button(page, 'Add lyrics').click();
  await field(page, 'Lyrics').fill('x'.repeat(10_001));
  await button(page, 'Save').click();
  await expect(dialog(page)).toContainText('These have 10001.');
  await expect(field(page, 'Lyrics')).toHaveValue('x'.repeat(10_001));
  await field(page, 'Lyrics').fill('Caro mio ben\ncredimi almen');
  await button(page, 'Save').click();

  await button(page, 'Delete').click();
  await expect(dialog(page)).toContainText(/Delete “Aria”\?Its 3 takes/);
  await button(page, 'Cancel').click();

  for (const row of [0, 1, 2]) await select(page, row);
  await expect(button(page, 'Compare')).toBeDisabled();
  await takeRows(page).last().click();
  await button(page, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(heading(page, 'Song')).toBeVisible();
  await expect(button(page, 'Compare')).toBeEnabled();

  await button(page, 'Delete 2 takes').click();
  await expect(dialog(page)).toContainText('1 of them is starred. This frees 129 KB');
  await button(dialog(page), 'Delete').click();
  await expect(text(page, 'There are no takes here.')).toBeVisible();
  await button(page, 'Lyrics').click();
  await expect(field(page, 'Lyrics')).toHaveValue('Caro mio ben\ncredimi almen');
  await expect(async () => expect(await storedAudio(page)).toEqual([])).toPass();
});
