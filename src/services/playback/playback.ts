import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Span } from '@/analysis';
import type { Player, PlayerStatus } from '@/device/player/types';
import type { ServiceDeps } from '@/services/deps';
import { explain } from '@/utils/errors';
import { clamp } from '@/utils/numbers';

export interface Sound {
  uri: string;
  durationMs: number;
  release(): void;
}

export interface PlaybackState {
  status: 'loading' | 'ready' | 'failed';
  error: string | null;
  playing: boolean;
  positionMs: number;
  durationMs: number;
  /** The stretch being played on its own, if any. */
  passage: (Span & { loop: boolean }) | null;
}

/** Commands given while the sound is loading apply once it has loaded. */
export interface Playback {
  state: StoreApi<PlaybackState>;
  /** Loads the sound, and returns the function that stops and frees it. */
  open(): () => void;
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  playPassage(span: Span, loop: boolean): Promise<void>;
  /** Fresher than `state`, for drawing on every frame. */
  exactPositionMs(): number;
}

/** Told of audio that really played, which a seek is not. */
export type HeardListener = (heardMs: number, ended: boolean, durationMs: number) => void;

/** A bigger step between two updates is a jump, not playing. */
const MAX_STEP_MS = 1_500;

export function createPlayback(
  { device, notices }: ServiceDeps,
  locate: () => Promise<Sound>,
  onHeard?: HeardListener,
): Playback {
  const state = createStore<PlaybackState>(() => ({
    status: 'loading',
    error: null,
    playing: false,
    positionMs: 0,
    durationMs: 0,
    passage: null,
  }));
  let player: Player | undefined;
  let seeksUnderWay = 0;
  /** Until the player confirms a Play, its reports of being stopped are stale. */
  let confirmed = false;

  const fail = (error: unknown): void =>
    state.setState({ status: 'failed', error: explain(error), playing: false });

  function isAtEnd(positionMs = state.getState().positionMs): boolean {
    const { status, durationMs } = state.getState();
    return status === 'ready' && positionMs >= durationMs;
  }

  function play(): void {
    if (state.getState().status === 'failed') return;
    if (isAtEnd()) void moveTo(0);
    confirmed = false;
    state.setState({ playing: true });
    startWhenInPlace();
  }

  /** Started before a seek has landed, a player would sound the old place, or nothing at its end. */
  function startWhenInPlace(): void {
    if (seeksUnderWay === 0 && !confirmed && state.getState().playing) player?.play();
  }

  function pause(): void {
    player?.pause();
    state.setState({ playing: false, positionMs: exactPositionMs() });
  }

  async function moveTo(positionMs: number): Promise<void> {
    state.setState({ positionMs });
    seeksUnderWay++;
    await player?.seek(positionMs).catch(fail);
    seeksUnderWay--;
    startWhenInPlace();
  }

  function playPassage(span: Span, loop: boolean): Promise<void> {
    state.setState({ passage: { startMs: span.startMs, endMs: span.endMs, loop } });
    const moved = moveTo(span.startMs);
    play();
    return moved;
  }

  function exactPositionMs(): number {
    const { playing, positionMs } = state.getState();
    return player && playing && seeksUnderWay === 0 ? player.positionMs() : positionMs;
  }

  function onStatus({ playing, positionMs, ended, refused, error }: PlayerStatus): void {
    if (error) return fail(error);
    const before = state.getState();
    if (seeksUnderWay > 0 || !before.playing) return;

    const stepMs = positionMs - before.positionMs;
    onHeard?.(stepMs > 0 && stepMs <= MAX_STEP_MS ? stepMs : 0, ended, before.durationMs);

    const { passage } = before;
    if (ended || (passage && positionMs >= passage.endMs)) {
      if (passage?.loop) return void playPassage(passage, true);
      pause();
      state.setState({ passage: null });
      if (ended) void moveTo(0);
      return;
    }
    confirmed ||= playing;
    if (playing) state.setState({ positionMs });
    // The system has stopped it, for a call or the like, and would start it again unless it is paused too.
    else if (confirmed || refused) pause();
    if (refused) notices.say('The sound didn’t start. A call or another app may be using it.', 'problem');
  }

  function open(): () => void {
    let closed = false;
    let sound: Sound | undefined;
    const loading = (async () => {
      sound = await locate();
      const loaded = await device.speaker.load(sound.uri, (status) => closed || onStatus(status));
      if (closed) return loaded.release();
      player = loaded;
      state.setState({ status: 'ready', durationMs: sound.durationMs });
      if (state.getState().positionMs > 0) await moveTo(state.getState().positionMs);
      if (state.getState().playing) play();
    })().catch((error) => closed || fail(error));

    return () => {
      closed = true;
      player?.release();
      player = undefined;
      state.setState({ status: 'loading', error: null, playing: false, passage: null });
      void loading.then(() => sound?.release());
    };
  }

  return {
    state,
    open,
    play,
    pause,
    seek(positionMs) {
      // A player that is moved to its end may not report that it has finished.
      if (isAtEnd(positionMs)) pause();
      state.setState({ passage: null });
      return moveTo(clamp(positionMs, 0, state.getState().durationMs || Infinity));
    },
    playPassage,
    exactPositionMs,
  };
}
