// Routes calls to a backend's endpoints. It does not listen.
import type { RequestListener } from 'node:http';
import express from 'express';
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
import type { Handler } from './middleware/handlerTypes';
import { describeApi } from './middleware/openApi';
import { RateLimits } from './middleware/rateLimits';
import { openTurns } from './middleware/turns';
import { previewRoutes } from './routes/preview';
import { notFound } from './services/errors';

const DESCRIPTION = { method: 'get', path: '/openapi.json' } as const;

function descriptionOf(endpoints: Endpoint[]): Handler {
  let body: Body | undefined;
  return (_request, response) =>
    (body ??= jsonBody(describeApi(endpoints), 'no-cache')).send(response);
}

/** No two endpoints share a path. */
function wrongMethod(method: Endpoint['method']): Handler {
  const allowed = method.toUpperCase();
  return (_request, response) => {
    response.setHeader('Allow', method === 'get' ? 'GET, HEAD' : allowed);
    const message = `This path takes ${allowed}`;
    refuse(response, { status: 405, code: 'wrong_method', message });
  };
}

/**
 * Express's router, without an Express application around it: that changes the
 * prototype of every request and response, which slows all later use of them.
 */
export function createApp({
  context,
  endpoints,
  headers,
}: Backend): RequestListener {
  const { settings, log, dataDir } = context;
  const app = express
    .Router()
    .use(securityHeaders, commonHeaders(context, headers), sizeLimits);

  const limits =
    settings.RATE_LIMIT_PER_MINUTE > 0 ? new RateLimits(context) : null;
  const takeTurn = openTurns();
  for (const endpoint of endpoints)
    app[endpoint.method](
      endpoint.path,
      handlerFor(endpoint, {
        limits,
        takeTurn,
        proxies: settings.TRUSTED_PROXIES,
      })
    );
  app.get(DESCRIPTION.path, descriptionOf(endpoints));
  for (const { method, path } of [...endpoints, DESCRIPTION])
    app.all(path, wrongMethod(method));

  app.use(previewRoutes(dataDir));
  app.use(() => {
    throw notFound('No such endpoint; /openapi.json lists them');
  });
  app.use(errorReplies(log));
  return (request, response) =>
    app(request as express.Request, response as express.Response, () =>
      response.destroy()
    );
}
