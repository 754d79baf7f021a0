// A route on the map, from its encoded shape.
import polyline from '@mapbox/polyline';
import { useMemo, type ReactElement } from 'react';
import { MapLine } from './MapCanvas';
import type { MapLineProps } from '../../helpers/mapTypes';

export function RouteLine({
  encodedShape,
  ...line
}: Omit<MapLineProps, 'points'> & {
  encodedShape: string;
}): ReactElement | null {
  const points = useMemo(() => polyline.decode(encodedShape), [encodedShape]);
  return points.length > 1 ? <MapLine points={points} {...line} /> : null;
}
