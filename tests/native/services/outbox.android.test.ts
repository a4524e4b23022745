/** The queue's timing, on a fake clock. tests/unit/services posts over real HTTP. */
import axios from 'axios';

import { phone } from '../../doubles/phone';
import { launch, relaunch } from '../../support/journal';

jest.mock('axios', () => ({ post: jest.fn() }));

const post = jest.mocked(axios.post);
const OPTIONS = { feedbackUrl: 'http://127.0.0.1:8787/feedback' };
const MESSAGE = { message: 'The sirens are lovely.', category: 'idea' } as const;

beforeEach(() => void post.mockReset().mockResolvedValue({}));

async function submit(outbox) {
  await outbox.submit(MESSAGE);
  await phone.flush();
}

test('a message written offline survives a restart, and is sent on reconnect', async () => {
  await phone.setOnline(false);
  await submit((await launch(OPTIONS)).outbox);
  const { outbox } = await relaunch(OPTIONS);
  expect(await outbox.list()).toMatchObject([{ status: 'queued', failures: 0 }]);
  expect(post).not.toHaveBeenCalled();
  await phone.setOnline(true);
  expect(await outbox.list()).toMatchObject([{ status: 'sent' }]);
  expect(post).toHaveBeenCalledTimes(1);
  expect(post).toHaveBeenCalledWith(OPTIONS.feedbackUrl, expect.objectContaining(MESSAGE), {
    timeout: 10_000,
  });
});

test('a refused message is retried 5 times with growing waits, and then fails', async () => {
  const start = Date.now();
  const triedAt: number[] = [];
  post.mockImplementation(async () => {
    triedAt.push((Date.now() - start) / 1000);
    throw new Error('Refused');
  });
  const { outbox } = await launch(OPTIONS);
  await submit(outbox);
  for (let turn = 0; turn < 8; turn++) {
    jest.advanceTimersToNextTimer();
    await phone.flush();
  }
  expect(triedAt).toEqual([0, 5, 25, 105, 425, 1_705]);
  expect(await outbox.list()).toMatchObject([{ status: 'failed' }]);
});

test('losing the connection mid-post costs no attempt', async () => {
  post.mockImplementationOnce(() => phone.setOnline(false).then(() => Promise.reject(new Error('Lost'))));
  const { outbox } = await launch(OPTIONS);
  await submit(outbox);
  await phone.wait(10_000);
  expect([post.mock.calls.length, await outbox.list()]).toMatchObject([
    1,
    [{ status: 'queued', failures: 0 }],
  ]);
});

test('without an address, messages stay queued', async () => {
  const { outbox } = await launch();
  await submit(outbox);
  expect([outbox.canSend, await outbox.list()]).toMatchObject([false, [{ status: 'queued' }]]);
  expect(post).not.toHaveBeenCalled();
});
