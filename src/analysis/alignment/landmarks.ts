import type { Steps } from '@/analysis/steps';
import type { HeldNote } from '@/analysis/types';
import { firstWhere } from '@/utils/numbers';

/** Both melodies go on alike from these two notes. */
export interface Landmark {
  a: number;
  b: number;
  likeness: number;
}

/** Briefer notes and smaller moves come and go between takes, with the words and the slides. */
const MIN_NOTE_MS = 110;
const MIN_MOVE_SEMITONES = 0.7;
const LEAP_SEMITONES = 2.6;
/** A landmark is this many moves long. */
const MOVES = 8;
/** Two equal moves count 1, less a loss for each difference. A place is given up at a hopeless sum. */
const LOSS_PER_SEMITONE = 0.5;
const MAX_LOSS = 1.5;
const HOPELESS = -1;
/** How many places with a like contour are tried, which keeps the search linear. */
const PLACES_TRIED = 12;
const PLACES_PER_STEP = 400;

/** A change of pitch, on to the note at `index`. */
interface Move {
  index: number;
  semitones: number;
  logMs: number;
  /** This move and the next ones as digits: up or down, by step or leap. Like contours sort together. */
  contour: number;
}

function movesOf(notes: HeldNote[]): Move[] {
  const moves: Move[] = [];
  let from = notes[0];
  notes.forEach((note, index) => {
    const semitones = note.midi - from.midi;
    if (note.endMs - note.startMs < MIN_NOTE_MS || Math.abs(semitones) < MIN_MOVE_SEMITONES) return;
    moves.push({ index, semitones, logMs: Math.log(note.startMs - from.startMs), contour: 0 });
    from = note;
  });
  moves.reduceRight((following, move) => {
    const digit = (move.semitones > 0 ? 2 : 0) + (Math.abs(move.semitones) > LEAP_SEMITONES ? 1 : 0);
    return (move.contour = (digit << (2 * MOVES - 2)) | (following >> 2));
  }, 0);
  return moves;
}

/** Up to 1 where the intervals and the rhythm are the same, and under 0 for most unrelated places. */
function likenessOf(first: Move[], a: number, second: Move[], b: number): number {
  const count = Math.min(MOVES, first.length - a, second.length - b);
  let logTempo = second[b].logMs - first[a].logMs;
  let sum = 0;
  for (let i = 0; i < count && sum > HOPELESS; i++) {
    const offSemitones = second[b + i].semitones - first[a + i].semitones;
    const lateness = second[b + i].logMs - first[a + i].logMs - logTempo;
    sum += 1 - Math.min(MAX_LOSS, LOSS_PER_SEMITONE * Math.abs(offSemitones) + Math.abs(lateness));
    logTempo += lateness;
  }
  return sum / MOVES;
}

/** Hands over the landmarks at each move of the first melody, in order. Neither key nor tempo matters to them. */
export function* findLandmarks(
  firstNotes: HeldNote[],
  secondNotes: HeldNote[],
  onFound: (landmarks: Landmark[]) => void,
): Steps<void> {
  const first = movesOf(firstNotes);
  yield;
  const second = movesOf(secondNotes);
  yield;
  const count = second.length;
  const sorted = Float64Array.from(second, ({ contour }, b) => contour * count + b).sort();
  const tried = Math.ceil(PLACES_TRIED * Math.max(1, count / first.length));

  const landmarksAt = (a: number): Landmark[] => {
    // Of many equal contours, as in an exercise, this tries those about as far into the take.
    const wanted = first[a].contour * count + (a * count) / first.length;
    const from = Math.max(0, firstWhere(count, (at) => sorted[at] >= wanted) - (tried >> 1));
    const found: Landmark[] = [];
    for (let at = from; at < Math.min(count, from + tried); at++) {
      const b = sorted[at] % count;
      const likeness = likenessOf(first, a, second, b);
      if (likeness > 0) found.push({ a: first[a].index, b: second[b].index, likeness });
    }
    return found;
  };

  const movesPerStep = Math.ceil(PLACES_PER_STEP / tried);
  for (let a = 0; a < first.length; a++) {
    onFound(landmarksAt(a));
    if (a % movesPerStep === 0) yield;
  }
}
