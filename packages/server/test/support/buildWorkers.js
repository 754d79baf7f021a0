// Builds the program once for all tests, whose threads run its worker scripts.
import { execFileSync } from 'node:child_process';

export function setup() {
  execFileSync(process.execPath, ['scripts/build-server.js']);
}
