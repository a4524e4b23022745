/** expo-audio's AudioPlayer, after AudioPlayer.swift, BaseAudioPlayer.kt and the two AudioModules. */
import { disk, pathOf } from '../disk';
import { app, isIos, native, SharedObject, volatile } from '../process';
import { type Component, hardware, session, type Signal } from './hardware';
import { decode } from './wavFile';

const focus = volatile(() => ({ holders: new Set<AudioPlayer>() }));

/** Whether a player has Android's audio focus or iOS's session, which keeps other apps' music stopped. */
export const holdsAudioFocus = () => focus.holders.size > 0;

/** Another app starts its music. Players are paused, and nothing starts them again. */
export function loseAudioFocus() {
  for (const player of focus.holders) player.pause();
  focus.holders.clear();
}

/** On Android, reading a player's property blocks JavaScript until the UI thread has answered. */
export const blockingReads = volatile(() => ({ count: 0 }));

export class AudioPlayer extends SharedObject implements Component {
  audio: ReturnType<typeof decode> = null;
  positionMs = 0;
  playing = false;
  speed = 1;
  keepsPitch = true;
  /** Android keeps this at the end, so a seek starts it again. */
  private playWhenReady = false;
  private pausedBySystem = false;
  private sinceUpdateMs = 0;

  constructor(
    readonly uri: string,
    private updateInterval: number,
    private keepAudioSessionActive = false,
  ) {
    super();
    if (!app.dying) session.components.add(this);
    void native(() => {
      const file = disk.files.get(pathOf(uri));
      this.audio = file ? decode(file.bytes) : null;
      this.update(this.audio ? {} : { error: isIos ? 'Cannot Open' : 'Source error' });
    });
  }

  get isLoaded() {
    return this.audio !== null;
  }

  get paused() {
    this.use();
    blockingReads.count++;
    return !this.playing;
  }

  get currentTime() {
    this.use();
    blockingReads.count++;
    return this.positionMs / 1000;
  }

  /** The silent switch is always on. */
  get audible() {
    return this.playing && session.mode.playsInSilentMode;
  }

  private get durationMs() {
    return this.audio ? (1000 * this.audio.samples.length) / this.audio.rateHz : 0;
  }

  private update(extra: object = {}) {
    this.sinceUpdateMs = 0;
    const { playing, isLoaded } = this;
    const status = {
      playing,
      isLoaded,
      currentTime: this.positionMs / 1000,
      playbackRate: this.speed,
      didJustFinish: false,
      error: null,
    };
    this.emit('playbackStatusUpdate', { ...status, ...extra });
  }

  private setPlaying(wanted: boolean) {
    this.playWhenReady = wanted;
    const playing = wanted && !hardware.call && this.positionMs < this.durationMs;
    if (playing === this.playing) return;
    this.playing = playing;
    this.update();
  }

  private yieldFocus() {
    if (!this.keepAudioSessionActive) focus.holders.delete(this);
  }

  /** During a call it does nothing and reports nothing. Android starts it when the call ends. */
  play() {
    this.use();
    if (!isIos && hardware.call) this.pausedBySystem = true;
    focus.holders.add(this);
    this.setPlaying(true);
  }

  /** On iOS this does not cancel the restart after a system pause. */
  pause() {
    this.use();
    if (!isIos) this.pausedBySystem = false;
    this.setPlaying(false);
    this.yieldFocus();
  }

  /** It doesn't start a paused player. iOS's lowest quality is a tape's, where the pitch falls with the speed. */
  setPlaybackRate(rate: number, quality?: 'low' | 'medium' | 'high') {
    this.use();
    this.speed = Math.min(2, Math.max(isIos ? 0 : 0.1, rate));
    this.keepsPitch = !isIos || quality !== 'low';
  }

  /** Without tolerances iOS may land anywhere near; here, on the second before. Android keeps whole ms. */
  seekTo(seconds: number, toleranceBefore?: number, toleranceAfter?: number) {
    this.use();
    return native(() => {
      const exact = toleranceBefore === 0 && toleranceAfter === 0;
      const toMs = isIos ? 1000 * (exact ? seconds : Math.floor(seconds)) : Math.trunc(seconds * 1000);
      this.positionMs = Math.max(0, Math.min(this.durationMs, toMs));
      if (!isIos && this.playWhenReady) this.setPlaying(true);
      this.update();
    });
  }

  release() {
    session.components.delete(this);
    focus.holders.delete(this);
    super.release();
  }

  advance(_signal: Signal, fromMs: number, toMs: number) {
    if (!this.playing) return;
    const playedMs = this.speed * (toMs - fromMs);
    this.positionMs = Math.min(this.durationMs, this.positionMs + playedMs);
    // iOS's interval is in the audio's time, and Android's in the clock's.
    this.sinceUpdateMs += isIos ? playedMs : toMs - fromMs;
    if (this.positionMs === this.durationMs) {
      this.playing = false;
      this.yieldFocus();
      this.update({ didJustFinish: true });
    } else if (this.sinceUpdateMs >= this.updateInterval) this.update();
  }

  pauseForSystem() {
    if (!this.playing) return;
    this.pausedBySystem = true;
    this.setPlaying(false);
  }

  resumeAfterSystemPause() {
    if (this.pausedBySystem) this.setPlaying(true);
    this.pausedBySystem = false;
  }

  onHeadsetRemoved() {
    if (isIos) this.pauseForSystem();
    else this.setPlaying(false);
  }
}
