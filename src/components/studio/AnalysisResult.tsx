import type { ReactNode } from 'react';
import { Transport } from '@/components/player/Transport';
import { Pending } from '@/components/ui/states';
import { useSavedAnalysis } from '@/context/analysis';
import { useTakePlayback } from '@/context/playback';
import type { Take } from '@/db/takes';
import { AnalysisFrame } from './AnalysisFrame';
import { Findings } from './Findings';

export function AnalysisResult({ take }: { take: Take }): ReactNode {
  const playback = useTakePlayback(take);
  const { analysis, updating, query } = useSavedAnalysis(take);
  return (
    <AnalysisFrame take={take} list={Boolean(analysis)} footer={<Transport playback={playback} />}>
      {analysis ? (
        <Findings take={take} playback={playback} analysis={analysis} updating={updating} />
      ) : (
        <Pending query={query} />
      )}
    </AnalysisFrame>
  );
}
