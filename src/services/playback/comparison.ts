import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Playback } from './playback';

export type Side = 0 | 1;
export type CompareMode = 'single' | 'sync';

export interface Comparison {
  /** `side` is the take last played or moved, which a swap starts from. */
  state: StoreApi<{ mode: CompareMode; side: Side }>;
  /** Each take's playback, with Play and Pause following the mode. */
  sides: [Playback, Playback];
  setMode(mode: CompareMode): void;
  /** Moves the other take to the same fraction of its length, and hands the playing over to it. */
  swap(): Promise<void>;
}

const otherOf = (side: Side): Side => (side === 0 ? 1 : 0);

export function createComparison(pair: [Playback, Playback]): Comparison {
  const state: Comparison['state'] = createStore(() => ({ mode: 'single', side: 0 }));
  const isSync = (): boolean => state.getState().mode === 'sync';
  const pauseBoth = (): void => pair.forEach((playback) => playback.pause());

  /** The players share no clock, so both are put in place before either starts. */
  async function startBoth(positionMs: number): Promise<void> {
    pauseBoth();
    await Promise.all(pair.map((playback) => playback.seek(positionMs)));
    for (const playback of pair) {
      if (positionMs < playback.state.getState().durationMs) playback.play();
    }
  }

  const sideOf = (side: Side): Playback => ({
    ...pair[side],
    play() {
      state.setState({ side });
      // From the end of a take, Play starts over.
      if (isSync())
        return void startBoth(pair[side].exactPositionMs() % pair[side].state.getState().durationMs || 0);
      pair[otherOf(side)].pause();
      pair[side].play();
    },
    pause: () => (isSync() ? pauseBoth() : pair[side].pause()),
    seek(positionMs) {
      const { playing } = pair[otherOf(side)].state.getState();
      if (!playing) state.setState({ side });
      return isSync() && playing ? startBoth(positionMs) : pair[side].seek(positionMs);
    },
  });

  return {
    state,
    sides: [sideOf(0), sideOf(1)],
    setMode(mode) {
      pauseBoth();
      state.setState({ mode });
    },
    async swap() {
      const { side } = state.getState();
      const [from, to] = [pair[side], pair[otherOf(side)]];
      const wasPlaying = pair.some((playback) => playback.state.getState().playing);
      pauseBoth();
      state.setState({ side: otherOf(side) });
      const { positionMs, durationMs } = from.state.getState();
      const moved = to.seek(durationMs && (positionMs / durationMs) * to.state.getState().durationMs);
      if (wasPlaying) to.play();
      await moved;
    },
  };
}
