export const messageOf = (error: unknown): string => (error instanceof Error ? error.message : String(error));

/** A phone's console prints an error's stack but not its `cause`, so each is logged as a value of its own. */
const withCauses = (error: unknown): unknown[] =>
  error instanceof Error && error.cause ? [error, ...withCauses(error.cause)] : [error];

/** `task` says what was being done, as in "saving the waveform". */
export const logFailure = (task: string, error: unknown): void =>
  console.warn(`Failed while ${task}:`, ...withCauses(error));

/** For side work whose failure loses nothing, and must not fail or interrupt what the singer asked for. */
export const warnAndCarryOn =
  (task: string) =>
  (error: unknown): void =>
    logFailure(task, error);

/** The message to show the singer. The error itself, with its causes, goes to the log. */
export function explain(error: unknown): string {
  console.warn('Shown to the singer:', ...withCauses(error));
  return messageOf(error);
}
