/** Serves an exported web app to this machine only: `tsx scripts/serve.ts [folder] [port]`. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export interface Site {
  url: string;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** An address that names no file gets index.html. Port 0 takes any free port. */
export async function serve(folder: string, port = 0): Promise<Site> {
  const server = createServer(sirv(folder, { single: true, dev: true }));
  await once(server.listen(port, HOST), 'listening');
  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

if (require.main === module) {
  const [folder = 'dist', port = '8080'] = process.argv.slice(2);
  void serve(folder, Number(port)).then(({ url }) => console.log(`Serving ${folder} at ${url}`));
}
