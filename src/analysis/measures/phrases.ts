import { HOP_MS, QUIET_DBFS } from '@/analysis/framing';
import { sampledPercentiles } from '@/analysis/percentiles';
import { type Run, spanOf } from '@/analysis/runs';
import type { Steps } from '@/analysis/steps';
import type { Phrase } from '@/analysis/types';

const PAUSE_MS = 300;
/** Frames that overlap the notes on either side hide this much of a pause. */
const HIDDEN_MS = 20;
/** Breaths and room noise this far under the singing are silence too. */
const UNDER_SINGING_DB = 4;
/** Left off each end of a phrase's note span, for scoops and falls. */
const TRIMMED_SHARE = 0.03;

/** The silence needn't be unbroken: a click or a gasp doesn't undo a pause. */
function isPause(dbfs: Float32Array, from: number, to: number, silenceDbfs: number): boolean {
  let silentMs = HIDDEN_MS;
  for (let frame = from; frame < to && silentMs <= PAUSE_MS; frame++) {
    if (dbfs[frame] < silenceDbfs) silentMs += HOP_MS;
  }
  return silentMs > PAUSE_MS;
}

/** Joins the voiced runs that no pause separates. */
export function* findPhrases(
  dbfs: Float32Array,
  centre: Float32Array,
  runs: Run[],
  sungDbfs: number,
): Steps<Phrase[]> {
  const silenceDbfs = Math.max(QUIET_DBFS, sungDbfs - UNDER_SINGING_DB);
  const phrases: Phrase[] = [];
  for (let i = 0, first = 0; i < runs.length; i++) {
    yield;
    if (i + 1 < runs.length && !isPause(dbfs, runs[i].to, runs[i + 1].from, silenceDbfs)) continue;
    const phrase = { from: runs[first].from, to: runs[i].to };
    first = i + 1;
    const pitch = sampledPercentiles(centre, phrase.from, phrase.to);
    phrases.push({ ...spanOf(phrase), lowMidi: pitch(TRIMMED_SHARE), highMidi: pitch(1 - TRIMMED_SHARE) });
  }
  return phrases;
}
