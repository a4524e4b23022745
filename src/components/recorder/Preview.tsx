import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { PlayButton } from '@/components/player/PlayButton';
import { Scrubber } from '@/components/player/Scrubber';
import { ProblemText } from '@/components/ui/field';
import { useDraftPlayback } from '@/context/playback';
import { useRecorder, useRecorderState } from '@/context/recorder';

/** Plays the take in hand, before Save or Discard. */
export function Preview(): ReactNode {
  const playback = useDraftPlayback(useRecorder().joinedFile);
  const durationMs = useRecorderState('elapsedMs');
  const error = useStore(playback.state, (state) => state.error);
  if (error) return <ProblemText text={`This take can’t be played yet. ${error}`} />;
  return (
    <View className="flex-row gap-3">
      <PlayButton playback={playback} variant="secondary" />
      <View className="flex-1">
        <Scrubber
          take={{ id: '', filePath: '', peaks: null, durationMs }}
          playback={playback}
          label="Position"
          height={48}
        />
      </View>
    </View>
  );
}
