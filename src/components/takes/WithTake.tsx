import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/screen';
import { Panel, Pending } from '@/components/ui/states';
import { useTake } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Waves } from '@/lib/icons';

interface Props {
  takeId: string;
  /** For the screen that stands in while the take is loading or gone. */
  title: string;
  children(take: Take): ReactNode;
}

export function WithTake({ takeId, title, children }: Props): ReactNode {
  const query = useTake(takeId);
  if (query.data) return children(query.data);
  return (
    <Screen title={title}>
      {query.data === null ? (
        <Panel icon={Waves} text="This take is no longer in your archive." />
      ) : (
        <Pending query={query} />
      )}
    </Screen>
  );
}
