import { randomUUID } from 'node:crypto';

import { openDatabase } from '@/db/database';
import { feedbackEndpoint } from '@/services/feedback/endpoint';
import { createOutbox } from '@/services/feedback/outbox';

import { startFeedbackServer } from '../../../scripts/feedbackServer';
import { memorySql } from '../../support/memorySql';

const MESSAGE = { message: 'Les sirènes sont belles 🎵', category: 'idea' };

describe('over HTTP to the stand-in', () => {
  let server, outbox, online;

  beforeEach(async () => {
    online = true;
    server = await startFeedbackServer({ port: 0 });
    const device = { network: { isOnline: async () => online }, system: { newId: randomUUID } };
    outbox = createOutbox(
      { db: await openDatabase(await memorySql()), device },
      feedbackEndpoint(server.url),
    );
  });

  afterEach(async () => {
    // Offline, a flush clears the retry timer and sets no other.
    online = false;
    await outbox.flush();
    await server.close();
  });

  async function send() {
    await outbox.submit(MESSAGE);
    await outbox.flush();
  }

  test('the body has the id, category, message and time, and nothing else', async () => {
    await send();
    const [{ id, createdAt, status }] = await outbox.list();
    expect([status, server.received]).toEqual(['sent', [{ id, createdAt, ...MESSAGE }]]);
  });

  test('a slow answer never has a message in flight twice', async () => {
    server.answerWith({ delayMs: 100 });
    await Promise.all([send(), outbox.flushNow(), send(), outbox.flushNow(), outbox.flush()]);
    const ids = (items) => items.map(({ id }) => id).sort();
    expect(ids(server.received)).toEqual(ids(await outbox.list()));
    expect(await outbox.list()).toMatchObject([{ status: 'sent' }, { status: 'sent' }]);
  });

  test('errors keep it queued for 5 retries, then it fails, and can be sent again', async () => {
    server.answerWith({ status: 503 });
    await send();
    const statuses = [];
    for (let reconnect = 0; reconnect < 7; reconnect++) {
      statuses.push((await outbox.list())[0].status);
      await outbox.flushNow();
    }
    expect(statuses).toEqual([...Array(5).fill('queued'), 'failed', 'failed']);
    expect(server.received).toHaveLength(6);

    server.answerWith({ status: 204 });
    await outbox.sendAgain(server.received[0].id);
    await outbox.flush();
    expect(await outbox.list()).toMatchObject([{ status: 'sent' }]);
  });

  test('a message that is too short is refused, and not stored', async () => {
    await expect(outbox.submit({ ...MESSAGE, message: '  Too short ' })).rejects.toThrow('at least 10');
    expect(await outbox.list()).toEqual([]);
  });

  test('the stand-in lets a browser post', async () => {
    const { status, headers } = await fetch(server.url, { method: 'OPTIONS' });
    expect([status, headers.get('access-control-allow-origin')]).toEqual([204, '*']);
    expect(server.received).toEqual([]);
  });
});

// Nothing is posted here: the address is only checked.
test.each([
  ['https://feedback.example/in', true],
  ['http://localhost:8787', true],
  ['http://127.0.0.1:8787/feedback', true],
  ['http://feedback.example/in', false],
  ['http://localhost.example/', false],
  ['https://', false],
  ['', false],
  [undefined, false],
])('the address %s is usable: %s', (url, usable) => {
  expect(feedbackEndpoint(url) !== null).toBe(usable);
});
