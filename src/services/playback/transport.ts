import type { StoreApi } from 'zustand/vanilla';
import type { Player, PlayerStatus } from '@/device/player/types';
import type { Speed } from '@/rules/listening';
import type { ServiceDeps } from '@/services/deps';
import { explain } from '@/utils/errors';
import type { PlaybackState } from './playbackState';

export interface Sound {
  uri: string;
  durationMs: number;
  release(): void;
}

/** Finds or makes the sound. `signal` aborts when it is no longer wanted. */
export type Locate = (signal: AbortSignal) => Promise<Sound>;

/** Commands given while the sound is loading apply once it has loaded. */
export interface Transport {
  /** Loads the sound, and returns the function that stops and frees it. */
  open(): () => void;
  play(): void;
  pause(): void;
  seek(positionMs: number): Promise<void>;
  setSpeed(speed: Speed): void;
  /** Asks the player, which on Android waits for the UI thread. For taps, not for frames. */
  exactPositionMs(): number;
  /** Carried on from the player's last report, at no cost. For drawing every frame. */
  estimatedPositionMs(): number;
}

/** A bigger step between two positions is a jump, not playing. */
const MAX_STEP_MS = 1_500;

/** Keeps a device's player and `state` in step. `onEnded` is told when the sound has played out. */
export function createTransport(
  { device, notices }: ServiceDeps,
  state: StoreApi<PlaybackState>,
  locate: Locate,
  onEnded: () => void,
): Transport {
  let player: Player | undefined;
  let seeksUnderWay = 0;
  /** Until the player confirms a Play, its reports of being stopped are stale. */
  let confirmed = false;

  const fail = (error: unknown): void =>
    state.setState({ status: 'failed', error: explain(error), playing: false });
  const isRunning = (): boolean => seeksUnderWay === 0 && state.getState().playing;
  const exactPositionMs = (): number =>
    player && isRunning() ? player.positionMs() : state.getState().positionMs;

  function playedTo(positionMs: number): Partial<PlaybackState> {
    const { positionMs: fromMs, heardMs, speed } = state.getState();
    const stepMs = positionMs - fromMs;
    return { positionMs, heardMs: heardMs + (stepMs > 0 && stepMs <= MAX_STEP_MS ? stepMs / speed : 0) };
  }

  function play(): void {
    if (state.getState().status === 'failed') return;
    confirmed = false;
    state.setState({ playing: true });
    startWhenInPlace();
  }

  /** Started before a seek has landed, a player would sound the old place, or nothing at its end. */
  function startWhenInPlace(): void {
    if (isRunning() && !confirmed) player?.play();
  }

  function pause(): void {
    if (!state.getState().playing) return;
    player?.pause();
    state.setState({ ...playedTo(exactPositionMs()), playing: false });
  }

  async function seek(positionMs: number): Promise<void> {
    const played = playedTo(exactPositionMs());
    seeksUnderWay++;
    const landed = player?.seek(positionMs).catch(fail);
    state.setState({ ...played, positionMs });
    await landed;
    seeksUnderWay--;
    startWhenInPlace();
  }

  function onStatus({ playing, positionMs, ended, refused, error }: PlayerStatus): void {
    if (error) return fail(error);
    if (!isRunning()) return;
    if (playing || ended) state.setState(playedTo(positionMs));
    if (ended) return onEnded();
    confirmed ||= playing;
    // The system has stopped it, for a call or the like, and would start it again unless it is paused too.
    if (!playing && (confirmed || refused)) pause();
    if (refused) notices.say('The sound didn’t start. A call or another app may be using it.', 'problem');
  }

  function open(): () => void {
    const visit = new AbortController();
    const { signal } = visit;
    let sound: Sound | undefined;
    const loading = (async () => {
      sound = await locate(signal);
      const loaded = await device.speaker.load(sound.uri, (status) => signal.aborted || onStatus(status));
      if (signal.aborted) return loaded.release();
      player = loaded;
      const { positionMs, speed } = state.getState();
      player.setSpeed(speed);
      state.setState({ status: 'ready', durationMs: sound.durationMs });
      if (positionMs > 0) await seek(positionMs);
      else startWhenInPlace();
    })().catch((error) => signal.aborted || fail(error));

    return () => {
      visit.abort();
      player?.release();
      player = undefined;
      state.setState({ status: 'loading', error: null, playing: false });
      void loading.then(() => sound?.release());
    };
  }

  return {
    open,
    play,
    pause,
    seek,
    setSpeed(speed) {
      state.setState({ ...playedTo(exactPositionMs()), speed });
      player?.setSpeed(speed);
    },
    exactPositionMs,
    estimatedPositionMs: () =>
      player && isRunning() ? player.estimatedPositionMs() : state.getState().positionMs,
  };
}
