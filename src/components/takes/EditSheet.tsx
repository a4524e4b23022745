import { type ReactNode, useState } from 'react';
import { type Control, type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import { Button } from '@/components/ui/button';
import { useQuestion } from '@/components/ui/confirmation';
import { ProblemText } from '@/components/ui/field';
import { Overlay } from '@/components/ui/overlay';
import { useAction } from '@/context/action';
import { useHeldExit } from '@/context/leaving';

interface Props<Form extends FieldValues> {
  title: string;
  values: DefaultValues<Form>;
  save(values: Form): Promise<void>;
  onClose(): void;
  children(control: Control<Form>): ReactNode;
}

/** A form for changing something saved. It asks before dropping what was typed. */
export function EditSheet<Form extends FieldValues>({
  title,
  values,
  save,
  onClose,
  children,
}: Props<Form>): ReactNode {
  const { control, handleSubmit, formState } = useForm<Form>({ defaultValues: values });
  const { isDirty } = formState;
  const [asking, setAsking] = useState(false);
  const submit = useAction(() => handleSubmit((edited) => save(edited).then(onClose))(), { inline: true });
  const exit = useHeldExit(isDirty && !submit.busy);

  async function discard(): Promise<void> {
    onClose();
    exit?.leave();
  }
  function goOn(): void {
    setAsking(false);
    exit?.stay();
  }

  const question = useQuestion({
    title: 'Discard your changes?',
    text: 'What you typed has not been saved.',
    choices: [{ label: 'Discard', act: discard }],
    onCancel: goOn,
  });
  if (asking || exit) return <Overlay {...question} />;
  return (
    <Overlay
      shape="sheet"
      title={title}
      onDismiss={() => (isDirty ? setAsking(true) : onClose())}
      footer={
        <>
          <ProblemText text={submit.problem} />
          <Button label="Save" disabled={submit.busy} onPress={submit.run} />
        </>
      }
    >
      {children(control)}
    </Overlay>
  );
}
