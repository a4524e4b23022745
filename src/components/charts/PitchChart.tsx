import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { noteName } from '@/analysis/notes';
import type { HeldNote, VoiceAnalysis } from '@/analysis/types';
import { usePalette } from '@/lib/theme';
import { type Canvas, ribbonPath, rulesPath } from '@/utils/chartPaths';
import { extremesOf, type Pyramid } from '@/utils/chartPyramid';
import { isC, isNatural, multiplesOf, namedNotes, pitchScale, type Scale, yOf } from '@/utils/chartScales';
import { shareOf } from '@/utils/chartViewport';
import { formatHeld, formatLength, formatNoteSpan } from '@/utils/chartWords';
import { countOf } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { Label } from './Label';
import { Plot } from './Plot';
import { Shading } from './Shading';
import type { Timeline } from './timeline';
import { Trace } from './Trace';

/** Leaves room on the first screen for the dynamics and the overview. */
const SHARE_OF_WINDOW = 0.36;

function NoteGrid({ scale, width }: { scale: Scale; width: number }): ReactNode {
  const ink = usePalette().foreground;
  const notes = multiplesOf(1, scale.low, scale.high);
  // Lines add up: a natural is drawn twice, and a C three times.
  return (
    <>
      <Path d={rulesPath(notes, scale, width)} stroke={ink} strokeOpacity={0.04} />
      <Path d={rulesPath(notes.filter(isNatural), scale, width)} stroke={ink} strokeOpacity={0.1} />
      <Path d={rulesPath(notes.filter(isC), scale, width)} stroke={ink} strokeOpacity={0.2} />
    </>
  );
}

/** A box around the longest held note, a semitone to each side, with its length. */
function SustainMark({ note, scale, view, width }: Canvas & { note: HeldNote; scale: Scale }): ReactNode {
  const ink = usePalette().muted;
  const [left, right] = [note.startMs, note.endMs].map((tMs) => width * shareOf(view, tMs));
  if (right < 0 || left > width) return null;
  const [top, bottom] = [yOf(scale, note.midi + 1), yOf(scale, note.midi - 1)];
  const middle = (Math.max(0, left) + Math.min(width, right)) / 2;
  return (
    <>
      <Rect
        x={left}
        y={top}
        width={right - left}
        height={bottom - top}
        rx={4}
        fill={ink}
        fillOpacity={0.14}
        stroke={ink}
      />
      <Label
        strong
        x={clamp(middle, 40, width - 40)}
        y={top > 20 ? top - 10 : bottom + 10}
        textAnchor="middle"
      >
        {`Sustain ${formatLength(note)}`}
      </Label>
    </>
  );
}

function describe({ summary, phrases }: VoiceAnalysis): string {
  const { longestSustain } = summary;
  const sustain = longestSustain
    ? `The longest sustain is ${formatHeld(longestSustain)}.`
    : 'No note is held.';
  return `Pitch trace: ${countOf(phrases.length, 'phrase')}, mostly within ${formatNoteSpan(summary)}. ${sustain}`;
}

interface Props {
  timeline: Timeline;
  analysis: VoiceAnalysis;
  pitches: Pyramid;
}

export function PitchChart({ timeline, analysis, pitches }: Props): ReactNode {
  const ink = usePalette().foreground;
  const passage = useStore(timeline.playback.state, (state) => state.passage);
  const height = Math.round(clamp(SHARE_OF_WINDOW * useWindowDimensions().height, 220, 440));
  const scale = pitchScale(extremesOf(pitches), height);
  const sustain = analysis.summary.longestSustain;
  return (
    <Plot
      timeline={timeline}
      summary={describe(analysis)}
      scale={scale}
      marks={namedNotes(scale).map((note) => ({ value: note, name: noteName(note), strong: isC(note) }))}
      grid={(width) => <NoteGrid scale={scale} width={width} />}
    >
      {(canvas) => (
        <>
          <Shading spans={analysis.phrases} height={height} {...canvas} />
          {passage && <Shading spans={[passage]} height={height} {...canvas} />}
          {sustain && <SustainMark note={sustain} scale={scale} {...canvas} />}
          <Trace path={ribbonPath(pitches, canvas, scale)} ink={ink} weight={1.75} />
        </>
      )}
    </Plot>
  );
}
