// A disk with room for only part of a file, as a limit on a file's size gives.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { writeFeed } from '../support/gtfs';
import { esriFeature, fileOf, zonesFile } from '../zones/zoneFiles';
import { TWO_STOPS, buildDir, contentsOf, newMachine } from './program';

const numbers = count => Array.from({ length: count }, (_, i) => i + 1);

const IMPORTS = {
  corrections: count => [
    fileOf(
      [
        'zone_id,effect,source',
        ...numbers(count).map(i => `loading-1,removed,Visit ${i}`),
      ].join('\n')
    ),
  ],
  zones: count => [zonesFile(esriFeature(1, { SPACES_AVAILABLE: count }))],
  gtfs: count => [
    writeFeed({
      ...TWO_STOPS,
      trips: Object.fromEntries(
        numbers(count).map(i => [`trip${i}`, 'A 09:10, B 09:30'])
      ),
    }),
    '--network=test',
  ],
};

test.each(Object.keys(IMPORTS))(
  'an import of %s that does not fit fails, and changes nothing',
  async kind => {
    const { run, cwd, dataDir } = newMachine();
    expect((await run(['import', kind, ...IMPORTS[kind](1)])).code).toBe(0);
    const before = contentsOf(dataDir);
    const program = [process.execPath, path.join(buildDir, 'cli.js')];
    const { status, stderr } = spawnSync(
      'sh',
      ['-c', 'ulimit -f 16 && exec "$@"', 'sh', ...program].concat(
        ['import', kind],
        IMPORTS[kind](999)
      ),
      { cwd, env: { PATH: process.env.PATH }, encoding: 'utf8' }
    );
    expect([status, stderr]).toEqual([1, expect.stringContaining('EFBIG')]);
    expect(contentsOf(dataDir)).toEqual(before);
  }
);
