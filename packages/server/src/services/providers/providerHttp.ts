// One HTTP call to a provider, with limits on its time and size. Failures are
// reworded, because the library's errors hold the request and so the key.
import type { Readable } from 'node:stream';
import { HOUR, SECOND } from '@sydney-transit/shared';
import axios, { type AxiosResponse } from 'axios';
import { ProviderError, type FailureKind } from './providerError';

export const MEGABYTE = 2 ** 20;
const MAX_REDIRECTS = 3;
const SILENCE_LIMIT_MS = 30 * SECOND;
const UNREACHABLE =
  /^E(NOTFOUND|AI_AGAIN|CONNREFUSED|NETUNREACH|TIMEDOUT|CONNABORTED)$/;

export interface ProviderCall {
  baseUrl: string;
  path: string;
  method?: 'GET' | 'HEAD';
  /** Sent to `baseUrl`'s origin alone, never on to another by a redirect. */
  headers: Record<string, string>;
  /** For the whole call, body included. */
  timeoutMs: number;
  maxBytes: number;
  signal: AbortSignal;
  /** `total` is 0 when the provider does not state a length. */
  onProgress?(done: number, total: number): void;
}

export interface ProviderReply {
  lastModified: string | null;
}

function failureKindOf({ status, headers }: AxiosResponse): FailureKind {
  const detail = String(headers['x-error-detail']);
  if (/over quota/i.test(detail)) return 'quotaSpent';
  if (status === 429 || /over rate/i.test(detail)) return 'rateLimited';
  if (status === 404) return 'missing';
  return status === 401 || status === 403 ? 'refused' : 'failed';
}

const MEANINGS: Partial<Record<FailureKind, string>> = {
  quotaSpent: ' (the quota is spent)',
  rateLimited: ' (over the rate limit)',
  refused: ' (the key was refused)',
};

function refusalOf(response: AxiosResponse): ProviderError {
  const kind = failureKindOf(response);
  const asked = Number(response.headers['retry-after']) * SECOND || 0;
  return new ProviderError(
    kind,
    `the provider answered ${response.status}${MEANINGS[kind] ?? ''}`,
    Math.min(asked, HOUR)
  );
}

function send(
  call: ProviderCall,
  signal: AbortSignal
): Promise<AxiosResponse<Readable>> {
  return axios.request<Readable>({
    baseURL: call.baseUrl,
    url: call.path,
    method: call.method,
    headers: call.headers,
    sensitiveHeaders: Object.keys(call.headers),
    signal,
    timeout: SILENCE_LIMIT_MS,
    responseType: 'stream',
    validateStatus: null,
    maxRedirects: MAX_REDIRECTS,
  });
}

async function* metered(
  response: AxiosResponse<Readable>,
  call: ProviderCall
): AsyncGenerator<Buffer> {
  const total = Number(response.headers['content-length']) || 0;
  let done = 0;
  for await (const chunk of response.data as AsyncIterable<Buffer>) {
    done += chunk.length;
    if (Math.max(done, total) > call.maxBytes) {
      const limit = call.maxBytes / MEGABYTE;
      throw new ProviderError('failed', `the answer is over ${limit} MB`);
    }
    call.onProgress?.(done, total);
    yield chunk;
  }
}

function reworded(error: unknown, timedOut: boolean): ProviderError {
  if (error instanceof ProviderError) return error;
  const { code = 'unknown' } = error as { code?: string };
  return new ProviderError(
    UNREACHABLE.test(code) ? 'unreachable' : 'failed',
    timedOut ? 'the call timed out' : `the call failed (${code})`
  );
}

/** Streams a successful answer's body to `consume`. */
export async function callProvider(
  call: ProviderCall,
  consume: (body: AsyncIterable<Buffer>) => Promise<void>
): Promise<ProviderReply> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, call.timeoutMs);
  call.signal.addEventListener('abort', abort);
  try {
    call.signal.throwIfAborted();
    const response = await send(call, controller.signal);
    if (response.status !== 200) {
      response.data.destroy();
      throw refusalOf(response);
    }
    await consume(metered(response, call));
    const lastModified = response.headers['last-modified'] as
      string | undefined;
    return { lastModified: lastModified ?? null };
  } catch (error) {
    throw reworded(error, controller.signal.aborted && !call.signal.aborted);
  } finally {
    clearTimeout(timer);
    call.signal.removeEventListener('abort', abort);
  }
}

export async function fetchFromProvider(
  call: ProviderCall
): Promise<ProviderReply & { body: Buffer }> {
  const chunks: Buffer[] = [];
  const reply = await callProvider(call, async body => {
    for await (const chunk of body) chunks.push(chunk);
  });
  return { ...reply, body: Buffer.concat(chunks) };
}
