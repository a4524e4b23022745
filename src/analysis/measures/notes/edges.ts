/** Exactly where a syllable starts and ends. */
import { peakWithin } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import type { Cues } from './consonants';

/** A run's first note starts once the level climbs by less than this each frame, or after this many frames. */
const ATTACK_DB = 1;
const ATTACK_FRAMES = 3;
/** A note is over once it lies this far under its level of the last few frames. */
const RELEASE_DB = 11;
const RECENT_FRAMES = 28;

/** An onset is looked for this far to either side of a dip's end. */
const ONSET_FRAMES = 10;
/** What a rise in the vowel level and a move in pitch count for, beside a decibel's rise in the whole level. */
const VOWEL_WEIGHT = 0.7;
const SEMITONE_WEIGHT = 4;
/** Semitones a frame. A leap counts for no more than a step. */
const MAX_MOVE = 0.5;

/** Where the vowel after a consonant begins: the centre of gravity of the rise in level and the move in pitch. */
export function onsetAfter({ centre, dbfs, vowelDb }: Cues, run: Run, consonant: Run): number {
  const { abs, max, min } = Math;
  const end = min(run.to - ATTACK_FRAMES, consonant.to + ONSET_FRAMES);
  let total = 0;
  let moment = 0;
  for (let frame = max(run.from + ATTACK_FRAMES, consonant.to - ONSET_FRAMES); frame <= end; frame++) {
    const change =
      max(0, dbfs[frame] - dbfs[frame - 1]) +
      VOWEL_WEIGHT * max(0, vowelDb[frame] - vowelDb[frame - 1]) +
      SEMITONE_WEIGHT * min(MAX_MOVE, abs(centre[frame] - centre[frame - 1]));
    total += change;
    moment += change * frame;
  }
  return Math.ceil(moment / total);
}

export function attackEnd(dbfs: Float32Array, { from }: Run): number {
  let frame = from;
  while (frame < from + ATTACK_FRAMES && dbfs[frame + 1] - dbfs[frame] > ATTACK_DB) frame++;
  return frame;
}

export function withoutRelease(dbfs: Float32Array, syllable: Run): Run {
  let { to } = syllable;
  const floorDbfs = peakWithin(dbfs, syllable, to - RECENT_FRAMES, to) - RELEASE_DB;
  while (dbfs[to - 1] < floorDbfs) to--;
  return { from: syllable.from, to };
}
