import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '@/lib/icons';
import type { Tone } from '@/lib/palette';
import { usePalette } from '@/lib/theme';

interface Props {
  of: Glyph;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

/** Decoration: the control around it carries the name. */
export function Icon({ of: Shape, tone = 'foreground', size = 20, filled }: Props): ReactNode {
  const colour = usePalette()[tone];
  return (
    <View aria-hidden>
      <Shape color={colour} size={size} fill={filled ? colour : 'none'} />
    </View>
  );
}

/** An icon on a filled square, to lead a row or a panel. */
export function Tile({ large, ...icon }: Props & { large?: boolean }): ReactNode {
  return (
    <View
      className={`items-center justify-center bg-secondary ${large ? 'h-28 w-28 rounded-full' : 'h-14 w-14 rounded-md'}`}
    >
      <Icon size={large ? 48 : 24} {...icon} />
    </View>
  );
}
