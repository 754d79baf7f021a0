// Sends every failure as the API's error body.
import type { ErrorBody } from '@sydney-transit/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ServiceError, type RefusalCode } from '../services/errors';
import { jsonBody } from './body';
import type { Response } from './handlerTypes';

const STATUSES: Record<RefusalCode, number> = {
  bad_request: 400,
  time_out_of_range: 400,
  unauthorised: 401,
  not_found: 404,
  rate_limited: 429,
  not_configured: 503,
  provider_unavailable: 503,
  storage_unavailable: 503,
  busy: 503,
  planner_busy: 503,
};

/** Not an Error: it has no stack to capture, since refusals can come in floods. */
export interface Refusal {
  status: number;
  code: string;
  message: string;
  retryAfterSeconds?: number;
}

const INTERNAL: Refusal = {
  status: 500,
  code: 'internal',
  message: 'The server failed on this call',
};

export function errorBody({ code, message }: Refusal): ErrorBody {
  return { error: { code, message } };
}

export function refuse(response: Response, refusal: Refusal): void {
  if (refusal.retryAfterSeconds)
    response.setHeader('Retry-After', refusal.retryAfterSeconds);
  response.statusCode = refusal.status;
  jsonBody(errorBody(refusal)).send(response);
}

function refusalFor(error: unknown): Refusal | null {
  if (error instanceof ServiceError) {
    const { code, message, retryAfterSeconds } = error;
    return { status: STATUSES[code], code, message, retryAfterSeconds };
  }
  // Express and its middleware mark the caller's faults with a 4xx status.
  if (!(error instanceof Error && 'status' in error)) return null;
  const status = Number(error.status);
  if (!(status >= 400 && status < 500)) return null;
  const message =
    error instanceof URIError ? 'path: bad percent-encoding' : error.message;
  return {
    status,
    code: status === 413 ? 'too_large' : 'bad_request',
    message,
  };
}

/** An error's message can quote the request, so only its origin is logged. */
function originOf(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.replace(error.message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return { type: error.name, frames };
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  // Express knows an error handler by its four parameters.
  return (error: unknown, _request, response, _next) => {
    const refusal = refusalFor(error);
    if (!refusal) log.error(originOf(error), 'A call failed');
    if (response.headersSent) response.destroy();
    else refuse(response, refusal ?? INTERNAL);
  };
}
