import { type ReactNode, useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { barHeights } from '@/audio/waveform';
import { usePalette } from '@/lib/theme';

const BAR_PX = 2.5;
const BAR_SPACING_PX = 4.5;

interface Props {
  /** Null draws a flat line, until the take has been measured. */
  peaks: string | null;
  width: number;
  height: number;
  /** The share drawn in full ink. */
  played?: number;
}

export function Waveform({ peaks, width, height, played = 1 }: Props): ReactNode {
  const palette = usePalette();
  const bars = useMemo(
    () =>
      barHeights(peaks, Math.floor(width / BAR_SPACING_PX)).map((share, bar, { length }) => {
        const tall = Math.max(0.1, share * (height - BAR_PX));
        return `M${(((bar + 0.5) * width) / length).toFixed(1)} ${((height - tall) / 2).toFixed(1)}v${tall.toFixed(1)}`;
      }),
    [peaks, width, height],
  );
  const split = Math.round(played * bars.length);
  return (
    <Svg width={width} height={height} strokeWidth={BAR_PX} strokeLinecap="round" aria-hidden>
      {split > 0 && <Path d={bars.slice(0, split).join('')} stroke={palette.foreground} />}
      {split < bars.length && <Path d={bars.slice(split).join('')} stroke={palette.faint} />}
    </Svg>
  );
}
