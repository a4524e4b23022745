import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { EXERCISES } from '@/constants/exercises';
import { useStack } from '@/context/routes';
import { Music, Chart } from '@/lib/icons';

export function WarmUpsScreen(): ReactNode {
  const stack = useStack();
  return (
    <Screen tab title="Warm-ups">
      <View className="gap-3">
        {EXERCISES.map(({ id, name, hint, glides }) => (
          <RowCard
            key={id}
            title={name}
            detail={hint}
            leading={<Tile of={glides ? Chart : Music} />}
            onPress={() => stack.navigate('WarmUp', { exerciseId: id })}
          />
        ))}
      </View>
    </Screen>
  );
}
