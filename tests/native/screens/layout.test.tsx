import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'nativewind';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';

import { PALETTES } from '@/lib/palette';

import { hostViews, openApp, press, saveTwoTakes, singTake, wait } from './app';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };

jest.mock('react-native-safe-area-context', () => {
  const real = jest.requireActual('react-native-safe-area-context');
  const initialMetrics = {
    insets: { top: 59, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  };
  return { ...real, SafeAreaProvider: (props) => real.SafeAreaProvider({ ...props, initialMetrics }) };
});

const styleOf = (view) => StyleSheet.flatten(view.props.style) ?? {};
const ancestorsOf = (view) => (view.parent ? [view.parent, ...ancestorsOf(view.parent)] : []);

/** The padding between a view and the edge of its screen or modal. */
function roomAround(view, side: 'paddingTop' | 'paddingBottom') {
  const ancestors = ancestorsOf(view);
  const modal = ancestors.findIndex(({ type }) => type === 'Modal');
  return ancestors
    .slice(0, modal < 0 ? undefined : modal)
    .reduce((sum, up) => sum + (styleOf(up)[side] ?? 0), 0);
}

async function raiseKeyboard(height: number) {
  for (const view of hostViews(({ props }) => props.onLayout && 'paddingBottom' in styleOf({ props })))
    await fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: FRAME } });
  const event = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  await act(async () =>
    DeviceEventEmitter.emit(event, { endCoordinates: { screenY: FRAME.height - height, height } }),
  );
  await wait();
}

beforeEach(async () => {
  await saveTwoTakes();
  await openApp();
});

test('the stylesheet gives a phone the palette and the fonts, in light and dark', async () => {
  const heading = () => styleOf(screen.getByText('Recent takes'));
  expect(heading()).toMatchObject({ fontFamily: 'Inter-SemiBold', fontSize: 20 });
  for (const scheme of ['dark', 'light'] as const) {
    await act(async () => colorScheme.set(scheme));
    expect(heading().color.toUpperCase()).toBe(PALETTES[scheme].foreground);
  }
});

test('headers, tabs and buttons stay clear of the status bar and the home bar', async () => {
  expect(roomAround(screen.getByText('You recorded today'), 'paddingTop')).toBeGreaterThanOrEqual(59);
  expect(roomAround(screen.getByLabelText('Archive'), 'paddingBottom')).toBeGreaterThanOrEqual(34);
  await press(/Aria/);
  expect(roomAround(screen.getByLabelText('Back'), 'paddingTop')).toBeGreaterThanOrEqual(59);
  expect(roomAround(screen.getByLabelText('Analyze'), 'paddingBottom')).toBeGreaterThanOrEqual(34);
  await press('Edit');
  expect(roomAround(screen.getByLabelText('Close'), 'paddingTop')).toBeGreaterThanOrEqual(59);
  expect(roomAround(screen.getByLabelText('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(34);
});

test('the save sheet rises above the keyboard', async () => {
  await singTake(1_500);
  await raiseKeyboard(300);
  expect(roomAround(screen.getByLabelText('Save'), 'paddingBottom')).toBeGreaterThanOrEqual(300);
});

test('the feedback form rises above the keyboard', async () => {
  await press('Settings', 'tab');
  await press(/Feedback/);
  await raiseKeyboard(300);
  expect(roomAround(screen.getByLabelText('Send'), 'paddingBottom')).toBeGreaterThanOrEqual(300);
});
