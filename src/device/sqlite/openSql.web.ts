import { connect } from './connect';
import { withReserve } from './reserve.web';
import type { SqlConnection } from './types';

/** A page that was just reloaded lets go of its lock, and then of the database's files, a moment late. */
const LOCK_WAIT_MS = 1_500;
const FILES_WAIT_MS = 5_000;
const RETRY_MS = 50;

let claim: Promise<void> | undefined;

const pause = (): Promise<void> => new Promise((resume) => setTimeout(resume, RETRY_MS));

/** Whether this tab got the lock, which it then keeps until it closes. */
const tryLock = (): Promise<boolean> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request('journal', { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(reject);
  });

/** The lock guards the recordings as well as the database. Tries are counted, since a busy page runs a clock down. */
async function claimJournal(): Promise<void> {
  for (let tries = 0; tries < LOCK_WAIT_MS / RETRY_MS; tries++) {
    if (await tryLock()) return;
    await pause();
  }
  claim = undefined;
  throw new Error('Your journal is open in another tab. Close that tab, then try again.');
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
      await pause();
    }
  }
}
