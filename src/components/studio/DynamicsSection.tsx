import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { frameAt, type Moment } from '@/analysis';
import { DynamicsChart } from '@/components/charts/DynamicsChart';
import { Text } from '@/components/ui/text';
import { formatFineClock } from '@/utils/format';
import { clamp } from '@/utils/numbers';
import { Figure, Figures } from './Figure';
import { Section } from './Section';
import type { Study } from './study';
import { formatLevel } from './wording';

/** Played on either side of a moment, which is too short to be recognised alone. */
const AROUND_MS = 400;

function LevelAtPlayhead({ study: { timeline, traces } }: { study: Study }): ReactNode {
  const level = useStore(timeline.playback.state, ({ positionMs }) =>
    formatLevel(traces.dbfs[clamp(frameAt(positionMs), 0, traces.dbfs.length - 1)]),
  );
  return (
    <Text kind="caption">{`The playhead is at ${level}.\nLevels depend on your distance from the microphone.`}</Text>
  );
}

export function DynamicsSection({ study }: { study: Study }): ReactNode {
  const { timeline, closeUp, take, traces } = study;
  const { softest, loudest } = study.highlights;
  const moment = (label: string, { startMs, endMs, dbfs }: Moment): ReactNode => (
    <Figure
      label={label}
      value={formatLevel(dbfs)}
      detail={`at ${formatFineClock(startMs)}`}
      onHear={() =>
        closeUp.hear({
          startMs: Math.max(0, startMs - AROUND_MS),
          endMs: Math.min(take.durationMs, endMs + AROUND_MS),
        })
      }
    />
  );
  return (
    <Section
      title="Dynamics"
      aside={`${Math.round(loudest.dbfs) - Math.round(softest.dbfs)} dB from softest to loudest`}
    >
      <DynamicsChart timeline={timeline} dbfs={traces.dbfs} softest={softest} loudest={loudest} />
      <Figures>
        {moment('Softest', softest)}
        {moment('Loudest', loudest)}
      </Figures>
      <LevelAtPlayhead study={study} />
    </Section>
  );
}
