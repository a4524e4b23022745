import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { MAX_FONT_SCALE, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { Play } from '@/lib/icons';

/** Three fit across the narrowest phone at the usual text size. Larger text wraps them onto more rows. */
const MIN_WIDTH = 88;
const TILE = 'grow rounded-lg border border-border p-2 min-[360px]:px-3';

interface Props {
  label: string;
  value: string;
  detail?: string;
  /** Plays the moment that the figure comes from. */
  onHear?(): void;
}

/** One measured value on a small card. */
export function Figure({ label, value, detail, onHear }: Props): ReactNode {
  const style = { minWidth: MIN_WIDTH * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale) };
  const caption = [label, detail].filter(Boolean).join(', ');
  const content = (
    <>
      <Text kind="caption" className="text-xs">
        {label}
      </Text>
      <View className="flex-row items-center justify-between gap-1">
        <Text kind="section">{value}</Text>
        {onHear && <Icon of={Play} size={12} filled />}
      </View>
      {detail && (
        <Text kind="caption" className="text-xs">
          {detail}
        </Text>
      )}
    </>
  );
  return onHear ? (
    <Touchable
      role="button"
      aria-label={`Hear ${value}. ${caption}`}
      className={`${TILE} active:opacity-70`}
      style={style}
      onPress={onHear}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible className={TILE} style={style}>
      {content}
    </View>
  );
}

export function Figures({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-2">{children}</View>;
}
