import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/choices';
import { Banner } from '@/components/ui/states';
import { Heading, Text } from '@/components/ui/text';
import { useTakePlayback } from '@/context/playback';
import type { MeasuredTake } from '@/services/studio/songStudio';
import {
  describePoint,
  describeSeries,
  type Measure,
  MEASURE_TITLES,
  MEASURES,
  seriesOf,
  type TrendPoint,
} from './series';
import { TrendChart } from './TrendChart';

/** Plays a point's moment each time that it is given a new object, and says so if it can't. */
function MomentPlayer({ point }: { point: TrendPoint }): ReactNode {
  const playback = useTakePlayback(point.take);
  const error = useStore(playback.state, (state) => state.error);
  useEffect(() => void playback.playPassage(point.span), [playback, point]);
  return error && <Banner alert text={`This take can’t be played. ${error}`} />;
}

/** One measure of a song's takes by date, with a switch between the measures. */
export const TrendCard = memo(function TrendCard({ takes }: { takes: MeasuredTake[] }): ReactNode {
  const [{ measure, point }, choose] = useState<{ measure: Measure; point?: TrendPoint }>({
    measure: 'range',
  });
  const series = useMemo(() => seriesOf(takes, measure), [takes, measure]);
  // Its take may since have been deleted, or moved to another song.
  const chosen = takes.some(({ id }) => id === point?.take.id) ? point : undefined;
  return (
    <Card className="p-3">
      <Segments
        label="Measure"
        options={MEASURES}
        value={measure}
        onChange={(next) => choose({ measure: next })}
      />
      {series.length < 2 ? (
        <Text kind="caption">Fewer than two of these takes have a held note.</Text>
      ) : (
        <>
          <View>
            <Heading kind="label">{MEASURE_TITLES[measure]}</Heading>
            <Text kind="caption" className={chosen && 'text-foreground'}>
              {chosen ? describePoint(chosen, measure) : 'Tap a point to hear it.'}
            </Text>
          </View>
          <TrendChart
            series={series}
            measure={measure}
            chosen={chosen}
            onChoose={(next) => choose({ measure, point: { ...next } })}
          />
          <Text kind="caption">{describeSeries(series, measure)}</Text>
        </>
      )}
      {chosen && <MomentPlayer point={chosen} />}
    </Card>
  );
});
