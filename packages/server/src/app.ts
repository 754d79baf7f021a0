// Builds the Express app around a backend's endpoints. It does not listen.
import express, { type Express, type RequestHandler } from 'express';
import type { Backend } from './backend';
import { jsonBody, type Body } from './middleware/body';
import type { Endpoint } from './middleware/endpoint';
import { errorReplies, refuse } from './middleware/errorReplies';
import {
  commonHeaders,
  securityHeaders,
  sizeLimits,
} from './middleware/everyRequest';
import { handlerFor } from './middleware/handler';
import { describeApi } from './middleware/openApi';
import { RateLimits } from './middleware/rateLimits';
import { openTurns } from './middleware/turns';
import { previewRoutes } from './routes/preview';
import { notFound } from './services/errors';

const DESCRIPTION = { method: 'get', path: '/openapi.json' } as const;

function descriptionOf(endpoints: Endpoint[]): RequestHandler {
  let body: Body | undefined;
  return (_request, response) =>
    (body ??= jsonBody(describeApi(endpoints), 'no-cache')).send(response);
}

/** No two endpoints share a path. */
function wrongMethod(method: Endpoint['method']): RequestHandler {
  const allowed = method.toUpperCase();
  return (_request, response) => {
    response.set('Allow', method === 'get' ? 'GET, HEAD' : allowed);
    const message = `This path takes ${allowed}`;
    refuse(response, { status: 405, code: 'wrong_method', message });
  };
}

export function createApp({ context, endpoints, headers }: Backend): Express {
  const { settings, log, dataDir } = context;
  const app = express()
    .disable('etag')
    .disable('x-powered-by')
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .use(securityHeaders, commonHeaders(context, headers), sizeLimits);

  const limits =
    settings.RATE_LIMIT_PER_MINUTE > 0 ? new RateLimits(context) : null;
  const takeTurn = openTurns();
  for (const endpoint of endpoints)
    app[endpoint.method](endpoint.path, handlerFor(endpoint, limits, takeTurn));
  app.get(DESCRIPTION.path, descriptionOf(endpoints));
  for (const { method, path } of [...endpoints, DESCRIPTION])
    app.all(path, wrongMethod(method));

  app.use(previewRoutes(dataDir));
  app.use(() => {
    throw notFound('No such endpoint; /openapi.json lists them');
  });
  return app.use(errorReplies(log));
}
