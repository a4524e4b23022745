/**
 * A repeated tap must act once, and not on whatever has taken the control's place. So each tap leaves
 * an unseen cover on its spot for a moment. Taps elsewhere, keys and screen readers pass it by.
 */
import type { ReactNode } from 'react';
import { type GestureResponderEvent, type HostInstance, View } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Longer than the gap in a slow double tap. */
const COVER_MS = 800;
/** How far from the first tap a finger may land the second. */
const DRIFT_PX = 40;
/** Android's gestures pass through a view with no background, and 'transparent' counts as none. */
const CLEAR = { backgroundColor: '#FFFFFF00' };
/** On an Arabic or Hebrew phone, Android would mirror every view, but not touches or drawings. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

type Point = { pageX: number; pageY: number };

interface Spot {
  left: number;
  top: number;
  width: number;
  height: number;
}

const covered = createStore<Spot | null>(() => null);
let lastTap: Point;
let timer: ReturnType<typeof setTimeout> | undefined;

function cover(spot: Spot): void {
  clearTimeout(timer);
  covered.setState(spot, true);
  timer = setTimeout(() => covered.setState(null, true), COVER_MS);
}

/** The part of the control that lies around the finger. Its neighbours stay free. */
function spotOf({ currentTarget, nativeEvent: { pageX, pageY } }: GestureResponderEvent): Spot {
  const control = (currentTarget as HostInstance).getBoundingClientRect();
  const left = Math.max(control.left, pageX - DRIFT_PX);
  const top = Math.max(control.top, pageY - DRIFT_PX);
  return {
    left,
    top,
    width: Math.min(control.right, pageX + DRIFT_PX) - left,
    height: Math.min(control.bottom, pageY + DRIFT_PX) - top,
  };
}

const holds = ({ left, top, width, height }: Spot, { pageX, pageY }: Point): boolean =>
  pageX >= left && pageX <= left + width && pageY >= top && pageY <= top + height;

/** Acts on a tap and covers its spot, and again when slow work ends, unless the singer has moved on. */
export async function actOnce(tap: GestureResponderEvent, act: () => unknown): Promise<void> {
  const spot = spotOf(tap);
  lastTap = { pageX: tap.nativeEvent.pageX, pageY: tap.nativeEvent.pageY };
  cover(spot);
  await act();
  if (holds(spot, lastTap)) cover(spot);
}

/** On a phone, a touch can land before the cover is drawn. */
function isCovered({ nativeEvent }: GestureResponderEvent): boolean {
  const spot = covered.getState();
  return spot !== null && holds(spot, nativeEvent);
}

/** Goes around all that a window shows: the app, and each modal. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const spot = useStore(covered);
  return (
    <View className="flex-1" style={LEFT_TO_RIGHT} onStartShouldSetResponderCapture={isCovered}>
      {children}
      {spot && <View collapsable={false} className="absolute web:cursor-pointer" style={[CLEAR, spot]} />}
    </View>
  );
}
