import { type ReactNode, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { ProblemText } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useWarmUpPlayback } from '@/context/playback';
import { useRecorder, useRecorderState } from '@/context/recorder';
import { cueAt, nameInKey, type WarmUpPlan } from '@/rules/warmUp';
import type { Playback } from '@/services/playback/playback';
import { warnAndCarryOn } from '@/utils/errors';

/** The note that is sounding, and the round. */
export function Cue({ plan, playback }: { plan: WarmUpPlan; playback: Playback }): ReactNode {
  const { positionMs, error } = useStore(playback.state);
  const { round, midi } = cueAt(plan, positionMs);
  return (
    <Card className="items-center gap-1">
      <Text kind="hero">{midi === null ? 'Breathe' : nameInKey(midi, plan.startMidi + round)}</Text>
      <Text kind="caption">{`Round ${round + 1} of ${plan.rounds}`}</Text>
      <ProblemText text={error && `The tones can’t be played. ${error}`} />
    </Card>
  );
}

/** Tones that sound while the recorder runs, and end the take when they are over. */
export function RecordingCue({ plan }: { plan: WarmUpPlan }): ReactNode {
  const recorder = useRecorder();
  const phase = useRecorderState('phase');
  const endTake = useMemo(
    () => () => void recorder.stop().catch(warnAndCarryOn('ending the warm-up’s take')),
    [recorder],
  );
  const playback = useWarmUpPlayback(plan, endTake);
  useEffect(() => {
    if (phase === 'recording') playback.play();
    else playback.pause();
    if (phase === 'idle') void playback.seek(0);
  }, [phase, playback]);
  return <Cue plan={plan} playback={playback} />;
}
