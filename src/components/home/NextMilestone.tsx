import type { ReactNode } from 'react';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/icon';
import { useMilestones } from '@/context/habit';
import { useStack } from '@/context/routes';
import { Award } from '@/lib/icons';
import { MILESTONES } from '@/rules/milestones';

export function NextMilestone(): ReactNode {
  const stack = useStack();
  const earned = useMilestones().data?.earned ?? {};
  const next = MILESTONES.find(({ code }) => !earned[code]);
  const latest = MILESTONES.filter(({ code }) => earned[code])
    .sort((a, b) => earned[a.code]!.localeCompare(earned[b.code]!))
    .at(-1);
  return (
    <RowCard
      title={next ? 'Next milestone' : 'Milestones'}
      detail={next?.goal ?? 'You have earned them all'}
      extra={latest && `Earned: ${latest.title}`}
      leading={<Tile of={Award} />}
      onPress={() => stack.navigate('Milestones')}
    />
  );
}
