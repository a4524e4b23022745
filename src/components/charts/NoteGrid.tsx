import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type Spelling, spellNote } from '@/audio/noteNames';
import { usePalette } from '@/lib/theme';
import { isC, isNatural, multiplesOf, namedNotes, type ValueAxis } from './geometry/axes';
import { rulesPath } from './geometry/paths';
import { ValueLabels } from './ValueLabels';

interface Props extends ValueAxis {
  width: number;
  spelling: Spelling;
}

/** The lines of C major and their names, behind the rest of the parent. */
export const NoteGrid = memo(function NoteGrid({ width, spelling, ...axis }: Props): ReactNode {
  const ink = usePalette().foreground;
  const notes = multiplesOf(1, axis.low, axis.high);
  return (
    <View className="absolute">
      <ValueLabels
        axis={axis}
        ticks={namedNotes(axis).map((value) => ({
          value,
          name: spellNote(value, spelling),
          strong: isC(value),
        }))}
      />
      {/* Lines add up: a natural is drawn twice, and a C three times. */}
      <Svg width={width} height={axis.height}>
        <Path d={rulesPath(notes, axis, width)} stroke={ink} strokeOpacity={0.04} />
        <Path d={rulesPath(notes.filter(isNatural), axis, width)} stroke={ink} strokeOpacity={0.08} />
        <Path d={rulesPath(notes.filter(isC), axis, width)} stroke={ink} strokeOpacity={0.18} />
      </Svg>
    </View>
  );
});
