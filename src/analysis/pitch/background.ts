import { inSlices, type Steps } from '@/analysis/steps';
import type { Evidence } from './evidence';

/** What lies under the singing around each frame, in the band of `Evidence.bandDbfs`. */
export interface Background {
  /** The usual level of the part that doesn't repeat. It shows a backing track even while the voice covers it. */
  noiseDbfs: Float32Array;
  /** The lowest level nearby. */
  floorDbfs: Float32Array;
}

/** Both change slowly, so they are worked out for each quarter of a second, from every fifth frame. */
const BLOCK = 25;
const STRIDE = 5;
/** To each side. */
const NOISE_BLOCKS = 12;
const FLOOR_BLOCKS = 23;
const NOISE_SHARE = 0.42;

/** The values of the blocks within `reach` of one. */
const around = (values: Float32Array, perBlock: number, block: number, reach: number): Float32Array =>
  values.slice(Math.max(0, block - reach) * perBlock, (block + reach + 1) * perBlock);

export function* measureBackground({ frameCount, bandDbfs, clarity }: Evidence): Steps<Background> {
  const aperiodicDbfs = new Float32Array(Math.ceil(frameCount / STRIDE));
  const lowestDbfs = new Float32Array(Math.ceil(frameCount / BLOCK)).fill(Infinity);
  yield* inSlices(frameCount, (from, to) => {
    for (let frame = from; frame < to; frame++) {
      const level = bandDbfs[frame];
      const block = (frame / BLOCK) | 0;
      if (level < lowestDbfs[block]) lowestDbfs[block] = level;
      if (frame % STRIDE === 0)
        aperiodicDbfs[frame / STRIDE] = level + 10 * Math.log10(1.001 - clarity[frame]);
    }
  });

  const noiseDbfs = new Float32Array(frameCount);
  const floorDbfs = new Float32Array(frameCount);
  for (let block = 0, from = 0; from < frameCount; block++, from += BLOCK) {
    const sorted = around(aperiodicDbfs, BLOCK / STRIDE, block, NOISE_BLOCKS).sort();
    noiseDbfs.fill(sorted[Math.floor(NOISE_SHARE * sorted.length)], from, from + BLOCK);
    floorDbfs.fill(Math.min(...around(lowestDbfs, 1, block, FLOOR_BLOCKS)), from, from + BLOCK);
    yield;
  }
  return { noiseDbfs, floorDbfs };
}
