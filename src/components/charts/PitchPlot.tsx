import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import type { Spelling } from '@/audio/noteNames';
import type { Canvas } from '@/components/timeline/viewport';
import { pitchAxis, pitchesInView, type ValueAxis } from './geometry/axes';
import type { Pyramid } from './geometry/pyramid';
import { NoteGrid } from './NoteGrid';
import { Plot, type PlotProps } from './Plot';
import { useEasedAxis } from './useEasedAxis';

interface Drawing {
  /** The axis is fitted to the part of these that is in view. */
  pitches: Pyramid[];
  /** Stray sounds under this pitch may fall off the chart. */
  floorMidi?: number;
  spelling: Spelling;
  /** SVG elements. */
  children(canvas: Canvas, axis: ValueAxis): ReactNode;
}

type Props = Drawing & Omit<PlotProps, 'children'>;

function Fitted({
  canvas,
  pitches,
  floorMidi,
  spelling,
  height,
  children,
}: Props & { canvas: Canvas }): ReactNode {
  const { view, width } = canvas;
  const inView = pitchesInView(pitches, view, floorMidi);
  const axis = useEasedAxis(pitchAxis(inView, height));
  return (
    <>
      <NoteGrid {...axis} width={width} spelling={spelling} />
      <Svg width={width} height={height}>
        {children(canvas, axis)}
      </Svg>
    </>
  );
}

/** Time against note name. */
export function PitchPlot(props: Props): ReactNode {
  return <Plot {...props}>{(canvas) => <Fitted {...props} canvas={canvas} />}</Plot>;
}
