const MAX_RETRIES = 5;
const FIRST_WAIT_MS = 5_000;

/** How long to wait after the nth failed attempt, or null when it is time to give up. */
export const retryWaitMs = (failures: number): number | null =>
  failures > MAX_RETRIES ? null : FIRST_WAIT_MS * 4 ** (failures - 1);
