import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Sustain } from '@/analysis';
import { Contour } from '@/components/charts/Contour';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Play } from '@/lib/icons';
import { formatFineClock } from '@/utils/format';
import { Section } from './Section';
import type { Study } from './study';
import { formatDrift, formatHeld } from './wording';

function SustainRow({ study, sustain }: { study: Study; sustain: Sustain }): ReactNode {
  const title = formatHeld(sustain, study.spelling);
  const drift = formatDrift(sustain.drift);
  return (
    <Touchable
      role="button"
      aria-label={`Hear ${title}. At ${formatFineClock(sustain.startMs)}, ${drift}`}
      className="flex-row items-center gap-3 rounded-lg border border-border p-2 pr-3 active:opacity-70"
      onPress={() => study.closeUp.hear(sustain)}
    >
      <Contour pitches={study.pitches} span={sustain} low={sustain.midi} high={sustain.midi} />
      <View className="flex-1">
        <Text kind="label">{title}</Text>
        <Text kind="caption">{drift}</Text>
      </View>
      <Icon of={Play} size={12} filled />
    </Touchable>
  );
}

export function SustainSection({ study }: { study: Study }): ReactNode {
  const { sustains } = study.highlights;
  return (
    <Section title="Sustain" aside={sustains.length > 1 ? 'Longest held notes' : undefined}>
      {sustains.map((sustain) => (
        <SustainRow key={sustain.startMs} study={study} sustain={sustain} />
      ))}
      {sustains.length === 0 && (
        <Text kind="caption">The pitch keeps moving in this take, so there is no held note to measure.</Text>
      )}
    </Section>
  );
}
