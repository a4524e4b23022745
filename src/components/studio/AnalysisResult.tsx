import type { ReactNode } from 'react';
import { lastStarted, type Phrase } from '@/analysis';
import { PlayerControls } from '@/components/player/PlayerControls';
import { Pending } from '@/components/ui/states';
import { useSavedAnalysis } from '@/context/analysis';
import { useTakePlayback } from '@/context/playback';
import type { Take } from '@/db/takes';
import { AnalysisFrame } from './AnalysisFrame';
import { Findings } from './Findings';

export function AnalysisResult({ take }: { take: Take }): ReactNode {
  const playback = useTakePlayback(take);
  const { analysis, updating, query } = useSavedAnalysis(take);
  // In a pause, it is the phrase that was just heard.
  const phraseAt = (tMs: number): Phrase | undefined =>
    analysis?.phrases[Math.max(0, lastStarted(analysis.phrases, tMs))];
  return (
    <AnalysisFrame
      take={take}
      list={Boolean(analysis)}
      footer={<PlayerControls playback={playback} takeId={take.id} loopAt={phraseAt} />}
    >
      {analysis ? (
        <Findings take={take} playback={playback} analysis={analysis} updating={updating} />
      ) : (
        <Pending query={query} />
      )}
    </AnalysisFrame>
  );
}
