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
}

/** Opens the Recorder, already recording the next take of a song. */
export function RecordAgainButton({ songId, kind, ...button }: Props): ReactNode {
  const { run } = useAction(useRecordAgain());
  return <Button label="Record again" icon={Mic} onPress={() => run(songId, kind)} {...button} />;
}
