import type { Pair } from '@/analysis';
import type { Habit } from '@/services/habit';
import type { Playback } from '@/services/playback/playback';
import { warnAndCarryOn } from '@/utils/errors';

/** Two takes have been compared once both have really played. Returns the function that stops watching. */
export function countWhenHeard(players: Pair<Playback>, habit: Habit): () => void {
  const subscriptions = players.map((player) => player.state.subscribe(check));
  const stop = (): void => subscriptions.forEach((unsubscribe) => unsubscribe());

  function check(): void {
    if (players.some(({ state }) => state.getState().heardMs === 0)) return;
    stop();
    habit.awardMilestones({ compares: 1 }).catch(warnAndCarryOn('awarding a milestone'));
  }
  return stop;
}
