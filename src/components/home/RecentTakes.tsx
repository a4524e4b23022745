import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TakeRow } from '@/components/lists/TakeRow';
import { Panel, Pending } from '@/components/ui/states';
import { Heading } from '@/components/ui/text';
import { useRecentTakes } from '@/context/takes';
import { Waves } from '@/lib/icons';
import { formatDay } from '@/utils/format';

export function RecentTakes({ today }: { today: string }): ReactNode {
  const recent = useRecentTakes(3);
  return (
    <View className="gap-3">
      <Heading>Recent takes</Heading>
      {recent.data?.map((take) => (
        <TakeRow key={take.id} take={take} when={formatDay(take.localDay, today)} />
      )) ?? <Pending query={recent} />}
      {recent.data?.length === 0 && <Panel icon={Waves} text="No takes yet — record your first one." />}
    </View>
  );
}
