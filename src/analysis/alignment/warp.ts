import { frameAt } from '@/analysis/framing';
import type { Steps } from '@/analysis/steps';
import type { Alignment } from './align';
import { otherSide, type Pair, type Side } from './timeMap';

/** Between notes, a stretch this much longer in one take is one that the other leaves out. */
const LEFT_OUT_FRAMES = 200;
/** Drawn beyond the first and last matched notes, for their scoops and falls. */
const MARGIN_FRAMES = 50;
const STRETCHES_PER_STEP = 64;

/** The other take's pitch at each frame of take `onto`. NaN where the other has none. */
export function* warpPitch(
  { path, notes }: Alignment,
  pitches: Pair<Float32Array>,
  onto: Side,
): Steps<Float32Array> {
  const from = otherSide(onto);
  const source = pitches[from];
  const warped = new Float32Array(pitches[onto].length).fill(NaN);
  const onsets = new Set(notes.map((pair) => frameAt(pair[onto].startMs)));

  function cornerAt(index: number, side: Side): number {
    if (index < 0) return frameAt(path[0][side]) - MARGIN_FRAMES;
    if (index === path.length) return frameAt(path[index - 1][side]) + MARGIN_FRAMES;
    return frameAt(path[index][side]);
  }

  function copyStretchTo(index: number): void {
    const first = cornerAt(index - 1, onto);
    const count = cornerAt(index, onto) - first;
    const sourceFirst = cornerAt(index - 1, from);
    const sourceCount = cornerAt(index, from) - sourceFirst;
    if (Math.abs(count - sourceCount) > LEFT_OUT_FRAMES && !onsets.has(first)) return;
    for (let i = 0; i < count; i++)
      warped[first + i] = source[sourceFirst + ((((i + 0.5) * sourceCount) / count) | 0)];
  }

  for (let index = 0; index <= path.length; index++) {
    if (index % STRETCHES_PER_STEP === 0) yield;
    copyStretchTo(index);
  }
  return warped;
}
