import type { Steps } from '@/analysis/steps';
import { keepSungContours } from './contours';
import type { Evidence } from './evidence';
import { dropLoneSounds } from './loneSounds';
import { dropMachines } from './machines';
import { choosePath } from './path';
import type { TakeProfile } from './profile';
import { undoDelay } from './reverb';

/** The voice's pitch in each frame. It is NaN in silence, and wherever the sound is not the singer's. */
export function* traceVoice(evidence: Evidence, profile: TakeProfile): Steps<Float32Array> {
  const midi = yield* choosePath(evidence, profile);
  const contours = yield* keepSungContours(midi, evidence, profile);
  yield* dropMachines(midi, contours, evidence, profile);
  yield* dropLoneSounds(midi, evidence, profile);
  yield* undoDelay(midi, profile.reverb);
  return midi;
}
