import { connect } from './connect';
import { withReserve } from './reserve.web';
import type { SqlConnection } from './types';

/** A page that was just reloaded lets go of its lock, and then of the database's files, a moment late. */
const LOCK_WAIT_MS = 1_500;
const FILES_WAIT_MS = 5_000;
const RETRY_MS = 50;

let claim: Promise<void> | undefined;

/** Takes a lock that this tab keeps until it closes. It guards the recordings as well as the database. */
function claimJournal(): Promise<void> {
  return new Promise((resolve, reject) => {
    const hold = (): Promise<never> => new Promise(() => resolve());
    navigator.locks.request('journal', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, hold).catch(() => {
      claim = undefined;
      reject(new Error('Your journal is open in another tab. Close that tab, then try again.'));
    });
  });
}

export async function openSql(): Promise<SqlConnection> {
  if (!isSecureContext)
    throw new Error('The journal needs a secure address: open it over HTTPS or on localhost.');
  await (claim ??= claimJournal());
  for (const deadline = performance.now() + FILES_WAIT_MS; ;) {
    try {
      return await withReserve(await connect());
    } catch (cause) {
      if (performance.now() > deadline) {
        throw new Error('This browser would not open its storage. Private windows often refuse it.', {
          cause,
        });
      }
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
  }
}
