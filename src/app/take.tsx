import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Scrubber } from '@/components/player/Scrubber';
import { Transport } from '@/components/player/Transport';
import { AnalysisCard } from '@/components/studio/AnalysisCard';
import { AnalyzeButton } from '@/components/studio/AnalyzeButton';
import { EditSheet } from '@/components/takes/EditSheet';
import { LabelFields } from '@/components/takes/LabelFields';
import { WithTake } from '@/components/takes/WithTake';
import { IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/choices';
import { Confirmation } from '@/components/ui/confirmation';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { TAKE_KINDS, UNLABELED } from '@/constants/vocabulary';
import { useStudio } from '@/context/analysis';
import { useNotices } from '@/context/notices';
import { useTakePlayback } from '@/context/playback';
import { type ScreenProps, useStack } from '@/context/routes';
import { useArchive } from '@/context/takes';
import type { Take } from '@/db/takes';
import { Pencil, Trash } from '@/lib/icons';
import type { TakeLabel } from '@/services/takes/label';
import { countOf, formatWhenSung } from '@/utils/format';

function TakeDetail({ take }: { take: Take }): ReactNode {
  const archive = useArchive();
  const studio = useStudio();
  const notices = useNotices();
  const stack = useStack();
  const playback = useTakePlayback(take);
  const [open, setOpen] = useState<'edit' | 'delete' | null>(null);
  const close = (): void => setOpen(null);

  async function remove(): Promise<void> {
    studio.cancel(take.id);
    await archive.deleteTake(take.id);
    notices.say('Take deleted');
    stack.goBack();
  }

  const actions = (
    <>
      <IconButton label="Edit" icon={Pencil} onPress={() => setOpen('edit')} />
      <IconButton label="Delete" icon={Trash} onPress={() => setOpen('delete')} />
    </>
  );
  const analyzable = take.analysisStatus === 'none' || take.analysisStatus === 'failed';
  return (
    <Screen title="Take" actions={actions} footer={analyzable && <AnalyzeButton take={take} />}>
      <Card>
        <Scrubber take={take} playback={playback} label="Position" height={120} />
        <Transport playback={playback} size="large" />
      </Card>
      <View className="gap-2">
        <Heading kind="title">{take.title ?? UNLABELED}</Heading>
        <Text className="text-muted">{formatWhenSung(take)}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Tag label={TAKE_KINDS[take.kind]} />
          {take.listenCount > 0 && <Tag label={countOf(take.listenCount, 'listen')} />}
        </View>
      </View>
      {take.note ? <Text selectable>{take.note}</Text> : null}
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
          text="Its audio and analysis will be gone for good. Your streak stays as it is."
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
