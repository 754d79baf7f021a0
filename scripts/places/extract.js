// Reads an OpenStreetMap extract, through osmium, as tagged points, lines and areas.
import { execFileSync } from 'node:child_process';
import { boundsCentre, boundsContain, boundsOf } from '@sydney-transit/shared';

const pointOf = ([lon, lat]) => ({ lat, lon });

function isInside(outline, { lat, lon }) {
  const crossings = outline.slice(1).filter((b, index) => {
    const a = outline[index];
    const share = (lat - a.lat) / (b.lat - a.lat);
    return a.lat > lat !== b.lat > lat && lon < a.lon + share * (b.lon - a.lon);
  });
  return crossings.length % 2 === 1;
}

function featureOf({ properties: tags, geometry: { type, coordinates } }) {
  const shapes = {
    Point: () => [coordinates],
    LineString: () => coordinates,
    MultiPolygon: () =>
      coordinates
        .map(([outer]) => outer)
        .reduce((a, b) => (b.length > a.length ? b : a)),
  };
  const points = shapes[type]().map(pointOf);
  const bounds = boundsOf(points);
  return {
    tags,
    points,
    isLine: type === 'LineString',
    isArea: type === 'MultiPolygon',
    contains: point => boundsContain(bounds, point) && isInside(points, point),
    ...boundsCentre(bounds),
  };
}

/** A closed way comes twice: as a line and as an area. */
export function readExtract(file) {
  const json = execFileSync('osmium', ['export', file, '-f', 'geojson'], {
    maxBuffer: 2 ** 29,
  });
  return JSON.parse(json).features.map(featureOf);
}
