// A loopback server that plays TfNSW or FuelCheck, and records what it is asked.
import { once } from 'node:events';
import http from 'node:http';

export const TEST_KEY = 'test-key-7f3a91';
export const TEST_SECRET = 'test-secret-c04d';

const isBody = answer =>
  typeof answer === 'string' || answer instanceof Uint8Array;

/**
 * `answers` maps a path to a body (bytes or text), to
 * `{ status, headers, body }`, or to a function of the call that gives either;
 * one that never resolves plays a time-out. Any other path is a 404.
 * Pass `env` to `openApi` or `testContext`. The caller closes it.
 */
export async function openFakeProvider(answers = {}) {
  const calls = [];
  const server = http.createServer(async (request, response) => {
    const { pathname: path, search } = new URL(request.url, 'http://fake');
    const { method, headers: sent } = request;
    const call = { method, path, search, headers: sent, at: Date.now() };
    calls.push(call);
    const given = answers[path] ?? { status: 404 };
    const answer = typeof given === 'function' ? await given(call) : given;
    const {
      status = 200,
      headers,
      body = '',
    } = isBody(answer) ? { body: answer } : answer;
    response
      .writeHead(status, {
        'Content-Length': Buffer.byteLength(body),
        ...headers,
      })
      .end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  return {
    url,
    calls,
    env: { TFNSW_API_KEY: TEST_KEY, TFNSW_BASE_URL: url },
    fuelEnv: {
      FUELCHECK_API_KEY: TEST_KEY,
      FUELCHECK_API_SECRET: TEST_SECRET,
      FUELCHECK_BASE_URL: url,
    },
    answer: (path, answer) => void (answers[path] = answer),
    callsTo: path => calls.filter(call => call.path === path),
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
