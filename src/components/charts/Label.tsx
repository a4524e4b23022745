import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native-svg';
import { FONTS } from '@/lib/palette';
import { usePalette } from '@/lib/theme';

const SIZE = 11;

interface Props extends Pick<TextProps, 'textAnchor'> {
  x: number;
  /** The middle of the letters. */
  y: number;
  strong?: boolean;
  children: string;
}

/** Small text within a drawing. */
export function Label({ y, strong, ...props }: Props): ReactNode {
  const { foreground, muted } = usePalette();
  return (
    <Text
      y={y + 0.36 * SIZE}
      fontSize={SIZE}
      fontFamily={strong ? FONTS.strong : FONTS.regular}
      fill={strong ? foreground : muted}
      {...props}
    />
  );
}
