/** One measure of a song's takes, as points to chart and as words. */
import type { Span } from '@/analysis';
import { spellNote, spellSpan } from '@/audio/noteNames';
import { formatHeld, formatLength } from '@/components/studio/wording';
import type { MeasuredTake } from '@/services/studio/songStudio';
import { takeName } from '@/rules/takeNumber';
import { countOf, formatDate } from '@/utils/format';
import { greatest } from '@/utils/numbers';

export const MEASURES = { range: 'Range', sustain: 'Sustain', phrase: 'Phrase' };
export type Measure = keyof typeof MEASURES;

export const MEASURE_TITLES: Record<Measure, string> = {
  range: 'Lowest to highest held note',
  sustain: 'Longest sustain',
  phrase: 'Longest phrase',
};

export interface TrendPoint {
  take: MeasuredTake;
  /** A MIDI number for the range, else seconds. */
  value: number;
  /** The moment that it comes from. */
  span: Span;
}

/** A take's place in a series. For a length, both ends are the same point. */
export interface TrendColumn {
  low: TrendPoint;
  high: TrendPoint;
}

function columnOf(take: MeasuredTake, measure: Measure): TrendColumn | null {
  const { lowestHeld, highestHeld, longestSustain } = take.summary;
  if (measure === 'range') {
    if (!lowestHeld || !highestHeld) return null;
    const high = { take, value: highestHeld.midi, span: highestHeld };
    const oneNote = lowestHeld.startMs === highestHeld.startMs;
    return { low: oneNote ? high : { take, value: lowestHeld.midi, span: lowestHeld }, high };
  }
  const span = measure === 'sustain' ? longestSustain : take.longestPhrase;
  const point = span && { take, value: (span.endMs - span.startMs) / 1000, span };
  return point && { low: point, high: point };
}

/** Leaves out the takes that lack the measure, as a siren lacks a held note. */
export const seriesOf = (takes: MeasuredTake[], measure: Measure): TrendColumn[] =>
  takes.flatMap((take) => columnOf(take, measure) ?? []);

export const pointsOf = ({ low, high }: TrendColumn): TrendPoint[] => (low === high ? [high] : [low, high]);

/** "Jan 6, 2027 · Take 2 · 3.1 s on E4" */
export function describePoint({ take, value, span }: TrendPoint, measure: Measure): string {
  const { summary, spelling } = take;
  const measured = {
    range: () => spellNote(value, spelling),
    sustain: () => formatHeld(summary.longestSustain!, spelling),
    phrase: () => formatLength(span),
  }[measure]();
  return [formatDate(take.localDay), takeName(take), measured].join(' · ');
}

const endTakesOf = (series: TrendColumn[]): MeasuredTake[] =>
  [series[0], series[series.length - 1]].map(({ high }) => high.take);

/** The takes of a single day are told apart by their numbers. */
function isOneDay(series: TrendColumn[]): boolean {
  const [first, latest] = endTakesOf(series);
  return first.localDay === latest.localDay;
}

const labelOf = (take: MeasuredTake, series: TrendColumn[]): string =>
  isOneDay(series) ? takeName(take) : formatDate(take.localDay);

export const endLabelsOf = (series: TrendColumn[]): string[] =>
  endTakesOf(series).map((take) => labelOf(take, series));

/** The first take, the latest, and the greatest value if it lies between them. It passes no judgement. */
export function describeSeries(series: TrendColumn[], measure: Measure): string {
  const words = ({ low, high }: TrendColumn): string =>
    measure === 'range'
      ? spellSpan({ lowMidi: low.value, highMidi: high.value }, high.take.spelling)
      : formatLength(high.span);
  const [first, latest] = [series[0], series[series.length - 1]];
  const change = `From ${words(first)} to ${words(latest)} over ${countOf(series.length, 'take')}.`;

  const peak = greatest(series, ({ high }) => high.value)!;
  const topOf = ({ high }: TrendColumn): string => words({ low: high, high });
  if ([first, latest].map(topOf).includes(topOf(peak))) return change;
  const when = `${isOneDay(series) ? 'in' : 'on'} ${labelOf(peak.high.take, series)}`;
  return `${change}\nThe ${measure === 'range' ? 'highest' : 'longest'} was ${topOf(peak)}, ${when}.`;
}
