import type { ReactNode, Ref } from 'react';
import { FlatList, type FlatListProps, View } from 'react-native';
import { COLUMN } from './screen';

/** Part of a row. The list would leave a container's `gap` out when it estimates where rows lie. */
const Gap = (): ReactNode => <View className="h-3" />;

/** A virtualised list as a screen's body. */
export function List<Item>(props: FlatListProps<Item> & { ref?: Ref<FlatList<Item>> }): ReactNode {
  return (
    <FlatList
      contentContainerClassName={`${COLUMN} px-4 pb-6 pt-2`}
      ListHeaderComponentStyle={{ paddingBottom: 12 }}
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={8}
      maxToRenderPerBatch={6}
      windowSize={5}
      strictMode
      {...props}
    />
  );
}
