import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import type { HeldNote, VoiceAnalysis } from '@/analysis';
import { noteName } from '@/audio/noteNames';
import { formatHeld, formatLength, formatNoteSpan } from '@/components/studio/wording';
import type { Timeline } from '@/components/timeline/timeline';
import { shareOf } from '@/components/timeline/viewport';
import { usePalette } from '@/lib/theme';
import { countOf } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { isC, isNatural, multiplesOf, namedNotes, pitchAxis, type ValueAxis, yOf } from './geometry/axes';
import { type Canvas, ribbonPath, rulesPath } from './geometry/paths';
import type { Extremes, Pyramid } from './geometry/pyramid';
import { Label } from './Label';
import { Plot } from './Plot';
import { Shading } from './Shading';
import { TracePath } from './TracePath';

/** Leaves room on the first screen for the dynamics and the overview. */
const SHARE_OF_WINDOW = 0.36;
/** With more than this in view, a heavier line would run together. */
const CROWDED_MS = 40_000;

function NoteGrid({ axis, width }: { axis: ValueAxis; width: number }): ReactNode {
  const ink = usePalette().foreground;
  const notes = multiplesOf(1, axis.low, axis.high);
  // Lines add up: a natural is drawn twice, and a C three times.
  return (
    <>
      <Path d={rulesPath(notes, axis, width)} stroke={ink} strokeOpacity={0.04} />
      <Path d={rulesPath(notes.filter(isNatural), axis, width)} stroke={ink} strokeOpacity={0.1} />
      <Path d={rulesPath(notes.filter(isC), axis, width)} stroke={ink} strokeOpacity={0.2} />
    </>
  );
}

/** A box around the longest held note. Its length is written at the chart's far edge, clear of the trace. */
function SustainMark({ note, axis, view, width }: Canvas & { note: HeldNote; axis: ValueAxis }): ReactNode {
  const ink = usePalette().muted;
  const [left, right] = [note.startMs, note.endMs].map((tMs) => width * shareOf(view, tMs));
  if (right < 0 || left > width) return null;
  const x = (Math.max(0, left) + Math.min(width, right)) / 2;
  const y = yOf(axis, note.midi);
  const reach = Math.max(12, y - yOf(axis, note.midi + 0.5));
  const [labelY, towardLabel] = y < axis.height / 2 ? [axis.height - 9, 1] : [9, -1];
  return (
    <>
      <Rect
        x={left}
        y={y - reach}
        width={right - left}
        height={2 * reach}
        rx={4}
        fill={ink}
        fillOpacity={0.14}
        stroke={ink}
      />
      <Path
        d={`M${x} ${y + towardLabel * reach}V${labelY - towardLabel * 8}`}
        stroke={ink}
        strokeDasharray="1 3"
      />
      <Label strong x={clamp(x, 40, width - 40)} y={labelY} textAnchor="middle">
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
  sung: Extremes;
}

export function PitchChart({ timeline, analysis, pitches, sung }: Props): ReactNode {
  const ink = usePalette().foreground;
  const passage = useStore(timeline.playback.state, (state) => state.passage);
  const height = Math.round(clamp(SHARE_OF_WINDOW * useWindowDimensions().height, 220, 440));
  const axis = pitchAxis(sung, height);
  const sustain = analysis.summary.longestSustain;
  return (
    <Plot
      timeline={timeline}
      summary={describe(analysis)}
      axis={axis}
      marks={namedNotes(axis).map((note) => ({ value: note, name: noteName(note), strong: isC(note) }))}
      grid={(width) => <NoteGrid axis={axis} width={width} />}
    >
      {(canvas) => (
        <>
          <Shading spans={analysis.phrases} height={height} {...canvas} />
          {passage && <Shading spans={[passage]} height={height} {...canvas} />}
          {sustain && <SustainMark note={sustain} axis={axis} {...canvas} />}
          <TracePath
            path={ribbonPath(pitches, canvas, axis)}
            ink={ink}
            {...(canvas.view.spanMs > CROWDED_MS ? { weight: 1, fillOpacity: 0.45 } : { weight: 1.5 })}
          />
        </>
      )}
    </Plot>
  );
}
