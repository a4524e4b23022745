import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui/text';
import { MAX_TAKE_MS } from '@/constants/limits';
import { useRecorder } from '@/context/recorder';
import type { RecorderPhase } from '@/services/recording/recorderState';
import { formatClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';

const FLOOR_DB = -60;
const BARS = Array.from({ length: 30 }, (_, bar) => bar);

const STATUS: Record<RecorderPhase, string> = {
  idle: 'Ready when you are',
  recording: 'Recording',
  paused: 'Paused',
  finishing: 'Finishing…',
  review: 'Stopped',
};

/** The timer and the live level: the only part of the Recorder that changes ten times a second. */
export function LevelMeter(): ReactNode {
  const { phase, elapsedMs, levelDb, tooLoud } = useStore(useRecorder().state);
  const lit = Math.round(BARS.length * clamp(1 - levelDb / FLOOR_DB, 0, 1));
  return (
    <View className="items-center gap-4">
      <View className="flex-row items-center gap-2">
        {phase === 'recording' && <View className="h-2.5 w-2.5 rounded-full bg-red" />}
        <Text kind="label" aria-live="polite" className="shrink text-center">
          {STATUS[phase]}
        </Text>
      </View>
      <Text
        role="timer"
        kind="digits"
        maxFontSizeMultiplier={1.2}
        className="text-7xl leading-[84px] text-foreground"
      >
        {formatClock(elapsedMs)}
      </Text>
      <View
        accessible
        role="meter"
        aria-label="Microphone level"
        aria-valuemin={0}
        aria-valuemax={BARS.length}
        aria-valuenow={lit}
        className="h-10 w-full max-w-sm flex-row gap-1"
      >
        {BARS.map((bar) => (
          <View key={bar} className={`flex-1 rounded-full ${bar < lit ? 'bg-primary' : 'bg-border'}`} />
        ))}
      </View>
      <Text kind="caption" className={tooLoud ? 'text-foreground' : undefined}>
        {tooLoud ? 'Too loud. Move back a little.' : `Up to ${MAX_TAKE_MS / 60_000} minutes`}
      </Text>
    </View>
  );
}
