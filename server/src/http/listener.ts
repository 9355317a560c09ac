import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import type { Express } from 'express';

import { createMessageClasses } from './messageClasses';

// Node's default of 5 s equals the poll interval, so sockets would close just as they are reused.
// This also exceeds the 60 s for which most proxies keep an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const DRAIN_TIMEOUT_MS = 20_000;
const DRAIN_CHECK_INTERVAL_MS = 50;

export type Listener = {
  url: string;
  /** Stops accepting connections, and resolves once the requests in progress have finished. */
  drain(): Promise<void>;
};

export async function startListener(app: Express, host: string, port: number): Promise<Listener> {
  const server = createServer(
    { ...createMessageClasses(app), keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
  await once(server.listen(port, host), 'listening');
  const address = server.address() as AddressInfo;

  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async drain() {
      // close() ends only the connections that are idle at the moment of the call.
      const interval = setInterval(() => server.closeIdleConnections(), DRAIN_CHECK_INTERVAL_MS);
      const timeout = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(interval);
      clearTimeout(timeout);
    },
  };
}
