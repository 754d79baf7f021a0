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

const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

function drawing(
  source: string,
  kind: string
): { source: string; filter: FilterSpecification } {
  return { source, filter: ['==', ['get', 'kind'], kind] };
}

function layersOf({ map }: Theme): LayerSpecification[] {
  const base = (kind: string): ReturnType<typeof drawing> =>
    drawing('basemap', kind);
  const shape = (kind: string): ReturnType<typeof drawing> =>
    drawing('shapes', kind);
  return [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    {
      id: 'parks',
      type: 'fill',
      ...base('park'),
      paint: { 'fill-color': map.park },
    },
    {
      id: 'buildings',
      type: 'fill',
      ...base('building'),
      paint: { 'fill-color': map.building },
    },
    {
      id: 'paths',
      type: 'line',
      ...base('path'),
      paint: { 'line-color': map.street, 'line-width': 1 },
    },
    {
      id: 'streets',
      type: 'line',
      ...base('street'),
      layout: ROUND,
      paint: {
        'line-color': map.street,
        'line-width': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          11,
          1.5,
          14,
          6,
          19,
          150,
        ],
      },
    },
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
    {
      id: 'names',
      type: 'symbol',
      ...base('street'),
      layout: {
        'symbol-placement': 'line',
        'text-field': ['get', 'name'],
        'text-font': ['Inter-Medium'],
        'text-size': 12,
      },
      paint: {
        'text-color': map.label,
        'text-halo-color': map.street,
        'text-halo-width': 1.5,
      },
    },
  ];
}

export function mapStyle(theme: Theme): StyleSpecification {
  const empty = {
    type: 'geojson',
    data: { type: 'FeatureCollection', features: [] },
  } satisfies StyleSpecification['sources'][string];
  return {
    version: 8,
    sources: { basemap: empty, shapes: empty },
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
