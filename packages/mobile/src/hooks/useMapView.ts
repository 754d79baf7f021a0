// What a map shows. Its centre is kept for the lists that have no location.
import { boundsCentre } from '@sydney-transit/shared';
import { useState } from 'react';
import type { MapView } from '../helpers/mapTypes';
import { setStored } from '../stores/stored';

export function useMapView(): [MapView | null, (view: MapView) => void] {
  const [view, setView] = useState<MapView | null>(null);
  return [
    view,
    next => {
      setView(next);
      setStored('mapCentre', boundsCentre(next.bounds));
    },
  ];
}
