/** expo-audio's AudioPlayer, after AudioPlayer.swift and BaseAudioPlayer.kt. */
import { disk, pathOf } from '../disk';
import { app, isIos, native, SharedObject } from '../process';
import { type Component, hardware, session, type Signal } from './hardware';
import { decode } from './wavFile';

export class AudioPlayer extends SharedObject implements Component {
  audio: ReturnType<typeof decode> = null;
  positionMs = 0;
  playing = false;
  /** Android keeps this at the end, so a seek starts it again. */
  private playWhenReady = false;
  private pausedBySystem = false;
  private sinceUpdateMs = 0;

  constructor(
    readonly uri: string,
    private updateInterval: number,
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
    return !this.playing;
  }

  get currentTime() {
    this.use();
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

  /** During a call it does nothing and reports nothing. Android starts it when the call ends. */
  play() {
    this.use();
    if (!isIos && hardware.call) this.pausedBySystem = true;
    this.setPlaying(true);
  }

  /** On iOS this does not cancel the restart after a system pause. */
  pause() {
    this.use();
    if (!isIos) this.pausedBySystem = false;
    this.setPlaying(false);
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
    super.release();
  }

  advance(_signal: Signal, fromMs: number, toMs: number) {
    if (!this.playing) return;
    this.positionMs = Math.min(this.durationMs, this.positionMs + toMs - fromMs);
    this.sinceUpdateMs += toMs - fromMs;
    if (this.positionMs === this.durationMs) {
      this.playing = false;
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
