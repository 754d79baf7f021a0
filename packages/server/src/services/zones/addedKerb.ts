// The kerb of a zone that a correction adds, from its two ends.
import {
  boundsCentre,
  boundsOf,
  distanceMetres,
  fromPlane,
  isInCbd,
  kerbAt,
  toPlane,
  type LatLon,
  type Point,
} from '@sydney-transit/shared';
import type { TableRow } from '../files/table';
import { bundledStreets } from '../streets/bundledStreets';
import type { Kerb } from './formats';
import { newId } from './matchKerbs';
import { roundedCorner } from './zoneFeature';

export const KERB_COLUMNS = {
  street: ['street'],
  side: ['side'],
  crossStreets: ['cross_streets'],
  fromLat: ['from_lat'],
  fromLon: ['from_lon', 'from_lng'],
  toLat: ['to_lat'],
  toLon: ['to_lon', 'to_lng'],
};

const SIDES = ['North', 'South', 'East', 'West', 'Central'];
const SHORTEST_METRES = 2;
const LONGEST_METRES = 200;
/** A parking lane on one side of the kerb, and a footpath on the other. */
const HALF_WIDTH_METRES = 2.5;

type Row = Pick<
  TableRow<keyof typeof KERB_COLUMNS>,
  'text' | 'point' | 'error'
>;

function strip(ends: Point[], metres: number): LatLon[] {
  const [from, to] = ends.map(toPlane);
  const dx = ((from.y - to.y) / metres) * HALF_WIDTH_METRES;
  const dy = ((to.x - from.x) / metres) * HALF_WIDTH_METRES;
  return [
    { x: from.x + dx, y: from.y + dy },
    { x: to.x + dx, y: to.y + dy },
    { x: to.x - dx, y: to.y - dy },
    { x: from.x - dx, y: from.y - dy },
  ].map(corner => roundedCorner(fromPlane(corner)));
}

function sideOf(row: Row): string | undefined {
  const typed = row
    .text('side')
    .toLowerCase()
    .replace(/ side$/, '');
  const side = SIDES.find(name => name.toLowerCase().startsWith(typed));
  if (side) return typed === '' ? undefined : side;
  throw row.error(
    `the side "${row.text('side')}" is not one of ${SIDES.join(', ')}`
  );
}

/** The street and side are taken from the map where the row leaves them blank. */
export function addedKerbOf(row: Row, date: string | null): Kerb {
  const ends = [row.point('fromLat', 'fromLon'), row.point('toLat', 'toLon')];
  if (!ends.every(isInCbd)) throw row.error('the zone is outside the CBD');
  const metres = distanceMetres(ends[0], ends[1]);
  if (metres < SHORTEST_METRES || metres > LONGEST_METRES)
    throw row.error(
      `its ends are ${Math.round(metres)} m apart; a zone is ${SHORTEST_METRES} to ${LONGEST_METRES} m long`
    );
  const mapped = kerbAt(bundledStreets(), boundsCentre(boundsOf(ends)));
  const street = row.text('street') || mapped?.street;
  if (!street) throw row.error('no street is near its ends; name the street');
  const kerb = {
    id: '',
    street,
    side: sideOf(row) ?? mapped?.side ?? '',
    crossStreets: row.text('crossStreets'),
    weekday: null,
    weekend: null,
    spaces: null,
    date,
    polygon: strip(ends, metres),
  };
  return { ...kerb, id: newId(kerb) };
}
