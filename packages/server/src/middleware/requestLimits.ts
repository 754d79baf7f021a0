// How large and how slow a request may be, and the refusals past those limits.
import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { SECOND } from '@sydney-transit/shared';
import { errorBody, type Refusal } from './errorReplies';

export const MAX_URL_BYTES = 8 * 1024;
/** Holds a whole run's dockets. */
export const MAX_BODY_BYTES = 64 * 1024;
const MAX_HEADER_BYTES = 16 * 1024;
const ARRIVAL_SECONDS = 20;

/** Lets a refusal reach a caller that is still sending. */
const LINGER_MS = 2 * SECOND;

export const SERVER_LIMITS = {
  maxHeaderSize: MAX_HEADER_BYTES,
  requestTimeout: ARRIVAL_SECONDS * SECOND,
  connectionsCheckingInterval: 2 * SECOND,
  // Longer than the app's slowest poll, and than a usual proxy's idle limit.
  keepAliveTimeout: 65 * SECOND,
};

function tooLarge(status: number, what: string, limit: number): Refusal {
  const message = `${what} over the limit of ${limit} bytes`;
  return { status, code: 'too_large', message };
}

export const URL_TOO_LONG = tooLarge(414, 'The URL is', MAX_URL_BYTES);
export const BODY_TOO_LARGE = tooLarge(413, 'The body is', MAX_BODY_BYTES);

function refusalFor(code: string): Refusal | null {
  if (code === 'HPE_HEADER_OVERFLOW')
    return tooLarge(431, 'The URL and headers are', MAX_HEADER_BYTES);
  if (code === 'ERR_HTTP_REQUEST_TIMEOUT') {
    const message = `The request took over ${ARRIVAL_SECONDS} s to arrive`;
    return { status: 408, code: 'too_slow', message };
  }
  if (!code.startsWith('HPE_')) return null;
  const message = 'The request is not valid HTTP';
  return { status: 400, code: 'bad_request', message };
}

/** Answers what Node's HTTP parser gave up on, which never reaches the app. */
export function refuseUnreadable(
  { code = '' }: NodeJS.ErrnoException,
  socket: Duplex
): void {
  const refusal = refusalFor(code);
  if (!refusal) return void socket.destroy();
  // Each further packet of a refused request is reported again.
  if (!socket.writable) return;
  const body = JSON.stringify(errorBody(refusal));
  const lines = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
    'Connection: close',
  ];
  socket.end(`${lines.join('\r\n')}\r\n\r\n${body}`);
  setTimeout(() => socket.destroy(), LINGER_MS).unref();
}
