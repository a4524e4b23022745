import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { noteAt } from '@/analysis';
import { spellSpan } from '@/audio/noteNames';
import { PitchPlot } from '@/components/charts/PitchPlot';
import { Shading } from '@/components/charts/Shading';
import { SungLine } from '@/components/charts/SungLine';
import { LoopRegion } from '@/components/timeline/LoopRegion';
import { MarkFlags } from '@/components/timeline/MarkFlags';
import { useMarks } from '@/context/marks';
import { isWithin } from '@/rules/listening';
import { countOf } from '@/utils/format';
import { noteInReadout } from './reading';
import type { Study } from './study';
import { formatHeld } from './wording';

function describe({ summary, phrases, spelling }: Study): string {
  const { longestSustain } = summary;
  const sustain = longestSustain
    ? `The longest sustain is ${formatHeld(longestSustain, spelling)}.`
    : 'No note is held.';
  return `Pitch trace: ${countOf(phrases.length, 'phrase')}, mostly within ${spellSpan(summary, spelling)}. ${sustain}`;
}

/** The trace with its notes, over the shaded phrases. A tap plays a note, or seeks where there is none. */
export function PitchChart({ study, height }: { study: Study; height: number }): ReactNode {
  const { timeline, pitches, notes, phrases } = study;
  const marks = useMarks(study.take.id);
  const current = useStore(timeline.playback.state, ({ positionMs }) => noteInReadout(study, positionMs));

  function onTap(tMs: number): void {
    const note = noteAt(notes, tMs);
    if (!note) return timeline.seek(tMs);
    // Going back to a note's start would end a loop that begins within the note.
    const { loop } = timeline.playback.state.getState();
    const earliestMs = loop && isWithin(loop, tMs) ? loop.startMs : 0;
    timeline.hear({ startMs: Math.max(note.startMs, earliestMs), endMs: note.endMs });
  }

  return (
    <PitchPlot
      timeline={timeline}
      summary={describe(study)}
      height={height}
      pitches={[pitches]}
      floorMidi={study.sung.low}
      spelling={study.spelling}
      onTap={onTap}
      overlay={(canvas) => (
        <>
          <MarkFlags marks={marks} {...canvas} />
          <LoopRegion playback={timeline.playback} {...canvas} />
        </>
      )}
    >
      {(canvas, axis) => (
        <>
          <Shading spans={phrases} height={height} {...canvas} />
          <SungLine canvas={canvas} axis={axis} pitches={pitches} notes={notes} current={current} />
        </>
      )}
    </PitchPlot>
  );
}
