import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { device } from '@/device';
import { useSplash } from '@/device/system/splash';
import { FONT_FILES } from '@/lib/fonts';
import { type Journal, openJournal } from '@/services/journal';

/** Queries under this key are read again after every write to the database. */
export const LIVE = 'live';

const JournalContext = createContext<Journal | null>(null);

export const useJournal = (): Journal => use(JournalContext)!;

export type Launch = { journal?: Journal; error?: unknown; retry(): void };

/** Opens the journal on this device, behind the splash screen. */
export function useLaunch(): Launch {
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Omit<Launch, 'retry'>>({});
  useEffect(() => {
    openJournal(device, { feedbackUrl: process.env.EXPO_PUBLIC_FEEDBACK_URL }).then(
      (journal) => setOutcome({ journal }),
      (error) => setOutcome({ error }),
    );
  }, [attempt]);
  const shown = useSplash(FONT_FILES, Boolean(outcome.journal ?? outcome.error));
  return {
    ...(shown && outcome),
    retry() {
      setOutcome({});
      setAttempt(attempt + 1);
    },
  };
}

const createClient = (): QueryClient =>
  new QueryClient({
    // Everything is on the device: nothing waits for a network or goes stale by itself.
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });

export function JournalProvider({ journal, children }: { journal: Journal; children: ReactNode }): ReactNode {
  const [client] = useState(createClient);
  useEffect(
    () =>
      journal.db.onChange(async () => {
        // Invalidating alone would let a first read that began before the write stand.
        await client.cancelQueries({ queryKey: [LIVE] });
        await client.invalidateQueries({ queryKey: [LIVE] });
      }),
    [journal, client],
  );
  return (
    <JournalContext value={journal}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </JournalContext>
  );
}
