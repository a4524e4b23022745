/** A stand-in for the feedback endpoint. It listens only on this machine. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

/** `{}` is success at once. */
export interface Answer {
  status?: number;
  delayMs?: number;
}

export interface FeedbackServerOptions {
  /** 0 takes any free port. */
  port: number;
  answer?: Answer;
  onMessage?(body: unknown): void;
}

export interface FeedbackServer {
  url: string;
  /** The body of every post, in order, whatever the answer was. */
  received: unknown[];
  answerWith(answer: Answer): void;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';
const CORS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': 'POST',
  'Access-Control-Allow-Headers': 'Content-Type',
};

function reply(response: ServerResponse, { status = 200, delayMs = 0 }: Answer): void {
  const timer = setTimeout(() => response.writeHead(status, CORS).end(), delayMs);
  response.on('close', () => clearTimeout(timer));
}

export async function startFeedbackServer(options: FeedbackServerOptions): Promise<FeedbackServer> {
  const received: unknown[] = [];
  let { answer = {} } = options;

  async function answerTo(request: IncomingMessage): Promise<Answer> {
    if (request.method !== 'POST') return { status: request.method === 'OPTIONS' ? 204 : 405 };
    const body = await json(request).catch(() => undefined);
    if (body === undefined) return { status: 400 };
    const current = answer;
    received.push(body);
    options.onMessage?.(body);
    return current;
  }

  const server = createServer(async (request, response) => reply(response, await answerTo(request)));
  await once(server.listen(options.port, HOST), 'listening');

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}/feedback`,
    received,
    answerWith(next) {
      answer = next;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
