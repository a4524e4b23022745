import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/components/ui/announcement';
import { Input, ProblemText } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useRecorder, useRecorderState } from '@/context/recorder';
import { Flag } from '@/lib/icons';
import { markProblem } from '@/rules/validation';
import { warnAndCarryOn } from '@/utils/errors';
import { formatClock } from '@/utils/format';

/** The moment just marked, with a field that waits for a tap: the singer is usually still singing. */
export function LatestMark(): ReactNode {
  const recorder = useRecorder();
  const marks = useRecorderState('marks');
  const mark = marks.at(-1);
  const name = mark && `Mark at ${formatClock(mark.atMs)}`;
  useAnnouncement(name);
  if (!mark) return null;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Icon of={Flag} filled />
        <Text kind="digits" aria-live="polite" className="pr-1 text-foreground">
          {formatClock(mark.atMs)}
        </Text>
        <Input
          aria-label={name}
          placeholder="A few words (optional)"
          returnKeyType="done"
          className="min-w-0 flex-1"
          value={mark.text}
          onChangeText={(text) =>
            recorder.setMarkText(marks.length - 1, text).catch(warnAndCarryOn('keeping a mark’s text'))
          }
        />
      </View>
      <ProblemText text={markProblem(mark.text)} />
    </>
  );
}
