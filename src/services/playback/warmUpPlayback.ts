import type { Device } from '@/device/types';
import type { WarmUpPlan } from '@/rules/warmUp';
import { redoneAtLaunch } from '@/utils/errors';
import { renderTones, TONE_RATE_HZ } from '@/utils/tones';
import { encodeWav } from '@/utils/wav';
import { createPlayback, type Playback } from './playback';

/** The whole warm-up is one file, so its timing is the audio's own. */
export function createWarmUpPlayback({ files, speaker, shell }: Device, plan: WarmUpPlan): Playback {
  return createPlayback(speaker, async () => {
    const name = `${shell.newId()}.wav`;
    await files.scratch.put(name, encodeWav(await renderTones(plan.tones, plan.durationMs), TONE_RATE_HZ));
    const { uri, release } = await files.scratch.locate(name);
    return {
      uri,
      durationMs: plan.durationMs,
      release() {
        release();
        files.scratch.remove(name).catch(redoneAtLaunch);
      },
    };
  });
}

/** Removes tones that a kill left behind. */
export async function clearTones({ files }: Device): Promise<void> {
  for (const name of await files.scratch.names()) await files.scratch.remove(name);
}
