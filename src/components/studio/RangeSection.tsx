import type { ReactNode } from 'react';
import type { HeldNote } from '@/analysis';
import { spellNote, spellSpan } from '@/audio/noteNames';
import { Keyboard } from '@/components/charts/Keyboard';
import { formatFineClock } from '@/utils/format';
import { Figure, Figures } from './Figure';
import { Section } from './Section';
import type { Study } from './study';

export function RangeSection({ study }: { study: Study }): ReactNode {
  const { closeUp, summary, highlights, spelling } = study;
  const held = (label: string, note: HeldNote | null): ReactNode =>
    note && (
      <Figure
        label={label}
        value={spellNote(note.midi, spelling)}
        detail={`at ${formatFineClock(note.startMs)}`}
        onHear={() => closeUp.hear(note)}
      />
    );
  return (
    <Section title="Range" aside={`Mostly ${spellSpan(summary, spelling)}`}>
      <Keyboard summary={summary} timeOnNotes={highlights.timeOnNotes} spelling={spelling} />
      <Figures>
        {held('Lowest held note', summary.lowestHeld)}
        {held('Highest held note', summary.highestHeld)}
      </Figures>
    </Section>
  );
}
