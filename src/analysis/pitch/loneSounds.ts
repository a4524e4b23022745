import { HOP_MS } from '@/analysis/framing';
import { type Run, sampledMean, totalMsOf, voicedRuns } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';
import type { TakeProfile } from './profile';

/** A sound is alone between gaps this long, the shortest that can be pauses. */
const GAP_MS = 280;
/** Anything shorter is never sung. Up to the second length, it has to be like a staccato note. */
const MIN_NOTE_MS = 100;
const BRIEF_MS = 250;
/** Such a note has two of three: it is clear, not much softer than the singing, and near the singer's usual pitch. */
const NOTE_CLARITY = 0.9;
const SOFT_DB = 10;
const FAR_INTERVAL = 10;

function isStray(
  runs: Run[],
  midi: Float32Array,
  { clarity, bandDbfs }: Evidence,
  profile: TakeProfile,
): boolean {
  const voicedMs = totalMsOf(runs);
  if (voicedMs < MIN_NOTE_MS || voicedMs > BRIEF_MS) return voicedMs < MIN_NOTE_MS;
  return runs.every((run) => {
    const signs = [
      sampledMean(clarity, run) < NOTE_CLARITY,
      sampledMean(bandDbfs, run) < profile.sungBandDbfs - SOFT_DB,
      Math.abs(sampledMean(midi, run) - profile.sungMidi) > FAR_INTERVAL,
    ];
    return signs.filter(Boolean).length >= 2;
  });
}

/** Unvoices a squeak, a knock or a whistling breath between two pauses, which would be a phrase of its own. */
export function* dropLoneSounds(midi: Float32Array, evidence: Evidence, profile: TakeProfile): Steps<void> {
  const runs = yield* voicedRuns(midi);
  if (runs.length < 2) return;
  for (let first = 0, last = 0; last < runs.length; last++) {
    if ((runs[last + 1]?.from - runs[last].to) * HOP_MS < GAP_MS) continue;
    if (isStray(runs.slice(first, last + 1), midi, evidence, profile))
      midi.fill(NaN, runs[first].from, runs[last].to);
    first = last + 1;
    yield;
  }
}
