import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { VoiceAnalysis } from '@/analysis';
import { DynamicsChart } from '@/components/charts/DynamicsChart';
import { sungPitches } from '@/components/charts/geometry/axes';
import { buildPyramid, extremesOf } from '@/components/charts/geometry/pyramid';
import { Overview } from '@/components/charts/Overview';
import { PitchChart } from '@/components/charts/PitchChart';
import type { Timeline } from '@/components/timeline/timeline';
import { MIN_SPAN_MS } from '@/components/timeline/viewport';
import { IconButton } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { ZoomIn, ZoomOut } from '@/lib/icons';
import { formatClock, formatFineClock } from '@/utils/format';
import { Readout } from './Readout';
import { Section } from './Section';
import { formatLevel } from './wording';

const ZOOM_STEP = 2;

function Clock({ timeline }: { timeline: Timeline }): ReactNode {
  const position = useStore(timeline.playback.state, (state) => formatFineClock(state.positionMs));
  const takeMs = useStore(timeline.view, (view) => view.takeMs);
  return <Text kind="digits">{`${position} / ${formatClock(takeMs)}`}</Text>;
}

function ZoomButtons({ timeline }: { timeline: Timeline }): ReactNode {
  const widest = useStore(timeline.view, (view) => view.spanMs >= view.takeMs);
  const closest = useStore(timeline.view, (view) => view.spanMs <= MIN_SPAN_MS);
  return (
    <View className="flex-row gap-2">
      <IconButton
        label="Zoom out"
        icon={ZoomOut}
        variant="secondary"
        disabled={widest}
        onPress={() => timeline.zoom(1 / ZOOM_STEP)}
      />
      <IconButton
        label="Zoom in"
        icon={ZoomIn}
        variant="secondary"
        disabled={closest}
        onPress={() => timeline.zoom(ZOOM_STEP)}
      />
    </View>
  );
}

/** The two charts over time, and the controls that they share. */
export function TraceSections({
  timeline,
  analysis,
}: {
  timeline: Timeline;
  analysis: VoiceAnalysis;
}): ReactNode {
  const { traces, summary } = analysis;
  const pitches = useMemo(() => buildPyramid(traces.midi), [traces]);
  const levels = useMemo(() => buildPyramid(traces.dbfs), [traces]);
  const sung = sungPitches(extremesOf(pitches), analysis);
  return (
    <View className="gap-3">
      <Section title="Pitch trace" aside={<Clock timeline={timeline} />}>
        <View className="flex-row items-center pb-1">
          <Readout playback={timeline.playback} traces={traces} />
          <ZoomButtons timeline={timeline} />
        </View>
        <PitchChart timeline={timeline} analysis={analysis} pitches={pitches} sung={sung} />
      </Section>
      <Section title="Dynamics" aside={<Text kind="digits">dBFS</Text>}>
        <DynamicsChart timeline={timeline} summary={summary} levels={levels} />
        <Overview timeline={timeline} pitches={pitches} sung={sung} />
      </Section>
      <View>
        <Text kind="label" className="text-sm">
          {`Softest ${formatLevel(summary.softestDbfs)} · Loudest ${formatLevel(summary.loudestDbfs)}`}
        </Text>
        <Text kind="caption">Levels depend on your distance from the microphone.</Text>
      </View>
    </View>
  );
}
