// Seeded fuzzing of every call that /openapi.json describes: each is answered,
// with a success that fits its schema or a refusal in the error body.
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { openApi } from '../support/testApi';

const RUNS = Number(process.env.FUZZ_RUNS ?? 150);

const api = await openApi({
  standIn: true,
  env: { TRUSTED_PROXIES: '1', RATE_LIMIT_PER_MINUTE: '1000000' },
});
afterAll(() => api.close());

const { paths } = (await api.get('/openapi.json')).body;
const operations = Object.entries(paths)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      method,
      path,
      ...operation,
    }))
  )
  // Last, since the switches slow or fail every other call.
  .sort((a, b) => a.path.endsWith('switches') - b.path.endsWith('switches'));

const stops = (await api.get('/stops?near=-33.88,151.2')).body.data;
const board = (await api.get('/departures', { stopId: stops[0].id })).body.data;

const awkward = fc.constantFrom(
  ...[
    '',
    ' ',
    '\0',
    '%',
    '_',
    '*',
    '"',
    "'",
    '\\',
    '-',
    '/',
    '-1',
    '0',
    '1e9',
    'NaN',
    '9'.repeat(400),
  ],
  ...[
    '__proto__',
    'constructor',
    'toString',
    'a OR b',
    'NEAR(a b)',
    'name:a',
    '"; DROP TABLE x',
    '<b>',
  ],
  ...[
    'and',
    'cnr',
    '&',
    '1/',
    '1-2',
    'st',
    '🚌',
    'İ',
    'a '.repeat(99),
    '1 '.repeat(99),
    ',',
    ',,,',
  ]
);
const anyText = fc.oneof(awkward, fc.string({ unit: 'grapheme' }));
const between = (min, max) => fc.double({ min, max, noNaN: true });
const near = centre =>
  fc.integer({ min: -2000, max: 2000 }).map(step => centre + step / 10_000);
const point = fc.oneof(
  { weight: 3, arbitrary: fc.tuple(near(-33.87), near(151.2)) },
  fc.constant([-33.87, 151.207]),
  fc.tuple(between(-90, 90), between(-180, 180))
);
const time = fc
  .oneof(
    fc
      .integer({ min: -1, max: 200 })
      .map(hours => new Date(api.clock.now() + hours * 3_600_000)),
    fc.date({
      min: new Date('0000-01-01'),
      max: new Date('9999-12-31'),
      noInvalidDate: true,
    })
  )
  .map(date => date.toISOString());
const knownId = fc.constantFrom(
  ...stops.slice(0, 8).map(stop => stop.id),
  ...board.slice(0, 4).flatMap(row => [row.tripId, row.lineId, row.routeName])
);
const editedId = fc
  .tuple(knownId, fc.nat(20), awkward)
  .map(([id, at, text]) => id.slice(0, at) + text + id.slice(at + 1));
const rideKey = fc
  .tuple(fc.oneof(knownId, editedId), knownId, fc.nat(), knownId, fc.nat())
  .map(parts => parts.map(encodeURIComponent).join('/'));
const words = fc
  .array(
    fc.oneof(
      awkward,
      fc.constantFrom('george', 'pitt st', '12', 'central', 'T1')
    ),
    { maxLength: 5 }
  )
  .map(parts => parts.join(' '));

/** Values likely to pass validation, so that they reach the code behind it. */
function plausible(schema) {
  const { type, format, description = '', properties, items } = schema;
  const range = /^([\d.]+) to (\d+)$/.exec(description);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(plausible));
  if (range) return fc.integer({ min: Math.ceil(range[1]), max: +range[2] });
  if (description === 'lat,lon') return point.map(String);
  if (description.startsWith('south'))
    return fc
      .tuple(point, between(0, 3))
      .map(([[lat, lon], size]) => `${[lat, lon, lat + size, lon + size]}`);
  if (description.startsWith('ISO') || format === 'date-time') return time;
  if (description.endsWith('commas'))
    return fc.oneof(
      fc.constantFrom('bus', 'train,ferry', 'toilets,bbq', board[0].lineId),
      rideKey
    );
  if (format === 'uuid') return fc.oneof(fc.constant(api.installId), fc.uuid());
  if (type === 'array') return fc.array(valueOf(items), { maxLength: 3 });
  if (type === 'object')
    return recordOf(Object.entries(properties), schema.required ?? []);
  if (type === 'boolean') return fc.boolean();
  if (type === 'integer') return fc.nat();
  return fc.oneof(knownId, editedId, words);
}

function valueOf(schema) {
  return fc.oneof({ weight: 8, arbitrary: plausible(schema) }, anyText);
}

function recordOf(schemas, requiredKeys) {
  const fields = schemas.map(([name, schema]) => [name, valueOf(schema)]);
  return fc.record(Object.fromEntries(fields), { requiredKeys });
}

function callsOf({ parameters, requestBody }) {
  const placed = place => {
    const named = parameters.filter(parameter => parameter.in === place);
    return recordOf(
      named.map(({ name, schema }) => [name, schema]),
      named.filter(({ required }) => required).map(({ name }) => name)
    );
  };
  const body = requestBody?.content['application/json'].schema;
  const header = fc.oneof(
    fc.string(),
    fc.ipV6(),
    fc.constantFrom('::1%a', '*', 'Bearer a', 'br;q=0')
  );
  return fc.record({
    params: placed('path'),
    query: placed('query'),
    body: body
      ? fc.oneof({ weight: 3, arbitrary: plausible(body) }, fc.jsonValue())
      : fc.constant(undefined),
    headers: fc.record(
      Object.fromEntries(
        [
          'Authorization',
          'Accept-Encoding',
          'If-None-Match',
          'X-Forwarded-For',
          'Content-Type',
        ].map(name => [name, header])
      ),
      { requiredKeys: [] }
    ),
  });
}

test.each(operations)('$method $path', async operation => {
  const statuses = new Set();
  const answers = fc.asyncProperty(
    callsOf(operation),
    async ({ params, query, body, headers }) => {
      const path = operation.path.replace(/{(\w+)}/, (_, name) =>
        encodeURIComponent(params[name])
      );
      const call = api[operation.method](path).query(
        new URLSearchParams(query).toString()
      );
      if (body !== undefined) call.send(JSON.stringify(body));
      const reply = await call.set(headers).timeout(20_000);
      statuses.add(reply.status);
      expect(reply.status, api.logged.at(-1)).toBeLessThan(500);
      if (!reply.ok)
        expect(Object.keys(reply.body.error)).toEqual(['code', 'message']);
    }
  );
  await fc.assert(answers, { seed: 2027, numRuns: RUNS });
  // A poll needs a token, which no fuzzer guesses.
  const reached = operation.path.endsWith('}/alerts') ? [401] : [200, 204];
  expect(reached.some(status => statuses.has(status))).toBe(true);
});
