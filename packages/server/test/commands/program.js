// Builds the program and runs it as an operator does, with no keys and no .env.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import * as fs from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { scratchDir } from '../support/scratch';
import { WEDNESDAY_NINE } from '../support/testApi';

const ROOT = path.resolve(import.meta.dirname, '../../../..');

/** Under node_modules, where the bundle finds the libraries left out of it. */
export const buildDir = path.join(ROOT, 'node_modules/.cache', randomUUID());

beforeAll(() => {
  execFileSync(process.execPath, ['scripts/build-server.js', buildDir], {
    cwd: ROOT,
  });
});
afterAll(() => fs.rmSync(buildDir, { recursive: true, force: true }));

export const TWO_STOPS = {
  stops: {
    A: { name: 'Alder Street', at: [-33.87, 151.2] },
    B: { name: 'Birch Road', at: [-33.91, 151.2] },
  },
  trips: { morning: 'A 09:10, B 09:30' },
};

/** Every file under a folder, with its bytes. */
export function contentsOf(folder) {
  return Object.fromEntries(
    fs
      .readdirSync(folder, { recursive: true })
      .filter(name => fs.statSync(path.join(folder, name)).isFile())
      .map(name => [name, fs.readFileSync(path.join(folder, name), 'base64')])
  );
}

/** An empty working folder, with a temporary folder of its own. */
export function newMachine() {
  const [cwd, tmpDir] = [scratchDir(), scratchDir()];

  function launch(args, env) {
    const cli = path.join(buildDir, 'cli.js');
    const child = spawn(process.execPath, [cli, ...args], {
      cwd,
      env: { TMPDIR: tmpDir, ...env },
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    const output = { stdout: '', stderr: '' };
    for (const name of Object.keys(output))
      child[name].on('data', text => (output[name] += text));
    const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    return { child, output, ended, stop };
  }

  async function start([command, ...args], env) {
    const defaults = ['--port', '0', '--now', WEDNESDAY_NINE];
    const running = launch([command, ...defaults, ...args], env);
    const url = await new Promise((resolve, reject) => {
      running.child.stdout.on('data', () => {
        const opened = /^Open (.+)\/app\/$/m.exec(running.output.stdout);
        if (opened) resolve(opened[1]);
      });
      running.ended.then(({ stderr }) => reject(new Error(stderr)));
    });
    const http = supertest(url);
    const get = address => http.get(address).set('X-Install-Id', randomUUID());
    const data = async address => (await get(address).expect(200)).body.data;
    return { ...running, url, http, get, data };
  }

  return {
    cwd,
    tmpDir,
    dataDir: path.join(cwd, 'data'),
    launch,
    start,
    run: (args, env) => launch(args, env).ended,
    write(name, content) {
      fs.writeFileSync(path.join(cwd, name), content);
      return name;
    },
  };
}
