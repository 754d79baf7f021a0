// Runs after `npm install` in a clone, before `npm pack` and on an install from
// git: sets up the commit hook, then builds.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const run = command =>
  execSync(command, { stdio: ['inherit', process.stderr, 'inherit'] });

// `npm ci --omit=dev` leaves out the tools, to run what was built elsewhere.
if (!process.env.SKIP_PREPARE && existsSync('node_modules/husky')) {
  if (existsSync('.git')) run('husky');
  run('npm run -s build');
}
