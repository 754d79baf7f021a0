// What comes before routing: the headers of every reply, and the size limits.
import { TLSSocket } from 'node:tls';
import helmet from 'helmet';
import type { ServerContext } from '../config/context';
import { refuse } from './errorReplies';
import type { Handler } from './handlerTypes';
import {
  BODY_TOO_LARGE,
  MAX_BODY_BYTES,
  MAX_URL_BYTES,
  URL_TOO_LONG,
} from './requestLimits';

const HSTS = 'max-age=31536000';

/** The preview is also opened over plain HTTP on a local network. */
export const securityHeaders: Handler = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  strictTransportSecurity: false,
});

export function commonHeaders(
  { clock, settings }: ServerContext,
  extra: Record<string, string> = {}
): Handler {
  return (request, response, next) => {
    for (const [name, value] of Object.entries(extra))
      response.setHeader(name, value);
    response.setHeader('Date', new Date(clock.now()).toUTCString());
    const { socket, headers } = request;
    const isSecure =
      socket instanceof TLSSocket ||
      (settings.TRUSTED_PROXIES > 0 &&
        String(headers['x-forwarded-proto']).startsWith('https'));
    if (isSecure) response.setHeader('Strict-Transport-Security', HSTS);
    next();
  };
}

/** The body parser would take in all of an oversized body before refusing it. */
export const sizeLimits: Handler = (request, response, next) => {
  if ((request.url ?? '').length > MAX_URL_BYTES)
    refuse(response, URL_TOO_LONG);
  else if (Number(request.headers['content-length']) > MAX_BODY_BYTES)
    refuse(response, BODY_TOO_LARGE);
  else next();
};
