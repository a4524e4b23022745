import type { ReactNode } from 'react';
import { NO_CLEAR_SINGING } from '@/analysis';
import { spellSpan } from '@/audio/noteNames';
import { RowCard } from '@/components/ui/card';
import { Tile } from '@/components/ui/icon';
import { Banner } from '@/components/ui/states';
import { useAnalysisSummary } from '@/context/analysis';
import { useStack } from '@/context/routes';
import type { AnalysisSummary } from '@/db/analyses';
import type { Take } from '@/db/takes';
import { Chart } from '@/lib/icons';
import { countOf, formatSeconds } from '@/utils/format';

function inBrief({ summary, phrases, spelling }: AnalysisSummary): string {
  const held = summary.longestSustain;
  const sustain = held ? [`${formatSeconds(held.endMs - held.startMs)} sustain`] : [];
  return [spellSpan(summary, spelling), ...sustain, countOf(phrases.length, 'phrase')].join(' · ');
}

/** Where the take's analysis stands, and the way to it. */
export function AnalysisCard({ take: { id, analysisStatus } }: { take: Take }): ReactNode {
  const stack = useStack();
  const { data } = useAnalysisSummary(id);
  if (analysisStatus === 'failed') return <Banner text={NO_CLEAR_SINGING} />;
  if (analysisStatus === 'none') return null;
  return (
    <RowCard
      title="Studio analysis"
      detail={data ? inBrief(data) : 'Working…'}
      leading={<Tile of={Chart} />}
      onPress={() => stack.navigate('Analysis', { takeId: id })}
    />
  );
}
