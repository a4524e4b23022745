import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Banner, Panel } from '@/components/ui/states';
import { useReport } from '@/context/action';
import { useOpenMicrophoneSettings, useRecorderState } from '@/context/recorder';
import { MicOff } from '@/lib/icons';
import { EXPLANATIONS } from '@/services/recording/causes';

export function RecorderAlert(): ReactNode {
  const cause = useRecorderState('cause');
  return cause && <Banner alert text={EXPLANATIONS[cause]} />;
}

export function MicrophoneOff(): ReactNode {
  const openSettings = useOpenMicrophoneSettings();
  const report = useReport();
  const how = openSettings
    ? 'Allow the microphone in system settings to record.'
    : 'Open this site’s settings from the icon beside the address, and allow the microphone.';
  return (
    <View className="grow justify-center">
      <Panel alert icon={MicOff} text="Microphone access is off" detail={`${how} Your takes still play.`}>
        {openSettings && <Button label="Open settings" onPress={() => openSettings().catch(report)} />}
      </Panel>
    </View>
  );
}
