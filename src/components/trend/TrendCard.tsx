import { memo, type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segments } from '@/components/ui/choices';
import { Text } from '@/components/ui/text';
import { useNotices } from '@/context/notices';
import { useTakePlayback } from '@/context/playback';
import { Play, Stop } from '@/lib/icons';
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

/** Plays a point's moment whenever it is given a new object, and can stop it or play it again. */
function MomentButton({ point }: { point: TrendPoint }): ReactNode {
  const playback = useTakePlayback(point.take);
  const notices = useNotices();
  const playing = useStore(playback.state, (state) => state.playing);
  const error = useStore(playback.state, (state) => state.error);
  useEffect(() => void playback.playPassage(point.span), [playback, point]);
  useEffect(() => {
    if (error) notices.say(error, 'problem');
  }, [notices, error]);
  return (
    <IconButton
      label={playing ? 'Stop' : 'Hear it again'}
      icon={playing ? Stop : Play}
      solid
      variant="secondary"
      className="h-11 w-11"
      disabled={error !== null}
      onPress={playing ? playback.pause : () => void playback.playPassage(point.span)}
    />
  );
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
    <Card className="gap-2 p-1.5">
      <Segments
        label="Measure"
        options={MEASURES}
        value={measure}
        onChange={(next) => choose({ measure: next })}
      />
      {series.length < 2 ? (
        <Text kind="caption">Fewer than two of these takes have a held note.</Text>
      ) : (
        <View className="gap-1 px-1.5 py-1">
          <TrendChart
            series={series}
            measure={measure}
            chosen={chosen}
            onChoose={(next) => choose({ measure, point: { ...next } })}
          />
          <View className="min-h-11 flex-row items-center gap-2">
            <View className="flex-1">
              <Text kind="label" className="text-xs">
                {chosen ? describePoint(chosen, measure) : `${MEASURE_TITLES[measure]} · tap to hear`}
              </Text>
              <Text kind="caption" className="text-xs">
                {describeSeries(series, measure)}
              </Text>
            </View>
            {chosen && <MomentButton point={chosen} />}
          </View>
        </View>
      )}
    </Card>
  );
});
