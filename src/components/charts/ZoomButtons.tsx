import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { Timeline } from '@/components/timeline/timeline';
import { MIN_SPAN_MS } from '@/components/timeline/viewport';
import { IconButton } from '@/components/ui/button';
import { ZoomIn, ZoomOut } from '@/lib/icons';

const ZOOM_STEP = 2;

interface Props {
  timeline: Timeline;
  onZoom?(factor: number): void;
}

export function ZoomButtons({ timeline, onZoom = timeline.zoom }: Props): ReactNode {
  const widest = useStore(timeline.view, (view) => view.spanMs >= view.takeMs);
  const closest = useStore(timeline.view, (view) => view.spanMs <= MIN_SPAN_MS);
  return (
    <View className="flex-row">
      <IconButton
        repeats
        label="Zoom out"
        icon={ZoomOut}
        className="h-11 w-11"
        disabled={widest}
        onPress={() => onZoom(1 / ZOOM_STEP)}
      />
      <IconButton
        repeats
        label="Zoom in"
        icon={ZoomIn}
        className="h-11 w-11"
        disabled={closest}
        onPress={() => onZoom(ZOOM_STEP)}
      />
    </View>
  );
}
