import { expect, type Page, test } from '@playwright/test';
import { compose, perform, type Performance, soundOf } from '../tests/support/songs';
import { button, expectAccessible, install, position, scrub, secondsAt, text } from './support/app';
import { leaveRecordings } from './support/storage';

/** Three phrases. B waits five seconds longer, and sings slower and a tone higher. */
const SONG = compose(24, 1);
const A = perform(SONG);
const B = perform(SONG, { seed: 2, leadInMs: 5_500, beatMs: 520, semitones: 2 });
/** The long note that ends the first phrase. */
const HELD = 7;

const chart = (page: Page) => page.getByRole('img', { name: /^Pitch traces/ });
const readout = (page: Page, side: string) => page.getByRole('group', { name: new RegExp(`^${side}: `) });
const lengthMs = (take: Performance) => soundOf(take).length / 16;

async function analyzeBoth(page: Page, a: Performance, b: Performance) {
  await install(page);
  await leaveRecordings(page, { a: soundOf(a), b: soundOf(b) });
  await page.goto('/compare/a/b');
  await button(page, 'Analyze A free').click();
  await button(page, 'Analyze B').click();
  await button(page, 'Subscribe').click();
}

test('Swap lands on the same note of a take with another lead-in, tempo and key', async ({ page }) => {
  await analyzeBoth(page, A, B);
  await expect(text(page, 'B is 2 semitones higher')).toBeVisible();
  const [inA, inB] = [A, B].map(({ notes }) => (notes[HELD].startMs + notes[HELD].endMs) / 2);
  const share = inA / lengthMs(A);

  async function expectSwapTo(tMs: number) {
    await scrub(position(page, 'Position A'), share);
    await button(page, 'Swap A/B').click();
    await expect(chart(page)).toHaveAccessibleName(/B in front of A, lined up over 3 phrases/);
    await expect
      .poll(async () => Math.abs((await secondsAt(position(page, 'Position B'))) - tMs / 1000))
      .toBeLessThan(1);
  }

  await expectSwapTo(inB);
  await expect(readout(page, 'A')).toHaveAccessibleName(/^A: C4 · \d cents below · 0\.8 s/);
  await expect(readout(page, 'B')).toHaveAccessibleName(/^B: D4 · 2\d cents below · (0\.9|1\.0) s · vibrato/);
  await expectAccessible(page);

  await page.getByRole('switch', { name: 'Swap to the same note' }).click();
  await expectSwapTo(share * lengthMs(B));
});

test('a tap on a phrase plays it from A and then from B, round and round if looped', async ({ page }) => {
  await analyzeBoth(page, A, B);
  const loopPair = page.getByRole('checkbox', { name: 'Loop pair' });
  await loopPair.click();
  await chart(page).click({ position: { x: 150, y: 50 } });
  for (const side of ['A', 'B', 'A']) await expect(button(page, `Pause ${side}`)).toBeVisible();

  await loopPair.click();
  await expect(button(page, 'Pause B')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  await expect(readout(page, 'A'), 'It rests on the note that was tapped').toHaveAccessibleName(
    /^A: C4 · .* · 0\.8 s/,
  );
});

test('takes of two melodies get one plain line, and no chart', async ({ page }) => {
  await analyzeBoth(page, A, perform(compose(24, 2)));
  await expect(text(page, /^These takes don’t line up/)).toBeVisible();
  await expect(chart(page)).toBeHidden();
});
