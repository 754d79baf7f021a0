// Guesses each street's line from the zones along it, for the preview alone.
import {
  METRES_PER_DEGREE,
  SYDNEY_CENTRE,
  metresPerDegreeOfLongitude,
  type LoadingZone,
} from '@sydney-transit/shared';
import type { Feature, FeatureCollection } from 'geojson';

type Xy = [east: number, north: number];

const METRES_PER_LON = metresPerDegreeOfLongitude(SYDNEY_CENTRE.lat);
const SMOOTHING_METRES = 110;
const OVERHANG_METRES = 70;
const STEP_METRES = 30;
/** A longer stretch with no zone says too little about where the street runs. */
const LONGEST_GAP_METRES = 700;

const mean = (values: number[]): number =>
  values.reduce((sum, value) => sum + value) / values.length;

function rotate([x, y]: Xy, angle: number): Xy {
  return [
    x * Math.cos(angle) - y * Math.sin(angle),
    x * Math.sin(angle) + y * Math.cos(angle),
  ];
}

/** The direction along which the points spread most. */
function mainAxis(points: Xy[]): number {
  const [midX, midY] = [0, 1].map(axis =>
    mean(points.map(point => point[axis]))
  );
  const offsets = points.map(([x, y]) => [x - midX, y - midY]);
  return (
    Math.atan2(
      2 * mean(offsets.map(([x, y]) => x * y)),
      mean(offsets.map(([x, y]) => x * x - y * y))
    ) / 2
  );
}

/** Takes points as [along, across], sorted along the street. */
function smoothLine(points: Xy[]): Xy[] {
  const line: Xy[] = [];
  const end = points[points.length - 1][0] + OVERHANG_METRES;
  for (
    let along = points[0][0] - OVERHANG_METRES;
    along <= end;
    along += STEP_METRES
  ) {
    const weights = points.map(([at]) =>
      Math.exp(-(((at - along) / SMOOTHING_METRES) ** 2))
    );
    line.push([
      along,
      mean(points.map(([, across], index) => across * weights[index])) /
        mean(weights),
    ]);
  }
  return line;
}

function sketchStreet(name: string, corners: Xy[]): Feature[] {
  const angle = mainAxis(corners);
  const sorted = corners
    .map(point => rotate(point, -angle))
    .sort(([a], [b]) => a - b);
  const stretches: Xy[][] = [];
  sorted.forEach((point, index) => {
    if (index === 0 || point[0] - sorted[index - 1][0] > LONGEST_GAP_METRES)
      stretches.push([]);
    stretches[stretches.length - 1].push(point);
  });
  return stretches.map(stretch => ({
    type: 'Feature',
    properties: { kind: 'street', name },
    geometry: {
      type: 'LineString',
      coordinates: smoothLine(stretch)
        .map(point => rotate(point, angle))
        .map(([x, y]) => [x / METRES_PER_LON, y / METRES_PER_DEGREE]),
    },
  }));
}

export function sketchStreets(
  zones: readonly LoadingZone[]
): FeatureCollection {
  const streets = new Map<string, Xy[]>();
  for (const { street, polygon } of zones) {
    const corners = polygon.map(([lat, lon]): Xy => [
      lon * METRES_PER_LON,
      lat * METRES_PER_DEGREE,
    ]);
    streets.set(street, [...(streets.get(street) ?? []), ...corners]);
  }
  return {
    type: 'FeatureCollection',
    features: [...streets].flatMap(([name, corners]) =>
      sketchStreet(name, corners)
    ),
  };
}
