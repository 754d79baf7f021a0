// What the preview draws under its markers, with no tile service: the data
// folder's base map if there is one, else streets sketched from the zones.
import type { FeatureCollection } from 'geojson';
import { useEffect, useMemo, useState } from 'react';
import { useZones } from '../../../hooks/useZones';
import { sketchStreets } from './sketchStreets';

async function fetchBasemap(): Promise<FeatureCollection | null> {
  const response = await window.fetch('basemap.geojson');
  const basemap = (await response.json()) as FeatureCollection;
  return basemap.features.length > 0 ? basemap : null;
}

let fetching: Promise<FeatureCollection | null> | undefined;

export function useBasemap(): FeatureCollection {
  const zones = useZones().data;
  const [published, setPublished] = useState<FeatureCollection | null>(null);
  useEffect(() => {
    void (fetching ??= fetchBasemap().catch(() => null)).then(setPublished);
  }, []);
  return useMemo(
    () => published ?? sketchStreets(zones ?? []),
    [published, zones]
  );
}
