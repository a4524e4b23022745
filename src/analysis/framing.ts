import { midiOfHz } from '@/audio/noteNames';

export const ANALYSIS_RATE_HZ = 16_000;
const FRAME_MS = 40;
export const HOP_MS = 10;
export const MIN_HZ = 70;
export const MAX_HZ = 1100;
export const LOWEST_MIDI = midiOfHz(MIN_HZ);
export const HIGHEST_MIDI = midiOfHz(MAX_HZ);

/** The centre of a frame. */
export const frameTimeMs = (frame: number): number => FRAME_MS / 2 + frame * HOP_MS;

/** The frame whose centre is nearest. It may lie outside the take. */
export const frameAt = (tMs: number): number => Math.round((tMs - FRAME_MS / 2) / HOP_MS);

export const HOP_SAMPLES = (ANALYSIS_RATE_HZ * HOP_MS) / 1000;
export const HOPS_PER_FRAME = FRAME_MS / HOP_MS;
export const FRAME_SAMPLES = HOP_SAMPLES * HOPS_PER_FRAME;

/** Only whole frames count. */
export const frameCountOf = (sampleCount: number): number =>
  Math.max(0, Math.floor(sampleCount / HOP_SAMPLES) - HOPS_PER_FRAME + 1);

/** The level given to digital silence, about that of 16-bit rounding. */
export const SILENCE_DBFS = -100;
/** Without a pitch, anything under this level is silence. */
export const QUIET_DBFS = -45;
