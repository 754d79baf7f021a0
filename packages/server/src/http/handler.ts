// Turns an endpoint's declaration into an Express handler.
import { INSTALL_ID_HEADER } from '@sydney-transit/shared';
import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import { badParameter } from '../errors';
import type { Endpoint } from './endpoint';
import { installIdParameter } from './parameters';
import { PreparedReply } from './preparedReply';

const plainWording: z.core.$ZodErrorMap = issue =>
  issue.input === undefined ? 'is required' : undefined;

function validate(
  schema: z.ZodType | undefined,
  input: unknown,
  name: string
): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input, { error: plainWording });
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw badParameter(String(path[0] ?? name), message);
}

export function installIdOf(request: Request): string {
  const header = request.get(INSTALL_ID_HEADER);
  return validate(installIdParameter, header, INSTALL_ID_HEADER) as string;
}

function hangUpSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => controller.abort());
  return controller.signal;
}

export function handlerFor(endpoint: Endpoint): RequestHandler {
  return async (request, response) => {
    const reply = await endpoint.handle({
      installId: endpoint.open ? '' : installIdOf(request),
      params: validate(endpoint.params, request.params, 'path'),
      query: validate(endpoint.query, request.query, 'query'),
      body: validate(endpoint.body, request.body, 'JSON body'),
      bearerToken:
        request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1] ?? null,
      get signal() {
        return hangUpSignal(response);
      },
    });
    if (reply === null) response.status(204).end();
    else if (reply instanceof PreparedReply) reply.send(request, response);
    else response.set('Cache-Control', 'no-store').json(reply);
  };
}
