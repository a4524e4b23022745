import { frameAt } from '@/analysis/framing';
import { percentilesOf, PITCH_BINS } from '@/analysis/percentiles';
import type { Steps } from '@/analysis/steps';
import type { Phrase, SungNote } from '@/analysis/types';
import { clamp, greatest } from '@/utils/numbers';
import { lastStarted } from './lookup';

/** Pitches this close beyond the outermost notes are only those notes wavering. Further out, they are slides. */
const WAVER_SEMITONES = 1;
/** The consonants and scoops this close to a note are counted as that note. */
const APPROACH_MS = 100;

/** The 5th and 95th percentiles of the pitch's centre. */
export function* rangeOf(
  centre: Float32Array,
  notes: SungNote[],
): Steps<{ lowMidi: number; highMidi: number }> {
  const pitch = yield* percentilesOf(centre, PITCH_BINS, (frame) => (centre[frame] > 0 ? 1 : 0));
  const lowest = greatest(notes, ({ midi }) => -midi)?.midi ?? -Infinity;
  const highest = greatest(notes, ({ midi }) => midi)?.midi ?? Infinity;
  const endAt = (share: number): number => {
    const midi = pitch(share);
    const among = clamp(midi, lowest, highest);
    return Math.abs(midi - among) < WAVER_SEMITONES ? among : midi;
  };
  return { lowMidi: endAt(0.05), highMidi: endAt(0.95) };
}

/** The centre line with each note drawn level, so that only slides still move. */
export function melodyOf(centre: Float32Array, notes: SungNote[]): Float32Array {
  const melody = centre.slice();
  notes.forEach(({ startMs, endMs, midi }, i) => {
    const fromMs = Math.max(startMs - APPROACH_MS, notes[i - 1]?.endMs ?? 0);
    melody.fill(midi, Math.max(0, frameAt(fromMs)), frameAt(endMs + APPROACH_MS));
  });
  return melody;
}

/** Widens each phrase's span of pitches to take in every one of its notes, however brief. */
export function spanningNotes(phrases: Phrase[], notes: SungNote[]): Phrase[] {
  const widened = phrases.map((phrase) => ({ ...phrase }));
  notes.forEach(({ startMs, midi }) => {
    const phrase: Phrase | undefined = widened[lastStarted(widened, startMs)];
    if (!phrase || startMs >= phrase.endMs) return;
    phrase.lowMidi = Math.min(phrase.lowMidi, midi);
    phrase.highMidi = Math.max(phrase.highMidi, midi);
  });
  return widened;
}
