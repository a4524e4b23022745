import type { ReactNode } from 'react';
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
import { useHeldExit } from '@/context/leaving';
import { useNotices } from '@/context/notices';
import { feedbackProblem } from '@/rules/validation';
import type { FeedbackMessage } from '@/services/feedback/outbox';

export function FeedbackScreen(): ReactNode {
  const outbox = useOutbox();
  const notices = useNotices();
  const { control, handleSubmit, reset, formState } = useForm<FeedbackMessage>({
    defaultValues: { message: '', category: null },
  });
  const { field: category } = useController({ control, name: 'category' });
  const send = useAction(async () => {
    let stored = false;
    await handleSubmit(async (feedback) => {
      await outbox.submit(feedback);
      notices.say('Thank you for your feedback');
      stored = true;
    })();
    // Reset once the submission is over, or the emptied field would be checked as it is typed in again.
    if (stored) reset();
  });

  const exit = useHeldExit(Boolean(formState.dirtyFields.message));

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
      {exit && (
        <Confirmation
          title="Discard your message?"
          text="It has not been sent."
          choices={[{ label: 'Discard', act: async () => exit.leave() }]}
          onCancel={exit.stay}
        />
      )}
    </Screen>
  );
}
