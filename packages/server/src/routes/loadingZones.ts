// GET /loading-zones: every zone, with its status if asked, or the nearest usable.
import { isDeepStrictEqual } from 'node:util';
import {
  HANDS,
  PANEL_KINDS,
  READING_KINDS,
  VEHICLES,
  ZONE_STATES,
  ZONE_WORDING,
  findZones,
  isInCbd,
  toIso,
  zoneStatus,
  type IsoTime,
  type LoadingZone,
  type Meta,
  type ZoneState,
  type ZoneStatus,
} from '@sydney-transit/shared';
import { z } from 'zod';
import type { Clock } from '../config/clock';
import { badParameter } from '../services/errors';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import {
  integerParameter,
  pointParameter,
  timeParameter,
} from '../middleware/parameters';
import { PreparedReply } from '../middleware/preparedReply';
import { isoTime } from '../services/schemas';
import { bundledStreets } from '../services/streets/bundledStreets';
import { polygonSchema } from '../services/zones/formats';
import type { Zones } from '../services/zones/zones';

const MAX_MINUTES = 1440;
const MAX_LIMIT = 5000;

interface StatusReply {
  state: ZoneState;
  leaveBy: IsoTime | null;
  nextOpenAt: IsoTime | null;
}

interface ZoneReply extends LoadingZone {
  status?: StatusReply;
  distanceMetres?: number;
  walkMetres?: number;
  walkIsStraight?: boolean;
}

const sourcedFields = { source: z.string(), date: z.string().nullable() };

const panelSchema = z.object({
  kind: z.enum(PANEL_KINDS),
  label: z.string().nullable(),
  spans: z.array(
    z.object({
      days: z
        .number()
        .describe('bits: 1 Monday to 64 Sunday, 128 public holidays'),
      from: z.number().describe('minutes since midnight in Sydney'),
      to: z.number().describe('exclusive; overnight if before `from`'),
    })
  ),
});

const zoneSchema = z.object({
  id: z.string(),
  polygon: polygonSchema,
  hours: z.string(),
  maxStayMin: z.number(),
  vehicleTypes: z.array(z.enum(VEHICLES)),
  street: z.string(),
  side: z.string(),
  crossStreets: z.string(),
  spaces: z.number().nullable(),
  readings: z.array(
    z.object({
      kind: z.enum(READING_KINDS),
      text: z.string(),
      panels: z.array(panelSchema),
      isProposal: z
        .boolean()
        .optional()
        .describe('from a proposal for a zone that nobody has recorded'),
      ...sourcedFields,
    })
  ),
  notices: z.array(z.object(sourcedFields)),
  dataDate: z.string().nullable(),
  approach: z
    .object({
      bearing: z
        .number()
        .describe('of travel at the kerb, in degrees from north'),
      from: z.string().nullable(),
      hand: z.enum(HANDS),
      oneWay: z.boolean(),
      turnsAtEnd: z.boolean(),
    })
    .nullish()
    .describe('null where no road reaches the zone'),
  status: z
    .object({
      state: z.enum(ZONE_STATES),
      leaveBy: isoTime.nullable(),
      nextOpenAt: isoTime.nullable(),
    })
    .optional(),
  distanceMetres: z.number().optional(),
  walkMetres: z.number().optional(),
  walkIsStraight: z
    .boolean()
    .optional()
    .describe('no way was found, so `walkMetres` is the straight line'),
}) satisfies z.ZodType<ZoneReply>;

const querySchema = z.object({
  at: timeParameter.optional(),
  vehicle: z
    .enum(VEHICLES, `expected one of ${VEHICLES.join(', ')}`)
    .optional(),
  near: pointParameter.optional(),
  minutes: integerParameter(0, MAX_MINUTES).optional(),
  limit: integerParameter(1, MAX_LIMIT).optional(),
});

const toTenths = (metres: number): number => Math.round(metres * 10) / 10;

function statusReply({ state, leaveBy, nextOpenAt }: ZoneStatus): StatusReply {
  return {
    state,
    leaveBy: leaveBy === null ? null : toIso(leaveBy),
    nextOpenAt: nextOpenAt === null ? null : toIso(nextOpenAt),
  };
}

export function loadingZonesEndpoint(
  { current, notices }: Zones,
  clock: Clock
): Endpoint {
  let plainList: PreparedReply<ZoneReply[]> | undefined;
  return defineEndpoint({
    method: 'get',
    path: '/loading-zones',
    summary:
      'The CBD loading zones; `at` or `vehicle` adds status, and `near` gives the usable ones, nearest on foot first',
    query: querySchema,
    data: z.array(zoneSchema),
    handle({ query }) {
      const { zones, updatedAt } = current();
      const meta: Meta = { updatedAt, source: 'published' };
      const warnings = notices();
      if (warnings.length > 0) meta.notices = warnings;
      const {
        at = clock.now(),
        vehicle = 'goodsVehicle',
        near,
        minutes = 0,
        limit,
      } = query;
      if (near && !isInCbd(near)) {
        meta.notices = [ZONE_WORDING.outsideCbd];
        return { data: [], meta: { ...meta, outsideCbd: true } };
      }
      if (near) {
        const { message, usable } = findZones(
          zones,
          { point: near, vehicle, at, minutes, limit },
          bundledStreets()
        );
        if (message) meta.notices = [...warnings, message];
        const data = usable.map(({ zone, status, distanceMetres, travel }) => ({
          status: statusReply(status),
          distanceMetres: toTenths(distanceMetres),
          walkMetres: toTenths(travel.metres),
          walkIsStraight: travel.isStraight,
          // Last, since V8 makes a new class for each object that opens with a spread.
          ...zone,
        }));
        return { data, meta };
      }
      for (const name of ['minutes', 'limit'] as const)
        if (query[name] !== undefined) throw badParameter(name, 'needs near');
      if (query.at !== undefined || query.vehicle) {
        const data = zones.map(zone => ({
          status: statusReply(zoneStatus(zone, vehicle, at)),
          ...zone,
        }));
        return { data, meta };
      }
      if (
        plainList?.envelope.data !== zones ||
        !isDeepStrictEqual(plainList.envelope.meta, meta)
      )
        plainList = new PreparedReply({ data: zones, meta });
      return plainList;
    },
  });
}
