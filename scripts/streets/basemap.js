// Makes the preview's base map from an extract's ways and areas.
import {
  CBD_BOUNDS,
  DRIVABLE,
  USE,
  distanceMetres,
  nearestWithin,
  toPlane,
} from '../../packages/shared/src';
import { OSM_CREDIT } from './extract.js';
import { centroidOf, differences, inUnits, simplified } from './geometry.js';
import { isIndoors, isUnderground, useOf } from './wayUse.js';

/** How far beyond the CBD's box its finer things are drawn. */
const DETAIL_MARGIN_METRES = 450;
const TOLERANCE_METRES = 0.5;
const SMALLEST_SQUARE_METRES = 25;
/** The least ground that earns a park or a building its name on the map. */
const NAMED_SQUARE_METRES = { park: 4000, building: 2500 };
const FINER_KINDS = ['building', 'path', 'steps', 'square'];

const LINE_KINDS = [
  [/^motorway/, 'flyover'],
  [/^(trunk|primary|secondary)/, 'avenue'],
  [/^(tertiary|unclassified|residential)/, 'street'],
  [/^(living_street|service)$/, 'lane'],
  [/^pedestrian$/, 'mall'],
  [/^(footway|path)$/, 'path'],
  [/^steps$/, 'steps'],
];

function lineKindOf(tags) {
  if (isUnderground(tags)) return undefined;
  if (/^(rail|light_rail)$/.test(tags.railway))
    return tags.service ? undefined : 'rail';
  const isClutter =
    /^(sidewalk|crossing|traffic_island)$/.test(tags.footway) ||
    (tags.highway === 'service' && !tags.name) ||
    (tags.highway === 'footway' && useOf(tags) === 0);
  if (isClutter || isIndoors(tags)) return undefined;
  return LINE_KINDS.find(([pattern]) => pattern.test(tags.highway))?.[1];
}

function areaKindOf(tags) {
  if (isUnderground(tags) || tags.location === 'underground') return undefined;
  if (tags.natural === 'water') return 'water';
  if (tags.building && tags.building !== 'roof') return 'building';
  if (/^(park|garden|pitch)$/.test(tags.leisure) && tags.access !== 'private')
    return 'park';
  return tags.highway === 'pedestrian' && !isIndoors(tags)
    ? 'square'
    : undefined;
}

const isNearCbd = ([lon, lat]) =>
  distanceMetres({ lat, lon }, nearestWithin(CBD_BOUNDS, { lat, lon })) <
  DETAIL_MARGIN_METRES;

const onPlane = positions =>
  simplified(
    positions.map(([lon, lat]) => toPlane({ lat, lon })),
    TOLERANCE_METRES
  );

/** `shapes` holds, for each kind, its shapes: a name, then each line or ring. */
export function basemapOf(lines, areas) {
  const shapes = {};
  const add = (kind, name, ...parts) =>
    (shapes[kind] ??= []).push([
      name ?? '',
      ...parts.map(points => differences(points.flatMap(inUnits), 2)),
    ]);
  const isDrawn = (kind, positions) =>
    kind && (!FINER_KINDS.includes(kind) || positions.some(isNearCbd));

  for (const { properties: tags, geometry } of lines) {
    const kind = lineKindOf(tags);
    if (!isDrawn(kind, geometry.coordinates)) continue;
    const points = onPlane(geometry.coordinates);
    const isNamed = !['rail', 'path', 'steps'].includes(kind);
    add(kind, isNamed ? tags.name : '', points);
    const ways = kind === 'flyover' ? 0 : useOf(tags) & DRIVABLE;
    if (ways === USE.forward) add('oneWay', '', points);
    if (ways === USE.backward) add('oneWay', '', points.toReversed());
  }

  for (const { properties: tags, geometry } of areas) {
    const kind = areaKindOf(tags);
    for (const polygon of geometry.coordinates) {
      if (!isDrawn(kind, polygon[0])) continue;
      const rings = polygon.map(onPlane).filter(ring => ring.length > 3);
      const centroid = rings.length > 0 && centroidOf(rings[0]);
      if (!centroid || centroid.area < SMALLEST_SQUARE_METRES) continue;
      add(kind, '', ...rings);
      if (tags.name && centroid.area > NAMED_SQUARE_METRES[kind])
        add(`${kind}Name`, tags.name, [centroid]);
    }
  }
  return { credit: OSM_CREDIT, shapes };
}
