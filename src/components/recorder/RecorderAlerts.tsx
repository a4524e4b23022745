import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Banner, Panel } from '@/components/ui/states';
import { MAX_TAKE_MS, MIN_FREE_BYTES } from '@/constants/limits';
import { useReport } from '@/context/action';
import { useOpenMicrophoneSettings } from '@/context/recorder';
import { MicOff } from '@/lib/icons';
import type { RecorderCause } from '@/services/recording/recorderState';

const EXPLANATIONS: Record<RecorderCause, string> = {
  interrupted: 'A call or another app took the microphone. Resume when you are ready.',
  route: 'The microphone or headphones changed. Resume when you are ready.',
  background: 'The app went to the background. Resume when you are ready.',
  stalled: 'The microphone stopped sending sound. Resume to try again.',
  'write-failed': 'No more audio could be written, so the take ended here. Storage may be full.',
  'low-space': 'Storage is nearly full, so the take ended here.',
  'no-space': `Less than ${MIN_FREE_BYTES / 1e6} MB of storage is free. Make some room, then try again.`,
  limit: `The take reached the ${MAX_TAKE_MS / 60_000}-minute limit.`,
  'too-short': 'Too short. A take needs at least 1 second.',
};

export function RecorderAlert({ cause }: { cause: RecorderCause | null }): ReactNode {
  return cause && <Banner alert text={EXPLANATIONS[cause]} />;
}

export function MicrophoneOff(): ReactNode {
  const openSettings = useOpenMicrophoneSettings();
  const report = useReport();
  const how = openSettings
    ? 'Allow the microphone in system settings to record.'
    : 'Open this site’s settings from the icon beside the address, and allow the microphone.';
  return (
    <Panel alert icon={MicOff} text="Microphone access is off" detail={`${how} Your takes still play.`}>
      {openSettings && <Button label="Open settings" onPress={() => openSettings().catch(report)} />}
    </Panel>
  );
}
