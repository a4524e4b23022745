import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Meter } from '@/components/ui/meter';
import { Panel, Spinner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useStudio } from '@/context/analysis';
import { useStack } from '@/context/routes';
import { useFreeAnalysisUsed } from '@/context/subscription';
import type { Take } from '@/db/takes';
import { Mic, MicOff, Chart } from '@/lib/icons';
import { AnalysisFrame } from './AnalysisFrame';
import { AnalyzeButton } from './AnalyzeButton';

export function AnalysisRunning({ take, share }: { take: Take; share: number }): ReactNode {
  const studio = useStudio();
  const stack = useStack();

  function cancel(): void {
    studio.cancel(take.id);
    stack.goBack();
  }

  return (
    <AnalysisFrame take={take}>
      <View className="w-full max-w-xs grow items-center justify-center gap-3 self-center">
        <Spinner label="Analyzing" />
        <Text kind="row">Analyzing your take</Text>
        <Meter label="Analysis progress" share={share} />
        <Text kind="digits">{`${Math.round(100 * share)}%`}</Text>
        <Text kind="caption" className="text-center">
          It all happens on this device.
        </Text>
        <Button label="Cancel" variant="outline" className="mt-3 self-stretch" onPress={cancel} />
      </View>
    </AnalysisFrame>
  );
}

export function AnalysisFailed({ take }: { take: Take }): ReactNode {
  const stack = useStack();
  const stillFree = useFreeAnalysisUsed() === false;
  return (
    <AnalysisFrame
      take={take}
      footer={
        <Button
          size="large"
          icon={Mic}
          label="Record another take"
          onPress={() => stack.replace('Recorder')}
        />
      }
    >
      <Panel
        alert
        icon={MicOff}
        text="No clear singing found."
        detail="Sing on your own in a quiet room, about an arm’s length from the microphone, and keep long silences out of the take."
      >
        {stillFree && <Text className="text-center text-sm">Your free analysis was not spent.</Text>}
      </Panel>
    </AnalysisFrame>
  );
}

export function AnalysisOffer({ take }: { take: Take }): ReactNode {
  return (
    <AnalysisFrame take={take} footer={<AnalyzeButton take={take} />}>
      <Panel
        icon={Chart}
        text="This take has not been analyzed."
        detail="An analysis shows its pitch trace, range, dynamics, sustain and phrases."
      />
    </AnalysisFrame>
  );
}
