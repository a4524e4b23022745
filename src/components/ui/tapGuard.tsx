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

interface Spot {
  left: number;
  top: number;
  width: number;
  height: number;
}

const covered = createStore<Spot | null>(() => null);
let lastTapped: Spot | null = null;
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

/** Acts on a tap and covers its spot, and again when slow work ends, since the screen changes then. */
export async function actOnce(tap: GestureResponderEvent, act: () => unknown): Promise<void> {
  const spot = (lastTapped = spotOf(tap));
  cover(spot);
  await act();
  if (lastTapped === spot) cover(spot);
}

/** On a phone, a touch can land before the cover is drawn. */
function isCovered({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  const spot = covered.getState();
  if (!spot) return false;
  const [x, y] = [pageX - spot.left, pageY - spot.top];
  return x >= 0 && x <= spot.width && y >= 0 && y <= spot.height;
}

/** Goes around all that a window shows: the app, and each modal. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  const spot = useStore(covered);
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={isCovered}>
      {children}
      {spot && <View collapsable={false} className="absolute web:cursor-pointer" style={spot} />}
    </View>
  );
}
