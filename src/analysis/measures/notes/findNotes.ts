import { sampledPercentiles } from '@/analysis/percentiles';
import { type Run, spanOf } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { SungNote, Traces } from '@/analysis/types';
import { removeVibrato } from './centreLine';
import type { Cues } from './consonants';
import { type Cycle, findCycles } from './cycles';
import { vowelLevels } from './dips';
import { type NoteRun, splitLegato } from './legato';
import { withoutSlides } from './slides';
import { findSyllables } from './syllables';
import { measureVibrato } from './vibrato';

/** Returns the cycles that lie within a note. Ask for the notes in order. */
function createCycleReader(cycles: Cycle[]): (note: Run) => Cycle[] {
  let next = 0;
  return ({ from, to }) => {
    while (cycles[next]?.from < from) next++;
    const first = next;
    while (cycles[next]?.to < to) next++;
    return cycles.slice(first, next);
  };
}

function measureNote(centre: Float32Array, note: NoteRun, cycles: Cycle[]): SungNote {
  const { startMs, endMs } = spanOf(note);
  const swing = measureVibrato(note, cycles);
  const midi = swing?.midi ?? sampledPercentiles(centre, note.body.from, note.body.to)(0.5);
  return { startMs, endMs, midi, vibrato: swing?.vibrato ?? null };
}

/** The sung notes of the voiced runs, and the centre line that they were found on. */
export function* findNotes(
  { midi, dbfs }: Traces,
  trebleDbfs: Float32Array,
  runs: Run[],
): Steps<{ notes: SungNote[]; centre: Float32Array }> {
  const centre = midi.slice();
  const vowelDb = yield* vowelLevels(dbfs, trebleDbfs);
  const cues: Cues = { centre, period: new Uint8Array(midi.length), dbfs, vowelDb };
  const notes: SungNote[] = [];
  for (const run of runs) {
    const cycles = yield* findCycles(midi, run);
    yield* removeVibrato(cues, midi, run, cycles);
    const cyclesWithin = createCycleReader(cycles);
    for (const part of yield* withoutSlides(centre, run)) {
      for (const syllable of yield* findSyllables(cues, part)) {
        for (const note of yield* splitLegato(centre, syllable)) {
          notes.push(measureNote(centre, note, cyclesWithin(note)));
          yield;
        }
      }
    }
  }
  return { notes, centre };
}
