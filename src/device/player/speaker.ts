import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { allowPlayback } from '@/device/audioSession';
import { createPositionClock } from './positionClock';
import type { Player, PlayerStatus, Speaker } from './types';

const UPDATE_MS = 100;
/** A wireless speaker can take 2 s to start. */
const START_TIMEOUT_MS = 3_000;
const LOAD_TIMEOUT_MS = 15_000;

function whenLoaded(player: AudioPlayer): Promise<void> {
  return new Promise((resolve, reject) => {
    const settle = (error?: string | null): void => {
      clearTimeout(deadline);
      updates.remove();
      if (error) reject(new Error(`The audio could not be loaded: ${error}`));
      else resolve();
    };
    const deadline = setTimeout(() => settle('the player did not answer.'), LOAD_TIMEOUT_MS);
    const updates = player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) settle(error);
    });
    if (player.isLoaded) settle();
  });
}

function control(player: AudioPlayer, onStatus: (status: PlayerStatus) => void): Player {
  const clock = createPositionClock();
  let meantToPlay = false;
  let atEnd = false;
  /** Set on release, after which the native object throws at any use. */
  let finalMs: number | undefined;
  let startDeadline: ReturnType<typeof setTimeout> | undefined;

  const released = (): boolean => finalMs !== undefined;
  const positionMs = (): number => finalMs ?? player.currentTime * 1000;

  function pause(): void {
    meantToPlay = false;
    clearTimeout(startDeadline);
    player.pause();
  }

  /** During a call a player neither starts nor says so, and Android would start it when the call ends. */
  function expectToMoveFrom(fromMs: number): void {
    clearTimeout(startDeadline);
    startDeadline = setTimeout(() => {
      if (positionMs() !== fromMs) return;
      pause();
      onStatus({ playing: false, positionMs: fromMs, ended: false, refused: true, error: null });
    }, START_TIMEOUT_MS);
  }

  function report({ playing, currentTime, playbackRate, didJustFinish, error }: AudioStatus): void {
    clock.report(currentTime * 1000, playing ? playbackRate : 0);
    // A browser repeats `didJustFinish` for as long as the position stays at the end.
    const ended = didJustFinish && !atEnd;
    atEnd = didJustFinish;
    // Android would play on at the next seek, and iOS restarts what the system paused even after our pause.
    if (ended || (playing && !meantToPlay)) pause();
    onStatus({
      // `playing` alone drops out for a moment at each start and seek.
      playing: meantToPlay && !error && (playing || !player.paused),
      positionMs: currentTime * 1000,
      ended,
      error: error ?? null,
    });
  }

  const updates = player.addListener('playbackStatusUpdate', report);
  // A browser reports only four times a second, whatever interval is asked for.
  const ticker =
    Platform.OS === 'web'
      ? setInterval(() => player.playing && report(player.currentStatus), UPDATE_MS)
      : undefined;

  return {
    positionMs,
    estimatedPositionMs: clock.positionMs,
    play() {
      if (released()) return;
      meantToPlay = true;
      player.play();
      const fromMs = positionMs();
      clock.jumpTo(fromMs);
      expectToMoveFrom(fromMs);
    },
    pause() {
      if (!released()) pause();
    },
    async seek(toMs) {
      clearTimeout(startDeadline);
      // Without tolerances iOS lands wherever is quickest.
      if (!released()) await player.seekTo(toMs / 1000, 0, 0);
      clock.jumpTo(toMs);
    },
    setSpeed(speed) {
      // With any lower quality a browser shifts the pitch.
      if (!released()) player.setPlaybackRate(speed, 'high');
    },
    release() {
      if (released()) return;
      finalMs = positionMs();
      clearInterval(ticker);
      updates.remove();
      pause();
      player.release();
    },
  };
}

export const speaker: Speaker = {
  async load(uri, onStatus) {
    await allowPlayback();
    // Without `keepAudioSessionActive`, a pause gives up the audio focus, and other apps' music comes back.
    const player = createAudioPlayer({ uri }, { updateInterval: UPDATE_MS });
    try {
      await whenLoaded(player);
    } catch (error) {
      player.release();
      throw error;
    }
    return control(player, onStatus);
  },
};
