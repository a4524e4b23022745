import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tag } from '@/components/ui/choices';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { TAKE_KINDS, UNLABELED } from '@/constants/vocabulary';
import { UNLABELED_ID, useStack } from '@/context/routes';
import type { Take } from '@/db/takes';
import { Chevron } from '@/lib/icons';
import { countOf, formatWhenSung } from '@/utils/format';

/** The take's song, which leads to its other takes; when it was sung; its kind, listens and note. */
export function TakeFacts({ take }: { take: Take }): ReactNode {
  const stack = useStack();
  return (
    <View>
      <Touchable
        role="link"
        accessibilityHint="Opens the song"
        className="min-h-11 flex-row items-center gap-1 active:opacity-70"
        onPress={() => stack.navigate('Song', { songId: take.songId ?? UNLABELED_ID }, { pop: true })}
      >
        <Heading kind="title" className="shrink">
          {take.title ?? UNLABELED}
        </Heading>
        <Icon of={Chevron} color="muted" />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-2">
        <Text className="pr-1 text-muted">{formatWhenSung(take)}</Text>
        <Tag label={TAKE_KINDS[take.kind]} />
        {take.listenCount > 0 && <Tag label={countOf(take.listenCount, 'listen')} />}
      </View>
      {take.note ? (
        <Text selectable className="pt-3">
          {take.note}
        </Text>
      ) : null}
    </View>
  );
}
