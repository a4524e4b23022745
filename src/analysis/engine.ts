import { measureLevels } from './levels';
import { choosePath } from './path';
import type { Steps } from './steps';
import { summarize } from './summary';
import { createTracker } from './tracker';
import type { VoiceAnalysis } from './types';
import { voicingCosts } from './voicing';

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
