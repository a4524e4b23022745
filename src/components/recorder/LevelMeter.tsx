import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiveText } from '@/components/ui/announcement';
import { Text } from '@/components/ui/text';
import { MAX_TAKE_MS } from '@/constants/limits';
import { useRecorderState } from '@/context/recorder';
import { classes } from '@/lib/classes';
import type { RecorderPhase } from '@/services/recording/recorderState';
import { formatClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';

const FLOOR_DB = -60;
const BARS = Array.from({ length: 30 }, (_, bar) => bar);
const TOO_LOUD = 'Too loud. Move back a little.';

const STATUS: Record<RecorderPhase, string> = {
  idle: 'Ready when you are',
  recording: 'Recording',
  paused: 'Paused',
  finishing: 'Finishing…',
  review: 'Stopped',
};

function Status(): ReactNode {
  const phase = useRecorderState('phase');
  return (
    <View className="flex-row items-center gap-2">
      {phase === 'recording' && <View className="h-2.5 w-2.5 rounded-full bg-red" />}
      <LiveText kind="label" className="shrink">
        {STATUS[phase]}
      </LiveText>
    </View>
  );
}

function Timer({ className }: { className: string }): ReactNode {
  return (
    <Text role="timer" kind="digits" maxFontSizeMultiplier={1.2} className={`${className} text-foreground`}>
      {formatClock(useRecorderState('elapsedMs'))}
    </Text>
  );
}

function Bars({ className }: { className: string }): ReactNode {
  const lit = Math.round(BARS.length * clamp(1 - useRecorderState('levelDb') / FLOOR_DB, 0, 1));
  return (
    <View
      accessible
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={BARS.length}
      aria-valuenow={lit}
      className={classes('w-full flex-row', className)}
    >
      {BARS.map((bar) => (
        <View key={bar} className={`flex-1 rounded-full ${bar < lit ? 'bg-primary' : 'bg-border'}`} />
      ))}
    </View>
  );
}

/** The timer and the live level. */
export function LevelMeter(): ReactNode {
  const tooLoud = useRecorderState('tooLoud');
  return (
    <View className="grow items-center justify-center gap-4">
      <Status />
      <Timer className="text-7xl leading-[84px]" />
      <Bars className="h-10 max-w-sm gap-1" />
      <Text kind="caption" className={tooLoud ? 'text-foreground' : undefined}>
        {tooLoud ? TOO_LOUD : `Up to ${MAX_TAKE_MS / 60_000} minutes`}
      </Text>
    </View>
  );
}

/** The same in one row, which leaves the screen to the lyrics. */
export function LevelStrip(): ReactNode {
  const tooLoud = useRecorderState('tooLoud');
  return (
    <>
      {tooLoud && <Text className="text-sm">{TOO_LOUD}</Text>}
      <View className="flex-row items-center gap-4">
        <View className="flex-1 gap-1">
          <Status />
          <Bars className="h-3 gap-0.5" />
        </View>
        <Timer className="text-3xl" />
      </View>
    </>
  );
}
