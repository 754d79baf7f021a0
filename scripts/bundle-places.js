// Remakes the bundled places. Needs osmium.
// Usage: npx tsx scripts/bundle-places.js EXTRACT.osm.pbf GNAF.csv BY_BUILDING.csv SUBURBS.csv
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import polyline from '@mapbox/polyline';
import {
  boundsContain,
  CBD_BOUNDS,
  distanceMetres,
  nameKey,
  groupBy,
  grownBounds,
} from '@sydney-transit/shared';
import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { Frontages } from '../packages/server/src/services/search/frontages';
import { closestPair } from '../packages/server/src/services/search/geometry';
import {
  addressesOn,
  mergeAddresses,
  readByBuilding,
  readGnaf,
  readRows,
} from './places/addresses';
import { readExtract } from './places/extract';
import { landmarksOf } from './places/landmarks';
import { cornersOf, streetsOf } from './places/streets';

const ASSET = path.resolve(
  import.meta.dirname,
  '../packages/server/assets/places.json'
);
const CREDITS = [
  '© OpenStreetMap contributors. This file is under the Open Database Licence (ODbL).',
  'Incorporates or developed using G-NAF © Geoscape Australia licensed by the Commonwealth of Australia under the Open Geo-coded National Address File (G-NAF) End User Licence Agreement.',
];
/** A door just outside the CBD can still be served from a zone inside it. */
const AREA = grownBounds(CBD_BOUNDS, 500);
/** G-NAF lists whole suburbs, so a place far from its rows is in another. */
const GNAF_REACH = 1 / 3;

const [extractFile, gnafFile, byBuildingFile, suburbsFile] =
  process.argv.slice(2);
const isInArea = point => boundsContain(AREA, point);
const encode = points => polyline.encode(points.map(at => [at.lat, at.lon]));
const position = ({ lat, lon }) => [+lat.toFixed(5), +lon.toFixed(5)];

function nearestAmong(places) {
  const tree = new KDBush(places.length);
  for (const { lat, lon } of places) tree.add(lon, lat);
  tree.finish();
  return ({ lat, lon }) => places[around(tree, lon, lat, 1)[0]];
}

const features = readExtract(extractFile).filter(
  feature => isInArea(feature) || feature.points.some(isInArea)
);
const streets = streetsOf(features);
const frontages = new Frontages(streets);
const suburbs = await readRows(
  suburbsFile,
  ['locality', 'postcode', 'count'],
  row => ({
    name: row.text('locality'),
    postcode: row.text('postcode'),
    count: row.number('count'),
  })
);

// A building's outline places its number better than a tenant's point does.
const mapped = features
  .filter(feature => !feature.isLine)
  .sort((a, b) => b.isArea - a.isArea)
  .flatMap(addressesOn);
const gnaf = (await readGnaf(gnafFile)).map(row => ({ ...row, isGnaf: true }));
const addresses = mergeAddresses(
  gnaf.filter(isInArea),
  mapped.filter(isInArea),
  (await readByBuilding(byBuildingFile)).filter(isInArea)
).sort((a, b) => a.number.first - b.number.first);

const gnafSuburbs = new Set(gnaf.map(({ suburb }) => suburb));
const nearestFinders = [
  nearestAmong(addresses.filter(({ isGnaf }) => isGnaf)),
  nearestAmong(
    addresses.filter(({ suburb }) => suburb && !gnafSuburbs.has(suburb))
  ),
];

/** A suburb and its postcode, as the nearest address has them. */
function areaOf(point) {
  const [listed, other] = nearestFinders.map(nearest => nearest(point));
  const isListed =
    distanceMetres(point, listed) <= GNAF_REACH * distanceMetres(point, other);
  const { suburb } = isListed ? listed : other;
  const namesakes = suburbs.filter(({ name }) => name === suburb);
  return [suburb, closestPair([point], namesakes).b.postcode];
}

// The lists differ in "O'Connell" and "Oconnell"; the map has the street's sign.
const signed = new Map(streets.map(({ name }) => [nameKey(name), name]));
const addressed = new Set(addresses.map(({ street }) => nameKey(street)));
const unaddressed = streets
  .filter(({ name }) => !addressed.has(nameKey(name)))
  .map(({ name, points }) => ({ street: name, ...points[points.length >> 1] }));
const stretches = groupBy([...addresses, ...unaddressed], at =>
  JSON.stringify([signed.get(nameKey(at.street)) ?? at.street, ...areaOf(at)])
);

const tables = {
  suburbs: suburbs.map(at => [at.name, at.postcode, at.count, ...position(at)]),
  streets: [...stretches].map(([key, points]) => [
    ...JSON.parse(key),
    points.map(({ number }) => number?.label ?? '').join(' '),
    encode(points),
  ]),
  lines: [...groupBy(streets, ({ name }) => name)].map(([name, ways]) => [
    name,
    ...ways.map(({ points }) => encode(points)),
  ]),
  corners: cornersOf(streets)
    .filter(isInArea)
    .map(at => [at.name, ...areaOf(at), ...position(at)]),
  landmarks: landmarksOf(features, addresses).map(at => [
    at.name,
    [at.type, at.address || frontages.nearestStreet(at)]
      .filter(Boolean)
      .join(', '),
    ...areaOf(at),
    +at.prominence.toFixed(2),
    ...position(at),
  ]),
};

const fields = Object.entries({ credits: CREDITS, ...tables }).map(
  ([name, rows]) =>
    `"${name}": [\n${rows
      .map(row => JSON.stringify(row))
      .sort()
      .join(',\n')}\n]`
);
writeFileSync(ASSET, `{\n${fields.join(',\n')}\n}\n`);
for (const [name, rows] of Object.entries({ addresses, ...tables }))
  console.log(`${name}: ${rows.length}`);
