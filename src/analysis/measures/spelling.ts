import type { HeldNote } from '@/analysis/types';
import type { Spelling } from '@/audio/noteNames';

/** How much of a melody lies on each degree of its key, from the tonic up. */
const MAJOR = [5, 0, 3, 0, 4, 3, 0, 4, 0, 3, 0, 2];
const MINOR = [5, 0, 3, 4, 0, 3, 0, 4, 2.5, 0, 2, 1.5];

/** Tonics are semitones above C. A key with no signature goes by its usual accidentals. */
const KEYS: { degrees: number[]; tonics: number[]; spelling: Spelling }[] = [
  { degrees: MAJOR, tonics: [0, 7, 2, 9, 4, 11, 6], spelling: 'sharps' },
  { degrees: MAJOR, tonics: [5, 10, 3, 8, 1], spelling: 'flats' },
  { degrees: MINOR, tonics: [9, 4, 11, 6, 1, 8], spelling: 'sharps' },
  { degrees: MINOR, tonics: [2, 7, 0, 5, 10, 3], spelling: 'flats' },
];

/** How far the take as a whole lies from A440's semitones, within ±0.5: a circular mean. */
function tuningOf(notes: HeldNote[]): number {
  let sines = 0;
  let cosines = 0;
  for (const { startMs, endMs, midi } of notes) {
    sines += (endMs - startMs) * Math.sin(2 * Math.PI * midi);
    cosines += (endMs - startMs) * Math.cos(2 * Math.PI * midi);
  }
  return Math.atan2(sines, cosines) / (2 * Math.PI);
}

/** The spelling of the key that fits the notes best. */
export function spellingOf(notes: HeldNote[]): Spelling {
  const tuning = tuningOf(notes);
  const sungMs = new Array<number>(12).fill(0);
  for (const { startMs, endMs, midi } of notes) sungMs[Math.round(midi - tuning) % 12] += endMs - startMs;

  let best: { fit: number; spelling: Spelling } = { fit: 0, spelling: 'sharps' };
  for (const { degrees, tonics, spelling } of KEYS) {
    for (const tonic of tonics) {
      const fit = degrees.reduce((sum, share, degree) => sum + share * sungMs[(tonic + degree) % 12], 0);
      if (fit > best.fit) best = { fit, spelling };
    }
  }
  return best.spelling;
}
