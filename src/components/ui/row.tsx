import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, Text } from './text';

/** With less room than this for its words, at the usual text size, the end of a row moves under them. */
const WORDS_PX = 112;

/** A title and its detail, with a control or a value at the end. */
export function Row({
  title,
  detail,
  children,
}: {
  title: string;
  detail?: string;
  children?: ReactNode;
}): ReactNode {
  const flexBasis = WORDS_PX * Math.min(MAX_FONT_SCALE, useWindowDimensions().fontScale);
  return (
    <View className="min-h-12 flex-row flex-wrap content-center items-center gap-3">
      <View className="shrink grow" style={{ flexBasis }}>
        <Text kind="row">{title}</Text>
        {detail ? <Text kind="caption">{detail}</Text> : null}
      </View>
      {children}
    </View>
  );
}
