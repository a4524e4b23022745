import { clamp } from '@/utils/numbers';
import type { Chain } from './chains';
import {
  edgeEvidence,
  lengthEvidence,
  pitchEvidence,
  TIMING_PEAK,
  timingEvidence,
  withinOctave,
} from './evidence';
import type { MelodyNote } from './melody';

/** A chain of matched notes. It carries how the takes have lately differed, and expects them to go on so. */
export interface Match extends Chain {
  /** Its last pair: note `a` of the shorter melody, and note `b` of the longer. */
  note: MelodyNote;
  other: MelodyNote;
  /** How much higher the longer melody is, and how much slower, as the logarithm of the ratio. */
  keySemitones: number;
  logTempo: number;
  /** The pairs since its start, or since its last jump. */
  run: number;
}

/** For going on anywhere later, as after a verse that is left out or a line that is sung again. */
const JUMP_COST = 10;
/** Settles ties between repeats: takes tend to be in one key. */
const SAME_KEY_WEIGHT = 0.25;
/** The share of each surprise that the expected key and tempo take up, and the most that counts as one. */
const KEY_GAIN = 0.5;
const MAX_KEY_SURPRISE = 1.5;
const TEMPO_GAIN = 0.3;
const MAX_TEMPO_SURPRISE = 0.45;
/** Added to every length, since a few frames are a large share of a quick note. */
const SLACK_MS = 80;

const logRatio = (ms: number, ofMs: number): number => Math.log((ms + SLACK_MS) / (ofMs + SLACK_MS));

/** A pair that continues no run: it follows `leader` after a jump, or begins a chain if that isn't worth it. */
export function startRun(note: MelodyNote, other: MelodyNote, leader: Match | undefined): Match {
  const keySemitones = other.midi - note.midi;
  const before = leader && leader.score > JUMP_COST ? leader : undefined;
  const score = before
    ? before.score - JUMP_COST + pitchEvidence(withinOctave(keySemitones - before.keySemitones))
    : edgeEvidence(note.skipCostToStart, other.skipCostToStart) +
      SAME_KEY_WEIGHT * pitchEvidence(withinOctave(keySemitones));
  // One note's length is a weak guess at the tempo, so only half of it is believed.
  const logTempo = before ? before.logTempo : logRatio(other.lengthMs, note.lengthMs) / 2;
  return { a: note.index, b: other.index, score, before, note, other, keySemitones, logTempo, run: 1 };
}

/** Makes `match` the next link of `before`, if that raises its score in spite of the notes passed over. */
export function continueIfBetter(before: Match, match: Match, skipCost: number): void {
  const { note, other } = match;
  const { keySemitones, logTempo } = before;
  const off = withinOctave(other.midi - note.midi - keySemitones);
  let score = before.score - skipCost + note.sureness * other.sureness * pitchEvidence(off);
  if (score + TIMING_PEAK <= match.score) return;

  const lateness =
    logRatio(other.startMs - before.other.startMs, note.startMs - before.note.startMs) - logTempo;
  const latePaused =
    lateness > 0
      ? other.pausesBefore > before.other.pausesBefore
      : note.pausesBefore > before.note.pausesBefore;
  score += timingEvidence(lateness, latePaused);
  score += lengthEvidence(logRatio(other.lengthMs, note.lengthMs) - logTempo);
  if (score <= match.score) return;

  const tempoGain = Math.max(TEMPO_GAIN, 1 / before.run);
  match.score = score;
  match.before = before;
  match.run = before.run + 1;
  match.keySemitones = keySemitones + KEY_GAIN * clamp(off, -MAX_KEY_SURPRISE, MAX_KEY_SURPRISE);
  match.logTempo = logTempo + tempoGain * clamp(lateness, -MAX_TEMPO_SURPRISE, MAX_TEMPO_SURPRISE);
}
