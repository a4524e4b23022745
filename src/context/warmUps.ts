import { useEffect, useMemo, useState } from 'react';
import { cueAt, fitWarmUp, planWarmUp, type WarmUpChoice, type WarmUpPlan } from '@/rules/warmUp';
import type { Playback } from '@/services/playback/playback';
import { useJournal } from './journal';
import { useWarmUpPlayback } from './playback';

/** The exercise as the singer last set it. Null if there is no such exercise. */
export function useWarmUpChoice(exerciseId: string | undefined): WarmUpChoice | null {
  const { warmUps } = useJournal();
  return useMemo(() => warmUps.choiceFor(exerciseId), [warmUps, exerciseId]);
}

interface AdjustableWarmUp {
  choice: WarmUpChoice;
  plan: WarmUpPlan;
  playback: Playback;
  /** Remembers the change. Tones that are playing carry on: from a new start note, or else from the same round. */
  adjust(change: Partial<WarmUpChoice>): void;
}

export function useAdjustableWarmUp(initial: WarmUpChoice): AdjustableWarmUp {
  const { warmUps, notices } = useJournal();
  const [choice, setChoice] = useState(initial);
  const [resumedRound, setResumedRound] = useState<number | null>(null);
  const plan = useMemo(() => planWarmUp(choice), [choice]);
  const playback = useWarmUpPlayback(plan);

  useEffect(() => {
    if (resumedRound === null || resumedRound >= plan.rounds) return;
    void playback.seek(resumedRound * plan.roundMs);
    playback.play();
  }, [playback, plan, resumedRound]);

  function adjust(change: Partial<WarmUpChoice>): void {
    const next = fitWarmUp({ ...choice, ...change });
    const { playing, positionMs } = playback.state.getState();
    const round = next.startMidi === choice.startMidi ? cueAt(plan, positionMs).round : 0;
    setResumedRound(playing ? round : null);
    setChoice(next);
    warmUps.remember(next).catch(notices.report);
  }

  return { choice, plan, playback, adjust };
}
