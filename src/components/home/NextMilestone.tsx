import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { Icon, Tile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useMilestones } from '@/context/habit';
import { useStack } from '@/context/routes';
import { Award, Check } from '@/lib/icons';
import { MILESTONES } from '@/rules/milestones';

export function NextMilestone(): ReactNode {
  const stack = useStack();
  const earned = useMilestones().data?.earned ?? {};
  const next = MILESTONES.find(({ code }) => !earned[code]);
  const latest = MILESTONES.filter(({ code }) => earned[code])
    .sort((a, b) => earned[a.code]!.localeCompare(earned[b.code]!))
    .at(-1);
  return (
    <View className="rounded-lg bg-secondary">
      <RowCard
        title={next ? 'Next milestone' : 'Milestones'}
        detail={next?.goal ?? 'You have earned them all'}
        leading={<Tile of={Award} />}
        onPress={() => stack.navigate('Milestones')}
      />
      {latest && (
        <View className="flex-row items-center gap-2 px-3 py-2">
          <Icon of={Check} size={16} />
          <Text className="shrink text-sm">{`Earned: ${latest.title}`}</Text>
        </View>
      )}
    </View>
  );
}
