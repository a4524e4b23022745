import { createStore, type StoreApi } from 'zustand/vanilla';
import { explain } from '@/utils/errors';

export interface Notice {
  text: string;
  kind: 'done' | 'news' | 'problem';
}

/** Messages for the singer, in a queue so that one doesn't hide another. */
export interface Notices {
  queue: StoreApi<Notice[]>;
  say(text: string, kind?: Notice['kind']): void;
  /** Shows a failure's message, and logs it with its causes. */
  report(error: unknown): void;
  dismiss(notice: Notice): void;
}

export function createNotices(): Notices {
  const queue = createStore<Notice[]>(() => []);
  const say: Notices['say'] = (text, kind = 'done') =>
    queue.setState((waiting) => [...waiting, { text, kind }], true);
  return {
    queue,
    say,
    report: (error) => say(explain(error), 'problem'),
    dismiss: (notice) => queue.setState((waiting) => waiting.filter((other) => other !== notice), true),
  };
}
