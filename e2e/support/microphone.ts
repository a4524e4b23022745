/**
 * Watches what the browser's microphone hands to the app. On a busy machine Chromium's fake microphone
 * stutters and falls behind the clock, so a take is checked against what was handed over.
 */
import { expect, type Page } from '@playwright/test';
import { PitchDetector } from 'pitchy';
import { FULL_SCALE } from '@/audio/pcm';
import { rmsOf } from '../../tests/support/signals';
import { SUNG } from './settings';

type Audio = { samples: Float32Array; rateHz: number };

/** Web Audio works in blocks of this many samples: 4 ms of a take. */
const BLOCK = 128;
const NUMBER_BITS = 24;

/** Passes the input on, with each block's number spelled in the lowest bit of its first samples. */
const NUMBERING = `registerProcessor('numbering', class extends AudioWorkletProcessor {
  count = 0;
  process([[input = []]], [[output]]) {
    output.set(input);
    for (let bit = 0; bit < ${NUMBER_BITS}; bit++) {
      output[bit] = ((Math.round(output[bit] * ${FULL_SCALE}) & ~1) | ((this.count >> bit) & 1)) / ${FULL_SCALE};
    }
    this.count++;
    return true;
  }
})`;

declare const window: { inputs: MediaStreamTrack[]; listener: AudioContext; hiddenSeconds: number };

/** Call before the app loads. */
export const watchMicrophone = (page: Page) =>
  page.addInitScript((numbering) => {
    window.inputs = [];
    const { getUserMedia } = MediaDevices.prototype;
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      const stream = await getUserMedia.call(this, constraints);
      window.inputs.push(...stream.getTracks());
      return stream;
    };

    const { addModule } = AudioWorklet.prototype;
    AudioWorklet.prototype.addModule = async function (url) {
      await addModule.call(this, URL.createObjectURL(new Blob([numbering], { type: 'text/javascript' })));
      await addModule.call(this, url);
    };

    const { createMediaStreamSource } = AudioContext.prototype;
    AudioContext.prototype.createMediaStreamSource = function (stream) {
      window.listener = this;
      let hiddenAt = 0;
      document.onvisibilitychange = () => {
        if (document.hidden) hiddenAt = this.currentTime;
        else window.hiddenSeconds = this.currentTime - hiddenAt;
      };
      const node = new AudioWorkletNode(this, 'numbering', { channelCount: 1, channelCountMode: 'explicit' });
      return createMediaStreamSource.call(this, stream).connect(node) as MediaStreamAudioSourceNode;
    };
  }, NUMBERING);

/** The state of every input that the page has opened. */
export const inputStates = (page: Page) =>
  page.evaluate(() => window.inputs.map(({ readyState }) => readyState));

/** A clock that runs as the app is handed audio. */
export const audioSeconds = (page: Page) => page.evaluate(() => window.listener.currentTime);

/** On that clock, how long the tab was last hidden. */
export const hiddenSeconds = (page: Page) => page.evaluate(() => window.hiddenSeconds ?? 0);

const stretchesOf = (samples: Float32Array, length: number) =>
  Array.from({ length: Math.floor(samples.length / length) }, (_, i) =>
    samples.subarray(i * length, (i + 1) * length),
  );

const numberOf = (block: Float32Array) =>
  block.subarray(0, NUMBER_BITS).reduce((sum, sample, bit) => sum + (((sample * FULL_SCALE) & 1) << bit), 0);

/** Fails if even one sample was lost, added or repeated. */
export function expectNoGap({ samples, rateHz }: Audio) {
  const numbers = stretchesOf(samples, BLOCK).map(numberOf);
  const broken = numbers.findIndex((number, i) => number !== numbers[0] + i);
  expect(broken, `a gap at ${(broken * BLOCK) / rateHz} s`).toBe(-1);
}

/** Every second has the pitch and level that were sung. Medians see past a stutter of the fake microphone. */
export function expectAsSung({ samples, rateHz }: Audio) {
  const length = Math.round((8 * rateHz) / SUNG.hz);
  const detector = PitchDetector.forFloat32Array(length);
  for (const [index, second] of stretchesOf(samples, rateHz).entries()) {
    const parts = stretchesOf(second, length);
    const median = (measure: (part: Float32Array) => number) =>
      parts.map(measure).sort((a, b) => a - b)[parts.length >> 1];
    const hz = median((part) => detector.findPitch(part, rateHz)[0]);
    expect(Math.abs(1200 * Math.log2(hz / SUNG.hz)), `cents off at ${index} s`).toBeLessThan(5);
    expect(Math.abs(20 * Math.log10(median(rmsOf)) - SUNG.dbfs), `dB off at ${index} s`).toBeLessThan(1);
  }
}
