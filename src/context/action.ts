import { useRef, useState } from 'react';
import { messageOf } from '@/utils/errors';
import { useJournal } from './journal';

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
  const { notices } = useJournal();
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, problem: null as string | null });

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setState({ busy: true, problem: null });
    const problem = await work(...args).then(() => null, messageOf);
    running.current = false;
    setState({ busy: false, problem });
    if (problem && !inline) notices.say(problem, 'problem');
  }

  return { ...state, run };
}

/** For work that every tap should start: the handler that shows its failure. */
export function useReport(): (error: unknown) => void {
  const { notices } = useJournal();
  return (error) => notices.say(messageOf(error), 'problem');
}
