export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** For side work whose failure loses nothing, and must not fail or interrupt what the singer asked for. */
export const warnAndCarryOn = (error: unknown): void => console.warn(messageOf(error));
