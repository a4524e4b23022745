import { LISTEN_MS } from '@/constants/limits';
import type { Take } from '@/db/takes';
import type { ServiceDeps } from '@/services/deps';
import type { Archive } from '@/services/takes/archive';
import { withTakeAudio } from '@/services/takes/audioFile';
import { warnAndCarryOn } from '@/utils/errors';
import { createPlayback, type HeardListener, type Playback, type Sound } from './playback';

export type PlayableTake = Pick<Take, 'id' | 'filePath'>;

/** One listen a visit: after 5 s really played, or at the end of a shorter take. */
function listenCounter(onListen: () => void): HeardListener {
  let totalMs = 0;
  let counted = false;
  return (heardMs, ended, durationMs) => {
    totalMs += heardMs;
    // A take of exactly 5 s ends a hair before 5 s of it have been reported.
    const heardShortTake = ended && totalMs > 0 && durationMs <= LISTEN_MS + 200;
    if (counted || !(totalMs >= LISTEN_MS || heardShortTake)) return;
    counted = true;
    onListen();
  };
}

/** A visit to a take's player. */
export function createTakePlayback(deps: ServiceDeps, archive: Archive, take: PlayableTake): Playback {
  const { files } = deps.device;

  async function locate(): Promise<Sound> {
    const { sampleCount, durationMs } = await withTakeAudio(files.audio, take.filePath, (audio) => audio);
    if (sampleCount === 0) throw new Error('The audio file is damaged. It holds no audio.');
    const located = await files.audio.locate(take.filePath);
    archive.markOpened(take.id).catch(warnAndCarryOn('noting that a take was opened'));
    archive.ensureWaveform(take.id).catch(warnAndCarryOn('measuring a waveform'));
    return { ...located, durationMs };
  }

  return createPlayback(
    deps,
    locate,
    listenCounter(() => archive.countListen(take.id).catch(warnAndCarryOn('counting a listen'))),
  );
}
