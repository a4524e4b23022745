import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useMarks } from '@/context/marks';
import type { Mark } from '@/db/marks';
import { Flag, Pencil } from '@/lib/icons';
import { leadInTo } from '@/rules/listening';
import type { Playback } from '@/services/playback/playback';
import { formatClock } from '@/utils/format';
import { MarkSheet } from './MarkSheet';

interface RowProps {
  mark: Mark;
  playback: Playback;
  onEdit(): void;
}

function MarkRow({ mark: { atMs, text }, playback, onEdit }: RowProps): ReactNode {
  const time = formatClock(atMs);

  function play(): void {
    void playback.seek(leadInTo(atMs, playback.state.getState().loop));
    playback.play();
  }

  return (
    <View className="flex-row items-center border-b border-border">
      <Touchable
        role="button"
        aria-label={[`Mark at ${time}`, text].filter(Boolean).join(', ')}
        accessibilityHint="Plays from just before it"
        className="min-h-12 flex-1 flex-row items-center gap-3 py-2 active:opacity-70"
        onPress={play}
      >
        <Icon of={Flag} size={16} color="muted" />
        <Text kind="digits" className="text-foreground">
          {time}
        </Text>
        <Text className="shrink">{text}</Text>
      </Touchable>
      <IconButton label={`Edit mark at ${time}`} icon={Pencil} onPress={onEdit} />
    </View>
  );
}

/** A take's marks, or nothing if it has none. */
export function MarkList({ takeId, playback }: { takeId: string; playback: Playback }): ReactNode {
  const marks = useMarks(takeId);
  const [edited, setEdited] = useState<Mark | null>(null);
  if (marks.length === 0) return null;
  return (
    <View>
      <Heading>Marks</Heading>
      {marks.map((mark) => (
        <MarkRow key={mark.id} mark={mark} playback={playback} onEdit={() => setEdited(mark)} />
      ))}
      {edited && <MarkSheet mark={edited} onClose={() => setEdited(null)} />}
    </View>
  );
}
