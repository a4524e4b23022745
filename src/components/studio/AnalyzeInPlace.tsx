import type { ReactNode } from 'react';
import { NO_CLEAR_SINGING } from '@/analysis';
import { Banner } from '@/components/ui/states';
import { useAnalysisProgress, useStudio } from '@/context/analysis';
import type { Take } from '@/db/takes';
import { AnalyzeButton } from './AnalyzeButton';
import { RunProgress } from './RunProgress';

/** Gets one of a screen's takes analyzed without leaving that screen. Once it is, this shows nothing. */
export function AnalyzeInPlace({ take, name }: { take: Take; name: string }): ReactNode {
  const studio = useStudio();
  const share = useAnalysisProgress(take);
  if (take.analysisStatus === 'done') return null;
  if (share !== undefined) {
    return <RunProgress label={`Analyzing ${name}`} share={share} onCancel={() => studio.cancel(take.id)} />;
  }
  if (take.analysisStatus === 'failed') return <Banner text={`${name}: ${NO_CLEAR_SINGING}`} />;
  return <AnalyzeButton inPlace take={take} name={name} variant="outline" size="regular" />;
}
