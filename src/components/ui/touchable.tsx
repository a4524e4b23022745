import type { ReactNode } from 'react';
import { type GestureResponderEvent, Pressable, type PressableProps } from 'react-native';
import { actOnce } from './tapGuard';

export interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress'> {
  /** Return the promise of slow work, so that a late second tap misses what the work brings up. */
  onPress?(): unknown;
  /** Every tap counts, however quick, as on a stepper. */
  repeats?: boolean;
}

/** A key or a screen reader presses from no place. */
const isTap = (event?: GestureResponderEvent): boolean => Boolean(event?.nativeEvent?.pageX);

/** The base of everything that can be pressed. A repeated tap acts once. */
export function Touchable({
  onPress = () => {},
  repeats,
  ...props
}: TouchableProps & { children?: ReactNode }): ReactNode {
  return (
    <Pressable
      onPress={(event) => void (isTap(event) && !repeats ? actOnce(event, onPress) : onPress())}
      // Without this, VoiceOver presses by touching the control's centre.
      onAccessibilityTap={props.disabled ? undefined : () => void onPress()}
      {...props}
    />
  );
}
