import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/button';
import { Banner } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { classes } from '@/lib/classes';
import { Forward, Rewind } from '@/lib/icons';
import { SKIP_MS, skipTarget } from '@/rules/listening';
import type { Playback } from '@/services/playback/playback';
import { PlayButton, type PlayButtonProps, withName } from './PlayButton';

const SKIP_SECONDS = SKIP_MS / 1000;

export const skip = (playback: Playback, direction: 1 | -1): void =>
  void playback.seek(skipTarget(playback.exactPositionMs(), direction, playback.state.getState().loop));

function SkipButton({ playback, name, direction }: PlayButtonProps & { direction: 1 | -1 }): ReactNode {
  return (
    <View className="items-center justify-center">
      <Text aria-hidden allowFontScaling={false} kind="label" className="absolute text-[9px] leading-3">
        {SKIP_SECONDS}
      </Text>
      <IconButton
        repeats
        label={withName(`${direction > 0 ? 'Forward' : 'Rewind'} ${SKIP_SECONDS} seconds`, name)}
        icon={direction > 0 ? Forward : Rewind}
        onPress={() => skip(playback, direction)}
      />
    </View>
  );
}

/** Play, pause and skip; or, in their place, why the take can't be played. */
export function Transport({ className, ...player }: PlayButtonProps & { className?: string }): ReactNode {
  const error = useStore(player.playback.state, (state) => state.error);
  if (error) return <Banner alert text={`This take can’t be played. ${error}`} />;
  return (
    <View className={classes('flex-row items-center justify-center gap-6', className)}>
      <SkipButton {...player} direction={-1} />
      <PlayButton {...player} />
      <SkipButton {...player} direction={1} />
    </View>
  );
}
