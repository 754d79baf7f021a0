// Stops, boards and vehicles.
import {
  formatPoint,
  type Bounds,
  type Departure,
  type FavouriteBus,
  type Point,
  type Stop,
  type TransitMode,
  type TripProgress,
  type VehiclePosition,
} from '@sydney-transit/shared';
import { defineResource, type Resource } from '../resource';

export function stopSearchResource(
  text: string,
  near: Point | null
): Resource<Stop[]> {
  return defineResource('/stops', {
    q: text,
    near: near ? formatPoint(near) : undefined,
  });
}

export function nearbyStopsResource(point: Point): Resource<Stop[]> {
  return defineResource('/stops', { near: formatPoint(point) });
}

export function boardResource(
  stopId: string,
  mode?: TransitMode
): Resource<Departure[]> {
  return defineResource('/departures', { stopId, mode }, 'boardReplies');
}

export function favouriteDeparturesResource({
  stopId,
  routeName,
  headsign,
}: FavouriteBus): Resource<Departure[]> {
  return defineResource('/departures', { stopId, routeName, headsign });
}

export function vehiclesResource({
  south,
  west,
  north,
  east,
}: Bounds): Resource<VehiclePosition[]> {
  const bbox = `${formatPoint({ lat: south, lon: west })},${formatPoint({ lat: north, lon: east })}`;
  return defineResource('/vehicles', { bbox });
}

export function tripProgressResource(tripId: string): Resource<TripProgress> {
  return defineResource(`/trips/${encodeURIComponent(tripId)}`);
}
