import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Span } from '@/analysis';
import type { Playback } from '@/services/playback/playback';
import type { PlaybackState } from '@/services/playback/playbackState';
import { following, revealing, shareOf, shows, type Viewport, zoomed } from './viewport';

/** How long a view that was moved by hand stays put before it follows playback again. */
const LINGER_MS = 2_500;

/** The view and playhead under a waveform, or under all of a screen's charts. */
export interface Timeline {
  playback: Playback;
  view: StoreApi<Viewport>;
  /** In milliseconds. It changes on every frame of playback. */
  playhead: StoreApi<number>;
  /** Follows playback, and returns the function that stops following. */
  open(): () => void;
  /** Moves the view by hand. */
  steer(move: (view: Viewport) => Viewport): void;
  /** The view never moves by itself under a finger. */
  grab(): void;
  letGo(): void;
  /** Zooms around the playhead if it is in view, else around the middle. */
  zoom(factor: number): void;
  /** Holds the playhead under a finger, without moving the audio. Null hands it back. */
  scrub(tMs: number | null): void;
  seek(tMs: number): void;
  /** Plays a span once and shows it. */
  hear(span: Span): void;
  /** Plays a span over and over, and shows it. */
  loop(span: Span): void;
}

export function createTimeline(playback: Playback, opening: Viewport): Timeline {
  const view = createStore(() => opening);
  const playhead = createStore(() => playback.estimatedPositionMs());
  const change = (move: (view: Viewport) => Viewport): void => view.setState(move, true);
  let fingersDown = 0;
  let lingerUntil = 0;
  let frame = 0;
  let scrubbedMs: number | null = null;
  const movePlayhead = (tMs: number): void => playhead.setState(scrubbedMs ?? tMs);

  function advance(): void {
    const { loop, passage } = playback.state.getState();
    const stopMs = (loop ?? passage)?.endMs ?? opening.takeMs;
    const tMs = Math.min(stopMs, playback.estimatedPositionMs());
    movePlayhead(tMs);
    if (fingersDown === 0 && Date.now() >= lingerUntil) change((now) => following(now, tMs, stopMs));
    frame = requestAnimationFrame(advance);
  }

  function onPlayback({ playing, positionMs }: PlaybackState, before: PlaybackState): void {
    if (playing !== before.playing) {
      cancelAnimationFrame(frame);
      lingerUntil = 0;
      if (playing) advance();
    }
    if (playing) return;
    movePlayhead(positionMs);
    const skipped = !before.playing && positionMs !== before.positionMs;
    if (skipped) show({ startMs: positionMs, endMs: positionMs });
  }

  function show(span: Span): void {
    lingerUntil = 0;
    change((now) => revealing(now, span));
  }

  function linger(): void {
    lingerUntil = Date.now() + LINGER_MS;
  }

  return {
    playback,
    view,
    playhead,
    open() {
      const unsubscribe = playback.state.subscribe(onPlayback);
      if (playback.state.getState().playing) advance();
      return () => {
        unsubscribe();
        cancelAnimationFrame(frame);
      };
    },
    steer(move) {
      linger();
      change(move);
    },
    grab() {
      fingersDown++;
    },
    letGo() {
      linger();
      fingersDown--;
    },
    zoom(factor) {
      const tMs = playhead.getState();
      change((now) => zoomed(now, factor, shows(now, tMs) ? shareOf(now, tMs) : 0.5));
    },
    scrub(tMs) {
      scrubbedMs = tMs;
      movePlayhead(playback.state.getState().positionMs);
    },
    seek(tMs) {
      show({ startMs: tMs, endMs: tMs });
      void playback.seek(tMs);
    },
    hear(span) {
      show(span);
      void playback.playPassage(span);
    },
    loop(span) {
      show(span);
      void playback.seek(span.startMs);
      playback.setLoop(span);
      playback.play();
    },
  };
}
