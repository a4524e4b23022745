import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RunProgress } from '@/components/studio/RunProgress';
import { Button } from '@/components/ui/button';
import { Failure } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useReport } from '@/context/action';
import { useStudio } from '@/context/analysis';
import { useSongAnalyses, useSongRun, useSongUpdate } from '@/context/songAnalyses';
import { useActiveEntitlement } from '@/context/subscription';
import { Chart } from '@/lib/icons';
import { countOf } from '@/utils/format';
import { TrendCard } from './TrendCard';

/** A subscriber's way to analyze all of the song's other takes, and then its progress. */
function RemainingTakes({ songId, count }: { songId: string; count: number }): ReactNode {
  const { songs } = useStudio();
  const report = useReport();
  const run = useSongRun(songId);
  return run ? (
    <RunProgress
      label={`Analyzing ${run.index + 1} of ${run.count}`}
      share={run.share}
      onCancel={() => songs.cancel(songId)}
    />
  ) : (
    <Button
      variant="outline"
      icon={Chart}
      label={`Analyze ${countOf(count, 'remaining take')}`}
      onPress={() => void songs.analyzeRemaining(songId).catch(report)}
    />
  );
}

/** How a song's takes have changed, once two are analyzed. Until there is something to show, it takes no room. */
export function SongTrend({ songId }: { songId: string }): ReactNode {
  const { data, error, refetch } = useSongAnalyses(songId);
  useSongUpdate(songId, Boolean(data?.outdatedIds.length));
  const subscribed = useActiveEntitlement() !== null;
  if (error)
    return <Failure text="The song’s analyses could not be loaded." error={error} onRetry={refetch} />;
  if (!data) return null;

  const { measured, outdatedIds, unanalyzedIds } = data;
  const analyzedEnough = measured.length + outdatedIds.length >= 2;
  const offered = subscribed && unanalyzedIds.length > 0;
  if (!analyzedEnough && !offered) return null;
  return (
    <View className="gap-3">
      {measured.length >= 2 && <TrendCard takes={measured} />}
      {analyzedEnough && outdatedIds.length > 0 && (
        <Text kind="caption">
          {`${countOf(outdatedIds.length, 'take')} analyzed by an earlier version will be charted once brought up to date.`}
        </Text>
      )}
      {offered && <RemainingTakes songId={songId} count={unanalyzedIds.length} />}
    </View>
  );
}
