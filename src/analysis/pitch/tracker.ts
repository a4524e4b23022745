import { FRAME_SAMPLES, frameCountOf, HOP_SAMPLES, HOPS_PER_FRAME, SILENCE_DBFS } from '@/analysis/framing';
import { createFullBandCorrelator, createLowBandCorrelator, createPowerMeter } from './bands';
import { createEvidence, type Evidence, keepCandidates } from './evidence';
import { createLowBandFilter, DECIMATION } from './lowBand';
import { createPitchSearch } from './pitchSearch';

export interface Tracker {
  push(samples: Float32Array): void;
  finish(): Evidence;
}

/** Samples are worked on in fixed blocks, so the caller's chunks can't change the result. */
const BLOCK = 32 * HOP_SAMPLES;
/** A frame and its longest lag, kept in front of each block. */
const HISTORY = FRAME_SAMPLES + 2 * HOP_SAMPLES;
/** The filter and the lags both look back. Reading the low band 2 ms ahead keeps pitch on the frame's centre. */
const LEAD = 32;

/** A few steps of 16-bit audio. Nothing fainter is searched for a pitch. */
const FAINTEST_DBFS = -78;

/** The first pass: levels and pitch candidates for each frame of `sampleCount` samples within ±`fullScale`. */
export function createTracker(sampleCount: number, fullScale: number): Tracker {
  const evidence = createEvidence(frameCountOf(sampleCount));
  const full = new Float32Array(HISTORY + BLOCK);
  const low = new Float64Array(full.length / DECIMATION);
  const filter = createLowBandFilter();
  const powerAt = createPowerMeter();
  const lowBand = createLowBandCorrelator(low);
  const fullBandCurve = createFullBandCorrelator(full);
  const findPitches = createPitchSearch({
    low: (end) => lowBand.curve(end / DECIMATION),
    full: (end) => fullBandCurve(end - LEAD - FRAME_SAMPLES / 2),
  });

  // The first hop holds only the lead, and three more pass before a frame is whole.
  let filled = HISTORY + HOP_SAMPLES - LEAD;
  let frame = -HOPS_PER_FRAME;

  const fullPower = fullScale * fullScale;
  const silentPower = fullPower * 10 ** (SILENCE_DBFS / 10);
  const dbfsOf = (power: number): number =>
    power > silentPower ? 10 * Math.log10(power / fullPower) : SILENCE_DBFS;

  function measureBlock(): void {
    filter(full, HISTORY, full.length, low);
    const { frameCount } = evidence;
    for (
      let end = HISTORY + HOP_SAMPLES;
      end <= full.length && frame < frameCount;
      end += HOP_SAMPLES, frame++
    ) {
      const dbfs = dbfsOf(powerAt(full, end - LEAD));
      const lowDbfs = dbfsOf(lowBand.addHop(end / DECIMATION));
      if (frame < 0) continue;
      evidence.dbfs[frame] = dbfs;
      evidence.bandDbfs[frame] = lowDbfs;
      if (dbfs <= FAINTEST_DBFS) continue;
      const { candidates, inFullBand } = findPitches(frame, end, dbfs - lowDbfs);
      if (inFullBand) evidence.bandDbfs[frame] = dbfs;
      keepCandidates(evidence, frame, candidates);
    }
    full.copyWithin(0, BLOCK);
    low.copyWithin(0, BLOCK / DECIMATION);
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
