import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveText } from '@/components/ui/announcement';
import { IconButton } from '@/components/ui/button';
import { useNeighbours } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Chevron, ChevronLeft, type Glyph } from '@/lib/icons';
import { takeName } from '@/rules/takeNumber';

interface Props {
  take: Take;
  onStep(takeId: string): void;
}

/** The take's number, between the ways to its song's takes before and after it. */
export function TakeStepper({ take, onStep }: Props): ReactNode {
  const neighbours = useNeighbours(take).data;
  const stepTo = (takeId: string | null | undefined, label: string, icon: Glyph): ReactNode => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      disabled={!takeId}
      onPress={() => takeId && onStep(takeId)}
    />
  );
  return (
    <View className="-mx-3 -mb-2 -mt-3 flex-row items-center justify-between">
      {stepTo(neighbours?.before, 'Previous take', ChevronLeft)}
      <LiveText kind="label">{takeName(take)}</LiveText>
      {stepTo(neighbours?.after, 'Next take', Chevron)}
    </View>
  );
}
