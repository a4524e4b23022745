import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import type { Journal } from '@/services/journal';

/** Queries under this key are read again after every write to the database. */
export const LIVE = 'live';

const JournalContext = createContext<Journal | null>(null);

export const useJournal = (): Journal => use(JournalContext)!;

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
