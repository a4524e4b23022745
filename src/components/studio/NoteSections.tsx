import type { ReactNode } from 'react';
import type { HeldNote, Summary } from '@/analysis';
import { noteName } from '@/audio/noteNames';
import { Keyboard } from '@/components/charts/Keyboard';
import type { Timeline } from '@/components/timeline/timeline';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Play } from '@/lib/icons';
import { countOf, formatFineClock } from '@/utils/format';
import { Section } from './Section';
import { formatHeld, formatNoteSpan } from './wording';

interface Props {
  timeline: Timeline;
  summary: Summary;
}

interface HeldProps {
  timeline: Timeline;
  note: HeldNote;
  name: string;
  title?: string;
}

function HeldNoteRow({ timeline, note, name, title = noteName(note.midi) }: HeldProps): ReactNode {
  const detail = `${name}, at ${formatFineClock(note.startMs)}`;
  return (
    <RowCard
      aria-label={`Hear ${title}. ${detail}`}
      title={title}
      detail={detail}
      className="pr-5"
      trailing={<Icon of={Play} filled />}
      onPress={() => timeline.hear(note, false)}
    />
  );
}

export function RangeSection({ timeline, summary }: Props): ReactNode {
  const { lowMidi, highMidi, lowestHeld, highestHeld } = summary;
  const semitones = Math.round(highMidi) - Math.round(lowMidi);
  return (
    <Section title="Range">
      <Text kind="hero">{`${noteName(lowMidi)}–${noteName(highMidi)}`}</Text>
      <Text kind="caption" className="-mt-1 pb-1">
        {semitones > 0
          ? `Most of your singing lies within these ${countOf(semitones, 'semitone')}.`
          : `Most of your singing lies on ${formatNoteSpan(summary)}.`}
      </Text>
      <Keyboard summary={summary} />
      {lowestHeld && <HeldNoteRow timeline={timeline} note={lowestHeld} name="Lowest held note" />}
      {highestHeld && <HeldNoteRow timeline={timeline} note={highestHeld} name="Highest held note" />}
    </Section>
  );
}

export function SustainSection({ timeline, summary: { longestSustain } }: Props): ReactNode {
  return (
    <Section title="Sustain">
      {longestSustain ? (
        <HeldNoteRow
          timeline={timeline}
          note={longestSustain}
          name="Longest held note"
          title={formatHeld(longestSustain)}
        />
      ) : (
        <Text kind="caption">The pitch keeps moving in this take, so there is no held note to measure.</Text>
      )}
    </Section>
  );
}
