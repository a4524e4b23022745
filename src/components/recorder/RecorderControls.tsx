import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Spinner } from '@/components/ui/states';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';
import { useReport } from '@/context/action';
import { useHaptic } from '@/context/haptics';
import { useRecorder, useRecorderState } from '@/context/recorder';
import { Flag, type Glyph, Mic, Pause, Stop } from '@/lib/icons';
import type { TakeOptions } from '@/services/recording/types';

interface ControlProps {
  label: string;
  icon: Glyph;
  /** Larger, and red. */
  main?: boolean;
  act(): Promise<void>;
}

function Control({ label, icon, main, act }: ControlProps): ReactNode {
  const haptic = useHaptic();
  const report = useReport();
  function press(): Promise<void> {
    haptic();
    return act().catch(report);
  }
  return (
    <View className="w-20 items-center gap-2">
      <IconButton
        size="large"
        label={label}
        icon={icon}
        solid={icon !== Mic}
        variant={main ? 'red' : 'secondary'}
        className={main ? 'h-20 w-20' : 'my-2'}
        onPress={press}
      />
      <Text kind="caption" aria-hidden maxFontSizeMultiplier={FIXED_BOX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

export function RecorderControls(options: TakeOptions): ReactNode {
  const recorder = useRecorder();
  const phase = useRecorderState('phase');
  const paused = phase === 'paused';
  return (
    <View className="min-h-28 flex-row items-center justify-center gap-6">
      {phase === 'idle' && <Control main label="Record" icon={Mic} act={() => recorder.record(options)} />}
      {(paused || phase === 'recording') && (
        <>
          <Control
            label={paused ? 'Resume' : 'Pause'}
            icon={paused ? Mic : Pause}
            act={paused ? recorder.resume : recorder.pause}
          />
          <Control label="Mark" icon={Flag} act={recorder.mark} />
          <Control main label="Stop" icon={Stop} act={recorder.stop} />
        </>
      )}
      {phase === 'finishing' && <Spinner label="Finishing" />}
    </View>
  );
}
