import { useEffect, useRef, useState } from 'react';
import { explain } from '@/utils/errors';
import { useNotices } from './notices';

export interface Action<Args extends unknown[]> {
  run(...args: Args): Promise<void>;
  busy: boolean;
  /** Why the last run failed. */
  problem: string | null;
}

/** Work behind a control. Taps while it runs are ignored. A failure is a toast, unless shown `inline`. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  { inline = false } = {},
): Action<Args> {
  const notices = useNotices();
  const running = useRef(false);
  // Once the screen is gone, nothing is left to show a failure inline.
  const shownInline = useRef(inline);
  useEffect(() => {
    shownInline.current = inline;
    return () => void (shownInline.current = false);
  }, [inline]);
  const [state, setState] = useState({ busy: false, problem: null as string | null });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await work(...args).then(() => null, explain);
    running.current = false;
    setState({ busy: false, problem });
    if (problem && !shownInline.current) notices.say(problem, 'problem');
  }

  return { ...state, run };
}

/** For work that every tap should start: the handler that shows its failure. */
export const useReport = (): ((error: unknown) => void) => useNotices().report;
