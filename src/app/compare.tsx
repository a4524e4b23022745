import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Scrubber } from '@/components/player/Scrubber';
import { Transport } from '@/components/player/Transport';
import { WithTake } from '@/components/takes/WithTake';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segments, Tag } from '@/components/ui/choices';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useComparison } from '@/context/comparison';
import type { ScreenProps } from '@/context/routes';
import type { Take } from '@/db/takes';
import { classes } from '@/lib/classes';
import { Swap } from '@/lib/icons';
import { formatWhenSung } from '@/utils/format';

const MODES = { single: 'Play one at a time', sync: 'Sync start' };

function Pair({ a, b }: { a: Take; b: Take }): ReactNode {
  const comparison = useComparison(a, b);
  const { mode, side } = useStore(comparison.state);

  return (
    <Screen
      title="Compare"
      footer={<Button size="large" icon={Swap} label="Swap A/B" onPress={comparison.swap} />}
    >
      <Segments label="Mode" options={MODES} value={mode} onChange={comparison.setMode} />
      {Object.entries({ A: a, B: b }).map(([name, take], index) => (
        <Card key={name} className={classes('gap-2', index === side && 'border-primary')}>
          <View className="flex-row items-center gap-3">
            <Tag label={name} />
            <Text kind="label" className="flex-1">
              {formatWhenSung(take)}
            </Text>
          </View>
          <Scrubber take={take} playback={comparison.sides[index]} label={`Position ${name}`} height={64} />
          <Transport playback={comparison.sides[index]} name={name} />
        </Card>
      ))}
    </Screen>
  );
}

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactNode {
  return (
    <WithTake takeId={params.a} title="Compare">
      {(a) => (
        <WithTake takeId={params.b} title="Compare">
          {(b) => <Pair a={a} b={b} />}
        </WithTake>
      )}
    </WithTake>
  );
}
