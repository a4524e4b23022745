import type { Database } from '@/db/database';
import { annotateDraft } from '@/db/drafts';
import type { RecorderState } from './recorderState';
import type { Annotator, Recorder } from './types';

/** Each change is shown at once, and stored with the draft so that it survives a kill. */
export function createAnnotator(db: Database, state: Recorder['state'], draftId: () => string): Annotator {
  /** Keystrokes that come while a write waits for its turn share that write. */
  let waitingWrite: Promise<void> | undefined;

  async function annotate(change: (now: RecorderState) => Partial<RecorderState>): Promise<void> {
    if (state.getState().phase === 'idle') return;
    state.setState(change);
    const id = draftId();
    waitingWrite ??= db
      .write((sql) => {
        waitingWrite = undefined;
        return annotateDraft(sql, id, state.getState());
      })
      .finally(() => (waitingWrite = undefined));
    await waitingWrite;
  }

  return {
    mark: () => annotate(({ marks, elapsedMs }) => ({ marks: [...marks, { atMs: elapsedMs, text: '' }] })),
    setMarkText: (index, text) =>
      annotate(({ marks }) => ({
        marks: marks.map((mark, at) => (at === index ? { ...mark, text } : mark)),
      })),
    keepLabel: (label) => annotate(() => ({ label })),
  };
}
