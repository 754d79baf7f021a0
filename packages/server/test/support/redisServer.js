// A real redis-server on loopback, which keeps nothing on disk.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import { Redis } from 'ioredis';
import { onTestFinished } from 'vitest';
import { scratchDir } from './scratch';

async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Stops with the test. `stop` and then `start` play an outage that loses its data. */
export async function startRedis() {
  const port = await freePort();
  const url = `redis://127.0.0.1:${port}`;
  const client = new Redis(url, { lazyConnect: true }).on('error', () => {});
  let child;
  const server = {
    url,
    env: { REDIS_URL: url },
    client,
    async start() {
      const settings = ['--bind', '127.0.0.1', '--port', port, '--save', ''];
      child = spawn('redis-server', settings, { cwd: scratchDir() });
      await new Promise((resolve, reject) => {
        child.stdout.on(
          'data',
          text => /Ready to accept/.test(text) && resolve()
        );
        child.on('error', reject).on('exit', reject);
      });
    },
    async stop() {
      if (child.kill('SIGKILL')) await once(child, 'exit');
    },
    /** As when their time is up. */
    async expire(pattern) {
      for (const key of await client.keys(pattern)) await client.del(key);
    },
    /** Every key and value, as text. */
    async contents() {
      await client.config('SET', 'rdbcompression', 'no');
      const keys = await client.keys('*');
      const values = await Promise.all(keys.map(key => client.dumpBuffer(key)));
      return [...keys, ...values].join('\n');
    },
  };
  await server.start();
  onTestFinished(() => (client.disconnect(), server.stop()));
  return server;
}
