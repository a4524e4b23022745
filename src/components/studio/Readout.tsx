import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { frameAt, type Traces } from '@/analysis';
import { noteName } from '@/audio/noteNames';
import { Text } from '@/components/ui/text';
import type { Playback } from '@/services/playback/playback';
import { formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { formatCents, formatLevel } from './wording';

/** Any larger, and the digits run under the zoom buttons on a 320-wide phone. */
const DIGITS_GROWTH = 1.2;

/** The note, cents and level at the playhead. It changes at the player's pace, slowly enough to be read. */
export function Readout({ playback, traces }: { playback: Playback; traces: Traces }): ReactNode {
  const positionMs = useStore(playback.state, (state) => state.positionMs);
  const frame = clamp(frameAt(positionMs), 0, traces.midi.length - 1);
  const midi = traces.midi[frame];
  const note = midi > 0 ? noteName(midi) : null;
  const cents = note ? formatCents(midi) : 'No pitch';
  const level = formatLevel(traces.dbfs[frame]);
  return (
    <View
      accessible
      role="group"
      aria-label={`At ${formatFineClock(positionMs)}: ${[note, cents, level].filter(Boolean).join(', ')}`}
      className="flex-1 flex-row items-center gap-x-2"
    >
      <Text kind="hero" className={note ? 'min-w-20' : 'min-w-20 text-muted'}>
        {note ?? '–'}
      </Text>
      <View>
        <Text kind="digits" maxFontSizeMultiplier={DIGITS_GROWTH} className="text-foreground">
          {cents}
        </Text>
        <Text kind="digits" maxFontSizeMultiplier={DIGITS_GROWTH}>
          {level}
        </Text>
      </View>
    </View>
  );
}
