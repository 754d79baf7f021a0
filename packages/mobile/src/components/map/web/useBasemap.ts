// What the preview draws under its markers, with no tile service: the data
// folder's base map if there is one, else the bundled CBD.
import { UNITS_PER_METRE, fromPlane } from '@sydney-transit/shared';
import type { FeatureCollection, Geometry, Position } from 'geojson';
import { useEffect, useState } from 'react';
import bundledUrl from './basemap.json?url';

export interface Basemap extends FeatureCollection {
  attribution?: string;
}

/** For each kind, its shapes. A part's x and y are each less those before. */
interface BundledBasemap {
  shapes: Record<string, [name: string, ...parts: number[][]][]>;
}

const AREA_KINDS = ['water', 'park', 'square', 'building'];

function positionsOf(steps: number[]): Position[] {
  const positions: Position[] = [];
  for (let index = 0, x = 0, y = 0; index < steps.length; index += 2) {
    x += steps[index] / UNITS_PER_METRE;
    y += steps[index + 1] / UNITS_PER_METRE;
    positions.push(fromPlane({ x, y }).reverse());
  }
  return positions;
}

function geometryOf(kind: string, parts: Position[][]): Geometry {
  if (AREA_KINDS.includes(kind)) return { type: 'Polygon', coordinates: parts };
  const [line] = parts;
  return line.length > 1
    ? { type: 'LineString', coordinates: line }
    : { type: 'Point', coordinates: line[0] };
}

function unpack({ shapes }: BundledBasemap): Basemap {
  return {
    type: 'FeatureCollection',
    attribution: '© OpenStreetMap contributors',
    features: Object.entries(shapes).flatMap(([kind, ofKind]) =>
      ofKind.map(([name, ...parts]) => ({
        type: 'Feature',
        properties: name ? { kind, name } : { kind },
        geometry: geometryOf(kind, parts.map(positionsOf)),
      }))
    ),
  };
}

async function fetchJson<Content>(url: string): Promise<Content> {
  return (await (await window.fetch(url)).json()) as Content;
}

async function fetchBasemap(): Promise<Basemap> {
  const own = await fetchJson<Partial<Basemap>>('basemap.geojson').catch(
    () => null
  );
  return own?.features?.length
    ? (own as Basemap)
    : unpack(await fetchJson<BundledBasemap>(bundledUrl));
}

let fetching: Promise<Basemap> | undefined;

/** Null until it has loaded. After a failure, the next map tries again. */
export function useBasemap(): Basemap | null {
  const [basemap, setBasemap] = useState<Basemap | null>(null);
  useEffect(() => {
    (fetching ??= fetchBasemap()).then(setBasemap, () => {
      fetching = undefined;
    });
  }, []);
  return basemap;
}
