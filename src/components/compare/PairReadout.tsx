import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Side, SungNote } from '@/analysis';
import type { Spelling } from '@/audio/noteNames';
import { noteWords } from '@/components/studio/wording';
import { Text } from '@/components/ui/text';
import { usePalette } from '@/lib/theme';
import type { LinedUp } from '@/services/compare/lineUp';
import { notesAt } from '@/services/compare/lookup';
import type { Playback } from '@/services/playback/playback';
import { STROKES } from './strokes';
import { SIDE_NAMES } from './wording';

/** With or without a line for vibrato, so that the players under it hold still. */
const TWO_LINES_HEIGHT = 40;

interface LineProps {
  name: string;
  inFront: boolean;
  note: SungNote | undefined;
  spelling: Spelling;
}

/** One take's note, beside a sample of its trace as the chart's legend. */
function NoteLine({ name, inFront, note, spelling }: LineProps): ReactNode {
  const { color, weight } = inFront ? STROKES.front : STROKES.behind;
  const words = note ? noteWords(note, spelling) : ['No note here'];
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}: ${words.join(' · ')}`}
      className="flex-row items-center gap-3"
      style={{ minHeight: TWO_LINES_HEIGHT * useWindowDimensions().fontScale }}
    >
      <View className="items-center">
        <Text kind="label">{name}</Text>
        <View className="h-2 w-5 justify-center">
          <View className="rounded-full" style={{ height: weight, backgroundColor: usePalette()[color] }} />
        </View>
      </View>
      <View className="flex-1">
        <Text kind={note ? 'label' : 'caption'} numberOfLines={1} adjustsFontSizeToFit className="text-sm">
          {words.slice(0, 2).join(' · ')}
        </Text>
        {words[2] && (
          <Text kind="caption" numberOfLines={1} adjustsFontSizeToFit>
            {words[2]}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  linedUp: LinedUp;
  /** The take in front, and its playback. */
  side: Side;
  playback: Playback;
}

/** Both takes' note at the playhead. */
export function PairReadout({ linedUp, side, playback }: Props): ReactNode {
  const notes = useStore(
    playback.state,
    useShallow(({ positionMs }) => notesAt(linedUp, side, positionMs)),
  );
  return (
    <View className="gap-1 rounded-lg bg-secondary px-3 py-2">
      {SIDE_NAMES.map((name, index) => (
        <NoteLine
          key={name}
          name={name}
          inFront={index === side}
          note={notes[index]}
          spelling={linedUp.analyses[index].spelling}
        />
      ))}
    </View>
  );
}
