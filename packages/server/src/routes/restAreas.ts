// GET /rest-areas: the nearest rest areas, however far away, or all of them.
import {
  FACILITIES,
  REST_AREAS_LISTED,
  hasFacilities,
  searchRestAreas,
  type Facility,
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
} from '../services/drive/restAreaStore';

const MAX_LIMIT = 1000;

const restAreaSchema = restAreaRecordSchema.extend({
  distanceMetres: z.number().optional(),
});

const facilitiesParameter = z.union(
  [
    z.literal('').transform((): Facility[] => []),
    listParameter(z.enum(FACILITIES), FACILITIES.length),
  ],
  `expected any of ${FACILITIES.join(', ')}`
);

export function restAreasEndpoint(readList: () => RestAreaList): Endpoint {
  return defineEndpoint({
    method: 'get',
    path: '/rest-areas',
    summary: 'Rest areas with every facility asked for, nearest first',
    query: z.object({
      near: pointParameter.optional(),
      facilities: facilitiesParameter.default([]),
      limit: integerParameter(1, MAX_LIMIT).default(REST_AREAS_LISTED),
    }),
    data: z.array(restAreaSchema),
    handle({ query: { near, facilities, limit } }) {
      const list = readList();
      const meta = { updatedAt: list.importedAt, source: 'published' } as const;
      if (!near)
        return {
          data: list.areas.filter(area => hasFacilities(area, facilities)),
          meta,
        };
      const { areas, notices } = searchRestAreas(
        list.areas,
        near,
        facilities,
        limit
      );
      return { data: areas, meta: { ...meta, notices } };
    },
  });
}
