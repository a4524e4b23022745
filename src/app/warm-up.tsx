import { type ReactNode, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { noteName } from '@/audio/noteNames';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Banner, Panel } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { Cue } from '@/components/warmups/Cue';
import { START_NOTES, TEMPOS } from '@/constants/exercises';
import { useWarmUpPlayback } from '@/context/playback';
import { type ScreenProps, useStack } from '@/context/routes';
import { Headphones, Mic, Music, Play, Stop } from '@/lib/icons';
import { chooseWarmUp, planWarmUp, type WarmUpChoice } from '@/rules/warmUp';

function WarmUp({ initial }: { initial: WarmUpChoice }): ReactNode {
  const stack = useStack();
  const [choice, setChoice] = useState(initial);
  const { exercise, startMidi, bpm } = choice;
  const plan = useMemo(() => planWarmUp(choice), [choice]);
  const playback = useWarmUpPlayback(plan);
  const playing = useStore(playback.state, (state) => state.playing);

  function stop(): void {
    playback.pause();
    void playback.seek(0);
  }

  const buttons = (
    <>
      <Button
        size="large"
        solid
        icon={playing ? Stop : Play}
        label={playing ? 'Stop' : 'Play'}
        onPress={playing ? stop : playback.play}
      />
      <Button
        variant="outline"
        icon={Mic}
        label="Record while doing"
        onPress={() => stack.navigate('Recorder', { exerciseId: exercise.id, startMidi, bpm })}
      />
    </>
  );
  return (
    <Screen title={exercise.name} footer={buttons}>
      <Text className="text-muted">{`${exercise.hint} Each round is a semitone higher.`}</Text>
      <Cue plan={plan} playback={playback} />
      <Card>
        <Stepper
          label="Start note"
          value={startMidi}
          text={noteName(startMidi)}
          range={START_NOTES}
          onChange={(midi) => setChoice({ ...choice, startMidi: midi })}
        />
        <Stepper
          label="Tempo"
          value={bpm}
          text={`${bpm} bpm`}
          range={TEMPOS}
          onChange={(tempo) => setChoice({ ...choice, bpm: tempo })}
        />
      </Card>
      <Banner
        icon={Headphones}
        text="Wear headphones when you record, or the tones from the speaker end up in your take."
      />
    </Screen>
  );
}

export function WarmUpScreen({ route }: ScreenProps<'WarmUp'>): ReactNode {
  const initial = chooseWarmUp(route.params);
  if (initial) return <WarmUp key={initial.exercise.id} initial={initial} />;
  return (
    <Screen title="Warm-up">
      <Panel icon={Music} text="There is no such exercise." />
    </Screen>
  );
}
