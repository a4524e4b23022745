import { createStore, type StoreApi } from 'zustand/vanilla';
import { otherSide, type Pair, type Side, type Span } from '@/analysis';
import { isWithin } from '@/rules/listening';
import type { Playback } from '@/services/playback/playback';
import type { PlaybackState } from '@/services/playback/playbackState';
import { type CompareMode, type ComparisonState, OPENING } from './comparisonState';
import { type Correspondence, loopAcross, swapTarget, syncStarts } from './places';

export interface Comparison {
  state: StoreApi<ComparisonState>;
  /** Each take's playback. Play and Pause follow the mode, and the loop and the speed are shared. */
  sides: Pair<Playback>;
  pause(): void;
  setMode(mode: CompareMode): void;
  set(settings: Partial<Pick<ComparisonState, 'path' | 'byNote' | 'loopsPair'>>): void;
  /** Moves the other take to the same place, and hands the playing over to it. */
  swap(): Promise<void>;
  /** Plays a phrase from A and then from B. Resolves to false if that is cut short. */
  playPair(phrases: Pair<Span>): Promise<boolean>;
}

export function createComparison(players: Pair<Playback>, durationsMs: Pair<number>): Comparison {
  const state = createStore(() => OPENING);
  /** What is to happen after a wait. Any other command replaces it. */
  let plan: { plays?: boolean; phrases?: Pair<Span> } = {};

  const stateOf = (side: Side): PlaybackState => players[side].state.getState();
  const isSync = (): boolean => state.getState().mode === 'sync';
  const isPlaying = (): boolean => plan.plays || stateOf(0).playing || stateOf(1).playing;

  function correspondence(): Correspondence {
    const { path, byNote } = state.getState();
    return { path: byNote ? path : null, durationsMs };
  }

  function pause(): void {
    const { side } = state.getState();
    plan = {};
    players[otherSide(side)].pause();
    players[side].pause();
  }

  function turnTo(side: Side): void {
    pause();
    state.setState({ side });
  }

  function setLoop(side: Side, loop: Span | null): void {
    players[side].setLoop(loop);
    players[otherSide(side)].setLoop(loop && loopAcross(correspondence(), side, loop));
  }

  /** A seek outside the loop would end it. */
  function seekInLoop(side: Side, tMs: number): Promise<void> {
    const { loop } = stateOf(side);
    return players[side].seek(loop && !isWithin(loop, tMs) ? loop.startMs : tMs);
  }

  /** Resolves to false if another command came during the seeks. */
  async function awaitSeeks(seeks: Promise<void>[], plays: boolean): Promise<boolean> {
    const own = (plan = { plays });
    await Promise.all(seeks);
    own.plays = false;
    return plan === own;
  }

  /** The players share no clock, so both are put in place before either starts. */
  async function startBoth(side: Side, tMs: number): Promise<void> {
    turnTo(side);
    const starts = syncStarts(correspondence(), side, Math.max(0, tMs));
    const both = [side, otherSide(side)];
    const seeks = both.map((each) => seekInLoop(each, starts[each]));
    if (!(await awaitSeeks(seeks, true))) return;
    for (const each of both) if (stateOf(each).positionMs < durationsMs[each]) players[each].play();
  }

  async function takeTurn(phrases: Pair<Span>, side: Side, fromMs = phrases[side].startMs): Promise<boolean> {
    turnTo(side);
    plan = { phrases };
    const startMs = isWithin(phrases[side], fromMs) ? fromMs : phrases[side].startMs;
    const completed = await players[side].playPassage({ ...phrases[side], startMs });
    const goesOn = completed && (side === 0 || state.getState().loopsPair);
    return goesOn ? takeTurn(phrases, otherSide(side)) : completed;
  }

  async function swap(): Promise<void> {
    const { side } = state.getState();
    const other = otherSide(side);
    const targetMs = swapTarget(correspondence(), side, players[side].exactPositionMs());
    if (stateOf(side).passage && plan.phrases) return void takeTurn(plan.phrases, other, targetMs);
    const plays = isPlaying();
    pause();
    if (!(await awaitSeeks([seekInLoop(other, targetMs)], plays))) return;
    // The sound comes first, since a change of side draws the whole chart again.
    if (plays) players[other].play();
    state.setState({ side: other });
  }

  const sideOf = (side: Side): Playback => ({
    ...players[side],
    play() {
      // From the end of a take, Play starts over.
      if (isSync()) return void startBoth(side, players[side].exactPositionMs() % durationsMs[side]);
      turnTo(side);
      players[side].play();
    },
    pause,
    seek(tMs) {
      const { loop } = stateOf(side);
      if (loop && !isWithin(loop, tMs)) setLoop(side, null);
      if (isSync() && isPlaying()) return startBoth(side, tMs);
      if (!isPlaying()) state.setState({ side });
      return players[side].seek(tMs);
    },
    setLoop: (loop) => setLoop(side, loop),
    setSpeed: (speed) => players.forEach((player) => player.setSpeed(speed)),
  });

  function follow(side: Side, { playing, loop, positionMs }: PlaybackState, before: PlaybackState): void {
    const other = otherSide(side);
    if (side !== state.getState().side || !stateOf(other).playing) return;
    if (!playing) return state.setState({ side: other });
    // Loops of two lengths would drift apart, so each round starts together.
    const turned = positionMs === loop?.startMs && before.positionMs > positionMs;
    if (turned) void seekInLoop(other, 0);
  }
  players[0].state.subscribe((now, before) => follow(0, now, before));
  players[1].state.subscribe((now, before) => follow(1, now, before));

  return {
    state,
    sides: [sideOf(0), sideOf(1)],
    pause,
    setMode(mode) {
      pause();
      state.setState({ mode });
    },
    set: state.setState,
    swap,
    playPair(phrases) {
      setLoop(0, null);
      return takeTurn(phrases, 0);
    },
  };
}
