/** What a singer does on the screens. */
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const dialog = (page: Page) => page.getByRole('dialog').last();
/** Screens further down the stack stay in the document, hidden. */
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words, { exact: true }).filter({ visible: true });
export const takeRows = (page: Page) => button(page, /\d:\d\d · /);

/** The first launch, as far as Home. */
export async function install(page: Page) {
  await page.goto('/');
  await button(page, 'Skip').click();
  await expect(button(page, 'Record')).toBeVisible();
}

export async function openRecorder(page: Page) {
  await button(page, 'Record').click();
  await expect(heading(page, 'New take')).toBeVisible();
}

/** Waits until the Recorder's timer reaches `seconds`. */
export async function singUntil(page: Page, seconds: number) {
  const shown = async () => Number((await page.getByRole('timer').innerText()).split(':')[1]);
  await expect.poll(shown, { intervals: [100], timeout: 40_000 }).toBeGreaterThanOrEqual(seconds);
}

/** From the Recorder to the saved take. */
export async function singAndSave(page: Page, seconds: number, song = '') {
  await button(page, 'Record').click();
  await singUntil(page, seconds);
  await button(page, 'Stop').click();
  await field(page, 'Song').fill(song);
  await button(page, 'Save').click();
  await expect(heading(page, 'Take')).toBeVisible();
}

/** From Home to the saved take. */
export async function recordTake(page: Page, seconds: number, song = '') {
  await openRecorder(page);
  await singAndSave(page, seconds, song);
}

export const goBack = (page: Page) => button(page, 'Back').click();

export const position = (page: Page, name = 'Position') => page.getByRole('slider', { name, exact: true });
export const secondsAt = async (slider: Locator) => Number(await slider.getAttribute('aria-valuenow'));

/** Drags the playhead to a share of the take. */
export async function scrub(slider: Locator, share: number) {
  const { mouse } = slider.page();
  await slider.hover({ position: { x: 5, y: 20 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width * share, y + 20, { steps: 8 });
  await mouse.up();
}

export async function expectToPlay(page: Page, side = '') {
  const slider = position(page, `Position ${side}`.trim());
  const from = await secondsAt(slider);
  await button(page, `Play ${side}`.trim()).click();
  await expect.poll(() => secondsAt(slider), { intervals: [50] }).toBeGreaterThan(from);
}

/** From a song's screen. */
export async function compareTwoTakes(page: Page) {
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await button(page, 'Compare').click();
  await expect(button(page, 'Swap A/B')).toBeVisible();
}

/** From the tabs. */
export async function openSong(page: Page, title: string) {
  await tab(page, 'Archive').click();
  await tab(page, 'By song').click();
  await button(page, new RegExp(`^${title}`)).click();
}

export async function sendFeedback(page: Page, message: string) {
  await field(page, 'Message').fill(message);
  await button(page, 'Send').click();
}

export async function expectAccessible(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect.soft(serious, `${page.url()} in ${colorScheme}`).toEqual([]);
  }
}
