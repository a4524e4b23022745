import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Clock } from '@/components/player/Clock';
import { PlayButton } from '@/components/player/PlayButton';
import { Track } from '@/components/player/Track';
import { MarkFlags } from '@/components/timeline/MarkFlags';
import { useTimeline } from '@/components/timeline/useTimeline';
import { wholeTake } from '@/components/timeline/viewport';
import { ProblemText } from '@/components/ui/field';
import { useWidth } from '@/components/ui/useWidth';
import { useDraftPlayback } from '@/context/playback';
import { useDraftPeaks, useRecorder, useRecorderState } from '@/context/recorder';

/** Plays the take in hand, before Save or Discard. */
export function Preview(): ReactNode {
  const playback = useDraftPlayback(useRecorder().joinedFile);
  const error = useStore(playback.state, (state) => state.error);
  const peaks = useDraftPeaks();
  const marks = useRecorderState('marks');
  const view = wholeTake(useRecorderState('elapsedMs'));
  const timeline = useTimeline(playback, view);
  const [width, onLayout] = useWidth();
  if (error) return <ProblemText text={`This take can’t be played yet. ${error}`} />;
  return (
    <View className="flex-row items-center gap-3">
      <PlayButton playback={playback} variant="secondary" />
      <View className="flex-1" onLayout={onLayout}>
        <Track timeline={timeline} peaks={peaks} label="Position" height={44} view={view} width={width} />
        <MarkFlags marks={marks} view={view} width={width} />
      </View>
      <Clock timeline={timeline} />
    </View>
  );
}
