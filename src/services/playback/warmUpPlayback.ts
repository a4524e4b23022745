import { renderTones, TONE_RATE_HZ } from '@/audio/tones';
import { encodeWav } from '@/audio/wav';
import type { Device } from '@/device/types';
import type { WarmUpPlan } from '@/rules/warmUp';
import type { ServiceDeps } from '@/services/deps';
import { warnAndCarryOn } from '@/utils/errors';
import { createPlayback, type Playback } from './playback';
import type { Sound } from './transport';

async function writeTones({ files, system }: Device, plan: WarmUpPlan, signal: AbortSignal): Promise<Sound> {
  const name = `${system.newId()}.wav`;
  const samples = await renderTones(plan.tones, plan.durationMs, signal);
  await files.scratch.put(name, encodeWav(samples, TONE_RATE_HZ));
  const { uri, release } = await files.scratch.locate(name);
  return {
    uri,
    durationMs: plan.durationMs,
    release() {
      release();
      files.scratch.remove(name).catch(warnAndCarryOn('removing warm-up tones'));
    },
  };
}

/** The whole warm-up is one file, so its timing is the audio's own. `onEnded` follows its last breath. */
export function createWarmUpPlayback(deps: ServiceDeps, plan: WarmUpPlan, onEnded?: () => void): Playback {
  return createPlayback(deps, (signal) => writeTones(deps.device, plan, signal), onEnded);
}
