import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { SungNote } from '@/analysis';
import { spellNote } from '@/audio/noteNames';
import { LiveText } from '@/components/ui/announcement';
import { IconButton } from '@/components/ui/button';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Chevron, ChevronLeft, type Glyph } from '@/lib/icons';
import { formatFineClock } from '@/utils/format';
import { neighbourNotes, noteInReadout, pitchInReadout } from './reading';
import type { Study } from './study';
import { describeNote, formatLength, formatTuning, formatVibrato } from './wording';

/** The box keeps its height, so that the trace under it holds still from note to note. */
const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_BOX_FONT_SCALE,
};

/** The note's name, the rest of its line, and the line under them. */
function wordsAt(study: Study, positionMs: number): [name: string, facts?: string, vibrato?: string] {
  const note = noteInReadout(study, positionMs);
  const midi = note?.midi ?? pitchInReadout(study, positionMs);
  if (midi === undefined) return ['No pitch'];
  const name = spellNote(midi, study.spelling);
  if (!note) return [name, formatTuning(midi)];
  const facts = `${formatTuning(midi)} · ${formatLength(note)}`;
  return note.vibrato ? [name, facts, formatVibrato(note.vibrato)] : [name, facts];
}

/** The note under the playhead, between arrows that play the notes before and after it. */
export function Readout({ study }: { study: Study }): ReactNode {
  const positionMs = useStore(study.timeline.playback.state, (state) => state.positionMs);
  // Only steps are spoken: a screen reader that named every note would talk over the singing.
  const [spoken, setSpoken] = useState('');
  const { previous, next } = neighbourNotes(study, positionMs);
  const words = wordsAt(study, positionMs);
  const [name, facts, vibrato] = words;

  function stepTo(note: SungNote): void {
    study.timeline.hear(note);
    setSpoken(describeNote(note, study.spelling));
  }

  const arrow = (label: string, icon: Glyph, note?: SungNote): ReactNode => (
    <IconButton
      repeats
      label={label}
      icon={icon}
      className="h-full w-11"
      disabled={!note}
      onPress={() => note && stepTo(note)}
    />
  );
  return (
    <View className="h-16 flex-row items-center rounded-lg bg-secondary">
      {arrow('Previous note', ChevronLeft, previous)}
      <View
        accessible
        role="group"
        aria-label={`At ${formatFineClock(positionMs)}: ${words.join(' · ')}`}
        className="-mx-2 flex-1 items-center"
        style={{ pointerEvents: 'none' }}
      >
        <Text {...ONE_LINE} kind={facts ? 'section' : 'body'} className={facts ? 'font-heavy' : 'text-muted'}>
          {name}
          {facts && (
            <Text {...ONE_LINE} kind="label" className="text-sm min-[360px]:text-base">{` · ${facts}`}</Text>
          )}
        </Text>
        {vibrato && (
          <Text {...ONE_LINE} kind="caption" className="text-xs min-[360px]:text-sm">
            {vibrato}
          </Text>
        )}
      </View>
      {arrow('Next note', Chevron, next)}
      <LiveText className="sr-only">{spoken}</LiveText>
    </View>
  );
}
