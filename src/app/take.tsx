import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { MarkList } from '@/components/marks/MarkList';
import { PlayerControls } from '@/components/player/PlayerControls';
import { Scrubber } from '@/components/player/Scrubber';
import { RecordAgainButton } from '@/components/recorder/RecordAgainButton';
import { AnalysisCard } from '@/components/studio/AnalysisCard';
import { AnalyzeButton } from '@/components/studio/AnalyzeButton';
import { EditSheet } from '@/components/takes/EditSheet';
import { LabelFields } from '@/components/takes/LabelFields';
import { StarButton } from '@/components/takes/StarButton';
import { TakeFacts } from '@/components/takes/TakeFacts';
import { TakeStepper } from '@/components/takes/TakeStepper';
import { WithTake } from '@/components/takes/WithTake';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Confirmation } from '@/components/ui/confirmation';
import { Screen } from '@/components/ui/screen';
import { useGoBack } from '@/context/leaving';
import { useNotices } from '@/context/notices';
import { useTakePlayback } from '@/context/playback';
import { type ScreenProps, useStack } from '@/context/routes';
import { useArchive } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Pencil, Trash } from '@/lib/icons';
import type { Playback } from '@/services/playback/playback';
import type { TakeLabel } from '@/services/takes/label';

/** Neither is filled: the screen's main action is Play. */
function NextSteps({ take, playback }: { take: Take; playback: Playback }): ReactNode {
  const analyzable = take.analysisStatus === 'none' || take.analysisStatus === 'failed';
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      <RecordAgainButton
        songId={take.songId}
        kind={take.kind}
        silence={playback.pause}
        variant="secondary"
        className="grow px-2"
      />
      {analyzable && (
        <AnalyzeButton take={take} variant="outline" size="regular" icon={undefined} className="grow" />
      )}
    </View>
  );
}

function TakeDetail({ take }: { take: Take }): ReactNode {
  const archive = useArchive();
  const notices = useNotices();
  const stack = useStack();
  const goBack = useGoBack();
  const playback = useTakePlayback(take);
  const [open, setOpen] = useState<'edit' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  async function remove(): Promise<void> {
    await archive.deleteTake(take.id);
    notices.say('Take deleted');
    goBack();
  }

  const actions = (
    <>
      <StarButton
        starred={take.starred}
        onChange={(starred) => archive.starTake(take.id, starred).catch(notices.report)}
      />
      <IconButton label="Edit" icon={Pencil} onPress={() => setOpen('edit')} />
      <IconButton label="Delete" icon={Trash} onPress={() => setOpen('delete')} />
    </>
  );
  return (
    <Screen title="Take" actions={actions} footer={<NextSteps take={take} playback={playback} />}>
      <Card>
        <TakeStepper take={take} onStep={(takeId) => stack.setParams({ takeId })} />
        <Scrubber take={take} playback={playback} label="Position" height={96} />
        <PlayerControls playback={playback} takeId={take.id} size="large" />
      </Card>
      <TakeFacts take={take} />
      <MarkList takeId={take.id} playback={playback} />
      <AnalysisCard take={take} />

      {open === 'edit' && (
        <EditSheet<TakeLabel>
          title="Edit take"
          values={{ title: take.title ?? '', kind: take.kind, note: take.note }}
          save={(label) => archive.relabel(take.id, label)}
          onClose={close}
        >
          {(control) => <LabelFields control={control} />}
        </EditSheet>
      )}
      {open === 'delete' && (
        <Confirmation
          title="Delete this take?"
          text="Its audio, marks and analysis will be gone for good. Your streak stays as it is."
          choices={[{ label: 'Delete', act: remove }]}
          onCancel={close}
        />
      )}
    </Screen>
  );
}

export function TakeScreen({ route }: ScreenProps<'Take'>): ReactNode {
  return (
    <WithTake takeId={route.params.takeId} title="Take">
      {(take) => <TakeDetail take={take} />}
    </WithTake>
  );
}
