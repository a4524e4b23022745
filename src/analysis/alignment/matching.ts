import type { Steps } from '@/analysis/steps';
import { clamp } from '@/utils/numbers';
import { type Chain, createLeaders } from './chains';
import type { Corridor } from './corridor';
import { lengthEvidence, MAX_EVIDENCE, pitchEvidence, timingEvidence, withinOctave } from './evidence';
import { MAX_SKIPPED, type MelodyNote, skipCostBetween } from './melody';

/** A chain of matched notes. It carries how the takes have lately differed, and expects them to go on so. */
interface Match extends Chain {
  /** Its last pair: `a` of the shorter melody and `b` of the longer. */
  note: MelodyNote;
  other: MelodyNote;
  keySemitones: number;
  logTempo: number;
  /** The pairs since its start, or since its last jump. */
  run: number;
}

/** The matches of one note of the shorter melody, by the note of the longer. */
type Row = (Match | undefined)[];

/** For going on anywhere later, as after a verse that is left out or a line that is sung again. */
const JUMP_COST = 10;
/** These settle ties between repeats: takes tend to begin on the melody, at its start, and in one key. */
const FIRST_NOTE_BONUS = 1;
const BOTH_FIRST_BONUS = 3;
const SAME_KEY_WEIGHT = 0.25;
/** The share of each surprise that the expected key and tempo take up, and the most that counts as one. */
const KEY_GAIN = 0.5;
const MAX_KEY_SURPRISE = 1.5;
const TEMPO_GAIN = 0.3;
const MAX_TEMPO_SURPRISE = 0.45;
const PAIRS_PER_STEP = 200;

/** A pair that continues no run: it begins a chain, or follows `leader` after a jump. */
function opening(note: MelodyNote, other: MelodyNote, leader: Match | undefined): Match {
  const keySemitones = other.midi - note.midi;
  const bonus = note.index > 0 ? 0 : other.index > 0 ? FIRST_NOTE_BONUS : BOTH_FIRST_BONUS;
  const fresh = bonus + SAME_KEY_WEIGHT * pitchEvidence(withinOctave(keySemitones));
  const jumped = leader
    ? leader.score - JUMP_COST + pitchEvidence(withinOctave(keySemitones - leader.keySemitones))
    : -Infinity;
  const before = jumped > fresh ? leader : undefined;
  // One note's length is a weak guess at the tempo, so only half of it is believed.
  const logTempo = before ? before.logTempo : (other.logMs - note.logMs) / 2;
  return {
    a: note.index,
    b: other.index,
    note,
    other,
    score: before ? jumped : fresh,
    before,
    keySemitones,
    logTempo,
    run: 1,
  };
}

/** Makes `match` the next link of `before`, if that raises its score. */
function tryAfter(before: Match, match: Match): void {
  const { note, other } = match;
  const { note: from, other: otherFrom } = before;
  const reached = before.score - skipCostBetween(from, note) - skipCostBetween(otherFrom, other);
  if (reached + MAX_EVIDENCE <= match.score) return;

  const { keySemitones, logTempo, run } = before;
  const off = withinOctave(other.midi - note.midi - keySemitones);
  const lateness =
    other.logMsSince[match.b - before.b - 1] - note.logMsSince[match.a - before.a - 1] - logTempo;
  const latePaused =
    lateness > 0 ? other.pausesBefore > otherFrom.pausesBefore : note.pausesBefore > from.pausesBefore;
  const score =
    reached +
    note.sureness * other.sureness * pitchEvidence(off) +
    timingEvidence(lateness, latePaused) +
    lengthEvidence(other.logMs - note.logMs - logTempo);
  if (score <= match.score) return;

  const tempoGain = Math.max(TEMPO_GAIN, 1 / run);
  match.score = score;
  match.before = before;
  match.run = run + 1;
  match.keySemitones = keySemitones + KEY_GAIN * clamp(off, -MAX_KEY_SURPRISE, MAX_KEY_SURPRISE);
  match.logTempo = logTempo + tempoGain * clamp(lateness, -MAX_TEMPO_SURPRISE, MAX_TEMPO_SURPRISE);
}

/** Local alignment, as in Smith–Waterman, of the pairs in the corridor. Returns the best chain, if any. */
export function* matchNotes(
  shorter: MelodyNote[],
  longer: MelodyNote[],
  corridor: Corridor,
): Steps<Chain | undefined> {
  const leaders = createLeaders<Match>(longer.length);
  /** Only the last few are needed. The latest comes first. */
  const rows: Row[] = [];

  function bestMatch(note: MelodyNote, other: MelodyNote): Match {
    const match = opening(note, other, leaders.bestBefore(other.index));
    for (let skipped = 0; skipped < rows.length; skipped++) {
      const row = rows[skipped];
      for (let b = match.b - 1, last = b - MAX_SKIPPED + skipped; b >= last && b >= 0; b--) {
        const before = row[b];
        if (before?.a === match.a - 1 - skipped) tryAfter(before, match);
      }
    }
    return match;
  }

  /** The oldest row is used again without clearing it, which would make the time quadratic. */
  function addRow(matches: Match[]): void {
    const row = rows.length > MAX_SKIPPED ? rows.pop()! : new Array(longer.length).fill(undefined);
    rows.unshift(row);
    matches.forEach((match) => {
      row[match.b] = match;
      leaders.add(match);
    });
  }

  for (const note of shorter) {
    const tried = corridor(note.index);
    const matches: Match[] = [];
    while (matches.length < tried.length) {
      const slice = tried.slice(matches.length, matches.length + PAIRS_PER_STEP);
      slice.forEach((b) => matches.push(bestMatch(note, longer[b])));
      yield;
    }
    addRow(matches);
  }
  return leaders.bestBefore(longer.length);
}
