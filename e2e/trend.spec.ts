import { expect, test } from '@playwright/test';
import { hzOfMidi } from '@/audio/noteNames';
import { join, silence, vibrato, voice } from '../tests/support/signals';
import { button, expectAccessible, field, heading, install, openSong, tab, text } from './support/app';
import { leaveRecordings } from './support/storage';

const note = (midi: number, seconds: number) =>
  join(silence(0.5), voice({ hz: vibrato(hzOfMidi(midi), 20), seconds }));

test('a song’s remaining takes are analyzed in one go and charted, and a point plays its moment', async ({
  page,
}) => {
  const recordings = {
    early: join(note(57, 1), note(64, 2)),
    late: join(note(57, 1.5), note(67, 3), silence(1)),
  };
  await install(page);
  await leaveRecordings(page, recordings);
  for (const id of Object.keys(recordings)) {
    await page.goto(`/take/${id}`);
    await button(page, 'Edit').click();
    await field(page, 'Song').fill('Aria');
    await button(page, 'Save').click();
    await expect(heading(page, 'Edit take')).toBeHidden();
  }
  await page.goto('/plans');
  await button(page, 'Subscribe').click();
  await openSong(page, 'Aria');

  await button(page, 'Analyze 2 remaining takes').click();
  const summary = text(page, /^From .* over 2 takes/);
  for (const range of ['A3–E4', 'A3–G4']) await expect(summary).toContainText(range);
  await expect(button(page, /remaining/)).toBeHidden();
  await expectAccessible(page);

  await page.evaluate(() => {
    const { pause } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.pause = function () {
      if (this.played.length) sessionStorage.played = [this.played.start(0), this.currentTime];
      pause.call(this);
    };
  });
  await tab(page, 'Sustain').click();
  const chart = page.getByRole('slider', { name: /^Longest sustain/ });
  // Recovered takes are dated by their files, so either may come first.
  const x = (await summary.innerText()).includes('From 3.0 s') ? 50 : 300;
  await chart.click({ position: { x, y: 20 } });
  await expect(chart).toHaveAttribute('aria-valuetext', /3\.0 s on G4$/);
  await expect
    .poll(() => page.evaluate(() => sessionStorage.played?.split(',').map(Number)))
    .toEqual([expect.closeTo(2.5, 0), expect.closeTo(5.5, 0)]);
});
