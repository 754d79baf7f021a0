// GET /trips: up to six journeys between two points or stops.
import {
  DEFAULT_WALK_LIMIT,
  TIME_MODES,
  TRANSIT_MODES,
  planTimeProblem,
  type Journey,
  type Leg,
  type Point,
} from '@sydney-transit/shared';
import type { Timetable, TripEnd } from '@sydney-transit/transit';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { ServiceError, badParameter, notFound } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import {
  idParameter,
  integerParameter,
  listParameter,
  pointParameter,
  timeParameter,
} from '../middleware/parameters';
import {
  alertSchema,
  isoTime,
  placeRefSchema,
  stopCallSchema,
  transitMode,
} from '../services/schemas';
import { planTrip, type LiveSources } from '../services/transit/liveTrips';
import type { PlannerPool } from '../services/transit/pool';

const MAX_WALK_METRES = 3000;

const legSchema = z.object({
  mode: z.enum([...TRANSIT_MODES, 'walk']),
  replaces: transitMode.optional(),
  routeName: z.string(),
  headsign: z.string(),
  lineId: z.string().nullable(),
  colour: z.string().nullable(),
  tripId: z.string().nullable(),
  fromStop: placeRefSchema,
  toStop: placeRefSchema,
  plannedDep: isoTime,
  estimatedDep: isoTime.nullable(),
  plannedArr: isoTime,
  estimatedArr: isoTime.nullable(),
  platform: z.string().nullable(),
  arrivalPlatform: z.string().nullable(),
  cancelled: z.boolean(),
  staysAboard: z.boolean(),
  walkMetres: z.int(),
  stops: z.array(stopCallSchema),
  encodedShape: z.string(),
  alerts: z.array(alertSchema),
}) satisfies z.ZodType<Leg>;

const journeySchema = z.object({
  id: z.string(),
  departAt: isoTime,
  arriveAt: isoTime,
  durationMin: z.int(),
  changes: z.int(),
  walkMetres: z.int(),
  legs: z.array(legSchema),
}) satisfies z.ZodType<Journey>;

const querySchema = z.object({
  from: pointParameter.optional(),
  fromStop: idParameter.optional(),
  to: pointParameter.optional(),
  toStop: idParameter.optional(),
  time: timeParameter.optional(),
  timeMode: z.enum(TIME_MODES).default('depart'),
  modes: listParameter(transitMode, TRANSIT_MODES.length).optional(),
  maxWalk: integerParameter(0, MAX_WALK_METRES).optional(),
});

/** A saved stop that a new timetable has dropped falls back on its point. */
function endOf(
  timetable: Timetable,
  name: 'from' | 'to',
  point: Point | undefined,
  stopId: string | undefined
): TripEnd {
  const stop = stopId === undefined ? undefined : timetable.findStop(stopId);
  const end = stop ?? point;
  if (end !== undefined) return end;
  throw stopId === undefined
    ? badParameter(name, `is required, unless ${name}Stop is given`)
    : notFound(`${name}Stop: no stop has that id`);
}

export function tripsEndpoint(
  poolFor: (caller: string) => PlannerPool,
  sources: LiveSources,
  clock: Clock
): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/trips',
    summary: 'Up to six journeys between two points or stops',
    query: querySchema,
    data: z.array(journeySchema),
    handle({ query, caller }) {
      const now = clock.now();
      const time = query.time ?? now;
      const problem = planTimeProblem(time, now);
      if (problem) throw new ServiceError('time_out_of_range', problem);
      const pool = poolFor(caller);
      const request = {
        from: endOf(pool.timetable, 'from', query.from, query.fromStop),
        to: endOf(pool.timetable, 'to', query.to, query.toStop),
        time,
        timeMode: query.timeMode,
        modes: query.modes ?? TRANSIT_MODES,
        maxWalk: query.maxWalk ?? DEFAULT_WALK_LIMIT,
      };
      return planTrip(pool, sources, request, now);
    },
  });
}
