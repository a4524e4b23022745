import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announcement';
import { Input, ProblemText } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useRecorder, useRecorderState } from '@/context/recorder';
import type { DraftMark } from '@/db/schema';
import { Flag } from '@/lib/icons';
import { markProblem } from '@/rules/validation';
import { warnAndCarryOn } from '@/utils/errors';
import { formatClock } from '@/utils/format';

const nameOf = ({ atMs }: DraftMark): string => `Mark at ${formatClock(atMs)}`;

function MarkField({ mark, index }: { mark: DraftMark; index: number }): ReactNode {
  const recorder = useRecorder();
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon of={Flag} filled />
        <Text kind="digits" aria-live="polite" className="pr-1 text-foreground">
          {formatClock(mark.atMs)}
        </Text>
        <Input
          aria-label={nameOf(mark)}
          placeholder="A few words (optional)"
          returnKeyType="done"
          className="min-w-0 flex-1"
          value={mark.text}
          onChangeText={(text) =>
            recorder.setMarkText(index, text).catch(warnAndCarryOn('keeping a mark’s text'))
          }
        />
      </View>
      <ProblemText text={markProblem(mark.text)} />
    </>
  );
}

/** The moment just marked, with a field that waits for a tap: the singer is usually still singing. */
export function LatestMark(): ReactNode {
  const marks = useRecorderState('marks');
  const mark = marks.at(-1);
  useAnnouncement(mark && nameOf(mark));
  return mark && <MarkField mark={mark} index={marks.length - 1} />;
}

/** The marks that must be shortened before Save. Each stays once it fits, since it is still being edited. */
export function OverlongMarks(): ReactNode {
  const marks = useRecorderState('marks');
  const [problems] = useState(() => marks.map(({ text }) => markProblem(text)));
  return marks.map((mark, index) => problems[index] && <MarkField key={index} mark={mark} index={index} />);
}
