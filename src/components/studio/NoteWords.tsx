import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_BOX_FONT_SCALE, Text } from '@/components/ui/text';

const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_BOX_FONT_SCALE,
};

/** A note's name in large, followed by its tuning and length, over its vibrato. See `noteWords`. */
export function NoteWords({ words: [name, facts, vibrato] }: { words: string[] }): ReactNode {
  return (
    <View className="items-center">
      <Text {...ONE_LINE} kind="section" className="font-heavy leading-6">
        {name}
        <Text
          {...ONE_LINE}
          kind="label"
          className="text-sm tracking-normal min-[360px]:text-base"
        >{` · ${facts}`}</Text>
      </Text>
      {vibrato && (
        <Text {...ONE_LINE} kind="caption" className="text-xs min-[360px]:text-sm">
          {vibrato}
        </Text>
      )}
    </View>
  );
}
