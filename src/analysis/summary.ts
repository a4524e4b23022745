import { frameTimeMs } from './framing';
import { LEVEL_SCALE, percentilesOf, PITCH_SCALE } from './histogram';
import type { Steps } from './steps';
import type { HeldNote, Phrase, Traces, VoiceAnalysis } from './types';

const MIN_VOICED_SHARE = 0.1;

function voicedRuns(
  { midi }: Traces,
  joins: (first: number, last: number, next: number) => boolean,
): Phrase[] {
  const runs: Phrase[] = [];
  for (let frame = 0, first = -1, last = -1; frame < midi.length; frame++) {
    const pitch = midi[frame];
    if (Number.isNaN(pitch)) continue;
    if (first < 0 || !joins(first, last, frame)) {
      first = frame;
      runs.push({ startMs: frameTimeMs(frame), endMs: 0, lowMidi: pitch, highMidi: pitch });
    }
    last = frame;
    const run = runs[runs.length - 1];
    run.endMs = frameTimeMs(frame);
    run.lowMidi = Math.min(run.lowMidi, pitch);
    run.highMidi = Math.max(run.highMidi, pitch);
  }
  return runs;
}

/** What the traces say about the singing, or null when there is too little of it. */
export function* summarize(traces: Traces): Steps<VoiceAnalysis | null> {
  const { midi, dbfs } = traces;
  const sung = (frame: number): number => (Number.isNaN(midi[frame]) ? 0 : 1);
  const voiced = midi.reduce((count, _, frame) => count + sung(frame), 0);
  if (voiced === 0 || voiced < MIN_VOICED_SHARE * midi.length) return null;
  const pitch = yield* percentilesOf(midi, PITCH_SCALE, sung);
  const level = yield* percentilesOf(dbfs, LEVEL_SCALE, sung);
  const held = voicedRuns(
    traces,
    (first, last, next) => next === last + 1 && Math.abs(midi[next] - midi[first]) < 0.8,
  )
    .filter(({ startMs, endMs }) => endMs - startMs >= 300)
    .map(({ startMs, endMs, lowMidi, highMidi }) => ({ startMs, endMs, midi: (lowMidi + highMidi) / 2 }));
  const most = (measure: (note: HeldNote) => number): HeldNote | null =>
    [...held].sort((a, b) => measure(b) - measure(a))[0] ?? null;
  return {
    traces,
    phrases: voicedRuns(traces, (_, last, next) => next - last <= 30),
    summary: {
      lowMidi: pitch(0.05),
      highMidi: pitch(0.95),
      lowestHeld: most((note) => -note.midi),
      highestHeld: most((note) => note.midi),
      longestSustain: most((note) => note.endMs - note.startMs),
      softestDbfs: level(0.05),
      loudestDbfs: level(0.99),
    },
  };
}
