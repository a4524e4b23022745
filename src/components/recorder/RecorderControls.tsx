import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Spinner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useReport } from '@/context/action';
import { useHaptic } from '@/context/haptics';
import { useRecorder } from '@/context/recorder';
import { type Glyph, Mic, Pause, Stop } from '@/lib/icons';
import type { RecorderPhase } from '@/services/recording/recorderState';

function Control({
  label,
  icon,
  red,
  act,
}: {
  label: string;
  icon: Glyph;
  red?: boolean;
  act(): Promise<void>;
}): ReactNode {
  const haptic = useHaptic();
  const report = useReport();
  function press(): void {
    haptic();
    act().catch(report);
  }
  return (
    <View className="items-center gap-2">
      <IconButton
        size="large"
        label={label}
        icon={icon}
        solid={icon !== Mic}
        variant={red ? 'red' : 'secondary'}
        className="h-20 w-20"
        onPress={press}
      />
      <Text kind="caption" aria-hidden>
        {label}
      </Text>
    </View>
  );
}

/** Pause and Stop leave Record's place empty, so a double tap on Record hits neither. */
export function RecorderControls({
  phase,
  withTones,
}: {
  phase: RecorderPhase;
  withTones: boolean;
}): ReactNode {
  const recorder = useRecorder();
  const paused = phase === 'paused';
  return (
    <View className="min-h-32 flex-row items-center justify-center gap-20">
      {phase === 'idle' && (
        <Control red label="Record" icon={Mic} act={() => recorder.record({ withTones })} />
      )}
      {(paused || phase === 'recording') && (
        <>
          <Control
            label={paused ? 'Resume' : 'Pause'}
            icon={paused ? Mic : Pause}
            act={paused ? recorder.resume : recorder.pause}
          />
          <Control red label="Stop" icon={Stop} act={recorder.stop} />
        </>
      )}
      {phase === 'finishing' && <Spinner label="Finishing" />}
    </View>
  );
}
