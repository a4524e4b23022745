export const ANALYSIS_RATE_HZ = 16_000;
export const FRAME_MS = 40;
export const HOP_MS = 10;
export const MIN_HZ = 70;
export const MAX_HZ = 1100;

/** The centre of a frame. */
export const frameTimeMs = (frame: number): number => FRAME_MS / 2 + frame * HOP_MS;

/** The frame whose centre is nearest. It may lie outside the take. */
export const frameAt = (tMs: number): number => Math.round((tMs - FRAME_MS / 2) / HOP_MS);
