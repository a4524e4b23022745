import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { SentFeedback } from '@/components/settings/SentFeedback';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/choices';
import { Confirmation } from '@/components/ui/confirmation';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import { FEEDBACK_CATEGORIES } from '@/constants/vocabulary';
import { useAction } from '@/context/action';
import { useOutbox } from '@/context/feedback';
import type { ScreenProps } from '@/context/routes';
import { feedbackProblem } from '@/rules/validation';
import type { FeedbackMessage } from '@/services/feedback/outbox';

export function FeedbackScreen({ navigation }: ScreenProps<'Feedback'>): ReactNode {
  const outbox = useOutbox();
  const { control, handleSubmit, reset, formState } = useForm<FeedbackMessage>({
    defaultValues: { message: '', category: null },
  });
  const { field: category } = useController({ control, name: 'category' });
  const send = useAction(async () => {
    let stored = false;
    await handleSubmit(async (feedback) => {
      await outbox.submit(feedback);
      stored = true;
    })();
    // Reset once the submission is over, or the emptied field would be checked as it is typed in again.
    if (stored) reset();
  });

  const [held, setHeld] = useState<{ leave(): void }>();
  usePreventRemove(Boolean(formState.dirtyFields.message), ({ data }) =>
    setHeld({ leave: () => navigation.dispatch(data.action) }),
  );

  return (
    <Screen
      title="Feedback"
      footer={<Button size="large" label="Send" disabled={send.busy} onPress={send.run} />}
    >
      {!outbox.canSend && (
        <Banner text="This build has no feedback address, so messages wait on this device." />
      )}
      <Field
        control={control}
        name="message"
        label="Message"
        rule={feedbackProblem}
        placeholder="Only these words are sent, never your audio."
        multiline
        className="min-h-32"
      />
      <ChipChoice
        label="Category (optional)"
        options={FEEDBACK_CATEGORIES}
        value={category.value}
        onChange={(picked) => category.onChange(picked === category.value ? null : picked)}
      />
      <SentFeedback />
      {held && (
        <Confirmation
          title="Discard your message?"
          text="It has not been sent."
          choices={[{ label: 'Discard', act: async () => held.leave() }]}
          onCancel={() => setHeld(undefined)}
        />
      )}
    </Screen>
  );
}
