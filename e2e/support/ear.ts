/** Listens to what the app's player really sends to the speaker. */
import type { Page } from '@playwright/test';

const RATE_HZ = 32_000;
/** An audio worklet is given 128 samples at a time. */
export const BLOCK_MS = (1000 * 128) / RATE_HZ;

export interface Block {
  peak: number;
  /** Upward crossings of zero. */
  cycles: number;
}

const WORKLET = `
  registerProcessor('ear', class extends AudioWorkletProcessor {
    last = 0;
    process([[samples = []]]) {
      const block = { peak: 0, cycles: 0 };
      for (const sample of samples) {
        block.peak = Math.max(block.peak, sample);
        if (this.last < 0 && sample >= 0) block.cycles++;
        this.last = sample;
      }
      if (block.peak > 0.01) this.port.postMessage(block);
      return true;
    }
  });`;

/** Call before the app is opened. Returns the function that gives every block with sound in it so far. */
export async function listenIn(page: Page) {
  await page.addInitScript(
    ([worklet, sampleRate]) => {
      const heard: Block[] = [];
      Object.assign(window, { heard });
      window.Audio = class extends Audio {
        constructor(source?: string) {
          super(source);
          const context = new AudioContext({ sampleRate });
          const player = context.createMediaElementSource(this);
          const module = URL.createObjectURL(new Blob([worklet], { type: 'text/javascript' }));
          void context.audioWorklet.addModule(module).then(() => {
            const ear = new AudioWorkletNode(context, 'ear');
            ear.port.onmessage = ({ data }) => heard.push(data);
            player.connect(ear).connect(context.destination);
          });
          this.addEventListener('play', () => void context.resume());
        }
      };
    },
    [WORKLET, RATE_HZ] as const,
  );
  const blocks: Block[] = [];
  return async () => {
    // Only the new ones, and as text: handing over many objects would hold up the page that is being timed.
    blocks.push(...JSON.parse(await page.evaluate<string>('JSON.stringify(heard.splice(0))')));
    return blocks;
  };
}
