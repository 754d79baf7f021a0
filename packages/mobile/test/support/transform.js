// Babel for Jest. Jest caches by project, so on a fresh clone each platform
// would compile the same libraries; this cache is one for both.
const fs = require('node:fs');
const path = require('node:path');
const { createTransformer } = require('babel-jest');

// Named, because Jest is run from the root and libraries are outside this folder.
const babel = createTransformer({
  configFile: require.resolve('../../babel.config.js'),
});

function getCacheKey(source, file, options) {
  return babel.getCacheKey(source, file, { ...options, configString: '' });
}

function compile(source, file, options) {
  const folder = path.join(options.config.cacheDirectory, 'both-platforms');
  const cached = path.join(folder, getCacheKey(source, file, options));
  if (options.config.cache && fs.existsSync(cached))
    return JSON.parse(fs.readFileSync(cached, 'utf8'));
  const compiled = babel.process(source, file, options);
  // Renamed into place, so that another worker never reads half of it.
  const draft = `${cached}.${process.pid}`;
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(draft, JSON.stringify(compiled));
  fs.renameSync(draft, cached);
  return compiled;
}

module.exports = { canInstrument: true, getCacheKey, process: compile };
