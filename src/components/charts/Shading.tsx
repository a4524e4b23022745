import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import type { Span } from '@/analysis';
import type { Canvas } from '@/components/timeline/viewport';
import { usePalette } from '@/lib/theme';
import { spansPath } from './geometry/paths';

/** A wash over stretches of time. Where two overlap, it is deeper. */
export function Shading({ spans, height, ...canvas }: Canvas & { spans: Span[]; height: number }): ReactNode {
  return <Path d={spansPath(spans, canvas, height)} fill={usePalette().faint} fillOpacity={0.14} />;
}
