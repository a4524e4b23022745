import { inSlicesOf } from '@/analysis/measures/frames';
import type { Run } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import { clamp } from '@/utils/numbers';

/** A slide keeps its direction, and its pace within this factor. A scale stops and starts. */
const PACE_RATIO = 3;
/** The pace is measured over this many frames. */
const PACE_FRAMES = 10;
/** A voice's waver hides a slow slide from so short a look, but drops out over one of its periods. */
const WAVER_FRAMES = 18;
/** A quick scale keeps its pace over that too. It moves further each period, and its steps bend the line. */
const MAX_SLOW_MOVE = 0.7;
const MAX_BEND = 0.35;
const STRIDE_FRAMES = 4;

/** Anything less is a scoop, or the way from one note to the next. */
const MIN_SLIDE_FRAMES = 50;
const MIN_SLIDE_SEMITONES = 2;
/** A slide takes this share of its length to start, turn or end, within these limits. That is no note either. */
const TURN_SHARE = 0.3;
const MIN_TURN_FRAMES = 40;
const MAX_TURN_FRAMES = 100;

function keepsPace(centre: Float32Array, frame: number, frames: number): boolean {
  const ratio = (centre[frame + frames] - centre[frame]) / (centre[frame] - centre[frame - frames]);
  return ratio > 1 / PACE_RATIO && ratio < PACE_RATIO;
}

function isSliding(centre: Float32Array, frame: number): boolean {
  if (keepsPace(centre, frame, PACE_FRAMES)) return true;
  if (!keepsPace(centre, frame, WAVER_FRAMES)) return false;
  const move = (centre[frame + WAVER_FRAMES] - centre[frame - WAVER_FRAMES]) / 2;
  const bend = centre[frame] - (centre[frame - WAVER_FRAMES / 2] + centre[frame + WAVER_FRAMES / 2]) / 2;
  return Math.abs(move) < MAX_SLOW_MOVE || Math.abs(bend) < MAX_BEND;
}

function* findSlides(centre: Float32Array, run: Run): Steps<Run[]> {
  const slides: Run[] = [];
  let from = run.from;
  const endAt = (to: number): void => {
    const isSlide =
      to - from >= MIN_SLIDE_FRAMES &&
      Math.abs(centre[to - STRIDE_FRAMES] - centre[from + STRIDE_FRAMES]) >= MIN_SLIDE_SEMITONES;
    if (isSlide) slides.push({ from, to });
    from = to;
  };
  let frame = run.from + PACE_FRAMES;
  yield* inSlicesOf({ from: frame, to: run.to - PACE_FRAMES }, (_, to) => {
    for (; frame < to; frame += STRIDE_FRAMES) if (!isSliding(centre, frame)) endAt(frame);
  });
  endAt(run.to);
  return slides;
}

const turnFrames = (slide?: Run): number =>
  slide ? clamp(TURN_SHARE * (slide.to - slide.from), MIN_TURN_FRAMES, MAX_TURN_FRAMES) : 0;

/** What is left of a voiced run without its long slides, which hold no notes. */
export function* withoutSlides(centre: Float32Array, run: Run): Steps<Run[]> {
  const slides = yield* findSlides(centre, run);
  return [run.from]
    .concat(slides.map(({ to }) => to))
    .map((from, i) => ({ from, to: slides[i]?.from ?? run.to }))
    .filter(({ from, to }, i) => to - from >= Math.max(turnFrames(slides[i - 1]), turnFrames(slides[i])));
}
