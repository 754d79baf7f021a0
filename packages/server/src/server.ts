// Puts a backend on a port, over TLS when the settings name a certificate.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { SECOND } from '@sydney-transit/shared';
import { createApp } from './app';
import type { Backend } from './backend';
import { InputError, messageOf } from './errors';

/** Longer than the app's slowest poll, and than a usual proxy's idle limit. */
const KEEP_ALIVE_MS = 65 * SECOND;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

export async function listen(
  backend: Backend,
  host: string,
  port: number
): Promise<RunningServer> {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = backend.context.settings;
  const app = createApp(backend);
  let server: http.Server;
  try {
    server =
      cert && key
        ? https.createServer(
            { cert: readFileSync(cert), key: readFileSync(key) },
            app
          )
        : http.createServer(app);
    server.keepAliveTimeout = KEEP_ALIVE_MS;
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    await backend.close();
    throw new InputError(
      `Cannot serve on ${host}:${port}: ${messageOf(error)}`
    );
  }
  const address = server.address() as AddressInfo;
  return {
    url: `${cert ? 'https' : 'http'}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await backend.close();
    },
  };
}
