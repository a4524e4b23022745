import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Glyph } from '@/lib/icons';
import type { ColorName } from '@/lib/palette';
import { usePalette } from '@/lib/theme';

interface Props {
  of: Glyph;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}

/** Decoration: the control around it carries the name. */
export function Icon({ of: Shape, color = 'foreground', size = 20, filled }: Props): ReactNode {
  const ink = usePalette()[color];
  return (
    <View aria-hidden>
      <Shape color={ink} size={size} fill={filled ? ink : 'none'} />
    </View>
  );
}

/** An icon on a filled square, to lead a row or a panel. */
export function Tile({ of, size }: { of: Glyph; size?: 'large' }): ReactNode {
  const large = size === 'large';
  return (
    <View
      className={`items-center justify-center bg-secondary ${large ? 'h-28 w-28 rounded-full' : 'h-14 w-14 rounded-md'}`}
    >
      <Icon of={of} size={large ? 48 : 24} />
    </View>
  );
}
