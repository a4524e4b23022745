/** The app's services on the phone of tests/doubles, used as the screens use them. */
import { device } from '@/device';
import { openJournal } from '@/services/journal';
import type { Journal, JournalOptions } from '@/services/journal';
import { createTakePlayback } from '@/services/playback/takePlayback';
import { NO_LABEL, type TakeLabel } from '@/services/takes/label';

import { phone, tone } from '../doubles/phone';

export async function launch(options?: JournalOptions) {
  const journal = (await phone.until(openJournal(device, options)))!;
  await phone.until(journal.settled);
  return journal;
}

export async function relaunch(options?: JournalOptions) {
  await phone.kill();
  return launch(options);
}

/** Presses Record and sings. */
export async function startTake({ recorder }: Journal, ms: number, signal = tone(220)) {
  await phone.until(recorder.record({ withTones: false }));
  await phone.sing(ms, signal);
}

/** Presses Stop and Save, and returns the stored take. */
export async function finishTake({ recorder, archive }: Journal, label: Partial<TakeLabel> = {}) {
  await phone.until(recorder.stop());
  const saved = await phone.until(recorder.save({ ...NO_LABEL, ...label }));
  return (await archive.take(saved!.id))!;
}

export async function saveTake(
  journal: Journal,
  ms = 1_000,
  label: Partial<TakeLabel> = {},
  signal = tone(220),
) {
  await startTake(journal, ms, signal);
  return finishTake(journal, label);
}

export const allTakes = ({ archive }: Journal, query = '') => archive.takes({ query }, 1_000);

export const noticesOf = ({ notices }: Journal) => notices.queue.getState().map(({ text }) => text);

export const countRows = (table: string) => phone.database.rows(`select count(*) from ${table}`)[0][0];

export async function openPlayer(journal: Journal, take: { id: string; filePath: string }) {
  const playback = createTakePlayback(journal, journal.archive, take);
  const close = playback.open();
  await phone.flush();
  return { ...playback, close };
}

/** The frequency of a plain tone, from its upward crossings of zero. */
export function hzOf(samples: Int16Array, rateHz: number) {
  let crossings = 0;
  for (let i = 1; i < samples.length; i++) if (samples[i - 1] < 0 && samples[i] >= 0) crossings++;
  return (crossings * rateHz) / samples.length;
}

/** What a player would hear in each whole second of a take, to the nearest 10 Hz. */
export function hzBySecond({ filePath }: { filePath: string }) {
  const { samples, rateHz } = phone.audio.decode(filePath)!;
  return Array.from(
    { length: Math.floor(samples.length / rateHz) },
    (_, second) =>
      10 * Math.round(hzOf(samples.subarray(second * rateHz, (second + 1) * rateHz), rateHz) / 10),
  );
}

export const seconds = (count: number, hz: number) => Array<number>(count).fill(hz);
