// Requests that are too big, malformed or misaddressed, and the common headers.
import { once } from 'node:events';
import net from 'node:net';
import { gzipSync } from 'node:zlib';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { openApi } from '../support/testApi';

let api;
beforeAll(async () => void (api = await openApi({ standIn: true })));
afterAll(() => api.close());

async function refusal(call) {
  const { status, body } = await call;
  return `${status} ${body.error.code}: ${body.error.message}`;
}

/** Sends bytes as they are, and returns the status line and the body. */
async function raw(text) {
  const socket = net.connect(new URL(api.url).port, '127.0.0.1');
  socket.write(text);
  const [head, body] = String(await once(socket, 'data')).split('\r\n\r\n');
  socket.destroy();
  return [head.split('\r\n')[0], JSON.parse(body).error.message];
}

test.each([
  ['/nowhere', '404 not_found: No such endpoint'],
  ['/stops?q=a&q=b', '400 bad_request: q: is given more than once'],
  ['/stops?q=%E0%A4', '400 bad_request: query: bad percent-encoding'],
  ['/trips/%E0%A4', '400 bad_request: path: bad percent-encoding'],
  [`/stops?q=${'a'.repeat(201)}`, '400 bad_request: q: at most 200 characters'],
  ['/fuel', '400 bad_request: near: is required'],
  ['/fuel?near=-33.8,151.2&radiusKm=5000', 'radiusKm: expected a number from'],
  ['/fuel?near=151.2,-33.8', 'near: expected latitude,longitude'],
  ['/vehicles?bbox=-40,140,-30,155', 'bbox: at most 3 degrees each way'],
  ['/loading-zones?at=2027-02-30T09:00Z', 'at: expected ISO 8601'],
])('GET %s', async (address, expected) => {
  expect(await refusal(api.get(address))).toContain(expected);
});

test('over-long URLs and headers', async () => {
  expect(await refusal(api.get('/stops', { q: 'a'.repeat(8200) }))).toBe(
    '414 too_large: The URL is over the limit of 8192 bytes'
  );
  const overflow =
    '431 too_large: The URL and headers are over the limit of 16384 bytes';
  expect(await refusal(api.get('/stops', { q: 'a'.repeat(500_000) }))).toBe(
    overflow
  );
  expect(
    await refusal(api.get('/lines').set('Cookie', 'a'.repeat(17_000)))
  ).toBe(overflow);
});

test('a large body is refused before it is sent', async () => {
  expect(
    await raw(
      'POST /stand-in/switches HTTP/1.1\r\nHost: a\r\nContent-Length: 1000000000\r\n\r\n'
    )
  ).toEqual([
    'HTTP/1.1 413 Payload Too Large',
    'The body is over the limit of 65536 bytes',
  ]);
});

test('a large body of unstated length is refused without waiting for its end', async () => {
  const chunk = `10001\r\n${' '.repeat(0x10001)}\r\n`;
  expect(
    await raw(
      `POST /stand-in/switches HTTP/1.1\r\nHost: a\r\nTransfer-Encoding: chunked\r\n\r\n${chunk}`
    )
  ).toEqual([
    'HTTP/1.1 413 Payload Too Large',
    'The body is over the limit of 65536 bytes',
  ]);
});

test('bodies that are not the JSON expected', async () => {
  const register = body => api.post('/push/register', body);
  expect(await refusal(register('{"lines":'))).toBe(
    '400 bad_request: The body is not valid JSON'
  );
  expect(await refusal(register())).toMatch(/^400 .*is required/);
  expect(await refusal(register({ lines: 'T1' }))).toMatch(/^400 .*lines: /);
  const packed = register(gzipSync(' '.repeat(1_000_000))).set(
    'Content-Encoding',
    'gzip'
  );
  expect(await refusal(packed)).toMatch(/^4/);
});

test('what is not HTTP', async () => {
  expect(await raw('GET /stops?q=Town Hall HTTP/1.1\r\n\r\n')).toEqual([
    'HTTP/1.1 400 Bad Request',
    'The request is not valid HTTP',
  ]);
});

test('a wrong method is told the right one', async () => {
  const posted = api.post('/loading-zones', {}).expect('Allow', 'GET, HEAD');
  expect(await refusal(posted)).toBe('405 wrong_method: This path takes GET');
  await api.get('/push/register').expect(405).expect('Allow', 'POST');
  await api.delete('/openapi.json').expect(405);
});

test('only /health and /openapi.json answer without an install id', async () => {
  const anonymous = supertest(api.url);
  expect((await anonymous.get('/health')).body.data.status).toBe('ok');
  await anonymous.get('/openapi.json').expect(200);
  expect(await refusal(anonymous.get('/loading-zones'))).toBe(
    '400 bad_request: X-Install-Id: expected a UUID'
  );
  expect(await refusal(api.get('/lines').set('X-Install-Id', 'me'))).toBe(
    '400 bad_request: X-Install-Id: expected a UUID'
  );
});

test("replies carry the server's clock, and large ones are compressed", async () => {
  const small = await api.get('/stops?q=wynyard').expect(200);
  expect(small.headers).toMatchObject({
    date: 'Tue, 12 Jan 2027 22:00:00 GMT',
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect(small.headers['content-encoding']).toBeUndefined();
  const large = () => api.get('/loading-zones?vehicle=goodsVehicle');
  const packed = await large().expect('Content-Encoding', 'gzip');
  const plain = await large().set('Accept-Encoding', 'identity');
  expect(plain.headers['content-encoding']).toBeUndefined();
  expect(packed.body).toEqual(plain.body);
});

test('HSTS is sent only when a trusted proxy says that TLS was used', async () => {
  const proxied = await openApi({ env: { TRUSTED_PROXIES: '1' } });
  onTestFinished(proxied.close);
  const hsts = async (server, scheme) =>
    (await server.get('/health').set('X-Forwarded-Proto', scheme)).headers[
      'strict-transport-security'
    ];
  expect(await hsts(proxied, 'https')).toBe('max-age=31536000');
  expect(await hsts(proxied, 'http')).toBeUndefined();
  expect(await hsts(api, 'https')).toBeUndefined();
});
