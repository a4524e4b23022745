/** A phone's console prints an error's stack but not its `cause`, so each is logged as a value of its own. */
const withCauses = (error: unknown): unknown[] =>
  error instanceof Error && error.cause ? [error, ...withCauses(error.cause)] : [error];

/** As Android, iOS, SQLite and the browsers put it. Their libraries pass on only the message. */
const DISK_FULL = /ENOSPC|no space|out of space|enough space|Code=640|disk is full|quota/i;
/** A message may quote a title, and a song may be called “Out of Space”. */
const QUOTED = /“.*”/;

export const isDiskFull = (error: unknown): boolean =>
  withCauses(error).some((cause) => DISK_FULL.test(String(cause).replace(QUOTED, '')));

export function messageOf(error: unknown): string {
  if (isDiskFull(error))
    return 'Storage is full. Delete some takes, or make room on this device, then try again.';
  return error instanceof Error ? error.message : String(error);
}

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
