import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import type { TakeKind } from '@/constants/vocabulary';
import { useAction } from '@/context/action';
import { useRecordAgain } from '@/context/recorder';
import { Mic } from '@/lib/icons';

interface Props extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  songId: string | null;
  /** For a take without a song. A song brings its own last kind. */
  kind?: TakeKind;
  /** Stops the screen's player, whose sound would otherwise open the new take. */
  silence?(): void;
}

/** Opens the Recorder, already recording the next take of a song. */
export function RecordAgainButton({ songId, kind, silence, ...button }: Props): ReactNode {
  const recordAgain = useRecordAgain();
  const { run } = useAction(() => {
    silence?.();
    return recordAgain(songId, kind);
  });
  return <Button label="Record again" icon={Mic} onPress={run} {...button} />;
}
