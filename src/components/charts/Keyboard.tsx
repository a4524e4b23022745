import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Summary } from '@/analysis';
import { noteName } from '@/audio/noteNames';
import { formatNoteSpan } from '@/components/studio/wording';
import { useWidth } from '@/components/ui/useWidth';
import { PALETTES } from '@/lib/palette';
import { usePalette } from '@/lib/theme';
import { isC, isNatural, multiplesOf } from './geometry/axes';
import { Label } from './Label';

const BAR_ROOM = 9;
const KEY_HEIGHT = 60;
const NAME_ROOM = 18;
const HEIGHT = BAR_ROOM + KEY_HEIGHT + NAME_ROOM;
/** A black key's size, as a share of a white key's. */
const BLACK_SHARE = 0.62;
/** A piano is black and white in the dark too. */
const { background: IVORY, primary: EBONY, faint: SEAM } = PALETTES.light;

interface Key {
  note: number;
  white: boolean;
  x: number;
  width: number;
  height: number;
}

/** Whole octaves around the notes, at least two, from C to C. White keys come first, to lie underneath. */
function keysAround(notes: number[], width: number): Key[] {
  const first = 12 * Math.floor((Math.min(...notes) - 1) / 12);
  const all = multiplesOf(1, first, Math.max(first + 24, 12 * Math.ceil(Math.max(...notes) / 12)));
  const whites = all.filter(isNatural);
  const step = (width - 1) / whites.length;
  const blacks = all.filter((note) => !isNatural(note));
  return [
    ...whites.map((note, index) => ({
      note,
      white: true,
      x: 0.5 + index * step,
      width: step,
      height: KEY_HEIGHT,
    })),
    ...blacks.map((note) => ({
      note,
      white: false,
      x: 0.5 + (whites.indexOf(note + 1) - BLACK_SHARE / 2) * step,
      width: BLACK_SHARE * step,
      height: BLACK_SHARE * KEY_HEIGHT,
    })),
  ];
}

function Keys({ summary, width }: { summary: Summary; width: number }): ReactNode {
  const { background, foreground } = usePalette();
  const [low, high] = [Math.round(summary.lowMidi), Math.round(summary.highMidi)];
  const held = [summary.lowestHeld, summary.highestHeld].flatMap((note) =>
    note ? Math.round(note.midi) : [],
  );
  const keys = keysAround([low, high, ...held], width);
  const inRange = ({ note }: Key): boolean => note >= low && note <= high;
  const left = Math.min(...keys.filter(inRange).map((key) => key.x));
  const right = Math.max(...keys.filter(inRange).map((key) => key.x + key.width));
  return (
    <Svg width={width} height={HEIGHT}>
      <Rect x={left} y={0} width={right - left} height={4} rx={2} fill={foreground} />
      {keys.flatMap((key) => {
        const box = { x: key.x, y: BAR_ROOM, width: key.width, height: key.height, rx: 2 };
        return [
          <Rect key={key.note} {...box} fill={key.white ? IVORY : EBONY} stroke={key.white ? SEAM : EBONY} />,
          !inRange(key) && (
            <Rect key={-key.note} {...box} fill={background} stroke={background} opacity={0.7} />
          ),
        ];
      })}
      {keys
        .filter(({ note }) => held.includes(note))
        .map((key) => (
          <Circle
            key={key.note}
            cx={key.x + key.width / 2}
            cy={BAR_ROOM + key.height - 9}
            r={Math.min(4.5, 0.36 * key.width)}
            fill={key.white ? EBONY : IVORY}
            stroke={key.white ? IVORY : EBONY}
          />
        ))}
      {keys
        .filter(({ note }) => isC(note))
        .map(({ note, x, width: keyWidth }) => (
          <Label
            key={note}
            x={Math.max(8, Math.min(width - 8, x + keyWidth / 2))}
            y={HEIGHT - 7}
            textAnchor="middle"
          >
            {noteName(note)}
          </Label>
        ))}
    </Svg>
  );
}

/** The range as lit keys under a bar, with dots on the lowest and highest held notes. */
export function Keyboard({ summary }: { summary: Summary }): ReactNode {
  const [width, onLayout] = useWidth();
  return (
    <View
      accessible
      role="img"
      aria-label={`Keyboard with the range ${formatNoteSpan(summary)} marked`}
      onLayout={onLayout}
      style={{ height: HEIGHT }}
    >
      {width > 0 && <Keys summary={summary} width={width} />}
    </View>
  );
}
