import { createContext, type ReactNode, use, useRef, useState } from 'react';
import { type HostInstance, ScrollView, type ScrollViewInstance } from 'react-native';
import { clamp } from '@/utils/numbers';

const MARGIN_PX = 8;

/** Scrolls to a view, and again whenever the room changes, until called with null. */
type KeepInView = (view: HostInstance | null) => void;

const KeepInViewContext = createContext<KeepInView>(() => {});

export const useKeepInView = (): KeepInView => use(KeepInViewContext);

interface Props {
  /** Both are for the content. */
  className: string;
  minHeight?: number;
  children: ReactNode;
}

/** The scrolling body of a screen or a sheet. Left alone, iOS lets the keyboard cover a multiline field. */
export function Scroller({ className, minHeight, children }: Props): ReactNode {
  const scroll = useRef<ScrollViewInstance>(null);
  const kept = useRef<HostInstance>(null);
  const shown = useRef({ top: 0, height: 0 });

  const [keepInView] = useState((): KeepInView => (view) => {
    kept.current = view;
    view?.measureLayout(scroll.current!.getInnerViewRef()!, (_left, top, _width, height) => {
      const endInView = top + height + MARGIN_PX - shown.current.height;
      // Of a view that is too tall, the end is shown: the caret and the error are there.
      const y = clamp(shown.current.top, endInView, Math.max(endInView, top - MARGIN_PX, 0));
      if (y !== shown.current.top) scroll.current?.scrollTo({ y, animated: false });
    });
  });

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerClassName={className}
      contentContainerStyle={{ minHeight }}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        shown.current.height = nativeEvent.layout.height;
        keepInView(kept.current);
      }}
      onContentSizeChange={() => keepInView(kept.current)}
    >
      <KeepInViewContext value={keepInView}>{children}</KeepInViewContext>
    </ScrollView>
  );
}
