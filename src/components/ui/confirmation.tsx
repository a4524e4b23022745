import type { ReactNode } from 'react';
import { useAction } from '@/context/action';
import { Button } from './button';
import { ProblemText } from './field';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

interface Choice {
  label: string;
  /** A choice is destructive unless it says otherwise. */
  safe?: boolean;
  act(): Promise<unknown>;
}

export interface Question {
  title: string;
  text: string;
  choices: Choice[];
  onCancel(): void;
}

/** The dialog that asks a question. If the choice fails, it stays open and says why. */
export function useQuestion({ title, text, choices, onCancel }: Question): OverlayProps {
  const { run, busy, problem } = useAction((choice: Choice) => choice.act(), { inline: true });
  return {
    shape: 'dialog',
    title,
    onDismiss: () => busy || onCancel(),
    children: (
      <>
        <Text className="text-muted">{text}</Text>
        <ProblemText text={problem} />
      </>
    ),
    footer: (
      <>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            label={choice.label}
            variant={choice.safe ? 'filled' : 'red'}
            disabled={busy}
            onPress={() => run(choice)}
          />
        ))}
        <Button label="Cancel" variant="outline" disabled={busy} onPress={onCancel} />
      </>
    ),
  };
}

/** Asks before something that can't be undone. */
export const Confirmation = (question: Question): ReactNode => <Overlay {...useQuestion(question)} />;
