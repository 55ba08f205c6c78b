import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import sirv from 'sirv';

/** Serves a web export on a free loopback port, with index.html as the fallback for every route. */
export async function startStaticServer(exportDirectory: string) {
  if (!existsSync(path.join(exportDirectory, 'index.html'))) {
    throw new Error(
      `exportDirectory ${exportDirectory} has no index.html; run "npm run build" and "npm run build:dev"`,
    );
  }
  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
