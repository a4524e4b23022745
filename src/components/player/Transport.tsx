import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { type ButtonProps, IconButton } from '@/components/ui/button';
import { Banner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { Forward, Pause, Play, Rewind } from '@/lib/icons';
import type { Playback } from '@/services/playback/playback';

const SKIP_SECONDS = 5;

export const skip = (playback: Playback, direction: 1 | -1): void =>
  void playback.seek(playback.exactPositionMs() + direction * SKIP_SECONDS * 1000);

function SkipButton({
  playback,
  direction,
  suffix,
}: {
  playback: Playback;
  direction: 1 | -1;
  suffix: string;
}): ReactNode {
  return (
    <View className="items-center justify-center">
      <Text aria-hidden allowFontScaling={false} kind="label" className="absolute text-[9px] leading-3">
        {SKIP_SECONDS}
      </Text>
      <IconButton
        label={`${direction > 0 ? 'Forward' : 'Rewind'} ${SKIP_SECONDS} seconds${suffix}`}
        icon={direction > 0 ? Forward : Rewind}
        onPress={() => skip(playback, direction)}
      />
    </View>
  );
}

interface Props {
  playback: Playback;
  /** Tells the controls of two players apart, as in "Play A". */
  name?: string;
  size?: ButtonProps['size'];
}

/** Play, pause and skip; or, in their place, why the take can't be played. */
export function Transport({ playback, name, size }: Props): ReactNode {
  const playing = useStore(playback.state, (state) => state.playing);
  const error = useStore(playback.state, (state) => state.error);
  const suffix = name ? ` ${name}` : '';
  if (error) return <Banner alert text={`This take can’t be played. ${error}`} />;
  return (
    <View className="flex-row items-center justify-center gap-6">
      <SkipButton playback={playback} direction={-1} suffix={suffix} />
      <IconButton
        label={`${playing ? 'Pause' : 'Play'}${suffix}`}
        icon={playing ? Pause : Play}
        variant="filled"
        solid
        size={size}
        onPress={playing ? playback.pause : playback.play}
      />
      <SkipButton playback={playback} direction={1} suffix={suffix} />
    </View>
  );
}
