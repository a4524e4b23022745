import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Phrase, PhraseTag } from '@/analysis';
import { spellSpan } from '@/audio/noteNames';
import { Contour } from '@/components/charts/Contour';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { classes } from '@/lib/classes';
import { Repeat } from '@/lib/icons';
import type { Study } from './study';
import { formatLength, formatTimes } from './wording';

const TAGS: Record<PhraseTag, string> = { longest: 'Longest', highest: 'Highest', loudest: 'Loudest' };

interface Props {
  study: Study;
  phrase: Phrase;
  /** From 1. */
  number: number;
}

export const PhraseRow = memo(function PhraseRow({ study, phrase, number }: Props): ReactNode {
  const { closeUp, highlights } = study;
  const { playback } = study.timeline;
  const { startMs, endMs } = phrase;
  const looping = useStore(playback.state, ({ loop }) => loop?.startMs === startMs && loop.endMs === endMs);
  const current =
    useStore(playback.state, ({ positionMs }) => positionMs >= startMs && positionMs <= endMs) || looping;
  const tags = highlights.phraseTags.get(phrase)?.map((tag) => TAGS[tag]) ?? [];
  const times = formatTimes(phrase);
  const detail = `${formatLength(phrase)} · ${spellSpan(phrase, study.spelling)}`;

  function toggleLoop(): void {
    if (looping) {
      playback.pause();
      playback.setLoop(null);
    } else {
      closeUp.loop(phrase);
    }
  }

  return (
    <View
      className={classes(
        'flex-row items-center rounded-lg border pr-2',
        current ? 'border-foreground' : 'border-border',
      )}
    >
      <Touchable
        role="button"
        aria-label={[`Phrase ${number}`, times, detail, ...tags].join(', ')}
        aria-current={current}
        accessibilityState={{ selected: current }}
        className="flex-1 flex-row items-center gap-3 py-2 pl-2 active:opacity-70"
        onPress={() => closeUp.hear(phrase)}
      >
        <Contour
          pitches={study.pitches}
          span={phrase}
          low={phrase.lowMidi}
          high={phrase.highMidi}
          lit={current}
        />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            <Text kind="label">{`Phrase ${number}`}</Text>
            {tags.map((tag) => (
              <View key={tag} className="my-0.5 rounded-full bg-secondary px-2 py-0.5">
                <Text kind="label" className="text-xs">
                  {tag}
                </Text>
              </View>
            ))}
          </View>
          <View className="flex-row flex-wrap gap-x-3">
            <Text kind="caption" className="text-xs">
              {times}
            </Text>
            <Text kind="caption" className="text-xs">
              {detail}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        label={`${looping ? 'Stop looping' : 'Loop'} phrase ${number}`}
        icon={Repeat}
        variant={looping ? 'filled' : 'ghost'}
        className="h-11 w-11"
        onPress={toggleLoop}
      />
    </View>
  );
});
