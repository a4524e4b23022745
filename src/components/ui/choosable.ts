import type { TouchableProps } from './touchable';

/** The props that make a pressable one of a set of choices. A browser gives Space only to buttons. */
export const choosable = (
  role: 'checkbox' | 'radio' | 'tab',
  chosen: boolean,
  onPress: () => unknown,
): TouchableProps => ({
  role,
  [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen,
  onPress,
  onKeyDown(event) {
    if (event.nativeEvent.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
