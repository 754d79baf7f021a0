// GET /rest-areas: the nearest rest areas, however far away they are.
import {
  nearestFirst,
  FACILITIES,
  FACILITY_NOT_PUBLISHED,
  hasFacilities,
  type Facility,
  type RestArea,
} from '@sydney-transit/shared';
import { z } from 'zod';
import { defineEndpoint, type Endpoint } from '../middleware/endpoint';
import {
  integerParameter,
  listParameter,
  pointParameter,
} from '../middleware/parameters';
import {
  restAreaRecordSchema,
  type RestAreaList,
  type RestAreaRecord,
} from '../services/drive/restAreaStore';

const DEFAULT_LIMIT = 50;
const MAX_LIMIT = 1000;

const restAreaSchema = restAreaRecordSchema.extend({
  distanceMetres: z.number(),
}) satisfies z.ZodType<RestArea>;

const facilitiesParameter = z.union(
  [
    z.literal('').transform((): Facility[] => []),
    listParameter(z.enum(FACILITIES), FACILITIES.length),
  ],
  `expected any of ${FACILITIES.join(', ')}`
);

function noticesFor(
  all: RestAreaRecord[],
  shown: RestArea[],
  wanted: Facility[]
): string[] | undefined {
  const isStated = (areas: RestAreaRecord[], facility: Facility): boolean =>
    areas.some(area => area.facilities.includes(facility));
  if (!wanted.every(facility => isStated(all, facility))) {
    return [FACILITY_NOT_PUBLISHED];
  }
  return isStated(shown, 'water') ? ['Water may not be drinkable'] : undefined;
}

export function restAreasEndpoint(readList: () => RestAreaList): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/rest-areas',
    summary: 'Rest areas with every facility asked for, nearest first',
    query: z.object({
      near: pointParameter,
      facilities: facilitiesParameter.default([]),
      limit: integerParameter(1, MAX_LIMIT).default(DEFAULT_LIMIT),
    }),
    data: z.array(restAreaSchema),
    handle({ query: { near, facilities, limit } }) {
      const list = readList();
      const matching = list.areas.filter(area =>
        hasFacilities(area, facilities)
      );
      const data = nearestFirst(matching, near, { limit });
      return {
        data,
        meta: {
          updatedAt: list.importedAt,
          source: 'published',
          notices: noticesFor(list.areas, data, facilities),
        },
      };
    },
  });
}
