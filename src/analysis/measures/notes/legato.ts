import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import { findPlateaus, type Plateau } from './plateaus';

/** A note's frames, and among them its `body`, without the scoop and the fall. */
export interface NoteRun extends Run {
  body: Run;
}

/** Two notes lie this many semitones apart, and this many times their spreads. A drift's halves reach 1.7 times. */
const MIN_STEP = 0.55;
const MIN_SPREADS = 4;
/** These are steps at any spread. At either end of a syllable it takes more, as scoops and falls lie there. */
const SURE_STEP = 0.8;
const SURE_OUTER_STEP = 0.9;

/** A small step has to last, or it is a waver: its square times the lighter side's weight is at least this. */
const MIN_STEP_WEIGHT = 7;

const MIN_NOTE_FRAMES = 8;
/** The weight that makes a plateau a note and not the way to one. A scoop into a syllable takes longest. */
const SCOOP_WEIGHT = 13;
const PASSING_WEIGHT = 8;
/** Scoops and consonants pull the pitch down, so a plateau this far above its neighbours needs less. */
const CREST_SEMITONES = 1.3;
const CREST_WEIGHT = 3;
/** In a quick run every note is light, so this share of its neighbours' weight is enough. */
const NEIGHBOUR_SHARE = 0.4;
/** The move from one note to the next takes this long on each side, and belongs to neither. */
const MOVE_FRAMES = 2;

const meanOf = ({ sum, weight }: Plateau): number => sum / weight;

const spreadOf = (plateau: Plateau): number =>
  Math.sqrt(Math.max(0, plateau.squares / plateau.weight - meanOf(plateau) ** 2));

function isStep(a: Plateau, b: Plateau, sureStep: number): boolean {
  const step = Math.abs(meanOf(a) - meanOf(b));
  if (step * step * Math.min(a.weight, b.weight) < MIN_STEP_WEIGHT) return false;
  return step >= Math.min(sureStep, Math.max(MIN_STEP, MIN_SPREADS * (spreadOf(a) + spreadOf(b))));
}

const join = (a: Plateau, b: Plateau): Plateau => ({
  from: a.from,
  to: b.to,
  weight: a.weight + b.weight,
  sum: a.sum + b.sum,
  squares: a.squares + b.squares,
});

/** Joins the neighbours that are one note, drifting. */
function joinDrifts(plateaus: Plateau[]): Plateau[] {
  const joined: Plateau[] = [];
  plateaus.forEach((next, i) => {
    const sureStep = i > 1 && i < plateaus.length - 1 ? SURE_STEP : SURE_OUTER_STEP;
    const drifts =
      i > 0 && !isStep(plateaus[i - 1], next, sureStep) && !isStep(joined[joined.length - 1], next, sureStep);
    joined.push(drifts ? join(joined.pop()!, next) : next);
  });
  return joined;
}

function isNote(syllable: Run, plateau: Plateau, neighbours: Plateau[]): boolean {
  if (neighbours.length === 0) return true;
  const { from, to, weight } = plateau;
  const opens = from - syllable.from < MIN_NOTE_FRAMES;
  const crests = neighbours.every((other) => meanOf(plateau) - meanOf(other) > CREST_SEMITONES);
  const heavy =
    weight >= (opens ? SCOOP_WEIGHT : crests ? CREST_WEIGHT : PASSING_WEIGHT) ||
    neighbours.every((other) => weight >= NEIGHBOUR_SHARE * other.weight);
  return heavy && to - from >= MIN_NOTE_FRAMES;
}

/** The notes that are sung on one syllable. */
export function* splitLegato(centre: Float32Array, syllable: Run): Steps<NoteRun[]> {
  const plateaus = joinDrifts(yield* findPlateaus(centre, syllable));
  yield;
  const sung = plateaus.filter((plateau, i) =>
    isNote(syllable, plateau, [plateaus[i - 1], plateaus[i + 1]].filter(Boolean)),
  );
  yield;
  return joinDrifts(sung).map((body, i, bodies) => ({
    from: i === 0 ? syllable.from : body.from + MOVE_FRAMES,
    to: i === bodies.length - 1 ? syllable.to : body.to - MOVE_FRAMES,
    body,
  }));
}
