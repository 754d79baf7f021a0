// The backend's gazetteer.
import { formatPoint, type Place, type Point } from '@sydney-transit/shared';
import { defineResource, type Resource } from '../resource';

export function placeSearchResource(
  text: string,
  near: Point | null,
  isDelivery: boolean
): Resource<Place[]> {
  return defineResource('/places', {
    q: text,
    near: near ? formatPoint(near) : undefined,
    purpose: isDelivery ? 'delivery' : undefined,
  });
}

export function placeAtResource(point: Point): Resource<Place[]> {
  return defineResource('/places', { near: formatPoint(point) });
}
