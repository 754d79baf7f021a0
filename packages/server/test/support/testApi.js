// Opens the real backend or the stand-in on a scratch folder and a set clock.
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect } from 'vitest';
import { openBackend, openStandIn } from '../../src/backend';
import { readSettings } from '../../src/config/settings';
import { metaSchema } from '../../src/services/schemas';
import { backgroundJob } from '../../src/jobs/job';
import { listen } from '../../src/server';
import { openProviders } from '../../src/services/providers/providers';
import { connectRedis } from '../../src/services/redis';
import { scratchDir } from './scratch';

export const WEDNESDAY_NINE = '2027-01-13T09:00:00+11:00';

const REFERENCE_DATA = path.resolve(
  import.meta.dirname,
  '../../../../../shared/data'
);

/** Real captures live outside the repository; their tests skip without them. */
export const hasReferenceData = existsSync(REFERENCE_DATA);
if (process.env.CI && !hasReferenceData)
  throw new Error(`CI must run on the real captures, in ${REFERENCE_DATA}`);
export const referenceFile = name => path.join(REFERENCE_DATA, name);

/** A clock that stands still until it is moved. */
export function testClock(iso = WEDNESDAY_NINE) {
  let now = Date.parse(iso);
  return {
    now: () => now,
    advance: milliseconds => void (now += milliseconds),
    set: time => void (now = Date.parse(time)),
  };
}

/** A job whose reported lines gather in `lines`. */
export function testJob({ dataDir = scratchDir(), clock = testClock() } = {}) {
  const lines = [];
  return {
    ...backgroundJob({ dataDir, clock }, line => lines.push(line)),
    lines,
  };
}

/** A context whose log lines gather in `logged`. */
export function testContext({
  dataDir = scratchDir(),
  clock = testClock(),
  env,
} = {}) {
  const logged = [];
  return {
    dataDir,
    clock,
    logged,
    log: pino({ base: null }, { write: line => logged.push(line) }),
    settings: readSettings({ RATE_LIMIT_PER_MINUTE: '0', ...env }),
  };
}

/** A reply that strays from the API description is recorded in `strays`. */
function checked(endpoint, strays) {
  async function handle(call) {
    const reply = await endpoint.handle(call);
    if (reply === null) return reply;
    const sent = JSON.parse(JSON.stringify(reply.envelope ?? reply));
    try {
      expect({
        data: endpoint.data.parse(sent.data),
        meta: metaSchema.parse(sent.meta),
      }).toEqual(sent);
    } catch (error) {
      strays.push(error);
    }
    return reply;
  }
  return { ...endpoint, handle };
}

/** Takes `standIn` and the options of `testContext`. The caller closes it. */
export async function openApi({ standIn = false, ...options } = {}) {
  const context = testContext(options);
  context.redis = await connectRedis(context.settings.REDIS_URL);
  const backend = standIn
    ? await openStandIn(context)
    : await openBackend(context, await openProviders(context));
  const strays = [];
  const endpoints = backend.endpoints.map(endpoint =>
    checked(endpoint, strays)
  );
  const server = await listen({ ...backend, endpoints }, '127.0.0.1', 0);
  const installId = randomUUID();
  const client = supertest(server.url);
  const call = (method, url) =>
    client[method](url)
      .set('X-Install-Id', installId)
      .expect(() => {
        if (strays.length > 0) throw strays.pop();
      });
  return {
    ...context,
    ...server,
    backend,
    installId,
    get: (url, query = {}) => call('get', url).query(query),
    post: (url, body) => call('post', url).send(body),
    delete: url => call('delete', url),
  };
}
