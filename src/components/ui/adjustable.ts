import type { ViewProps } from 'react-native';

const KEY_STEPS: Record<string, 1 | -1> = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1 };

interface Adjustable {
  label: string;
  now: number;
  max: number;
  /** The value in words. */
  text: string;
  onStep(direction: 1 | -1): void;
}

/** The props that make a view a slider for screen readers and keyboards. */
export const adjustable = ({ label, now, max, text, onStep }: Adjustable): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  tabIndex: 0,
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': Math.round(max),
  'aria-valuenow': Math.round(now),
  'aria-valuetext': text,
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) => onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  onKeyDown(event) {
    const direction = KEY_STEPS[event.nativeEvent.key];
    if (!direction) return;
    event.preventDefault();
    onStep(direction);
  },
});
