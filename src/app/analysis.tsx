import type { ReactNode } from 'react';
import { ANALYSIS_TITLE } from '@/components/studio/AnalysisFrame';
import { AnalysisResult } from '@/components/studio/AnalysisResult';
import { AnalysisFailed, AnalysisOffer, AnalysisRunning } from '@/components/studio/AnalysisStates';
import { WithTake } from '@/components/takes/WithTake';
import { useAnalysisProgress } from '@/context/analysis';
import type { ScreenProps } from '@/context/routes';
import type { Take } from '@/db/takes';

function Analysis({ take }: { take: Take }): ReactNode {
  const progress = useAnalysisProgress(take);
  const status = take.analysisStatus;
  if (status === 'done') return <AnalysisResult take={take} />;
  if (progress !== undefined) return <AnalysisRunning take={take} share={progress} />;
  return status === 'failed' ? <AnalysisFailed take={take} /> : <AnalysisOffer take={take} />;
}

export function AnalysisScreen({ route }: ScreenProps<'Analysis'>): ReactNode {
  return (
    <WithTake takeId={route.params.takeId} title={ANALYSIS_TITLE}>
      {(take) => <Analysis take={take} />}
    </WithTake>
  );
}
