import type { ReactNode } from 'react';
import { spellNote, spellSpan } from '@/audio/noteNames';
import { countOf } from '@/utils/format';
import { Figure, Figures } from './Figure';
import type { Study } from './study';
import { formatLength, formatTuning } from './wording';

/** What a singer asks first. */
export function Answers({ study: { closeUp, summary, spelling } }: { study: Study }): ReactNode {
  const { lowMidi, highMidi, longestSustain, highestHeld } = summary;
  const semitones = Math.round(highMidi) - Math.round(lowMidi);
  return (
    <Figures>
      <Figure
        label="Range"
        value={spellSpan(summary, spelling)}
        detail={semitones > 0 ? countOf(semitones, 'semitone') : 'one note'}
      />
      {longestSustain && (
        <Figure
          label="Longest sustain"
          value={formatLength(longestSustain)}
          detail={`on ${spellNote(longestSustain.midi, spelling)}`}
          onHear={() => closeUp.hear(longestSustain)}
        />
      )}
      {highestHeld && (
        <Figure
          label="Top note"
          value={spellNote(highestHeld.midi, spelling)}
          detail={formatTuning(highestHeld.midi)}
          onHear={() => closeUp.hear(highestHeld)}
        />
      )}
    </Figures>
  );
}
