import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Span } from '@/analysis';
import type { System } from '@/device/system/types';
import { isWithin } from '@/rules/listening';
import type { ServiceDeps } from '@/services/deps';
import { clamp } from '@/utils/numbers';
import { type PlaybackState, UNLOADED } from './playbackState';
import { createTransport, type Locate, type Transport } from './transport';

/** A transport that can also repeat a stretch, or play one once. A seek outside the loop ends the loop. */
export interface Playback extends Transport {
  state: StoreApi<PlaybackState>;
  /** Doesn't start playing. */
  setLoop(span: Span | null): void;
  /**
   * Resolves to true when the span has played to its end, and to false if it was cut short.
   * Inside the loop it only plays on from the span's start, and resolves to false.
   */
  playPassage(span: Span): Promise<boolean>;
}

/** A timer and a seek both come a little late, so a stretch is ended this much before its time. */
const EARLY_MS = 16;

/** A player reports every 100 ms, too seldom to end a stretch by. A timer closes in on its end, by halves. */
function watchStretchEnd(state: StoreApi<PlaybackState>, transport: Transport, onReached: () => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  state.subscribe(({ playing, positionMs, speed, loop, passage }) => {
    clearTimeout(timer);
    const stretch = loop ?? passage;
    if (!playing || !stretch) return;

    const leftMs = (fromMs: number): number => Math.max(0, (stretch.endMs - fromMs) / speed);
    const check = (): void => {
      const waitMs = leftMs(transport.exactPositionMs());
      if (waitMs <= EARLY_MS) onReached();
      else timer = setTimeout(check, waitMs / 2);
    };
    timer = setTimeout(check, leftMs(positionMs) / 2);
  });
}

/** A phone that locks itself pauses its players. */
function stayAwakeWhilePlaying(state: StoreApi<PlaybackState>, system: System): void {
  let letSleep: (() => void) | undefined;
  state.subscribe(({ playing }) => {
    if (playing) letSleep ??= system.stayAwake();
    else {
      letSleep?.();
      letSleep = undefined;
    }
  });
}

/** `onEnded` is told each time that the sound plays out to its very end. */
export function createPlayback(deps: ServiceDeps, locate: Locate, onEnded?: () => void): Playback {
  const state = createStore(() => UNLOADED);
  const transport = createTransport(deps, state, locate, onSoundEnd);
  let settlePassage: ((completed: boolean) => void) | undefined;

  function isAtEnd(positionMs: number): boolean {
    const { status, durationMs } = state.getState();
    return status === 'ready' && positionMs >= durationMs;
  }

  function playFrom(positionMs: number): void {
    void transport.seek(positionMs);
    transport.play();
  }

  function dropPassage(): void {
    if (!state.getState().passage) return;
    settlePassage?.(false);
    state.setState({ passage: null });
  }

  function onStretchEnd(): void {
    const { loop, passage } = state.getState();
    if (loop && !isAtEnd(loop.startMs)) return playFrom(loop.startMs);
    settlePassage?.(true);
    transport.pause();
    // The playhead rests on what was played, not on what follows it.
    if (passage) state.setState({ positionMs: Math.min(state.getState().positionMs, passage.endMs - 1) });
  }

  function onSoundEnd(): void {
    onEnded?.();
    onStretchEnd();
    if (!state.getState().playing) void transport.seek(0);
  }

  watchStretchEnd(state, transport, onStretchEnd);
  stayAwakeWhilePlaying(state, deps.device.system);
  state.subscribe(({ playing }) => playing || dropPassage());

  return {
    ...transport,
    state,
    play() {
      const { loop, positionMs } = state.getState();
      if (loop && !isWithin(loop, positionMs)) playFrom(loop.startMs);
      else if (isAtEnd(positionMs)) playFrom(0);
      else transport.play();
    },
    seek(toMs) {
      const { loop, durationMs } = state.getState();
      const positionMs = clamp(toMs, 0, durationMs || Infinity);
      // A player that is moved to its end may not report that it has finished.
      if (isAtEnd(positionMs)) transport.pause();
      if (loop && !isWithin(loop, positionMs)) state.setState({ loop: null });
      dropPassage();
      return transport.seek(positionMs);
    },
    setLoop(span) {
      dropPassage();
      const loop = span && { startMs: span.startMs, endMs: span.endMs };
      state.setState({ loop });
      if (loop && state.getState().playing && !isWithin(loop, transport.exactPositionMs()))
        playFrom(loop.startMs);
    },
    async playPassage({ startMs, endMs }) {
      dropPassage();
      playFrom(startMs);
      const { loop, playing } = state.getState();
      if (!playing || (loop && isWithin(loop, startMs))) return false;
      state.setState({ loop: null, passage: { startMs, endMs } });
      return new Promise((resolve) => (settlePassage = resolve));
    },
  };
}
