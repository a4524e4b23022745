import { measureStretch, type Stretch } from '@/audio/waveform';
import { LISTEN_MS } from '@/constants/limits';
import type { Take } from '@/db/takes';
import type { Folder } from '@/device/files/types';
import type { ServiceDeps } from '@/services/deps';
import type { Archive } from '@/services/takes/archive';
import { withTakeAudio } from '@/services/takes/audioFile';
import { warnAndCarryOn } from '@/utils/errors';
import { createPlayback, type Playback } from './playback';
import type { Sound } from './transport';

export type PlayableTake = Pick<Take, 'id' | 'filePath'>;

/** A take of exactly 5 s ends a hair before 5 s of it have been reported. */
const SHORT_TAKE_MS = LISTEN_MS + 200;

async function locateAudio(folder: Folder, filePath: string): Promise<Sound> {
  const { sampleCount, durationMs } = await withTakeAudio(folder, filePath, (audio) => audio);
  if (sampleCount === 0) throw new Error('The audio file is damaged. It holds no audio.');
  return { ...(await folder.locate(filePath)), durationMs };
}

/** For a waveform that is zoomed in, where the stored outline would be too coarse. */
export const readStretchPeaks = (
  { device }: ServiceDeps,
  filePath: string,
  stretch: Stretch,
  signal: AbortSignal,
): Promise<string> =>
  withTakeAudio(device.files.audio, filePath, (audio) => measureStretch(audio, stretch, signal));

/** Plays a take that isn't saved yet, which is no listen. */
export const createDraftPlayback = (deps: ServiceDeps, findFile: () => Promise<string>): Playback =>
  createPlayback(deps, async () => locateAudio(deps.device.files.audio, await findFile()));

/** A visit to a take's player. It is one listen, after 5 s of real playing or at the end of a shorter take. */
export function createTakePlayback(deps: ServiceDeps, archive: Archive, take: PlayableTake): Playback {
  let counted = false;

  function countListen(): void {
    if (!counted) archive.countListen(take.id).catch(warnAndCarryOn('counting a listen'));
    counted = true;
  }

  async function locate(): Promise<Sound> {
    const sound = await locateAudio(deps.device.files.audio, take.filePath);
    archive.markOpened(take.id).catch(warnAndCarryOn('noting that a take was opened'));
    archive.ensureWaveform(take.id).catch(warnAndCarryOn('measuring a waveform'));
    return sound;
  }

  const playback = createPlayback(deps, locate, () => {
    const { heardMs, durationMs } = playback.state.getState();
    if (heardMs > 0 && durationMs <= SHORT_TAKE_MS) countListen();
  });
  playback.state.subscribe(({ heardMs }) => heardMs >= LISTEN_MS && countListen());
  return playback;
}
