import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { frameAt, frameTimeMs, lastStarted, type SungNote } from '@/analysis';
import { pitchAxis } from '@/components/charts/geometry/axes';
import { buildPyramid, extremesOf } from '@/components/charts/geometry/pyramid';
import { NoteGrid } from '@/components/charts/NoteGrid';
import { SungLine } from '@/components/charts/SungLine';
import { GUTTER } from '@/components/charts/ValueLabels';
import { wholeTake } from '@/components/timeline/viewport';
import { Card } from '@/components/ui/card';
import { useWidth } from '@/components/ui/useWidth';
import { NoteWords } from './NoteWords';
import { describeNote, noteWords } from './wording';

const HEIGHT = 96;
const EXAMPLE_MS = 3_400;
const TOP_NOTE: SungNote = {
  startMs: 1_200,
  endMs: 2_400,
  midi: 72.2,
  vibrato: { rateHz: 5.8, extentCents: 60 },
};
const NOTES: SungNote[] = [
  { startMs: 150, endMs: 700, midi: 67, vibrato: null },
  { startMs: 700, endMs: 1_200, midi: 68.9, vibrato: null },
  TOP_NOTE,
  { startMs: 2_550, endMs: 3_250, midi: 69.05, vibrato: { rateHz: 5.5, extentCents: 35 } },
];
const SCOOP_MS = 40;

/** Each note is scooped into from below, and then swings with its vibrato. */
function examplePitchAt(tMs: number): number {
  const note: SungNote | undefined = NOTES[lastStarted(NOTES, tMs)];
  if (!note || tMs > note.endMs) return NaN;
  const sinceMs = tMs - note.startMs;
  const { rateHz, extentCents } = note.vibrato ?? { rateHz: 3, extentCents: 10 };
  const swing = (extentCents / 100) * Math.sin((2 * Math.PI * rateHz * sinceMs) / 1000);
  return note.midi + swing - 1.5 * Math.exp(-sinceMs / SCOOP_MS);
}

/** A small picture of what an analysis gives, drawn by the real chart from an invented line of four notes. */
export function AnalysisPreview(): ReactNode {
  const [width, onLayout] = useWidth();
  const pitches = useMemo(
    () =>
      buildPyramid(
        new Float32Array(frameAt(EXAMPLE_MS)).map((_, frame) => examplePitchAt(frameTimeMs(frame))),
      ),
    [],
  );
  const axis = pitchAxis(extremesOf(pitches), HEIGHT);
  const canvas = { view: wholeTake(EXAMPLE_MS), width };
  return (
    <Card
      accessible
      role="img"
      aria-label={`An example of a pitch trace, whose top note reads ${describeNote(TOP_NOTE, 'sharps')}`}
      className="gap-2 p-3"
    >
      <NoteWords words={noteWords(TOP_NOTE, 'sharps')} />
      <View onLayout={onLayout} style={{ height: HEIGHT, marginLeft: GUTTER }}>
        <NoteGrid {...axis} width={width} spelling="sharps" />
        <Svg width={width} height={HEIGHT}>
          {width > 0 && (
            <SungLine canvas={canvas} axis={axis} pitches={pitches} notes={NOTES} current={TOP_NOTE} />
          )}
        </Svg>
      </View>
    </Card>
  );
}
