import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { MAX_TAKE_MS, MIN_TAKE_MS } from '@/constants/limits';
import type { CaptureProgress } from '@/device/microphone/types';
import { canContinueTake, canStartTake } from '@/rules/space';
import { markProblem, refuse } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';
import { NO_LABEL, type TakeLabel } from '@/services/takes/label';
import { localDayOf } from '@/utils/days';
import { explain, warnAndCarryOn } from '@/utils/errors';
import { createAnnotator } from './annotations';
import { alertWhenAway } from './awayAlert';
import type { Interruption } from './capture';
import { EXPLANATIONS, type RecorderCause } from './causes';
import { beginDraft, saveDraft } from './drafts';
import type { JoinedAudio } from './join';
import { withinLimits } from './labels';
import { IDLE, QUIET, type RecorderPhase, type RecorderState } from './recorderState';
import { createSession, type Session } from './session';
import type { Recorder, SavedTake, TakeOptions } from './types';

export type { Recorder };

const SPACE_CHECK_MS = 2_000;

export function createRecorder(deps: ServiceDeps, afterSave: (takeId: string) => Promise<void>): Recorder {
  const { microphone, files, system } = deps.device;
  const { say, report } = deps.notices;
  const state = createStore<RecorderState>(() => IDLE);
  const turns = new Mutex();
  /** Stale while the phase is idle. */
  let session: Session;
  alertWhenAway(deps.device, state);

  const isIn = (...phases: RecorderPhase[]): boolean => phases.includes(state.getState().phase);
  const during = <T>(phases: RecorderPhase[], work: () => Promise<T>): Promise<T | undefined> =>
    turns.runExclusive(() => (isIn(...phases) ? work() : undefined));

  function onProgress({ levelDb, tooLoud }: CaptureProgress): void {
    const beforeMs = state.getState().elapsedMs;
    const elapsedMs = session.elapsedMs();
    state.setState({ elapsedMs, levelDb, tooLoud });
    if (elapsedMs === MAX_TAKE_MS) stop('limit').catch(report);
    else if (Math.floor(elapsedMs / SPACE_CHECK_MS) > Math.floor(beforeMs / SPACE_CHECK_MS)) {
      stopIfSpaceIsLow().catch(report);
    }
  }

  async function stopIfSpaceIsLow(): Promise<void> {
    if (!canContinueTake(await files.freeBytes(), session.segmentsMs)) await stop('low-space');
  }

  function onInterrupted(cause: Interruption): void {
    (cause === 'write-failed' || cause === 'low-space' ? stop(cause) : pause(cause)).catch(report);
  }

  async function startSegment(): Promise<void> {
    await session.startSegment({ onProgress, onInterrupted });
    state.setState({ phase: 'recording', cause: null });
  }

  async function endSegment(next: Pick<RecorderState, 'phase' | 'cause'>): Promise<void> {
    const ended = session.endSegment();
    state.setState({ ...next, ...QUIET });
    await ended;
    state.setState({ elapsedMs: session.elapsedMs() });
  }

  /** Says so when there is none. */
  async function hasSpace(): Promise<boolean> {
    const enough = canStartTake(await files.freeBytes());
    state.setState({ cause: enough ? null : 'no-space' });
    return enough;
  }

  async function canRecord(microphoneOff: boolean): Promise<boolean> {
    state.setState({ microphoneOff });
    return (await hasSpace()) && !microphoneOff;
  }

  async function record({ withTones, label = NO_LABEL }: TakeOptions): Promise<void> {
    if (!(await canRecord((await microphone.requestPermission()) !== 'granted'))) return;
    session = createSession(deps, await beginDraft(deps, system.newId(), label), withTones);
    try {
      await startSegment();
      state.setState({ label });
    } catch (error) {
      await microphone.release().catch(warnAndCarryOn('leaving recording mode'));
      await session.discard().catch(warnAndCarryOn('discarding a take that did not start'));
      throw error;
    }
  }

  /** Resolves to null, and goes idle, for a take that is too short. */
  async function joined(): Promise<JoinedAudio | null> {
    const audio = await session.join();
    if (!audio) state.setState({ ...IDLE, cause: 'too-short' });
    return audio;
  }

  async function finish(cause: RecorderCause | null): Promise<void> {
    await endSegment({ phase: 'finishing', cause });
    await Promise.all([microphone.release().catch(report), session.measureAll()]);
    // Joining goes on behind the sheet. If it fails, Save joins again and shows the error.
    const joining = joined().catch(warnAndCarryOn('joining segments'));
    if (session.elapsedMs() < MIN_TAKE_MS) await joining;
    if (isIn('finishing')) state.setState({ phase: 'review', elapsedMs: session.elapsedMs() });
  }

  async function joinedFile(): Promise<string> {
    const audio = await joined();
    if (!audio) throw new Error(EXPLANATIONS['too-short']);
    return audio.filePath;
  }

  async function save(label = withinLimits(state.getState().label)): Promise<SavedTake | undefined> {
    const audio = await joined();
    if (!audio) return;
    const draft = { ...session.draft, marks: state.getState().marks };
    await saveDraft(deps, draft, { ...audio, savedDay: localDayOf(new Date()) }, label);
    await afterSave(draft.id);
    state.setState(IDLE);
    return { id: draft.id, durationMs: audio.durationMs };
  }

  async function leave(label?: TakeLabel): Promise<void> {
    try {
      if (isIn('recording', 'paused')) await finish(null);
      if (isIn('review') && (await save(label))) say('Your take was kept. It is in the archive.', 'news');
    } catch (cause) {
      say(`Your take is safe, and will be saved at the next launch. ${explain(cause)}`, 'problem');
    }
    state.setState(IDLE);
  }

  const pause = (cause: RecorderCause | null) =>
    during(['recording'], () => endSegment({ phase: 'paused', cause }));
  const stop = (cause: RecorderCause | null) => during(['recording', 'paused'], () => finish(cause));

  return {
    state,
    ...createAnnotator(deps.db, state, () => session.draft.id),
    check: () =>
      during(['idle'], async () => void (await canRecord((await microphone.permission()) === 'denied'))),
    record: (options) => during(['idle'], () => record(options)),
    pause: () => pause(null),
    resume: () => during(['paused'], async () => ((await hasSpace()) ? startSegment() : undefined)),
    stop: () => stop(null),
    joinedFile,
    save: (label) =>
      during(['review'], () => {
        for (const { text } of state.getState().marks) refuse(markProblem(text));
        return save(label);
      }),
    discard: () => during(['review'], () => session.discard().then(() => state.setState(IDLE))),
    leave: (label) => turns.runExclusive(() => leave(label)),
  };
}
