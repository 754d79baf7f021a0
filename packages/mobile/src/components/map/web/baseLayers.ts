// How the base map is drawn. Finer things wait for a closer zoom, which keeps
// it quick where WebGL runs in software.
import type {
  ExpressionSpecification,
  FilterSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from 'maplibre-gl';
import type { Theme } from '../../../theme/palettes';

type Colours = Theme['map'];

export const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;
const FONT = ['Inter-Medium'];

/** Points that a metre spans at zoom 19, in Sydney. */
const POINTS_PER_METRE = 8;
const ROAD_METRES = { lane: 5, mall: 8, street: 11, avenue: 14, flyover: 8 };
type Road = keyof typeof ROAD_METRES;

const ofKind = (
  ...kinds: string[]
): { source: string; filter: FilterSpecification } => ({
  source: 'basemap',
  filter: ['in', ['get', 'kind'], ['literal', kinds]],
});

/** True to the ground when close, and wider than life from afar. */
function widthOf(metres: number, edge = 0): ExpressionSpecification {
  return [
    'interpolate',
    ['exponential', 2],
    ['zoom'],
    11,
    metres / 14,
    14,
    metres / 2.8 + edge,
    19,
    metres * POINTS_PER_METRE + edge,
  ];
}

function fill(kind: string, colour: string, minzoom = 0): LayerSpecification {
  return {
    id: kind,
    type: 'fill',
    ...ofKind(kind),
    minzoom,
    paint: { 'fill-color': colour },
  };
}

function line(
  kind: string,
  minzoom: number,
  paint: LineLayerSpecification['paint']
): LineLayerSpecification {
  return { id: kind, type: 'line', ...ofKind(kind), minzoom, paint };
}

function road(kind: Road, colour: string, minzoom = 0): LayerSpecification {
  const paint = {
    'line-color': colour,
    'line-width': widthOf(ROAD_METRES[kind]),
  };
  return { ...line(kind, minzoom, paint), layout: ROUND };
}

/** Beneath the app's own shapes. */
export function groundLayers(map: Colours): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    fill('park', map.park),
    fill('water', map.water),
    fill('square', map.mall, 14),
    line('path', 15, {
      'line-color': map.path,
      'line-width': widthOf(1.2, 0.6),
    }),
    line('steps', 15.5, {
      'line-color': map.rail,
      'line-width': widthOf(2, 1),
      'line-dasharray': [0.3, 0.3],
    }),
    {
      id: 'building',
      type: 'fill',
      ...ofKind('building'),
      minzoom: 14,
      paint: {
        'fill-color': map.building,
        'fill-outline-color': map.buildingEdge,
      },
    },
    road('mall', map.mall, 13),
    road('lane', map.street, 13.5),
    road('street', map.street),
    road('avenue', map.street),
    line('rail', 12, { 'line-color': map.rail, 'line-width': 1 }),
    road('flyover', map.flyover),
    {
      id: 'oneWay',
      type: 'symbol',
      ...ofKind('oneWay'),
      minzoom: 15,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 80,
        'text-field': '→',
        'text-font': FONT,
        'text-size': 14,
        'text-keep-upright': false,
      },
      paint: { 'text-color': map.arrow },
    },
  ];
}

/** Above the app's own shapes. A later layer wins where two would collide. */
export function labelLayers(map: Colours): LayerSpecification[] {
  const places = (
    kind: string,
    ground: string,
    minzoom: number
  ): LayerSpecification => ({
    id: kind,
    type: 'symbol',
    ...ofKind(kind),
    minzoom,
    layout: {
      'text-field': ['get', 'name'],
      'text-font': FONT,
      'text-size': 11,
      'text-max-width': 7,
      'text-padding': 8,
    },
    paint: {
      'text-color': map.label,
      'text-halo-color': ground,
      'text-halo-width': 1,
    },
  });
  const names = (kinds: Road[], minzoom: number): LayerSpecification => ({
    id: `${kinds[0]}Names`,
    type: 'symbol',
    ...ofKind(...kinds),
    minzoom,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': FONT,
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 11, 17, 13],
    },
    paint: {
      'text-color': map.label,
      'text-halo-color': map.street,
      'text-halo-width': 1.5,
    },
  });
  return [
    places('buildingName', map.building, 15.5),
    places('parkName', map.park, 13.5),
    names(['lane'], 16),
    names(['street', 'avenue', 'mall'], 13.5),
  ];
}
