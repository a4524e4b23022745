import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import type { VoiceAnalysis } from '@/analysis';
import { Transport } from '@/components/player/Transport';
import { createTimeline, type Timeline } from '@/components/timeline/timeline';
import { openingView } from '@/components/timeline/viewport';
import { List } from '@/components/ui/list';
import { Pending } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSavedAnalysis } from '@/context/analysis';
import { useTakePlayback } from '@/context/playback';
import type { Take } from '@/db/takes';
import type { Playback } from '@/services/playback/playback';
import { countOf } from '@/utils/format';
import { AnalysisFrame } from './AnalysisFrame';
import { RangeSection, SustainSection } from './NoteSections';
import { PhraseRow } from './PhraseRow';
import { Section } from './Section';
import { TraceSections } from './TraceSections';

interface Props {
  playback: Playback;
  analysis: VoiceAnalysis;
  takeMs: number;
}

function useTimeline({ playback, analysis: { phrases }, takeMs }: Props): Timeline {
  const timeline = useMemo(
    () => createTimeline(playback, openingView(takeMs, phrases[0]?.startMs ?? 0)),
    [playback, phrases, takeMs],
  );
  useEffect(() => timeline.open(), [timeline]);
  return timeline;
}

/** The page is one list, because a long take has over a thousand phrases. */
function Findings(props: Props): ReactNode {
  const { analysis } = props;
  const timeline = useTimeline(props);
  const header = useMemo(
    () => (
      <View className="gap-7">
        <TraceSections timeline={timeline} analysis={analysis} />
        <RangeSection timeline={timeline} summary={analysis.summary} />
        <SustainSection timeline={timeline} summary={analysis.summary} />
        <Section
          title="Phrases"
          aside={<Text kind="caption">{countOf(analysis.phrases.length, 'phrase')}</Text>}
        />
      </View>
    ),
    [timeline, analysis],
  );
  return (
    <List
      data={analysis.phrases}
      keyExtractor={(phrase) => String(phrase.startMs)}
      renderItem={({ item, index }) => <PhraseRow timeline={timeline} phrase={item} number={index + 1} />}
      ListHeaderComponent={header}
    />
  );
}

export function AnalysisResult({ take }: { take: Take }): ReactNode {
  const playback = useTakePlayback(take);
  const { analysis, query } = useSavedAnalysis(take);
  return (
    <AnalysisFrame list={query.isSuccess} footer={<Transport playback={playback} />}>
      {analysis ? (
        <Findings playback={playback} analysis={analysis} takeMs={take.durationMs} />
      ) : (
        <Pending query={query} />
      )}
    </AnalysisFrame>
  );
}
