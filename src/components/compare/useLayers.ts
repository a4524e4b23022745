import { useEffect, useState } from 'react';
import { buildPyramid, type Pyramid } from '@/components/charts/geometry/pyramid';
import type { LinedUp } from '@/services/compare/lineUp';
import { runPaced } from '@/utils/pacer';

/** The two traces of the chart while one take is in front. */
export interface Layers {
  front: Pyramid;
  behind: Pyramid;
}

function* layersOf({ pitches, otherPitches }: LinedUp): Generator<void, Layers[]> {
  const layers: Layers[] = [];
  for (const side of [0, 1]) {
    const front = buildPyramid(pitches[side]);
    yield;
    layers.push({ front, behind: buildPyramid(otherPitches[side]) });
    yield;
  }
  return layers;
}

/** The layers for each side. For long takes, preparing all four traces at once would block taps. */
export function useLayers(linedUp: LinedUp): Layers[] | undefined {
  const [layers, setLayers] = useState<Layers[]>();
  useEffect(() => void runPaced(layersOf(linedUp)).then(setLayers), [linedUp]);
  return layers;
}
