import type { ReactNode } from 'react';
import { EditSheet } from '@/components/takes/EditSheet';
import { Button } from '@/components/ui/button';
import { Field, ProblemText } from '@/components/ui/field';
import { useAction } from '@/context/action';
import { useMarking } from '@/context/marks';
import type { Mark } from '@/db/marks';
import { Trash } from '@/lib/icons';
import { markProblem } from '@/rules/validation';
import { formatClock } from '@/utils/format';

/** Where a mark gets its text, or is deleted. */
export function MarkSheet({ mark, onClose }: { mark: Mark; onClose(): void }): ReactNode {
  const marks = useMarking();
  const remove = useAction(() => marks.remove(mark.id).then(onClose), { inline: true });
  return (
    <EditSheet<Pick<Mark, 'text'>>
      title={`Mark at ${formatClock(mark.atMs)}`}
      values={{ text: mark.text }}
      save={({ text }) => marks.setText(mark.id, text)}
      onClose={onClose}
    >
      {(control) => (
        <>
          <Field
            control={control}
            name="text"
            label="Text"
            placeholder="What happens here?"
            rule={markProblem}
          />
          <Button
            label="Delete mark"
            icon={Trash}
            variant="danger"
            className="self-start"
            disabled={remove.busy}
            onPress={remove.run}
          />
          <ProblemText text={remove.problem} />
        </>
      )}
    </EditSheet>
  );
}
