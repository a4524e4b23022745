import { summarize } from './measures/summary';
import { profileOf } from './pitch/profile';
import { traceVoice } from './pitch/trace';
import { createTracker } from './pitch/tracker';
import type { Steps } from './steps';
import type { VoiceAnalysis } from './types';

export interface Engine {
  /** Takes the next samples, in chunks of any size. None is kept for long. */
  push(samples: Float32Array): void;
  /** The final pass. Null means that there was no clear singing. */
  finish(): Steps<VoiceAnalysis | null>;
}

/** Analyzes a take of `sampleCount` mono samples at 16 kHz that swing within ±`fullScale`. */
export function createEngine(sampleCount: number, fullScale = 1): Engine {
  const tracker = createTracker(sampleCount, fullScale);
  return {
    push: tracker.push,
    *finish() {
      const evidence = tracker.finish();
      const profile = yield* profileOf(evidence);
      const midi = yield* traceVoice(evidence, profile);
      return yield* summarize({ midi, dbfs: evidence.dbfs }, profile.sungDbfs, evidence.trebleDbfs);
    },
  };
}
