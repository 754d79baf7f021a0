// Installs the programs that the tests need and this machine lacks: Chromium
// and redis-server.
import { execSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { findBrowser } from './browser.js';

const run = command => execSync(command, { stdio: 'inherit' });
const lacks = program => spawnSync(program, ['--version']).error !== undefined;

const isDebian = existsSync('/etc/debian_version');
const isRoot = process.getuid?.() === 0;

function installWithApt(name) {
  const apt = `${isRoot ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get`;
  run(`${apt} update -qq`);
  run(`${apt} install -y -qq --no-install-recommends ${name}`);
}

if (!findBrowser()) {
  if (isDebian && isRoot) installWithApt('chromium');
  else run('npx playwright install chromium');
}

if (lacks('redis-server')) {
  if (isDebian) installWithApt('redis-server');
  else if (!lacks('brew')) run('brew install redis');
  else throw new Error('Install redis-server, which the tests start by name');
}
