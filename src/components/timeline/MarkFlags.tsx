import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Mark } from '@/db/marks';
import { type Canvas, shareOf, shows } from './viewport';

/** A small flag on a pole at each mark in view. It fills its parent. */
export function MarkFlags({ marks, view, width }: Canvas & { marks: Pick<Mark, 'atMs'>[] }): ReactNode {
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      {marks
        .filter(({ atMs }) => shows(view, atMs))
        .map(({ atMs }, slot) => (
          <View
            key={slot}
            className="absolute bottom-0 left-0 top-0 w-px bg-muted"
            style={{ transform: [{ translateX: width * shareOf(view, atMs) }] }}
          >
            <View className="h-2 w-2.5 rounded-r-sm bg-foreground" />
          </View>
        ))}
    </View>
  );
}
