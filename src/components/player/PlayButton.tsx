import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { type ButtonProps, IconButton } from '@/components/ui/button';
import { Pause, Play } from '@/lib/icons';
import type { Playback } from '@/services/playback/playback';

export interface PlayButtonProps extends Pick<ButtonProps, 'size' | 'variant'> {
  playback: Playback;
  /** Tells the controls of two players apart, as in "Play A". */
  name?: string;
}

export const withName = (label: string, name?: string): string => (name ? `${label} ${name}` : label);

export function PlayButton({ playback, name, variant = 'filled', size }: PlayButtonProps): ReactNode {
  const playing = useStore(playback.state, (state) => state.playing);
  return (
    <IconButton
      label={withName(playing ? 'Pause' : 'Play', name)}
      icon={playing ? Pause : Play}
      variant={variant}
      solid
      size={size}
      onPress={playing ? playback.pause : playback.play}
    />
  );
}
