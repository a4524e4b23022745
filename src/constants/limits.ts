export const RECORDING_RATE_HZ = 32_000;
export const MIN_TAKE_MS = 1_000;
export const MAX_TAKE_MS = 20 * 60_000;
export const MIN_FREE_BYTES = 50_000_000;

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MARK_LENGTH = 200;
export const MAX_LYRICS_LENGTH = 10_000;
export const MAX_SEARCH_LENGTH = 200;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

export const LISTEN_MS = 5_000;
export const FREE_ANALYSIS_OVER_MS = 10_000;
export const MIN_ANALYSIS_MS = 3_000;
