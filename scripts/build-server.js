// Bundles the program and its worker scripts into dist/, or the folder given.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const source = 'packages/server/src';
const workers = readdirSync(`${source}/workers`).filter(file =>
  file.endsWith('.ts')
);

await build({
  entryPoints: [
    { in: `${source}/cli.ts`, out: 'cli' },
    ...workers.map(file => ({
      in: `${source}/workers/${file}`,
      out: `${path.parse(file).name}.worker`,
    })),
  ],
  outdir: process.argv[2] ?? 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: ['better-sqlite3'],
  // The CommonJS libraries in the bundle expect require and __filename.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  define: { __filename: 'import.meta.filename' },
  logLevel: 'warning',
});
