import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Pair } from '@/analysis';
import { AnalyzeInPlace } from '@/components/studio/AnalyzeInPlace';
import { Text } from '@/components/ui/text';
import type { Take } from '@/db/takes';
import { SIDE_NAMES } from './wording';

export function AnalyzeOffer({ takes }: { takes: Pair<Take> }): ReactNode {
  return (
    <View className="gap-2">
      <Text kind="caption">Two analyzed takes line up note for note.</Text>
      {SIDE_NAMES.map((name, side) => (
        <AnalyzeInPlace key={name} take={takes[side]} name={name} />
      ))}
    </View>
  );
}
