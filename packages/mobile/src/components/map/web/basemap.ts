// What the preview draws under its markers, with no tile service: the data
// folder's base map if there is one, else streets sketched from the zones.
import type { FeatureCollection } from 'geojson';
import { zonesResource } from '../../../services/api/zones';
import { getStored } from '../../../stores/stored';
import { sketchStreets } from './sketchStreets';

async function fetchBasemap(): Promise<FeatureCollection | null> {
  const response = await window.fetch('basemap.geojson');
  const basemap = (await response.json()) as FeatureCollection;
  return basemap.features.length > 0 ? basemap : null;
}

let published: Promise<FeatureCollection | null> | undefined;

export async function loadBasemap(): Promise<FeatureCollection> {
  const basemap = await (published ??= fetchBasemap().catch(() => null));
  if (basemap) return basemap;
  const stored = getStored('zoneReplies')[0] as
    Awaited<ReturnType<typeof zonesResource.load>> | undefined;
  const reply = stored ?? (await zonesResource.load().catch(() => null));
  return sketchStreets(reply?.data ?? []);
}
