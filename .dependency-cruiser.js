// Holds the layers: which folder may import which. ESLint holds the libraries.

/** Each folder may import only itself and those that it lists. */
const layers = (root, allowed) =>
  Object.entries(allowed).map(([folder, below]) => ({
    name: `${folder}-keeps-to-its-layer`,
    severity: 'error',
    from: { path: `^${root}/${folder}/` },
    to: {
      path: `^${root}/`,
      pathNot: `^${root}/(${[folder, ...below].join('|')})/`,
    },
  }));

/** Each folder may import those before it. */
const stacked = folders =>
  Object.fromEntries(
    folders.map((folder, at) => [folder, folders.slice(0, at)])
  );

const TIMETABLE = ['collections', 'timetable'];

export default {
  forbidden: [
    {
      name: 'no-two-folders-import-each-other',
      severity: 'error',
      scope: 'folder',
      from: {},
      to: { circular: true },
    },
    {
      name: 'a-package-is-imported-through-its-index',
      severity: 'error',
      from: { path: '^(packages/[^/]+|bench)/' },
      to: {
        path: '^packages/(shared|transit)/',
        pathNot: ['^$1/', '/src/index\\.ts$'],
      },
    },
    {
      name: 'the-engine-knows-no-server',
      severity: 'error',
      from: { path: '^packages/(shared|transit|mobile)/' },
      to: { path: '^packages/server/' },
    },
    ...layers('packages/transit/src', {
      ...stacked(TIMETABLE),
      gtfs: TIMETABLE,
      realtime: TIMETABLE,
      routing: TIMETABLE,
      departures: [...TIMETABLE, 'realtime'],
    }),
    ...layers(
      'packages/server/src',
      stacked([
        'config',
        'services',
        'jobs',
        'workers',
        'middleware',
        'routes',
        'standIn',
        'commands',
      ])
    ),
    ...layers(
      'packages/mobile/src',
      stacked([
        'config',
        'theme',
        'helpers',
        'stores',
        'services',
        'hooks',
        'components',
        'screens',
        'navigation',
      ])
    ),
  ],
  options: {
    includeOnly: '^(packages/[^/]+/src|bench)/',
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import'],
    },
  },
};
