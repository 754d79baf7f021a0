// Jest's global set-up: builds the backend and runs one stand-in for every test file.
const { execFileSync, spawn } = require('node:child_process');
const { rmSync } = require('node:fs');
const path = require('node:path');
const { createInterface } = require('node:readline');

const ROOT = path.join(__dirname, '../../../..');
/** Under node_modules, so that the bundle finds the SQLite addon. */
const FOLDER = path.join(ROOT, `node_modules/.cache/jest-${process.pid}`);
/** A Wednesday morning. */
const START = '2027-01-13T09:00:00+11:00';

module.exports = async function startBackend() {
  execFileSync(process.execPath, ['scripts/build-server.js', FOLDER], {
    cwd: ROOT,
  });
  const child = spawn(
    process.execPath,
    ['cli.js', 'stand-in', '--now', START, '--data', 'data', '--port', '0'],
    {
      cwd: FOLDER,
      env: { RATE_LIMIT_PER_MINUTE: '0' },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  globalThis.stopBackend = async () => {
    await new Promise(resolve => {
      if (!child.once('exit', resolve).kill()) resolve();
    });
    rmSync(FOLDER, { recursive: true, force: true });
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /^Open (.+)\/app\/$/.exec(line)?.[1];
    if (!url) continue;
    Object.assign(process.env, { STAND_IN_URL: url, STAND_IN_START: START });
    child.stdout.resume();
    return;
  }
  throw new Error('The stand-in did not start');
};
