// Builds the Express app around a backend's endpoints. It does not listen.
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Backend } from './backend';
import { notFound } from './errors';
import { MAX_BODY_BYTES, errorReplies } from './http/errorReplies';
import { handlerFor } from './http/handler';
import { describeApi } from './http/openApi';
import { rateLimits } from './http/rateLimits';
import { previewRoutes } from './routes/preview';

/** Smaller replies fit a few packets, and compressing them only adds delay. */
const COMPRESS_OVER_BYTES = 8 * 1024;

export function createApp({ context, endpoints, headers }: Backend): Express {
  const { clock, settings, log, dataDir } = context;
  const app = express()
    .disable('etag')
    .set('trust proxy', settings.TRUSTED_PROXIES);

  app.use(
    // The preview is also opened over plain HTTP on a local network.
    helmet({
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
    compression({ threshold: COMPRESS_OVER_BYTES }),
    (_request, response, next) => {
      response.set({ ...headers, Date: new Date(clock.now()).toUTCString() });
      next();
    }
  );

  const limits = rateLimits(settings.RATE_LIMIT_PER_MINUTE);
  const readJson = express.json({ limit: MAX_BODY_BYTES, type: () => true });
  for (const endpoint of endpoints) {
    app[endpoint.method](
      endpoint.path,
      ...(endpoint.open ? [] : limits),
      ...(endpoint.body ? [readJson] : []),
      handlerFor(endpoint)
    );
  }

  let description: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((description ??= describeApi(endpoints)));
  });
  app.use(previewRoutes(dataDir));
  app.use(() => {
    throw notFound('No such endpoint; /openapi.json lists them');
  });
  return app.use(errorReplies(log));
}
