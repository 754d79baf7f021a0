// Handlers take Node's own request and response, as Express's router gives them.
import type { IncomingMessage, ServerResponse } from 'node:http';

export type Request = IncomingMessage & { params?: object; body?: unknown };
export type Response = ServerResponse;

export type Handler = (
  request: Request,
  response: Response,
  next: () => void
) => void | Promise<void>;
