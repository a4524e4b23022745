import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';
import type { Highlights, Summary } from '@/analysis';
import { type Spelling, spellNote, spellSpan } from '@/audio/noteNames';
import { useWidth } from '@/components/ui/useWidth';
import { PALETTES } from '@/lib/palette';
import { usePalette } from '@/lib/theme';
import { formatSeconds } from '@/utils/format';
import { clamp, greatest } from '@/utils/numbers';
import { isC } from './geometry/axes';
import { BLACK_SHARE, type Key, keysAround } from './geometry/keys';
import { Label } from './Label';

const COLUMN_HEIGHT = 44;
const LABEL_ROOM = 18;
const KEY_HEIGHT = 52;
/** Narrower white keys have room only for the names of the Cs. */
const NAMED_KEY_WIDTH = 20;
/** A piano is black and white in the dark too. */
const { background: IVORY, primary: EBONY, faint: SEAM } = PALETTES.light;

interface Props {
  summary: Summary;
  timeOnNotes: Highlights['timeOnNotes'];
  spelling: Spelling;
}

type PartProps = Props & { keys: Key[]; width: number };

const heldNotesOf = ({ lowestHeld, highestHeld }: Summary): number[] =>
  [lowestHeld, highestHeld].flatMap((note) => (note ? Math.round(note.midi) : []));

/** A column over each key that was sung, standing on y = 0. The tallest is labelled, to give the scale. */
function TimeColumns({ keys, width, timeOnNotes, spelling }: PartProps): ReactNode {
  const { foreground, faint } = usePalette();
  const sung = keys.flatMap((key) =>
    timeOnNotes.has(key.note) ? { ...key, ms: timeOnNotes.get(key.note)! } : [],
  );
  const most = greatest(sung, ({ ms }) => ms);
  if (!most) return null;
  const columnWidth = 0.42 * keys[0].width;
  return (
    <>
      {sung.map(({ note, x, ms }) => {
        const height = Math.max(2, ((COLUMN_HEIGHT - 3) * ms) / most.ms);
        const box = { x: x - columnWidth / 2, y: -3 - height, width: columnWidth, height };
        return <Rect key={note} {...box} rx={2} fill={note === most.note ? foreground : faint} />;
      })}
      <Label strong x={clamp(most.x, 40, width - 40)} y={-COLUMN_HEIGHT - LABEL_ROOM / 2} textAnchor="middle">
        {`${formatSeconds(most.ms)} on ${spellNote(most.note, spelling)}`}
      </Label>
    </>
  );
}

/** The keys outside the range are veiled, and the lowest and highest held notes have a dot. */
function Keys({ keys, summary, spelling }: PartProps): ReactNode {
  const veil = usePalette().background;
  const held = heldNotesOf(summary);
  return keys.map(({ note, white, x, width }) => {
    const height = white ? KEY_HEIGHT : BLACK_SHARE * KEY_HEIGHT;
    const box = { x: x - width / 2, width, height, rx: 2 };
    const inRange = note >= Math.round(summary.lowMidi) && note <= Math.round(summary.highMidi);
    return (
      <Fragment key={note}>
        <Rect {...box} fill={white ? IVORY : EBONY} stroke={white ? SEAM : EBONY} />
        {!inRange && <Rect {...box} fill={veil} stroke={veil} opacity={0.7} />}
        {held.includes(note) && (
          <Circle
            cx={x}
            cy={height - 9}
            r={Math.min(4, 0.32 * width)}
            fill={white ? EBONY : IVORY}
            stroke={white ? IVORY : EBONY}
          />
        )}
        {white && (isC(note) || width >= NAMED_KEY_WIDTH) && (
          <Label x={x} y={KEY_HEIGHT + 11} textAnchor="middle" strong={isC(note)}>
            {isC(note) ? spellNote(note, spelling) : spellNote(note, spelling)[0]}
          </Label>
        )}
      </Fragment>
    );
  });
}

function describe({ summary, timeOnNotes, spelling }: Props): string {
  const times = [...timeOnNotes]
    .sort(([one], [other]) => one - other)
    .map(([note, ms]) => `${formatSeconds(ms)} on ${spellNote(note, spelling)}`);
  return [`Keyboard with the range ${spellSpan(summary, spelling)} marked`, ...times].join(', ');
}

/** The range as lit keys, under the time that was spent on each. */
export function Keyboard(props: Props): ReactNode {
  const { summary, timeOnNotes } = props;
  const [width, onLayout] = useWidth();
  const top = timeOnNotes.size > 0 ? LABEL_ROOM + COLUMN_HEIGHT : 0;
  const height = top + KEY_HEIGHT + LABEL_ROOM;
  const notes = [summary.lowMidi, summary.highMidi, ...heldNotesOf(summary), ...timeOnNotes.keys()];
  // Inset by half a point, so that the outer keys' outlines aren't cut off.
  const part = { ...props, width, keys: keysAround(notes.map(Math.round), width - 1) };
  return (
    <View accessible role="img" aria-label={describe(props)} onLayout={onLayout} style={{ height }}>
      {width > 0 && (
        <Svg width={width} height={height}>
          <G transform={`translate(0.5 ${top + 0.5})`}>
            <TimeColumns {...part} />
            <Keys {...part} />
          </G>
        </Svg>
      )}
    </View>
  );
}
