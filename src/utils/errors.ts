/** The innermost cause says what went wrong; the database layer wraps it in the text of its query. */
export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? messageOf(error.cause) : error.message;
}

/** For follow-up work that the next launch does again, so its failure must not fail what came before. */
export const redoneAtLaunch = (error: unknown): void => console.warn(messageOf(error));
