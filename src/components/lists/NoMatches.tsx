import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/states';
import type { TakeSearch } from '@/db/search';
import { Search, Star } from '@/lib/icons';

/** Stands in for a list that a search or the star filter has emptied. */
export function NoMatches({ search, onClear }: { search: TakeSearch; onClear(): void }): ReactNode {
  const clear = <Button label="Show everything" onPress={onClear} />;
  if (!search.query) {
    return (
      <Panel
        icon={Star}
        text="No starred takes here."
        detail="Star a take as you save it, or when you listen back."
      >
        {clear}
      </Panel>
    );
  }
  return (
    <Panel
      icon={Search}
      text={search.starredOnly ? 'No starred take matches your search.' : 'Nothing matches your search.'}
      detail="It looks in song titles, notes and marks."
    >
      {clear}
    </Panel>
  );
}
