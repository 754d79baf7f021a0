// Puts a backend on a port, over TLS when the settings name a certificate.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import { createApp } from './app';
import { openBackend, openStandIn, type Backend } from './backend';
import type { ServerOptions, StartedServer } from './commands/serverCommands';
import type { ServerContext } from './config/context';
import { syncDaily } from './jobs/sync';
import { InputError, messageOf } from './services/errors';
import { SERVER_LIMITS, refuseUnreadable } from './middleware/requestLimits';
import { openProviders } from './services/providers/providers';
import { connectRedis } from './services/redis';
import { preloadBundle } from './services/search/preloadBundle';

function createServer(backend: Backend): http.Server {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = backend.context.settings;
  const app = createApp(backend);
  if (!cert || !key) return http.createServer(SERVER_LIMITS, app);
  try {
    const pem = { cert: readFileSync(cert), key: readFileSync(key) };
    return https.createServer({ ...SERVER_LIMITS, ...pem }, app);
  } catch (error) {
    throw new InputError(
      `TLS_CERT_FILE and TLS_KEY_FILE must name a PEM certificate and its key (${messageOf(error)})`
    );
  }
}

function causeOf(error: unknown): string {
  return (error as NodeJS.ErrnoException).code === 'EADDRINUSE'
    ? 'the port is in use; choose another with --port'
    : messageOf(error);
}

export async function listen(
  backend: Backend,
  host: string,
  port: number
): Promise<StartedServer> {
  let server: http.Server;
  try {
    server = createServer(backend).on('clientError', refuseUnreadable);
    await once(server.listen({ host, port, backlog: 4096 }), 'listening');
  } catch (error) {
    await backend.close();
    throw new InputError(`Cannot serve on ${host}:${port}: ${causeOf(error)}`);
  }
  const address = server.address() as AddressInfo;
  const scheme = server instanceof https.Server ? 'https' : 'http';
  return {
    url: `${scheme}://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    notes: backend.missingSetup(),
    async close() {
      server.close();
      server.closeAllConnections();
      await backend.close();
    },
  };
}

export async function serve(
  given: ServerContext,
  { host, port, sync }: ServerOptions
): Promise<StartedServer> {
  const context = {
    ...given,
    redis: await connectRedis(given.settings.REDIS_URL),
  };
  const providers = await openProviders(context);
  const [backend] = await Promise.all([
    openBackend(context, providers),
    preloadBundle(),
  ]);
  backend.warmUp();
  const server = await listen(backend, host, port);
  if (!sync) return server;
  const stopSyncing = syncDaily(context, backend);
  return { ...server, close: () => stopSyncing().then(() => server.close()) };
}

export async function serveStandIn(
  context: ServerContext,
  { host, port }: ServerOptions
): Promise<StartedServer> {
  const server = await listen(await openStandIn(context), host, port);
  const note =
    'Stand-in: the loading zones and the CBD are real, and all else is sample data.';
  return { ...server, notes: [note, ...server.notes] };
}
