// What an OpenStreetMap way's tags allow a van, and its driver with a trolley.
import { USE } from '../../packages/shared/src';

const ROADS =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service)$/;
const PATHS = /^(footway|path|pedestrian|track)$/;
const OPEN = /^(yes|designated|permissive)$/;
const LOCAL = /^(destination|delivery)$/;
const FLYOVER_NAMES = /distributor|expressway|ramp|tunnel/i;
const INDOOR_NAMES = /\b(arcade|concourse|station)\b/i;

const is = (pattern, value) => pattern.test(value ?? '');
const has = value => value !== undefined && value !== 'no';
const isRoad = tags => is(ROADS, tags.highway);
const isMotorway = tags => is(/^motorway/, tags.highway);
/** A driveway, a car park's aisle or a dock. */
const isDriveway = tags => tags.highway === 'service' && !tags.name;

export const isUnderground = tags =>
  tags.tunnel === 'yes' ||
  (Number(tags.layer) < 0 && Number.parseFloat(tags.level) <= -1);

export function isIndoors(tags) {
  if (isRoad(tags) && tags.highway !== 'service') return false;
  return (
    has(tags.indoor) ||
    isUnderground(tags) ||
    tags.covered === 'arcade' ||
    is(INDOOR_NAMES, tags.name)
  );
}

function mayWalk(tags) {
  if (isMotorway(tags) || isIndoors(tags) || has(tags.conveying)) return false;
  if (tags.highway === 'cycleway') return is(OPEN, tags.foot);
  if (!isRoad(tags) && !is(PATHS, tags.highway)) return false;
  // On a street, "no" speaks of the roadway: its footpaths are still there.
  const isStreet = isRoad(tags) && tags.name && !tags.bridge && !tags.tunnel;
  const access = tags.foot ?? tags.access ?? 'yes';
  if (isStreet && is(/^(no|use_sidepath)$/, access))
    return !is(FLYOVER_NAMES, tags.name) && !is(/_link$/, tags.highway);
  return is(OPEN, access) || is(LOCAL, access);
}

function driveUse(tags) {
  const stated = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle;
  const isOpenMall = tags.highway === 'pedestrian' && stated !== undefined;
  if (!(isRoad(tags) || isOpenMall) || isDriveway(tags)) return 0;
  if (has(tags.area) || has(tags.toll) || tags.oneway === 'reversible')
    return 0;
  const access = tags.goods ?? stated ?? tags.access ?? 'yes';
  if (!is(OPEN, access) && !is(LOCAL, access)) return 0;
  const local = is(LOCAL, access) || isOpenMall ? USE.localOnly : 0;
  if (tags.oneway === '-1') return USE.backward | local;
  const isOneWay =
    tags.oneway === 'yes' ||
    (tags.oneway !== 'no' &&
      (tags.junction === 'roundabout' || tags.highway === 'motorway'));
  return USE.forward | (isOneWay ? 0 : USE.backward) | local;
}

/** `USE` bits; 0 for a way that neither may use. */
export function useOf(tags) {
  const access = (mayWalk(tags) ? USE.walk : 0) | driveUse(tags);
  if (access === 0) return 0;
  const isStreet = isRoad(tags)
    ? !isDriveway(tags)
    : tags.highway === 'pedestrian' && tags.name !== undefined;
  const isSeparated =
    isMotorway(tags) ||
    (isUnderground(tags) && !(access & USE.walk)) ||
    (has(tags.bridge) && !(isStreet && access & USE.walk));
  const isLane =
    is(/^(service|living_street)$/, tags.highway) ||
    is(/ (Lane|Court)$/, tags.name);
  return (
    access |
    (isStreet ? USE.street : 0) |
    (isSeparated ? USE.separated : 0) |
    (isLane ? USE.lane : 0)
  );
}
