import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Notice {
  text: string;
  kind: 'done' | 'news' | 'problem';
}

/** Messages for the singer, in a queue so that one doesn't hide another. */
export interface Notices {
  queue: StoreApi<Notice[]>;
  say(text: string, kind?: Notice['kind']): void;
  dismiss(notice: Notice): void;
}

export function createNotices(): Notices {
  const queue = createStore<Notice[]>(() => []);
  return {
    queue,
    say: (text, kind = 'done') => queue.setState((waiting) => [...waiting, { text, kind }], true),
    dismiss: (notice) => queue.setState((waiting) => waiting.filter((other) => other !== notice), true),
  };
}
