// Turns an itinerary into the journey that the API gives.
import { createHash } from 'node:crypto';
import polyline from '@mapbox/polyline';
import {
  SECOND,
  journeyMinutes,
  toIso,
  type IsoTime,
  type Journey,
  type Leg,
  type PlaceRef,
} from '@sydney-transit/shared';
import type { StopIndex } from '../timetable/layout';
import { describeRide, stopsAt } from '../timetable/rides';
import { shapeBetween } from '../timetable/shapes';
import type { Timetable } from '../timetable/timetable';
import { runOf, type Ride, type RaptorData } from './raptorData';
import type { Itinerary } from './optimiseTransfers';
import { accessSeconds, walkMetres, walkSeconds } from './walking';

/** A moment that a walk starts or ends at. */
interface LegTime {
  planned: IsoTime;
  estimated: IsoTime | null;
}

function shifted({ planned, estimated }: LegTime, seconds: number): LegTime {
  const shift = (time: IsoTime): IsoTime =>
    toIso(Date.parse(time) + seconds * SECOND);
  return { planned: shift(planned), estimated: estimated && shift(estimated) };
}

function walkLeg(
  fromStop: PlaceRef,
  toStop: PlaceRef,
  metres: number,
  start: LegTime,
  seconds: number
): Leg {
  const end = shifted(start, seconds);
  return {
    mode: 'walk',
    routeName: '',
    headsign: '',
    lineId: null,
    colour: null,
    tripId: null,
    fromStop,
    toStop,
    plannedDep: start.planned,
    estimatedDep: start.estimated,
    plannedArr: end.planned,
    estimatedArr: end.estimated,
    platform: null,
    arrivalPlatform: null,
    cancelled: false,
    staysAboard: false,
    walkMetres: metres,
    stops: [],
    encodedShape: polyline.encode(
      [fromStop, toStop].map(({ lat, lon }) => [lat, lon])
    ),
    alerts: [],
  };
}

function rideLegs(timetable: Timetable, data: RaptorData, ride: Ride): Leg[] {
  return ride.map(({ from, to, ...segment }, i) => {
    const run = runOf(timetable, data, segment.run);
    return {
      ...describeRide(timetable, run, from, to),
      cancelled:
        (i === 0 && !stopsAt(run, from)) ||
        (i === ride.length - 1 && !stopsAt(run, to)),
      staysAboard: i > 0,
      encodedShape: shapeBetween(timetable, run, from, to),
    };
  });
}

const arrivalOf = (leg: Leg): LegTime => ({
  planned: leg.plannedArr,
  estimated: leg.estimatedArr,
});

/** None within a station, where the two platforms say all that is needed. */
function transferLegs(timetable: Timetable, left: Leg, joined: Leg): Leg[] {
  const stationOf = ({ stopId = '' }: PlaceRef): StopIndex =>
    timetable.stationOf(timetable.findStop(stopId) as StopIndex);
  const [from, to] = [left.toStop, joined.fromStop];
  if (joined.staysAboard || stationOf(from) === stationOf(to)) return [];
  const metres = walkMetres(from, to);
  // transfers.txt may allow less time than our estimate of the walk.
  const gap =
    Date.parse(joined.estimatedDep ?? joined.plannedDep) -
    Date.parse(left.estimatedArr ?? left.plannedArr);
  const seconds = Math.min(walkSeconds(metres), Math.max(0, gap / SECOND));
  return [walkLeg(from, to, metres, arrivalOf(left), seconds)];
}

function journeyOf(legs: Leg[], departure: number, arrival: number): Journey {
  const boardings = legs.filter(leg => leg.mode !== 'walk' && !leg.staysAboard);
  // Planned facts only, so that the id survives a refresh of live times.
  const identity = legs.map(leg => `${leg.tripId} ${leg.plannedDep}`).join();
  return {
    id: createHash('sha256').update(identity).digest('base64url').slice(0, 16),
    departAt: toIso(departure),
    arriveAt: toIso(arrival),
    durationMin: journeyMinutes(departure, arrival),
    changes: Math.max(0, boardings.length - 1),
    walkMetres: legs.reduce((sum, leg) => sum + leg.walkMetres, 0),
    legs,
  };
}

export function describeWalk(
  [from, to]: PlaceRef[],
  metres: number,
  departure: number
): Journey {
  const seconds = accessSeconds(metres);
  const start = { planned: toIso(departure), estimated: null };
  const leg = walkLeg(from, to, metres, start, seconds);
  return journeyOf([leg], departure, departure + seconds * SECOND);
}

export function describeItinerary(
  timetable: Timetable,
  data: RaptorData,
  [from, to]: PlaceRef[],
  { departure, arrival, access, rides, egress }: Itinerary
): Journey {
  const riding = rides.flatMap(ride => rideLegs(timetable, data, ride));
  const legs = riding.flatMap((leg, i) =>
    i === 0 ? leg : [...transferLegs(timetable, riding[i - 1], leg), leg]
  );
  const [first, last] = [riding[0], riding[riding.length - 1]];
  if (access.metres > 0) {
    const { metres, seconds } = access;
    const boards = { planned: first.plannedDep, estimated: first.estimatedDep };
    const start = shifted(boards, -seconds);
    legs.unshift(walkLeg(from, first.fromStop, metres, start, seconds));
  }
  if (egress.metres > 0) {
    const { metres, seconds } = egress;
    legs.push(walkLeg(last.toStop, to, metres, arrivalOf(last), seconds));
  }
  const instant = (time: number): number => data.origin + time * SECOND;
  return journeyOf(legs, instant(departure), instant(arrival));
}
