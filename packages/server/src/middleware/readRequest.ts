// Reads a request's query and JSON body, refusing what is ambiguous or too big.
import express from 'express';
import { ServiceError, badParameter } from '../services/errors';
import type { Request, Response } from './handlerTypes';
import { BODY_TOO_LARGE, MAX_BODY_BYTES } from './requestLimits';

const parseJson = express.json({ limit: MAX_BODY_BYTES, type: () => true });

export function queryOf({ url = '' }: Request): Record<string, string> {
  const start = url.indexOf('?');
  if (start < 0) return {};
  const text = url.slice(start);
  try {
    // URLSearchParams would quietly put other characters in their place.
    decodeURIComponent(text);
  } catch {
    throw badParameter('query', 'bad percent-encoding');
  }
  const query = new Map<string, string>();
  for (const [name, value] of new URLSearchParams(text)) {
    if (query.has(name)) throw badParameter(name, 'is given more than once');
    query.set(name, value);
  }
  return Object.fromEntries(query);
}

const tooLarge = (): Error =>
  Object.assign(new Error(BODY_TOO_LARGE.message), BODY_TOO_LARGE);

function explained(error: Error): Error {
  if (error instanceof SyntaxError)
    return new ServiceError('bad_request', 'The body is not valid JSON');
  return 'status' in error && error.status === 413 ? tooLarge() : error;
}

export function bodyOf(request: Request, response: Response): Promise<unknown> {
  return new Promise((resolve, reject) => {
    parseJson(request, response, (error?: Error) =>
      error ? reject(explained(error)) : resolve(request.body)
    );
    // The parser refuses a body of unstated length only once it has ended.
    let received = 0;
    request.on('data', function count(chunk: Buffer) {
      received += chunk.length;
      if (received <= MAX_BODY_BYTES) return;
      request.off('data', count);
      reject(tooLarge());
    });
  });
}
