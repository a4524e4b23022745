import { phone } from '../../doubles/phone';
import { launch, relaunch, saveTake } from '../../support/journal';

test('a journal with takes is past onboarding, even if that was forgotten', async () => {
  await saveTake(await launch());
  phone.keyValue.load({});
  expect((await relaunch()).onboarded.state.getState()).toBe(true);
});
