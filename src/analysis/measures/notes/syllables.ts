import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import { type Cues, findConsonants } from './consonants';
import { attackEnd, onsetAfter, withoutRelease } from './edges';

/** A dip this early in a run is part of its first attack. */
const MIN_LEAD_FRAMES = 11;
/** Of two consonants with less than this between them, the stronger one starts the syllable. */
const MIN_VOWEL_FRAMES = 4;
const MIN_SYLLABLE_FRAMES = 7;

/** A vowel sounds on this far into the dip after it. */
const FADE_FRAMES = 3;

/** A dip this long, on a pitch of its own, is a softer note and no consonant. */
const SOFT_NOTE_FRAMES = 15;
const SOFT_NOTE_SEMITONES = 0.7;

function isSoftNote(centre: Float32Array, { from, to }: Run): boolean {
  const inset = SOFT_NOTE_FRAMES / 3;
  const differ = (a: number, b: number): boolean => Math.abs(centre[a] - centre[b]) > SOFT_NOTE_SEMITONES;
  return (
    to - from >= SOFT_NOTE_FRAMES &&
    differ(from - inset, from + inset) &&
    !differ(from + inset, to - inset) &&
    differ(to - inset, to + inset)
  );
}

/** Cuts a voiced run at its consonants, and leaves them out. */
export function* findSyllables(cues: Cues, run: Run): Steps<Run[]> {
  const syllables: Run[] = [];
  let from = attackEnd(cues.dbfs, run);
  const endAt = (to: number): void => {
    const syllable = withoutRelease(cues.dbfs, { from, to });
    if (syllable.to - from >= MIN_SYLLABLE_FRAMES) syllables.push(syllable);
  };

  let earliestEnd = run.from + MIN_LEAD_FRAMES;
  let openingDb = Infinity;
  for (const consonant of yield* findConsonants(cues, run)) {
    const end = isSoftNote(cues.centre, consonant) ? consonant.to - FADE_FRAMES : consonant.from;
    if (end < earliestEnd && consonant.strengthDb <= openingDb) continue;
    const onset = onsetAfter(cues, run, consonant);
    if (end >= earliestEnd) endAt(Math.min(onset, end + FADE_FRAMES));
    from = Math.max(from, onset);
    earliestEnd = consonant.to + MIN_VOWEL_FRAMES;
    openingDb = consonant.strengthDb;
    yield;
  }
  endAt(run.to);
  return syllables;
}
