import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RecordAgainButton } from '@/components/recorder/RecordAgainButton';
import { Button } from '@/components/ui/button';
import { useStack } from '@/context/routes';
import type { Take } from '@/db/takes';
import { DeleteTakesButton } from './DeleteTakesButton';

/** Record again is the main action until takes are selected. `selected` is newest first. */
export function SongFooter({ songId, selected }: { songId: string | null; selected: Take[] }): ReactNode {
  const stack = useStack();
  const pair = selected.length === 2;
  return (
    <View className="flex-row flex-wrap gap-2">
      {selected.length > 0 ? (
        <DeleteTakesButton takes={selected} />
      ) : (
        <RecordAgainButton songId={songId} className="grow" />
      )}
      <Button
        label="Compare"
        variant={pair ? 'filled' : 'secondary'}
        disabled={!pair}
        className="grow"
        onPress={() => stack.navigate('Compare', { a: selected[1].id, b: selected[0].id })}
      />
    </View>
  );
}
