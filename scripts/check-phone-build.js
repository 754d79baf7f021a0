// Checks all of the phone build that needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { HERMES_FOLDER, checkNativeProjects } from './check-native-projects.js';

const root = fileURLToPath(new URL('..', import.meta.url));
const mobile = path.join(root, 'packages/mobile');
const scratch = mkdtempSync(path.join(tmpdir(), 'phone-build-'));

const PLATFORMS = ['android', 'ios'];
const BYTECODE_LIMIT = 5_000_000;
const BACKEND = 'https://backend.test';
const SECRET = 'a-key-that-stays-out-of-bundles';

const run = promisify(execFile);
const read = (...parts) => readFileSync(path.join(...parts), 'utf8');

function reactNative(args, settings = {}) {
  const cli = path.join(root, 'node_modules/react-native/cli.js');
  return run(process.execPath, [cli, ...args], {
    cwd: mobile,
    env: { ...process.env, ...settings },
  });
}

function hasPodspec(library) {
  const folder = path.join(root, 'node_modules', library);
  return (
    existsSync(folder) &&
    readdirSync(folder).some(file => file.endsWith('.podspec'))
  );
}

async function checkAutolinking() {
  const linked = JSON.parse(
    (await reactNative(['config'])).stdout
  ).dependencies;
  const libraries = Object.keys(
    JSON.parse(read(mobile, 'package.json')).dependencies
  ).filter(library => library !== 'react-native' && hasPodspec(library));
  assert(libraries.includes('react-native-maps'), 'No native libraries found');
  for (const library of libraries) {
    for (const platform of PLATFORMS) {
      assert(
        linked[library]?.platforms[platform],
        `${library} is not linked on ${platform}`
      );
    }
  }
}

async function checkCodegen(platform) {
  const output = path.join(scratch, `codegen-${platform}`);
  await reactNative([
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    output,
  ]);
  const files = readdirSync(output, { recursive: true });
  assert(
    files.some(file => file.includes('RNCGeolocation')),
    `Codegen missed the libraries on ${platform}`
  );
}

/** Bundles as Gradle and Xcode do for Hermes, which needs no minifying. */
async function bundle(platform, backend) {
  const output = path.join(scratch, `${platform}.js`);
  const options = `--platform ${platform} --dev false --minify false --entry-file index.js`;
  await reactNative(
    ['bundle', ...options.split(' '), '--bundle-output', output],
    {
      API_BASE_URL: backend,
      GOOGLE_MAPS_API_KEY: SECRET,
      TFNSW_API_KEY: SECRET,
    }
  );
  return output;
}

async function checkRelease(platform) {
  const source = await bundle(platform, BACKEND);
  const text = read(source);
  assert(text.includes(BACKEND), `The ${platform} bundle lacks API_BASE_URL`);
  assert(!text.includes(SECRET), `The ${platform} bundle holds a key`);
  const hermesc = path.join(
    root,
    'node_modules/hermes-compiler/hermesc',
    HERMES_FOLDER,
    'hermesc'
  );
  const bytecode = `${source}.hbc`;
  // Gradle moves the debug tables out to a source map; Xcode leaves them in.
  const flags = platform === 'android' ? ['-output-source-map'] : [];
  await run(hermesc, [
    '-O',
    '-w',
    ...flags,
    '-emit-binary',
    '-out',
    bytecode,
    source,
  ]);
  const { size } = statSync(bytecode);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
  assert(size < BYTECODE_LIMIT, `The ${platform} bytecode is over 5 MB`);
}

function checkRefusal() {
  return assert.rejects(
    bundle('android', 'http://backend.test'),
    ({ stdout, stderr }) =>
      `${stdout}${stderr}`.includes('API_BASE_URL must be an https://')
  );
}

try {
  checkNativeProjects();
  await Promise.all([checkAutolinking(), ...PLATFORMS.map(checkCodegen)]);
  await Promise.all(PLATFORMS.map(checkRelease));
  await checkRefusal();
  console.log(
    'Native projects, autolinking, codegen and release bundles pass.'
  );
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
