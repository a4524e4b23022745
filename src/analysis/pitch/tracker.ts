import { FRAME_SAMPLES, frameCountOf, HOP_SAMPLES, HOPS_PER_FRAME, SILENCE_DBFS } from '@/analysis/framing';
import { createBandSplitter, DECIMATION } from './bandSplitter';
import { createEvidence, type Evidence, keepCandidates } from './evidence';
import { createFullBandSearch } from './fullBandSearch';
import { createLowBandSearch } from './lowBandSearch';

const { log10, max } = Math;

export interface Tracker {
  push(samples: Float32Array): void;
  finish(): Evidence;
}

/** Samples are worked on in fixed blocks, so the caller's chunks can't change the result. */
const BLOCK = 128 * HOP_SAMPLES;
/** A frame and its longest lag, kept in front of each block. */
const HISTORY = FRAME_SAMPLES + 2 * HOP_SAMPLES;
/** The filter and the lags both look back. Reading the low band 3 ms ahead keeps pitch on the frame's centre. */
const LEAD = 48;

/** A few steps of 16-bit audio. Nothing fainter is searched for a pitch. */
const FAINTEST_DBFS = -78;
/** This far under the frame's whole level, the low band holds only what leaked through its filter. */
const EMPTY_BAND_DB = 40;
/** A high note's strong harmonics may lie above the low band, so its level counts as no further under than this. */
const MAX_BAND_LOSS_DB = 12;

/** The first pass: levels and pitch candidates for each frame of `sampleCount` samples within ±`fullScale`. */
export function createTracker(sampleCount: number, fullScale: number): Tracker {
  const evidence = createEvidence(frameCountOf(sampleCount));
  const full = new Float32Array(HISTORY + BLOCK);
  const low = new Float64Array(full.length / DECIMATION);
  const bands = createBandSplitter(full, low);
  const searchLowBand = createLowBandSearch(low);
  const searchFullBand = createFullBandSearch(full);

  const fullPower = fullScale * fullScale;
  const silentPower = fullPower * 10 ** (SILENCE_DBFS / 10);
  const dbfsOf = (power: number): number =>
    power > silentPower ? 10 * log10(power / fullPower) : SILENCE_DBFS;

  function measureLevels(frame: number): void {
    evidence.dbfs[frame] = dbfsOf(bands.power());
    evidence.bandDbfs[frame] = dbfsOf(bands.lowPower());
    evidence.trebleDbfs[frame] = dbfsOf(bands.treblePower());
  }

  function findCandidates(frame: number, end: number): void {
    const dbfs = evidence.dbfs[frame];
    const lowDbfs = evidence.bandDbfs[frame];
    evidence.bandDbfs[frame] = max(lowDbfs, dbfs - MAX_BAND_LOSS_DB);
    if (dbfs <= FAINTEST_DBFS) return;
    const underDb = dbfs - lowDbfs;
    const candidates = underDb < EMPTY_BAND_DB ? searchLowBand(frame, (end + LEAD) / DECIMATION) : [];
    keepCandidates(evidence, frame, searchFullBand(frame, end - FRAME_SAMPLES / 2, candidates, underDb));
  }

  let filled = HISTORY;
  /** The frame that ends with the next hop. */
  let frame = 1 - HOPS_PER_FRAME;

  function measureBlock(): void {
    const { frameCount } = evidence;
    for (let end = HISTORY + HOP_SAMPLES; end <= full.length && frame <= frameCount; end += HOP_SAMPLES) {
      bands.addHop(end);
      if (frame >= 0 && frame < frameCount) measureLevels(frame);
      // The search reads into this hop, so it runs one frame behind.
      if (frame > 0) findCandidates(frame - 1, end - HOP_SAMPLES);
      frame++;
    }
    full.set(full.slice(BLOCK));
    low.set(low.slice(BLOCK / DECIMATION));
    filled = HISTORY;
  }

  return {
    push(samples) {
      for (let at = 0; at < samples.length;) {
        const part = samples.subarray(at, at + full.length - filled);
        full.set(part, filled);
        at += part.length;
        filled += part.length;
        if (filled === full.length) measureBlock();
      }
    },
    finish() {
      full.fill(full[filled - 1], filled);
      measureBlock();
      return evidence;
    },
  };
}
