import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import type { SungNote } from '@/analysis';
import { spellNote } from '@/audio/noteNames';
import { LiveText } from '@/components/ui/announcement';
import { IconButton } from '@/components/ui/button';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { Chevron, ChevronLeft, type Glyph } from '@/lib/icons';
import { formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { NoteWords } from './NoteWords';
import { neighbourNotes, noteInReadout, pitchInReadout } from './reading';
import type { Study } from './study';
import { describeNote, formatTuning, noteWords } from './wording';

/** With or without a line for vibrato, so that the trace under it holds still. */
const HEIGHT = 56;
const NO_PITCH = 'No pitch';

/** Where no note is held, as in a glide, the pitch of the moment. Null in silence. */
function wordsAt(study: Study, positionMs: number): string[] | null {
  const note = noteInReadout(study, positionMs);
  if (note) return noteWords(note, study.spelling);
  const midi = pitchInReadout(study, positionMs);
  return midi ? [spellNote(midi, study.spelling), formatTuning(midi)] : null;
}

/** The note under the playhead, between arrows that play the notes before and after it. */
export function Readout({ study }: { study: Study }): ReactNode {
  const positionMs = useStore(study.timeline.playback.state, (state) => state.positionMs);
  // Only steps are spoken: a screen reader that named every note would talk over the singing.
  const [spoken, setSpoken] = useState('');
  const height = HEIGHT * clamp(useWindowDimensions().fontScale, 1, FIXED_BOX_FONT_SCALE);
  const { previous, next } = neighbourNotes(study, positionMs);
  const words = wordsAt(study, positionMs);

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
    <View className="flex-row items-center rounded-lg bg-secondary" style={{ height }}>
      {arrow('Previous note', ChevronLeft, previous)}
      <View
        accessible
        role="group"
        aria-label={`At ${formatFineClock(positionMs)}: ${words?.join(' · ') ?? NO_PITCH}`}
        className="-mx-2 flex-1"
        style={{ pointerEvents: 'none' }}
      >
        {words ? <NoteWords words={words} /> : <Text className="text-center text-muted">{NO_PITCH}</Text>}
      </View>
      {arrow('Next note', Chevron, next)}
      <LiveText className="sr-only">{spoken}</LiveText>
    </View>
  );
}
