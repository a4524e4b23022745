import type { Run } from '@/analysis/runs';

/** The pitch's movement over this many frames is compared with its movement over the next as many. */
const MOVE_FRAMES = 10;
const STRIDE_FRAMES = MOVE_FRAMES / 2;
/** A slide keeps its direction, and its pace within this factor. A scale stops and starts. */
const PACE_RATIO = 3;
/** Anything less is a scoop, or the way from one note to the next. */
const MIN_SLIDE_FRAMES = 50;
const MIN_SLIDE_SEMITONES = 2;
/** Anything shorter beside a slide is only where it starts, turns or ends. */
const MIN_REST_FRAMES = 30;

/** A voice's waver hides a slow slide from so short a look. A longer one is safe where there is no step. */
const SLOW_MOVE_FRAMES = 25;
const STEP_FRAMES = 8;
const STEP_SEMITONES = 0.7;

function keepsPace(centre: Float32Array, frame: number, moveFrames: number): boolean {
  const ratio = (centre[frame + moveFrames] - centre[frame]) / (centre[frame] - centre[frame - moveFrames]);
  return ratio > 1 / PACE_RATIO && ratio < PACE_RATIO;
}

const isSliding = (centre: Float32Array, frame: number): boolean =>
  keepsPace(centre, frame, MOVE_FRAMES) ||
  (keepsPace(centre, frame, SLOW_MOVE_FRAMES) &&
    Math.abs(centre[frame + STEP_FRAMES] - centre[frame - STEP_FRAMES]) < STEP_SEMITONES);

function findSlides(centre: Float32Array, run: Run): Run[] {
  const slides: Run[] = [];
  let from = run.from;
  const endAt = (to: number): void => {
    const semitones = Math.abs(centre[to - STRIDE_FRAMES] - centre[from + STRIDE_FRAMES]);
    if (to - from >= MIN_SLIDE_FRAMES && semitones >= MIN_SLIDE_SEMITONES) slides.push({ from, to });
    from = to;
  };
  for (let frame = run.from + MOVE_FRAMES; frame + MOVE_FRAMES < run.to; frame += STRIDE_FRAMES) {
    if (!isSliding(centre, frame)) endAt(frame);
  }
  endAt(run.to);
  return slides;
}

/** What is left of a voiced run without its long slides, which hold no notes. */
export function withoutSlides(centre: Float32Array, run: Run): Run[] {
  const slides = findSlides(centre, run);
  if (slides.length === 0) return [run];
  return [run.from, ...slides.map(({ to }) => to)]
    .map((from, i) => ({ from, to: slides[i]?.from ?? run.to }))
    .filter(({ from, to }) => to - from >= MIN_REST_FRAMES);
}
