import type { ReactNode } from 'react';
import { useAction } from '@/context/action';
import { Button } from './button';
import { ProblemText } from './field';
import { Dialog } from './overlay';
import { Text } from './text';

interface Choice {
  label: string;
  /** A choice is destructive unless it says otherwise. */
  safe?: boolean;
  act(): Promise<unknown>;
}

interface Props {
  title: string;
  text: string;
  choices: Choice[];
  onCancel(): void;
}

/** Asks before something that can't be undone. If the choice fails, it stays open and says why. */
export function Confirmation({ title, text, choices, onCancel }: Props): ReactNode {
  const { run, busy, problem } = useAction((choice: Choice) => choice.act(), { inline: true });
  const buttons = (
    <>
      {choices.map((choice) => (
        <Button
          key={choice.label}
          label={choice.label}
          look={choice.safe ? 'filled' : 'red'}
          disabled={busy}
          onPress={() => run(choice)}
        />
      ))}
      <Button label="Cancel" look="outline" disabled={busy} onPress={onCancel} />
    </>
  );
  return (
    <Dialog title={title} onDismiss={() => busy || onCancel()} footer={buttons}>
      <Text className="text-muted">{text}</Text>
      <ProblemText text={problem} />
    </Dialog>
  );
}
