import type { Device } from '@/device/types';
import type { WarmUpPlan } from '@/rules/warmUp';
import type { Base } from '@/services/base';
import { warnAndCarryOn } from '@/utils/errors';
import { renderTones, TONE_RATE_HZ } from '@/utils/tones';
import { encodeWav } from '@/utils/wav';
import { createPlayback, type Playback, type Sound } from './playback';

async function writeTones({ files, shell }: Device, plan: WarmUpPlan): Promise<Sound> {
  const name = `${shell.newId()}.wav`;
  await files.scratch.put(name, encodeWav(await renderTones(plan.tones, plan.durationMs), TONE_RATE_HZ));
  const { uri, release } = await files.scratch.locate(name);
  return {
    uri,
    durationMs: plan.durationMs,
    release() {
      release();
      files.scratch.remove(name).catch(warnAndCarryOn);
    },
  };
}

/** The whole warm-up is one file, so its timing is the audio's own. `onEnded` follows its last breath. */
export function createWarmUpPlayback(base: Base, plan: WarmUpPlan, onEnded?: () => void): Playback {
  return createPlayback(
    base,
    () => writeTones(base.device, plan),
    (_heardMs, ended) => ended && onEnded?.(),
  );
}
