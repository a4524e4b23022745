import { Mutex } from 'async-mutex';
import type { FeedbackCategory } from '@/constants/vocabulary';
import * as rows from '@/db/feedback';
import { retryWaitMs } from '@/rules/retry';
import { feedbackProblem, refuse } from '@/rules/validation';
import type { ServiceDeps } from '@/services/deps';
import { warnAndCarryOn } from '@/utils/errors';
import { tidyParagraphs } from '@/utils/text';
import type { PostFeedback } from './endpoint';

export interface FeedbackMessage {
  message: string;
  category: FeedbackCategory | null;
}

export interface Outbox {
  /** False when the build has no address to send to. */
  canSend: boolean;
  list(): Promise<rows.FeedbackItem[]>;
  /** Resolves once the message is stored; sending follows. */
  submit(feedback: FeedbackMessage): Promise<void>;
  sendAgain(id: string): Promise<void>;
  /** Sends what is due, one message at a time, and sets a timer for the rest. Never rejects. */
  flush(): Promise<void>;
  /** As `flush`, without waiting out the backoff. */
  flushNow(): Promise<void>;
}

export function createOutbox({ db, device }: ServiceDeps, post: PostFeedback | null): Outbox {
  const { network, system } = device;
  const turns = new Mutex();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function attempt(item: rows.FeedbackItem, send: PostFeedback): Promise<Partial<rows.FeedbackItem>> {
    try {
      await send(item);
      return { status: 'sent' };
    } catch {
      // Losing the connection costs no attempt.
      if (!(await network.isOnline())) return { status: 'queued' };
      const failures = item.failures + 1;
      const waitMs = retryWaitMs(failures);
      return waitMs === null ? { failures, status: 'failed' } : { failures, dueAtMs: Date.now() + waitMs };
    }
  }

  async function sendDue(): Promise<void> {
    clearTimeout(timer);
    while (post && (await network.isOnline())) {
      const item = await db.read(rows.nextQueuedFeedback);
      if (!item) return;
      if (item.dueAtMs > Date.now()) {
        timer = setTimeout(flush, item.dueAtMs - Date.now());
        return;
      }
      const outcome = await attempt(item, post);
      await db.write((sql) => rows.updateFeedback(sql, item.id, outcome));
    }
  }

  const flush = (): Promise<void> => turns.runExclusive(sendDue).catch(warnAndCarryOn('sending feedback'));

  return {
    canSend: post !== null,
    list: () => db.read(rows.allFeedback),
    async submit({ message, category }) {
      refuse(feedbackProblem(message));
      const item = { id: system.newId(), category, message: tidyParagraphs(message) };
      await db.write((sql) => rows.insertFeedback(sql, { ...item, createdAt: new Date().toISOString() }));
      void flush();
    },
    async sendAgain(id) {
      await db.write((sql) => rows.updateFeedback(sql, id, { status: 'queued', failures: 0, dueAtMs: 0 }));
      void flush();
    },
    flush,
    flushNow: () =>
      db.write(rows.makeQueuedFeedbackDue).then(flush, warnAndCarryOn('making queued feedback due')),
  };
}
