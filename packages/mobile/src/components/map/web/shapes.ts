// Areas and lines on the preview's map, gathered into one source.
import type { LatLon } from '@sydney-transit/shared';
import type { Feature, Position } from 'geojson';
import type { Map as LibreMap } from 'maplibre-gl';
import { createContext, memo, use, useEffect } from 'react';
import type { MapAreaProps, MapLineProps } from '../../../helpers/mapTypes';
import { setSourceData } from './style';

export class Shapes {
  private readonly features = new Set<Feature>();
  private isDrawQueued = false;

  constructor(private readonly map: LibreMap) {}

  /** Returns the function that removes it. */
  add(feature: Feature): () => void {
    this.features.add(feature);
    this.queueDraw();
    return () => {
      this.features.delete(feature);
      this.queueDraw();
    };
  }

  private queueDraw(): void {
    if (this.isDrawQueued) return;
    this.isDrawQueued = true;
    queueMicrotask(() => {
      this.isDrawQueued = false;
      setSourceData(this.map, 'shapes', {
        type: 'FeatureCollection',
        features: [...this.features],
      });
    });
  }
}

export interface MapParts {
  map: LibreMap;
  shapes: Shapes;
}

export const MapContext = createContext<MapParts | null>(null);

const toPosition = ([lat, lon]: LatLon): Position => [lon, lat];

export const MapArea = memo(function MapArea({
  outline,
  colour,
  strong,
}: MapAreaProps) {
  const shapes = use(MapContext)?.shapes;
  useEffect(
    () =>
      shapes?.add({
        type: 'Feature',
        properties: { kind: 'area', colour, width: strong ? 4 : 1.5 },
        geometry: {
          type: 'Polygon',
          coordinates: [[...outline, outline[0]].map(toPosition)],
        },
      }),
    [shapes, outline, colour, strong]
  );
  return null;
});

export const MapLine = memo(function MapLine({
  points,
  colour,
  dotted,
}: MapLineProps) {
  const shapes = use(MapContext)?.shapes;
  useEffect(
    () =>
      shapes?.add({
        type: 'Feature',
        properties: { kind: dotted ? 'dotted' : 'solid', colour },
        geometry: { type: 'LineString', coordinates: points.map(toPosition) },
      }),
    [shapes, points, colour, dotted]
  );
  return null;
});
