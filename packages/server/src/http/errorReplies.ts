// Sends every failure as the API's error body.
import type { ErrorBody } from '@sydney-transit/shared';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

export const MAX_BODY_BYTES = 16 * 1024;

/** Express and its body parser mark the caller's faults with a 4xx status. */
function asCallerFault(error: unknown): ApiError | null {
  if (!(error instanceof Error && 'status' in error)) return null;
  const status = Number(error.status);
  if (status === 413) {
    return new ApiError(
      413,
      'too_large',
      `The body is over the limit of ${MAX_BODY_BYTES} bytes`
    );
  }
  if (!(status >= 400 && status < 500)) return null;
  const message =
    error instanceof SyntaxError ? 'The body is not valid JSON' : error.message;
  return new ApiError(
    status,
    status === 404 ? 'not_found' : 'bad_request',
    message
  );
}

/** An error's message can quote the request, so only its origin is logged. */
function originOf(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack
    ?.split('\n')
    .filter(line => line.startsWith('    at '));
  return { type: error.name, frames };
}

export function errorReplies(log: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    let failure = error instanceof ApiError ? error : asCallerFault(error);
    if (!failure) {
      log.error(originOf(error), 'A call failed');
      failure = new ApiError(500, 'internal', 'The server failed on this call');
    }
    const { status, code, message, retryAfterSeconds } = failure;
    if (retryAfterSeconds) response.set('Retry-After', `${retryAfterSeconds}`);
    response
      .status(status)
      .json({ error: { code, message } } satisfies ErrorBody);
  };
}
