import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { LabelFields } from '@/components/takes/LabelFields';
import { Button } from '@/components/ui/button';
import { useQuestion } from '@/components/ui/confirmation';
import { ProblemText } from '@/components/ui/field';
import { Overlay } from '@/components/ui/overlay';
import { useAction } from '@/context/action';
import { useRecorder } from '@/context/recorder';
import type { TakeLabel } from '@/services/takes/label';
import { formatClock } from '@/utils/format';
import { RecorderAlert } from './RecorderAlerts';

interface Props {
  label: TakeLabel;
  onSaved(takeId: string): void;
  onLeft(): void;
}

/** Only Discard, once confirmed, drops the take. Every other way out keeps it with what was typed. */
export function SaveSheet({ label, onSaved, onLeft }: Props): ReactNode {
  const recorder = useRecorder();
  const { elapsedMs, cause } = useStore(recorder.state);
  const { control, handleSubmit } = useForm({ defaultValues: label });
  const [discarding, setDiscarding] = useState(false);
  const question = useQuestion({
    title: 'Discard this take?',
    text: 'Its audio will be deleted for good.',
    choices: [{ label: 'Discard', act: recorder.discard }],
    onCancel: () => setDiscarding(false),
  });

  const save = useAction(
    handleSubmit(async (typed) => {
      const take = await recorder.save(typed);
      if (take) onSaved(take.id);
    }),
    { inline: true },
  );
  const leave = useAction(handleSubmit((typed) => recorder.leave(typed).then(onLeft)));
  const dismiss = (): void => void (save.busy || leave.run());
  usePreventRemove(true, dismiss);

  const busy = save.busy || leave.busy;
  const buttons = (
    <>
      <ProblemText text={save.problem} />
      <View className="flex-row gap-3">
        <Button
          label="Discard"
          variant="danger"
          className="flex-1"
          disabled={busy}
          onPress={() => setDiscarding(true)}
        />
        <Button label="Save" className="flex-1" disabled={busy} onPress={save.run} />
      </View>
    </>
  );
  if (discarding) return <Overlay {...question} />;
  return (
    <Overlay
      shape="sheet"
      title={`Your take · ${formatClock(elapsedMs)}`}
      onDismiss={dismiss}
      footer={buttons}
    >
      <RecorderAlert cause={cause} />
      <LabelFields control={control} />
    </Overlay>
  );
}
