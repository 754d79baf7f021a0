// Remakes the bundled zones with the importers' readers, one record to a line.
// Usage: npx tsx scripts/bundle-zones.js ZONES.geojson CORRECTIONS.csv...
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { sightingDate } from '../packages/shared/src';
import { readCorrectionsFile } from '../packages/server/src/services/zones/correctionsFile';
import {
  CORRECTIONS_FORMAT,
  EDITION_FORMAT,
} from '../packages/server/src/services/zones/formats';
import { readZonesFile } from '../packages/server/src/services/zones/zonesFile';

const ASSETS = path.resolve(import.meta.dirname, '../packages/server/assets');

function writeAsset({ fileName, version, schema }, credit, content) {
  const fields = Object.entries(schema.parse(content)).map(([name, value]) =>
    Array.isArray(value) && value.length > 0
      ? `"${name}": [\n${value.map(record => JSON.stringify(record)).join(',\n')}\n]`
      : `"${name}": ${JSON.stringify(value)}`
  );
  writeFileSync(
    path.join(ASSETS, fileName),
    `{\n"version": ${version},\n"credit": ${JSON.stringify(credit)},\n"content": {\n${fields.join(',\n')}\n}}\n`
  );
}

/** The latest date among the records, so that the same files give the same bytes. */
function latestDate(records) {
  const dates = records.flatMap(({ date }) => date ?? []).sort();
  return new Date(dates.at(-1)).toISOString();
}

const [zonesFile, ...correctionsFiles] = process.argv.slice(2);
if (correctionsFiles.length === 0)
  throw new Error('Name a zones GeoJSON file and a corrections CSV');

const today = sightingDate(Date.now());
const kerbs = await readZonesFile(zonesFile, today, console.log);
const ids = new Set(kerbs.map(({ id }) => id));
if (ids.size < kerbs.length || kerbs.some(({ id, date }) => !id || !date))
  throw new Error(
    'Each feature needs its own id, and the attribution "dated YYYY-MM-DD"'
  );
const corrections = [];
const added = [];
for (const file of correctionsFiles) {
  const known = { ids, kerbs: added, today };
  const read = await readCorrectionsFile(file, known, console.log);
  corrections.push(...read.corrections);
  added.push(...read.added);
}

writeAsset(
  EDITION_FORMAT,
  `Transport for NSW, Loading Zones Kerbside (CC BY), dated ${kerbs[0].date}. Hours reworded and outlines rounded.`,
  { updatedAt: latestDate(kerbs), kerbs, retired: [] }
);
writeAsset(
  CORRECTIONS_FORMAT,
  'Facts from City of Sydney traffic committee items, and from OpenStreetMap (© OpenStreetMap contributors, ODbL). Their matching to kerbs is model-labelled and unchecked on the street.',
  { updatedAt: latestDate(corrections), corrections, added }
);
console.log(
  `Bundled ${kerbs.length} zones, ${added.length} more that are added, and ${corrections.length} corrections.`
);
