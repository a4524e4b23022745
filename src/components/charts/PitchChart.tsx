import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Path, Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { noteName } from '@/analysis/notes';
import type { HeldNote, VoiceAnalysis } from '@/analysis/types';
import { usePalette } from '@/lib/theme';
import { type Canvas, ribbonPath, rulesPath } from '@/utils/chartPaths';
import type { Extremes, Pyramid } from '@/utils/chartPyramid';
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
/** With more than this in view, a heavier line would run together. */
const CROWDED_MS = 40_000;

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

/** A box around the longest held note. Its length is written at the chart's far edge, clear of the trace. */
function SustainMark({ note, scale, view, width }: Canvas & { note: HeldNote; scale: Scale }): ReactNode {
  const ink = usePalette().muted;
  const [left, right] = [note.startMs, note.endMs].map((tMs) => width * shareOf(view, tMs));
  if (right < 0 || left > width) return null;
  const x = (Math.max(0, left) + Math.min(width, right)) / 2;
  const y = yOf(scale, note.midi);
  const reach = Math.max(12, y - yOf(scale, note.midi + 0.5));
  const [labelY, towardLabel] = y < scale.height / 2 ? [scale.height - 9, 1] : [9, -1];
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
  const scale = pitchScale(sung, height);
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
          <Trace
            path={ribbonPath(pitches, canvas, scale)}
            ink={ink}
            {...(canvas.view.spanMs > CROWDED_MS ? { weight: 1, fillOpacity: 0.45 } : { weight: 1.5 })}
          />
        </>
      )}
    </Plot>
  );
}
