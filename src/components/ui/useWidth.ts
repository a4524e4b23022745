import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, 0 until it is laid out, and the handler to give its `onLayout`. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
