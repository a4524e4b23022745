import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { LevelMeter, LevelStrip } from '@/components/recorder/LevelMeter';
import { LatestMark } from '@/components/recorder/MarkFields';
import { RecorderAlert, MicrophoneOff } from '@/components/recorder/RecorderAlerts';
import { RecorderControls } from '@/components/recorder/RecorderControls';
import { SaveSheet } from '@/components/recorder/SaveSheet';
import { Screen } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { RecordingCue } from '@/components/warmups/Cue';
import { FREE_ANALYSIS_OVER_MS } from '@/constants/limits';
import { useReport } from '@/context/action';
import {
  useRecorder,
  useRecorderExit,
  useRecorderState,
  useRecorderVisit,
  useSongToSing,
} from '@/context/recorder';
import type { ScreenProps } from '@/context/routes';
import { useWarmUpChoice } from '@/context/warmUps';
import { Chart } from '@/lib/icons';
import { planWarmUp } from '@/rules/warmUp';
import { labelForSong, labelForWarmUp } from '@/services/recording/labels';

export function RecorderScreen({ route: { params } }: ScreenProps<'Recorder'>): ReactNode {
  const recorder = useRecorder();
  const phase = useRecorderState('phase');
  const microphoneOff = useRecorderState('microphoneOff');
  const report = useReport();
  const exit = useRecorderExit();
  const warmUp = useWarmUpChoice(params?.exerciseId);
  const plan = useMemo(() => warmUp && planWarmUp(warmUp), [warmUp]);
  const song = useSongToSing(params?.songId, warmUp?.exercise.name);
  const label = warmUp ? labelForWarmUp(warmUp.exercise.name) : labelForSong(song, params?.kind);
  const lyrics = microphoneOff ? undefined : song?.lyrics;

  useRecorderVisit();

  // Going back in the middle of a take ends it and opens the save sheet.
  usePreventRemove(phase !== 'idle' && phase !== 'review', () => void recorder.stop().catch(report));

  // Pinned, so that it stays in sight however far the lyrics are scrolled.
  const footer = (
    <View className="gap-3">
      {phase !== 'review' && <RecorderAlert />}
      {phase !== 'review' && <LatestMark />}
      {lyrics ? <LevelStrip /> : null}
      <RecorderControls withTones={Boolean(plan)} label={label} />
    </View>
  );
  const body = lyrics ? <Text className="text-2xl leading-9">{lyrics}</Text> : <LevelMeter />;
  return (
    <Screen title={label.title || 'New take'} footer={footer}>
      {plan && <RecordingCue plan={plan} />}
      {microphoneOff ? <MicrophoneOff /> : body}
      {params?.first && !microphoneOff && (
        <Banner
          icon={Chart}
          text={`Sing for over ${FREE_ANALYSIS_OVER_MS / 1000} seconds, and your first studio analysis is free.`}
        />
      )}
      {phase === 'review' && <SaveSheet kindFollowsSong={!warmUp} onExit={exit} />}
    </Screen>
  );
}
