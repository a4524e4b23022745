import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Banner, Panel } from '@/components/ui/states';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { Cue } from '@/components/warmups/Cue';
import { type Exercise, START_NOTES, TEMPOS } from '@/constants/exercises';
import { type ScreenProps, useStack } from '@/context/routes';
import { useAdjustableWarmUp, useWarmUpChoice } from '@/context/warmUps';
import { Headphones, Mic, Music, Play, Stop } from '@/lib/icons';
import { nameInKey, topNotesFor } from '@/rules/warmUp';

function WarmUp({ exercise }: { exercise: Exercise }): ReactNode {
  const stack = useStack();
  const { choice, plan, playback, adjust } = useAdjustableWarmUp(exercise);
  const { startMidi, topMidi, bpm } = choice;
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
        onPress={() => stack.navigate('Recorder', { exerciseId: exercise.id })}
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
          text={nameInKey(startMidi, startMidi)}
          range={START_NOTES}
          onChange={(midi) => adjust({ startMidi: midi })}
        />
        <Stepper
          label="Top note"
          value={topMidi}
          text={nameInKey(topMidi, startMidi + plan.rounds - 1)}
          range={topNotesFor(exercise, startMidi)}
          onChange={(midi) => adjust({ topMidi: midi })}
        />
        <Stepper
          label="Tempo"
          value={bpm}
          text={`${bpm} bpm`}
          range={TEMPOS}
          onChange={(tempo) => adjust({ bpm: tempo })}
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
  const exercise = useWarmUpChoice(route.params.exerciseId)?.exercise;
  if (exercise) return <WarmUp key={exercise.id} exercise={exercise} />;
  return (
    <Screen title="Warm-up">
      <Panel icon={Music} text="There is no such exercise." />
    </Screen>
  );
}
