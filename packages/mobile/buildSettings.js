// The two settings that a phone build takes from the environment or the root
// .env. Run as a program, it prints the map key for Gradle and Xcode.
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { detect } = require('chardet');
const { parse } = require('dotenv');
const { decode } = require('iconv-lite');

const ENV_FILE = path.join(__dirname, '../../.env');
const DEVELOPMENT_BACKEND = 'http://localhost:3000';

/** The file is never loaded into process.env, as it holds the server's keys. */
function readSetting(name) {
  const bytes = existsSync(ENV_FILE) && readFileSync(ENV_FILE);
  const file = bytes ? parse(decode(bytes, detect(bytes))) : {};
  return (process.env[name] ?? file[name] ?? '').trim();
}

function apiBaseUrl({ release }) {
  const text =
    readSetting('API_BASE_URL') || (release ? '' : DEVELOPMENT_BACKEND);
  const schemes = release ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!schemes.includes(url?.protocol)) {
    const wanted = release
      ? 'an https:// address for a release'
      : 'an http:// or https:// address';
    throw new Error(`API_BASE_URL must be ${wanted}. Set it in .env.`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}

if (require.main === module) {
  process.stdout.write(readSetting('GOOGLE_MAPS_API_KEY'));
}

module.exports = { apiBaseUrl, readSetting };
