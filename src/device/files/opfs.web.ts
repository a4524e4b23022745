/** The page's end of public/storage-worker.js, which makes every change to the browser's private files. */
import type { FilePart } from './types';

export const AUDIO_FOLDER = 'audio';

type Request = { folder: string; name: string } & (
  | { action: 'put'; bytes: Uint8Array }
  | { action: 'write'; offset: number; bytes: Uint8Array }
  | { action: 'copy'; offset: number; part: FilePart }
  | { action: 'remove' }
  | { action: 'append'; blocks: MessagePort; events: MessagePort }
);

// Started with the app, so that recording needs neither the network nor a cold start.
const worker = new Worker('/storage-worker.js');

const NOT_STARTED = 'Storage did not start in this browser. Reload the page.';
const waiting = new Set<(failure: string | null) => void>();
let broken = false;

worker.onerror = () => {
  broken = true;
  for (const answer of waiting) answer(NOT_STARTED);
};

export function askWorker(request: Request, transfer: Transferable[] = []): Promise<void> {
  if (broken) return Promise.reject(new Error(NOT_STARTED));
  return new Promise((resolve, reject) => {
    const { port1, port2: reply } = new MessageChannel();
    const answer = (failure: string | null): void => {
      waiting.delete(answer);
      port1.close();
      if (failure === null) resolve();
      else reject(new Error(failure));
    };
    waiting.add(answer);
    port1.onmessage = ({ data }) => answer(data);
    worker.postMessage({ ...request, reply }, [reply, ...transfer]);
  });
}
