import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import type { Phrase } from '@/analysis';
import type { Timeline } from '@/components/timeline/timeline';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { Repeat } from '@/lib/icons';
import { formatLength, formatNoteSpan, formatTimes } from './wording';

interface Props {
  timeline: Timeline;
  phrase: Phrase;
  /** From 1. */
  number: number;
}

export const PhraseRow = memo(function PhraseRow({ timeline, phrase, number }: Props): ReactNode {
  const { playback } = timeline;
  const { startMs, endMs } = phrase;
  const looping = useStore(playback.state, ({ passage }) =>
    Boolean(passage?.loop && passage.startMs === startMs),
  );
  const current =
    useStore(playback.state, ({ positionMs }) => positionMs >= startMs && positionMs < endMs) || looping;
  const times = formatTimes(phrase);
  const detail = `${formatLength(phrase)} · ${formatNoteSpan(phrase)}`;

  function stopLooping(): void {
    playback.pause();
    timeline.visit(phrase);
  }

  return (
    <View
      className={classes(
        'flex-row items-center rounded-lg border pr-2',
        current ? 'border-foreground' : 'border-border',
      )}
    >
      <Pressable
        role="button"
        aria-label={`Phrase ${number}, ${times}, ${detail}`}
        aria-current={current}
        accessibilityState={{ selected: current }}
        className="flex-1 flex-row items-center gap-3 p-3 active:opacity-70"
        onPress={() => timeline.visit(phrase)}
      >
        <View
          className={classes(
            'min-h-9 min-w-9 items-center justify-center rounded-md px-1.5',
            current ? 'bg-primary' : 'bg-secondary',
          )}
        >
          <Text kind="digits" className={current ? 'text-on-primary' : 'text-foreground'}>
            {number}
          </Text>
        </View>
        <View className="flex-1">
          <Text kind="label">{times}</Text>
          <Text kind="caption">{detail}</Text>
        </View>
      </Pressable>
      <IconButton
        label={`${looping ? 'Stop looping' : 'Loop'} phrase ${number}`}
        icon={Repeat}
        variant={looping ? 'filled' : 'ghost'}
        onPress={looping ? stopLooping : () => timeline.hear(phrase, true)}
      />
    </View>
  );
});
