import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard, ScrollView, TextInput, View } from 'react-native';

import { phone } from '../../doubles/phone';
import { countRows } from '../../support/journal';
import { expectText, hostViews, modals, openApp, press, saveTwoTakes, singTake, type, wait } from './app';

const scrollerOf = (view) => (view.type === 'RCTScrollView' ? view : scrollerOf(view.parent));

beforeEach(async () => {
  await saveTwoTakes();
  await openApp();
});

test('a tap above a sheet puts the keyboard away, and neither saves nor drops the text', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await singTake(1_500);
  await type('Song', 'Blue Mo');
  const [backdrop] = modals()[0].queryAll(({ props }) => props['aria-hidden'] && props.onClick);
  await fireEvent.press(backdrop);
  await wait();
  expect(dismiss).toHaveBeenCalled();
  expect(screen.getByLabelText('Song')).toHaveDisplayValue('Blue Mo');
  expect([countRows('songs'), countRows('takes')]).toEqual([1, 2]);
});

test('the system’s Back asks before it drops an edit', async () => {
  await press(/^Aria/);
  await press('Edit');
  await type('Note', 'Breathe earlier');
  await fireEvent(modals()[0], 'requestClose');
  expectText('Discard your changes?');
  await fireEvent(modals()[0], 'requestClose');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Breathe earlier');
});

test('the focused field stays above the keyboard as it rises, and as the text grows', async () => {
  await singTake(1_500);
  const note = screen.getByLabelText('Note');
  const scroller = scrollerOf(note);
  const box = { top: 240, height: 112 };
  let scrolledTo = 0;
  jest
    .mocked((View as any).prototype.measureLayout)
    .mockImplementation((_, report) => report(16, box.top, 358, box.height));
  jest.mocked((ScrollView as any).prototype.scrollTo).mockImplementation(({ y }) => (scrolledTo = y));
  const resize = (height: number) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

  await resize(380);
  await fireEvent(note, 'focus');
  expect(scrolledTo).toBe(0);
  await resize(250);
  expect(scrolledTo + 250).toBe(240 + 112 + 8);
  box.height = 192;
  await fireEvent(scroller, 'contentSizeChange');
  expect(scrolledTo + 250).toBe(240 + 192 + 8);
  expect(note).toHaveStyle({ maxHeight: 160 });
});

test('a refused message gets the focus and is said each time, and a good one gets a toast', async () => {
  const focus = jest.mocked((TextInput as any).prototype.focus).mockClear();
  await press('Settings', 'tab');
  await press(/Feedback/);
  await press('Send');
  await press('Send');
  expect(focus).toHaveBeenCalled();
  await type('Message', 'Long enough to send');
  await press('Send');
  const problem = 'Write at least 10 characters.';
  expect(phone.announcements()).toEqual([problem, problem, 'Thank you for your feedback']);
  expect(hostViews(({ props }) => props.role === 'status')).toHaveLength(1);
});
