/**
 * How much a pair of notes speaks for one melody, roughly as a log-likelihood ratio against two unrelated ones.
 * Each curve is a bell on a floor, so that one wrong note or one hesitation can't outweigh a phrase.
 */
const PITCH_PEAK = 1.6;
const PITCH_FLOOR = -1.6;
const PITCH_WIDTH_SEMITONES = 1.3;
export const TIMING_PEAK = 1.4;
const TIMING_FLOOR = -1.8;
/** A singer may take any time over a breath. */
const PAUSE_FLOOR = -0.5;
/** As a logarithm: about 40% late. */
const TIMING_WIDTH = 0.35;
const LENGTH_FLOOR = -0.5;

export const MAX_EVIDENCE = PITCH_PEAK + TIMING_PEAK;

/** A singer may take a note in another octave, and so may the pitch tracker. */
export const withinOctave = (semitones: number): number => semitones - 12 * Math.round(semitones / 12);

export function pitchEvidence(offSemitones: number): number {
  const widths = offSemitones / PITCH_WIDTH_SEMITONES;
  return PITCH_FLOOR + (PITCH_PEAK - PITCH_FLOOR) / (1 + widths * widths);
}

/** `lateness` is the logarithm of the time taken over the time expected. */
export function timingEvidence(lateness: number, afterPause: boolean): number {
  const widths = lateness / TIMING_WIDTH;
  const floor = afterPause ? PAUSE_FLOOR : TIMING_FLOOR;
  return floor + (TIMING_PEAK - floor) / (1 + widths * widths);
}

/** `excess` is the logarithm of a note's length over the length expected. */
export const lengthEvidence = (excess: number): number => LENGTH_FLOOR * Math.min(1, Math.abs(excess));

/** A passage lies wholly within its song, and most takes begin and end at the same place in it. */
const SHORTER_EDGE = 1;
const BOTH_EDGES = 4;

/** For the start or the end of a chain, given the costs of skipping what each melody has beyond it. */
export const edgeEvidence = (beyondShorter: number, beyondLonger: number): number =>
  Math.max(0, SHORTER_EDGE - beyondShorter, BOTH_EDGES - beyondShorter - beyondLonger);

const MIN_EVIDENCE = 7;
/** The more pairs of notes there are, the better the best stretch that matches by chance. */
const CHANCE_PER_LOG_PAIR = 1;
const CHANCE_PER_NOTE = 0.3;
/** Long songs in one style share many short stretches, which add up. A poorly sung melody still has twice this. */
const MIN_PER_NOTE = 0.4;

export function isSameMelody(evidence: number, shorterCount: number, longerCount: number): boolean {
  const byChance =
    CHANCE_PER_LOG_PAIR * Math.log(shorterCount * longerCount) + CHANCE_PER_NOTE * shorterCount;
  return evidence > Math.max(byChance + MIN_EVIDENCE, MIN_PER_NOTE * shorterCount);
}
