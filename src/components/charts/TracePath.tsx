import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { UNITS_PER_POINT } from './geometry/paths';

interface Props {
  /** In units; see `UNITS_PER_POINT`. */
  path: string;
  ink: string;
  /** In points. */
  weight: number;
  fillOpacity?: number;
}

export function TracePath({ path, ink, weight, fillOpacity }: Props): ReactNode {
  return (
    <Path
      d={path}
      transform={`scale(${1 / UNITS_PER_POINT})`}
      fill={ink}
      fillOpacity={fillOpacity}
      stroke={ink}
      strokeWidth={weight * UNITS_PER_POINT}
      strokeLinejoin="round"
      strokeLinecap="round"
    />
  );
}
