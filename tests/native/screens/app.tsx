/** The whole app on the phone of tests/doubles, driven as a singer would. */
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createApp } from '@/app/App';

import { phone } from '../../doubles/phone';
import { launch, saveTake } from '../../support/journal';

export async function wait(ms = 300) {
  for (let waitedMs = 0; waitedMs < ms; waitedMs += 100) await act(() => phone.wait(100));
}

export const sing = (ms: number) => act(() => phone.sing(ms));

let App: ReturnType<typeof createApp>;

async function mount() {
  await render(<App />);
  await wait(500);
}

export async function openApp() {
  App = createApp();
  await mount();
}

/** As Android does after a change of text size or language: React starts again, in the same process. */
export async function remount() {
  await screen.unmount();
  await mount();
}

/** Leaves the app closed, with two takes of "Aria" saved. */
export async function saveTwoTakes() {
  const journal = await launch();
  await saveTake(journal, 1_500, { title: 'Aria' });
  await saveTake(journal, 1_500, { title: 'Aria' });
  await phone.kill();
}

/** Presses the topmost match. */
export async function press(name: string | RegExp, role = 'button') {
  phone.touch();
  await fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await wait();
}

export const expectText = (text: string | RegExp) => expect(screen.getAllByText(text)).not.toEqual([]);

export async function type(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

/** From Home to the save sheet. */
export async function singTake(ms: number) {
  await press('Record');
  await press('Record');
  await sing(ms);
  await press('Stop');
}

export const hostViews = (matches: (view) => boolean) => screen.container.queryAll(matches);

export const modals = () => hostViews(({ type }) => type === 'Modal');
