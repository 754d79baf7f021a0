// Remakes the street graph and base map from an OpenStreetMap extract, with osmium.
// Usage: npx tsx scripts/bundle-streets.js EXTRACT.osm.pbf
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { basemapOf } from './streets/basemap.js';
import {
  readFeatures,
  readTimestamp,
  readTurnRestrictions,
} from './streets/extract.js';
import { streetDataOf } from './streets/streetGraph.js';

function writeAsset(file, content) {
  const text = `${JSON.stringify(content)}\n`;
  writeFileSync(path.resolve(import.meta.dirname, '../packages', file), text);
  const kilobytes = bytes => `${Math.round(bytes.length / 1000)} kB`;
  console.log(
    `${file}: ${kilobytes(text)}, ${kilobytes(gzipSync(text))} gzipped`
  );
}

const [extract] = process.argv.slice(2);
if (!extract) throw new Error('Name an OpenStreetMap extract of the CBD');

const lines = readFeatures(extract, 'linestring');
const areas = readFeatures(extract, 'polygon');
const ways = [
  ...lines,
  ...areas.filter(({ properties }) => properties.area === 'yes'),
].filter(({ properties }) => properties.highway);

writeAsset('server/assets/streets.json', {
  updatedAt: readTimestamp(extract),
  streets: streetDataOf(ways, readTurnRestrictions(extract)),
});
writeAsset(
  'mobile/src/components/map/web/basemap.json',
  basemapOf(lines, areas)
);
