import { act, fireEvent, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { findGesture } from 'react-native-gesture-handler/lib/module/handlers/handlersRegistry';

import { phone } from '../../doubles/phone';
import { launch, saveTake } from '../../support/journal';
import { hostViews, openApp, press, wait } from './app';

const WIDTH = 300;

const measuredAround = (view) => (view.props.onLayout ? view : measuredAround(view.parent));

async function layOut() {
  const layout = { x: 0, y: 0, width: WIDTH, height: 100 };
  for (const { children } of detectors())
    await fireEvent(measuredAround(children[0]), 'layout', { nativeEvent: { layout } });
}

const detectors = () => hostViews(({ props }) => props.handlerTags?.length > 1);

/** Plays a gesture on the nth surface of the screen, with a move for each event. */
async function touch(surface: number, kind: 'Pan' | 'Tap' | 'Pinch', ...events: object[]) {
  const gestures = detectors()[surface].props.handlerTags.map(findGesture);
  const finger = createGestureController(gestures.find(({ type }) => type === `${kind}GestureHandler`));
  await act(async () => {
    finger.begin(events[0]);
    finger.activate(events[0]);
    if (kind !== 'Tap') events.forEach((event) => finger.update(event));
    finger.end(events.at(-1));
  });
  await wait();
}

const valueOf = (name: string) => screen.getByLabelText(name).props['aria-valuetext'];

beforeEach(async () => {
  await saveTake(await launch(), 12_000, { title: 'Aria' });
  await phone.kill();
  await openApp();
  await press(/Aria/);
});

test('a tap, a drag and a screen reader’s swipe move the scrubber', async () => {
  await layOut();
  await touch(0, 'Tap', { x: WIDTH / 4 });
  expect(valueOf('Position')).toBe('0:03 of 0:12');
  await touch(0, 'Pan', { x: 100 }, { x: WIDTH / 2 });
  expect(valueOf('Position')).toBe('0:06 of 0:12');
  const swipe = { nativeEvent: { actionName: 'decrement' } };
  await fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', swipe);
  await wait();
  expect(phone.players()[0].positionMs).toBeCloseTo(1_000, -2);
});

test('a drag and a screen reader’s swipe move the loop’s handles', async () => {
  await press('Loop');
  await layOut();
  await touch(1, 'Pan', { translationX: 0 }, { translationX: WIDTH / 4 });
  await touch(2, 'Pan', { translationX: 0 }, { translationX: -WIDTH / 2 });
  const swipe = { nativeEvent: { actionName: 'increment' } };
  await fireEvent(screen.getByLabelText('Loop end'), 'accessibilityAction', swipe);
  expect([valueOf('Loop start'), valueOf('Loop end')]).toEqual(['0:03.0', '0:06.1']);
  await press('Play');
  expect(phone.sounding()).toMatchObject([{ positionMs: 3_300 }]);
});

test('a pinch zooms the pitch trace, and a drag pans it', async () => {
  await press('Analyze free');
  await wait(2_000);
  await layOut();
  const chart = detectors().length - 3;
  await touch(chart, 'Pinch', { scale: 1, focalX: 0 }, { scale: 2, focalX: 0 });
  expect(valueOf('Part of the take in view')).toBe('0:00.0 to 0:04.0 of 0:12');
  await touch(chart, 'Pan', { translationX: 0 }, { translationX: -WIDTH / 2 });
  expect(valueOf('Part of the take in view')).toBe('0:02.0 to 0:06.0 of 0:12');
});
