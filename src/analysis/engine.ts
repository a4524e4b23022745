import { summarize } from './measures/summary';
import { measureLevels } from './pitch/levels';
import { choosePath } from './pitch/path';
import { createTracker } from './pitch/tracker';
import { voicingCosts } from './pitch/voicing';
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
      const levels = yield* measureLevels(evidence);
      const midi = yield* choosePath(evidence, yield* voicingCosts(evidence, levels));
      return yield* summarize({ midi, dbfs: evidence.dbfs }, levels.sungDbfs);
    },
  };
}
