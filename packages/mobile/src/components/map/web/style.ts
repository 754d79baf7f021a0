// The layers of the preview's map.
import type { FeatureCollection } from 'geojson';
import type {
  FilterSpecification,
  GeoJSONSource,
  LayerSpecification,
  Map as LibreMap,
  StyleSpecification,
} from 'maplibre-gl';
import type { Theme } from '../../../theme/palettes';
import { ROUND, groundLayers, labelLayers } from './baseLayers';

const shape = (
  kind: string
): { source: string; filter: FilterSpecification } => ({
  source: 'shapes',
  filter: ['==', ['get', 'kind'], kind],
});

function layersOf({ map }: Theme): LayerSpecification[] {
  return [
    ...groundLayers(map),
    {
      id: 'areas',
      type: 'fill',
      ...shape('area'),
      paint: { 'fill-color': ['get', 'colour'], 'fill-opacity': 0.4 },
    },
    {
      id: 'outlines',
      type: 'line',
      ...shape('area'),
      paint: {
        'line-color': ['get', 'colour'],
        'line-width': ['get', 'width'],
      },
    },
    {
      id: 'solid',
      type: 'line',
      ...shape('solid'),
      layout: ROUND,
      paint: { 'line-color': ['get', 'colour'], 'line-width': 5 },
    },
    {
      id: 'dotted',
      type: 'line',
      ...shape('dotted'),
      layout: ROUND,
      paint: {
        'line-color': ['get', 'colour'],
        'line-width': 4,
        'line-dasharray': [0.1, 2],
      },
    },
    ...labelLayers(map),
  ];
}

export function mapStyle(theme: Theme): StyleSpecification {
  const empty = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  } satisfies StyleSpecification['sources'][string];
  return {
    version: 8,
    // Past its maxzoom the base map is enlarged, not cut into tiles again.
    sources: { basemap: { ...empty, maxzoom: 16 }, shapes: empty },
    layers: layersOf(theme),
  };
}

export function paintMap(map: LibreMap, theme: Theme): void {
  map.setStyle({ ...map.getStyle(), layers: layersOf(theme) });
}

/** Does nothing once the map has been removed. */
export function setSourceData(
  map: LibreMap,
  source: 'basemap' | 'shapes',
  data: FeatureCollection
): void {
  if (map.style) void map.getSource<GeoJSONSource>(source)?.setData(data);
}
