export const RECORDING_RATE_HZ = 32_000;
export const MIN_TAKE_MS = 1_000;
export const MAX_TAKE_MS = 20 * 60_000;
export const MIN_FREE_BYTES = 50_000_000;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
