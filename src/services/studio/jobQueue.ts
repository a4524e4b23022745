import { Mutex } from 'async-mutex';

/** Work on takes, done for one take at a time. */
export interface JobQueue {
  /** Resolves when the job has ended, a cancel included. Asking twice runs it once. */
  run(takeId: string): Promise<void>;
  cancel(takeId: string): void;
  /** The takes whose job is running or waiting its turn. */
  takeIds(): string[];
}

export function createJobQueue(job: (takeId: string, signal: AbortSignal) => Promise<void>): JobQueue {
  const jobs = new Map<string, { controller: AbortController; ended: Promise<void> }>();
  const turns = new Mutex();

  /** A job that is cancelled while it waits ends at once, without waiting for the one ahead of it. */
  const runInTurn = (takeId: string, signal: AbortSignal): Promise<void> =>
    new Promise((resolve, reject) => {
      const leaveQueue = (): void => resolve();
      signal.addEventListener('abort', leaveQueue);
      turns
        .runExclusive(async () => {
          signal.removeEventListener('abort', leaveQueue);
          if (!signal.aborted) await job(takeId, signal);
        })
        .then(resolve, (error) => (signal.aborted ? resolve() : reject(error)));
    });

  return {
    run(takeId) {
      if (!jobs.has(takeId)) {
        const controller = new AbortController();
        const ended = runInTurn(takeId, controller.signal).finally(() => jobs.delete(takeId));
        jobs.set(takeId, { controller, ended });
      }
      return jobs.get(takeId)!.ended;
    },
    cancel: (takeId) => jobs.get(takeId)?.controller.abort(),
    takeIds: () => [...jobs.keys()],
  };
}
