// Turns an endpoint's declaration into an Express handler.
import { INSTALL_ID_HEADER } from '@sydney-transit/shared';
import proxyAddress from 'proxy-addr';
import type { z } from 'zod';
import { badParameter } from '../services/errors';
import { jsonBody } from './body';
import type { Endpoint } from './endpoint';
import { refuse } from './errorReplies';
import type { Handler, Request, Response } from './handlerTypes';
import { installIdParameter } from './parameters';
import { PreparedReply } from './preparedReply';
import { networkOf, type RateLimits } from './rateLimits';
import { bodyOf, queryOf } from './readRequest';
import type { TakeTurn } from './turns';

const plainWording: z.core.$ZodErrorMap = issue =>
  issue.input === undefined ? 'is required' : undefined;

function validate(
  schema: z.ZodType | undefined,
  input: unknown,
  name: string
): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // A parse with options is several times slower, so only a failure gets them.
  const { error = result.error } = schema.safeParse(input, {
    error: plainWording,
  });
  const [{ path, message }] = error.issues;
  throw badParameter(String(path[0] ?? name), message);
}

function installIdOf(request: Request): string {
  const header = request.headers[INSTALL_ID_HEADER.toLowerCase()];
  return validate(installIdParameter, header, INSTALL_ID_HEADER) as string;
}

function hangUpSignal(response: Response): AbortSignal {
  if (response.closed) return AbortSignal.abort();
  const controller = new AbortController();
  response.once('close', () => response.writableEnded || controller.abort());
  return controller.signal;
}

async function answer(
  endpoint: Endpoint,
  response: Response,
  { installId, caller }: { installId: string; caller: string }
): Promise<void> {
  const request: Request = response.req;
  const body = endpoint.body && (await bodyOf(request, response));
  const reply = await endpoint.handle({
    installId,
    caller,
    params: validate(endpoint.params, request.params, 'path'),
    query: validate(endpoint.query, queryOf(request), 'query'),
    body: validate(endpoint.body, body, 'JSON body'),
    bearerToken:
      request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? null,
    watchHangUp: () => hangUpSignal(response),
  });
  if (reply === null) response.writeHead(204).end();
  else if (reply instanceof PreparedReply) reply.body.send(response);
  else jsonBody(reply).send(response);
}

interface Admission {
  limits: RateLimits | null;
  takeTurn: TakeTurn;
  /** How many stand in front, each adding an address to X-Forwarded-For. */
  proxies: number;
}

export function handlerFor(
  endpoint: Endpoint,
  { limits, takeTurn, proxies }: Admission
): Handler {
  return async (request, response) => {
    const installId = endpoint.open ? '' : installIdOf(request);
    const address = proxyAddress(request, (_, hop) => hop < proxies);
    const network = networkOf(address);
    const caller =
      limits && installId ? await limits.admit(installId, network) : network;
    if (typeof caller !== 'string') return refuse(response, caller);
    await takeTurn(caller, () =>
      answer(endpoint, response, { installId, caller })
    );
  };
}
