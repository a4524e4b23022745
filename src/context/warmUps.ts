import { useEffect, useMemo, useState } from 'react';
import type { Exercise } from '@/constants/exercises';
import {
  cueAt,
  fitWarmUp,
  planWarmUp,
  type WarmUpChoice,
  type WarmUpPlan,
  type WarmUpSettings,
} from '@/rules/warmUp';
import type { Playback } from '@/services/playback/playback';
import { useJournal } from './journal';
import { useWarmUpPlayback } from './playback';

/** The exercise as the singer last set it. Null if there is no such exercise. */
export function useWarmUpChoice(exerciseId: string | undefined): WarmUpChoice | null {
  const { warmUps } = useJournal();
  return useMemo(() => {
    const request = warmUps.recall(exerciseId);
    return request && fitWarmUp(request);
  }, [warmUps, exerciseId]);
}

interface AdjustableWarmUp {
  choice: WarmUpChoice;
  plan: WarmUpPlan;
  playback: Playback;
  /** Remembers the change. Tones that are playing carry on: from a new start note, or else from the same round. */
  adjust(change: Partial<WarmUpSettings>): void;
}

export function useAdjustableWarmUp(exercise: Exercise): AdjustableWarmUp {
  const { warmUps, notices } = useJournal();
  const [request, setRequest] = useState(() => ({ exercise, ...warmUps.recall(exercise.id) }));
  const [resumedRound, setResumedRound] = useState<number | null>(null);
  const choice = useMemo(() => fitWarmUp(request), [request]);
  const plan = useMemo(() => planWarmUp(choice), [choice]);
  const playback = useWarmUpPlayback(plan);

  useEffect(() => {
    if (resumedRound === null || resumedRound >= plan.rounds) return;
    void playback.seek(resumedRound * plan.roundMs);
    playback.play();
  }, [playback, plan, resumedRound]);

  function adjust(change: Partial<WarmUpSettings>): void {
    const next = { ...request, ...change };
    const { playing, positionMs } = playback.state.getState();
    const round = 'startMidi' in change ? 0 : cueAt(plan, positionMs).round;
    setResumedRound(playing ? round : null);
    setRequest(next);
    warmUps.remember(next).catch(notices.report);
  }

  return { choice, plan, playback, adjust };
}
