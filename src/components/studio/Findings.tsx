import { memo, type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Overview } from '@/components/charts/Overview';
import { MarkList } from '@/components/marks/MarkList';
import { List } from '@/components/ui/list';
import { COLUMN } from '@/components/ui/screen';
import { Banner } from '@/components/ui/states';
import type { Take } from '@/db/takes';
import { classes } from '@/lib/classes';
import { Chart } from '@/lib/icons';
import type { Playback } from '@/services/playback/playback';
import type { SavedAnalysis } from '@/services/studio/savedAnalysis';
import { countOf } from '@/utils/format';
import { Answers } from './Answers';
import { DynamicsSection } from './DynamicsSection';
import { PhraseRow } from './PhraseRow';
import { RangeSection } from './RangeSection';
import { Section } from './Section';
import { type Study, useStudy } from './study';
import { SustainSection } from './SustainSection';
import { TracePanel } from './TracePanel';

/** In a lower window, such as a browser on its side, a pinned trace would leave no room to scroll. */
const MIN_PINNING_HEIGHT = 540;

const UPDATING = 'Bringing this analysis up to date…';
const NOT_UPDATED =
  'This analysis is from an earlier version of the app, and could not be brought up to date.';

const Sections = memo(function Sections({ study, updating }: { study: Study; updating: boolean }): ReactNode {
  return (
    <View className="gap-7">
      <View className="gap-3">
        <Overview timeline={study.timeline} pitches={study.pitches} sung={study.sung} />
        <Answers study={study} />
        {study.outdated && <Banner icon={Chart} text={updating ? UPDATING : NOT_UPDATED} />}
      </View>
      <MarkList takeId={study.take.id} playback={study.timeline.playback} />
      <RangeSection study={study} />
      <SustainSection study={study} />
      <DynamicsSection study={study} />
      <Section title="Phrases" aside={countOf(study.phrases.length, 'phrase')} />
    </View>
  );
});

interface Props {
  take: Take;
  playback: Playback;
  analysis: SavedAnalysis;
  updating: boolean;
}

/** The trace stays in view. What scrolls under it is one list, because a long take has over a thousand phrases. */
export function Findings({ take, playback, analysis, updating }: Props): ReactNode {
  const study = useStudy(take, analysis, playback);
  const pinned = useWindowDimensions().height >= MIN_PINNING_HEIGHT;
  const [scrolled, setScrolled] = useState(false);
  return (
    <>
      {pinned && (
        <View className={classes(COLUMN, 'border-b px-4', scrolled ? 'border-border' : 'border-background')}>
          <TracePanel study={study} />
        </View>
      )}
      <List
        data={study.phrases}
        keyExtractor={(phrase) => String(phrase.startMs)}
        renderItem={({ item, index }) => <PhraseRow study={study} phrase={item} number={index + 1} />}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > 0)}
        initialNumToRender={3}
        windowSize={9}
        ListHeaderComponent={
          <>
            {!pinned && <TracePanel study={study} />}
            <Sections study={study} updating={updating} />
          </>
        }
      />
    </>
  );
}
