import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { LevelMeter } from '@/components/recorder/LevelMeter';
import { RecorderAlert, MicrophoneOff } from '@/components/recorder/RecorderAlerts';
import { RecorderControls } from '@/components/recorder/RecorderControls';
import { SaveSheet } from '@/components/recorder/SaveSheet';
import { Screen } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import { RecordingCue } from '@/components/warmups/Cue';
import { FREE_ANALYSIS_OVER_MS } from '@/constants/limits';
import { useReport } from '@/context/action';
import { useRecorder, useRecorderState, useRecorderVisit } from '@/context/recorder';
import type { ScreenProps } from '@/context/routes';
import { Chart } from '@/lib/icons';
import { chooseWarmUp, planWarmUp } from '@/rules/warmUp';
import { NO_LABEL, type TakeLabel } from '@/services/takes/label';

export function RecorderScreen({ route: { params }, navigation }: ScreenProps<'Recorder'>): ReactNode {
  const recorder = useRecorder();
  const phase = useRecorderState('phase');
  const cause = useRecorderState('cause');
  const microphoneOff = useRecorderState('microphoneOff');
  const report = useReport();
  const [{ plan, label }] = useState(() => {
    const warmUp = chooseWarmUp(params ?? {});
    const named: TakeLabel = warmUp ? { title: warmUp.exercise.name, kind: 'warmup', note: '' } : NO_LABEL;
    return { plan: warmUp && planWarmUp(warmUp), label: named };
  });

  useRecorderVisit(label);

  // Going back in the middle of a take ends it and opens the save sheet.
  usePreventRemove(phase !== 'idle' && phase !== 'review', () => void recorder.stop().catch(report));

  // The screen is left from an effect, once the sheet has stopped holding it.
  const [exit, setExit] = useState<{ takeId?: string }>();
  useEffect(() => {
    if (!exit || phase !== 'idle') return;
    if (exit.takeId) navigation.replace('Take', { takeId: exit.takeId });
    else navigation.goBack();
  }, [exit, phase, navigation]);

  return (
    <Screen
      title={label.title || 'New take'}
      footer={<RecorderControls phase={phase} withTones={Boolean(plan)} />}
    >
      {phase !== 'review' && <RecorderAlert cause={cause} />}
      {plan && <RecordingCue plan={plan} />}
      <View className="grow justify-center">{microphoneOff ? <MicrophoneOff /> : <LevelMeter />}</View>
      {params?.first && !microphoneOff && (
        <Banner
          icon={Chart}
          text={`Sing for over ${FREE_ANALYSIS_OVER_MS / 1000} seconds, and your first studio analysis is free.`}
        />
      )}
      {phase === 'review' && (
        <SaveSheet label={label} onSaved={(takeId) => setExit({ takeId })} onLeft={() => setExit({})} />
      )}
    </Screen>
  );
}
