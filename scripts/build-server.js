// Bundles the program and its worker scripts into dist/, or the folder given.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { licencesOf } from './licences.js';

const source = 'packages/server/src';
const outdir = process.argv[2] ?? 'dist';
const workers = readdirSync(`${source}/workers`).filter(file =>
  file.endsWith('.ts')
);

/** Node parses JSON faster than object literals, and in far less memory. */
const assetsAsJson = {
  name: 'assets-as-json',
  setup({ onLoad }) {
    onLoad({ filter: /server.assets.\w+\.json$/ }, ({ path: file }) => {
      const json = JSON.stringify(JSON.parse(readFileSync(file, 'utf8')));
      return {
        contents: `export default /* @__PURE__ */ JSON.parse(${JSON.stringify(json)})`,
      };
    });
  },
};

const { metafile } = await build({
  entryPoints: [
    { in: `${source}/cli.ts`, out: 'cli' },
    ...workers.map(file => ({
      in: `${source}/workers/${file}`,
      out: `${path.parse(file).name}.worker`,
    })),
  ],
  outdir,
  metafile: true,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // Inlines the planner's constants into its inner loops.
  minifySyntax: true,
  // Node keeps the source in memory, at two bytes a character.
  minifyWhitespace: true,
  lineLimit: 120,
  plugins: [assetsAsJson],
  external: ['better-sqlite3', 'piscina'],
  // The CommonJS libraries in the bundle expect require and __filename.
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  define: { __filename: 'import.meta.filename' },
  logLevel: 'warning',
});

writeFileSync(
  path.join(outdir, 'LICENCES.md'),
  licencesOf(Object.keys(metafile.inputs))
);
