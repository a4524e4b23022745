import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_TAKE_MS } from '@/constants/limits';
import type { Draft } from '@/db/drafts';
import type { CaptureProgress } from '@/device/microphone/types';
import { canContinueTake, canStartTake } from '@/rules/space';
import type { ServiceDeps } from '@/services/deps';
import type { TakeLabel } from '@/services/takes/label';
import { messageOf, warnAndCarryOn } from '@/utils/errors';
import { type Interruption, recordSegment } from './capture';
import { beginDraft, discardDraft, finishDraft, saveDraft } from './drafts';
import type { JoinedAudio } from './join';
import { IDLE, QUIET, type RecorderCause, type RecorderPhase, type RecorderState } from './recorderState';
import { segmentName } from './segments';

const SPACE_CHECK_MS = 2_000;

export interface SavedTake {
  id: string;
  durationMs: number;
}

/** Commands take turns, and one that doesn't fit the phase does nothing, so a double tap acts once. */
export interface Recorder {
  state: StoreApi<RecorderState>;
  /** Looks for what would block a take, without asking the singer anything. */
  check(): Promise<void>;
  record(options: { withTones: boolean }): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<void>;
  save(label: TakeLabel): Promise<SavedTake | undefined>;
  discard(): Promise<void>;
  /** For when the screen goes away: saves whatever there is under `label`. Never rejects. */
  leave(label: TakeLabel): Promise<void>;
}

interface Session {
  draft: Draft;
  withTones: boolean;
  segmentsMs: number[];
  stopSegment?: () => Promise<void>;
  audio?: JoinedAudio | null;
}

const segmentsOf = ({ draft, segmentsMs }: Session): string[] =>
  segmentsMs.map((_, index) => segmentName(draft.id, index));

export function createRecorder(deps: ServiceDeps, afterSave: (takeId: string) => Promise<void>): Recorder {
  const { device, notices } = deps;
  const { microphone, files } = device;
  const state = createStore<RecorderState>(() => IDLE);
  const turns = new Mutex();
  /** The take in hand. Stale while the phase is idle. */
  let session: Session;

  const isIn = (...phases: RecorderPhase[]): boolean => phases.includes(state.getState().phase);
  const during = <T>(phases: RecorderPhase[], work: () => Promise<T>): Promise<T | undefined> =>
    turns.runExclusive(() => (isIn(...phases) ? work() : undefined));
  const { report } = notices;

  function onProgress({ recordedMs, levelDb, tooLoud }: CaptureProgress): void {
    const { segmentsMs } = session;
    const before = state.getState().elapsedMs;
    segmentsMs[segmentsMs.length - 1] = recordedMs;
    const elapsedMs = Math.min(
      MAX_TAKE_MS,
      segmentsMs.reduce((sum, ms) => sum + ms),
    );
    state.setState({ elapsedMs, levelDb, tooLoud });
    if (elapsedMs === MAX_TAKE_MS) stop('limit').catch(report);
    else if (Math.floor(elapsedMs / SPACE_CHECK_MS) > Math.floor(before / SPACE_CHECK_MS)) {
      files
        .freeBytes()
        .then((free) => (canContinueTake(free, segmentsMs) ? undefined : stop('low-space')))
        .catch(report);
    }
  }

  function onInterrupted(cause: Interruption): void {
    (cause === 'write-failed' ? stop(cause) : pause(cause)).catch(report);
  }

  /** A segment that fails to start keeps its number, so that a file it left is neither reused nor orphaned. */
  async function startSegment(): Promise<void> {
    const index = session.segmentsMs.push(0) - 1;
    const name = segmentName(session.draft.id, index);
    const options = { withTones: session.withTones, resumed: index > 0 };
    session.stopSegment = await recordSegment(device, name, options, { onProgress, onInterrupted });
    state.setState({ phase: 'recording', cause: null });
  }

  /** What was captured is on disk even when closing the file fails. */
  async function endSegment(next: Pick<RecorderState, 'phase' | 'cause'>): Promise<void> {
    const stopped = session.stopSegment?.();
    session.stopSegment = undefined;
    state.setState({ ...next, ...QUIET });
    await stopped?.catch(warnAndCarryOn('closing a segment'));
  }

  async function isBlocked(microphoneOff: boolean): Promise<boolean> {
    const cause = canStartTake(await files.freeBytes()) ? null : 'no-space';
    state.setState({ microphoneOff, cause });
    return microphoneOff || cause !== null;
  }

  async function record(withTones: boolean): Promise<void> {
    if (await isBlocked((await microphone.requestPermission()) !== 'granted')) return;
    session = { draft: await beginDraft(deps, device.system.newId()), withTones, segmentsMs: [] };
    try {
      await startSegment();
    } catch (error) {
      await microphone.release();
      await discardDraft(deps, session.draft, segmentsOf(session)).catch(
        warnAndCarryOn('discarding a take that did not start'),
      );
      throw error;
    }
  }

  /** Resolves to null, and goes idle, for a take that is too short. */
  async function joined(): Promise<JoinedAudio | null> {
    session.audio ??= await finishDraft(deps, session.draft, segmentsOf(session));
    if (!session.audio) state.setState({ ...IDLE, cause: 'too-short' });
    return session.audio;
  }

  async function finish(cause: RecorderCause | null): Promise<void> {
    await endSegment({ phase: 'finishing', cause });
    await microphone.release().catch(report);
    // The sheet opens even if joining fails: Save joins again, and shows the error if it persists.
    await joined().catch(warnAndCarryOn('joining segments'));
    if (isIn('finishing')) {
      state.setState({ phase: 'review', elapsedMs: session.audio?.durationMs ?? state.getState().elapsedMs });
    }
  }

  async function save(label: TakeLabel): Promise<SavedTake | undefined> {
    const audio = await joined();
    if (!audio) return;
    const { draft } = session;
    await saveDraft(deps, draft, audio, label);
    await afterSave(draft.id);
    state.setState(IDLE);
    return { id: draft.id, durationMs: audio.durationMs };
  }

  async function leave(label: TakeLabel): Promise<void> {
    try {
      if (isIn('recording', 'paused')) await finish(null);
      if (isIn('review') && (await save(label)))
        notices.say('Your take was kept. It is in the archive.', 'news');
    } catch (cause) {
      report(
        new Error(`Your take is safe, and will be saved at the next launch. ${messageOf(cause)}`, { cause }),
      );
    }
    state.setState(IDLE);
  }

  const pause = (cause: RecorderCause | null) =>
    during(['recording'], () => endSegment({ phase: 'paused', cause }));
  const stop = (cause: RecorderCause | null) => during(['recording', 'paused'], () => finish(cause));

  return {
    state,
    check: () =>
      during(['idle'], async () => void (await isBlocked((await microphone.permission()) === 'denied'))),
    record: ({ withTones }) => during(['idle'], () => record(withTones)),
    pause: () => pause(null),
    resume: () => during(['paused'], startSegment),
    stop: () => stop(null),
    save: (label) => during(['review'], () => save(label)),
    discard: () =>
      during(['review'], async () => {
        await discardDraft(deps, session.draft, segmentsOf(session));
        state.setState(IDLE);
      }),
    leave: (label) => turns.runExclusive(() => leave(label)),
  };
}
