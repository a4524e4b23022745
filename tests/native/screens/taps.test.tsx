import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { TapGuard } from '@/components/ui/tapGuard';

import { hostViews, wait } from './app';

const currentTarget = { getBoundingClientRect: () => ({ left: 16, right: 374, top: 700, bottom: 748 }) };
const acted: string[] = [];
const button = (label: string, props = {}) => (
  <Button label={label} onPress={() => acted.push(label)} {...props} />
);
const slowly = () => new Promise((resolve) => setTimeout(resolve, 2_000));

/** As React Native does it: the views around the control may take the touch first. */
async function tap(name: string, pageX = 200, pageY = 724) {
  const touch = { currentTarget, nativeEvent: { pageX, pageY } };
  const taken = hostViews(({ props }) => props.onStartShouldSetResponderCapture?.(touch)).length > 0;
  if (!taken) await fireEvent.press(screen.getByLabelText(name), touch);
}

beforeEach(async () => {
  acted.length = 0;
  await render(
    <TapGuard>
      {button('Save')}
      {button('Analyze')}
      {button('Skip', { repeats: true })}
      {button('Slow', { onPress: slowly })}
      {button('Off', { disabled: true })}
    </TapGuard>,
  );
});
afterEach(() => act(async () => jest.runOnlyPendingTimers()));

test.each([0, 200, 700])('a second tap after %d ms does nothing, and a later one acts', async (gapMs) => {
  await tap('Save');
  await wait(gapMs);
  for (const name of ['Save', 'Analyze', 'Skip']) await tap(name, 215, 730);
  await wait(800 - gapMs);
  await tap('Analyze');
  expect(acted).toEqual(['Save', 'Analyze']);
});

test('a view over the spot, and no more of the screen, keeps the tap from fields and gestures', async () => {
  const covers = () => hostViews(({ props }) => StyleSheet.flatten(props.style)?.top === 700);
  await tap('Save', 20, 724);
  expect(covers()[0]).toHaveStyle({ left: 16, width: 44, height: 48 });
  await wait(800);
  expect(covers()).toEqual([]);
});

test('a tap just after slow work ends misses what it brought up', async () => {
  await tap('Slow');
  await wait(2_300);
  await tap('Analyze');
  expect(acted).toEqual([]);
});

test('slow work covers nothing once the singer has moved on', async () => {
  await tap('Slow');
  await wait(1_000);
  await tap('Save', 30);
  await wait(1_300);
  await tap('Analyze');
  expect(acted).toEqual(['Save', 'Analyze']);
});

test('quick taps elsewhere, and on a control that repeats, all count', async () => {
  await tap('Skip');
  await tap('Skip');
  await tap('Save', 100);
  await tap('Analyze', 300);
  expect(acted).toEqual(['Skip', 'Skip', 'Save', 'Analyze']);
});

test('a screen reader is never held back, and can’t press what is disabled', async () => {
  await tap('Save');
  for (const name of ['Analyze', 'Off']) {
    const { onAccessibilityTap: voiceOver, onClick: talkBack } = screen.getByLabelText(name).props;
    voiceOver?.();
    talkBack({ nativeEvent: {} });
  }
  expect(acted).toEqual(['Save', 'Analyze', 'Analyze']);
});
