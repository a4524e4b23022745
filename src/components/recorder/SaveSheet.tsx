import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type Control, useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { LabelFields } from '@/components/takes/LabelFields';
import { StarButton } from '@/components/takes/StarButton';
import { Button } from '@/components/ui/button';
import { useQuestion } from '@/components/ui/confirmation';
import { ProblemText } from '@/components/ui/field';
import { Overlay } from '@/components/ui/overlay';
import { useAction } from '@/context/action';
import { useRecorder, useRecorderState } from '@/context/recorder';
import type { TakeLabel } from '@/services/takes/label';
import { warnAndCarryOn } from '@/utils/errors';
import { formatClock } from '@/utils/format';
import { OverlongMarks } from './MarkFields';
import { Preview } from './Preview';
import { RecorderAlert } from './RecorderAlerts';

interface Props {
  /** Off for a warm-up, whose kind is settled. */
  kindFollowsSong: boolean;
  /** Gets the take after Save, and nothing after any other way out. */
  onExit(takeId?: string): void;
}

/** Stores the form with the draft as it changes, so that a kill loses nothing that was typed. */
function AutoSave({ control }: { control: Control<TakeLabel> }): ReactNode {
  const recorder = useRecorder();
  const [title, kind, note, starred] = useWatch({ control, name: ['title', 'kind', 'note', 'starred'] });
  useEffect(() => {
    recorder.keepLabel({ title, kind, note, starred }).catch(warnAndCarryOn('keeping what was typed'));
  }, [recorder, title, kind, note, starred]);
  return null;
}

/** Only Discard, once confirmed, drops the take. Every other way out keeps it with what was typed. */
export function SaveSheet({ kindFollowsSong, onExit }: Props): ReactNode {
  const recorder = useRecorder();
  const elapsedMs = useRecorderState('elapsedMs');
  const { control, handleSubmit } = useForm({ defaultValues: recorder.state.getState().label });
  const { field: star } = useController({ control, name: 'starred' });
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
      if (take) onExit(take.id);
    }),
    { inline: true },
  );
  const leave = useAction(handleSubmit((typed) => recorder.leave(typed).then(() => onExit())));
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
      <RecorderAlert />
      <View className="flex-row gap-2">
        <View className="flex-1">
          <Preview />
        </View>
        <StarButton starred={star.value ?? false} onChange={star.onChange} />
      </View>
      <OverlongMarks />
      <LabelFields control={control} kindFollowsSong={kindFollowsSong} />
      <AutoSave control={control} />
    </Overlay>
  );
}
