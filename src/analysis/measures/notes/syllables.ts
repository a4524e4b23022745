import { peakWithin } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import { type Cues, findConsonants } from './consonants';

/** A run's first note starts once the level climbs by less than this each frame, or after this many frames. */
const ATTACK_DB = 1;
const ATTACK_FRAMES = 4;
/** Less voice than this before a run's first consonant belongs to that consonant. */
const MIN_LEAD_FRAMES = 10;
/** Of two consonants with less than this between them, the stronger one starts the syllable. */
const MIN_VOWEL_FRAMES = 6;
const MIN_SYLLABLE_FRAMES = 8;

/** A vowel sounds on this far into the dip after it. */
const FADE_FRAMES = 2;
/** A note is over once it lies this far under its level of the last few frames. */
const RELEASE_DB = 10;
const RECENT_FRAMES = 25;

/** A dip this long, on a pitch of its own, is a softer note and no consonant. */
const SOFT_NOTE_FRAMES = 15;
const SOFT_NOTE_SEMITONES = 0.7;

/** An onset is looked for this far to either side of a dip's end. */
const ONSET_FRAMES = 10;
/** What a rise in the vowel level and a move in pitch count for, beside a decibel's rise in the whole level. */
const VOWEL_WEIGHT = 0.5;
const SEMITONE_WEIGHT = 4;
/** Semitones a frame. A leap counts for no more than a step. */
const MAX_MOVE = 0.3;
const ONSET_LAG = 0.5;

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

/** Where the vowel after a consonant begins: the centre of gravity of the rise in level and the move in pitch. */
function onsetAfter({ centre, dbfs, vowelDb }: Cues, run: Run, consonant: Run): number {
  const { abs, max, min } = Math;
  const end = min(run.to - ATTACK_FRAMES, consonant.to + ONSET_FRAMES);
  let total = 1;
  let moment = consonant.to;
  for (let frame = max(run.from + ATTACK_FRAMES, consonant.to - ONSET_FRAMES); frame <= end; frame++) {
    const change =
      max(0, dbfs[frame] - dbfs[frame - 1]) +
      VOWEL_WEIGHT * max(0, vowelDb[frame] - vowelDb[frame - 1]) +
      SEMITONE_WEIGHT * min(MAX_MOVE, abs(centre[frame] - centre[frame - 1]));
    total += change;
    moment += change * frame;
  }
  return Math.round(moment / total + ONSET_LAG);
}

function attackEnd(dbfs: Float32Array, { from }: Run): number {
  let frame = from;
  while (frame < from + ATTACK_FRAMES && dbfs[frame + 1] - dbfs[frame] > ATTACK_DB) frame++;
  return frame;
}

function withoutRelease(dbfs: Float32Array, syllable: Run): Run {
  let { to } = syllable;
  const floorDbfs = peakWithin(dbfs, syllable, to - RECENT_FRAMES, to) - RELEASE_DB;
  while (dbfs[to - 1] < floorDbfs) to--;
  return { from: syllable.from, to };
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
  let openingDb = 0;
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
