// Rest areas' facilities, and the warnings that a driver needs before turning in.
import { formatDistance } from '../geo/distance';
import type { Facility, RestArea, RestAreaRecord } from '../model/drive';
import type { Point } from '../model/places';
import { nearestFirst } from '../geo/nearestFirst';
import { formatCount } from '../time/format';

export const FACILITY_LABELS: Record<Facility, string> = {
  toilets: 'Toilets',
  water: 'Water',
  bbq: 'BBQ',
  shelter: 'Shelter',
  truckParking: 'Truck parking',
  overnight: 'Overnight',
};

export const REST_AREAS_LISTED = 50;

/** The notice for a filter on a facility that no record states. */
const FACILITY_NOT_PUBLISHED = 'Not published for these rest areas';

export function hasFacilities(
  { facilities }: Pick<RestArea, 'facilities'>,
  wanted: readonly Facility[]
): boolean {
  return wanted.every(facility => facilities.includes(facility));
}

/** Says that a filter leaves out sites which may well have what was asked for. */
function unrecordedNotice(
  leftOut: RestArea[],
  wanted: readonly Facility[]
): string | false {
  const unsure = leftOut.filter(({ facilities, unrecorded }) =>
    wanted.every(
      each => facilities.includes(each) || unrecorded?.includes(each)
    )
  );
  if (unsure.length === 0)
    return (
      leftOut.some(area => !area.unrecorded) &&
      'Sites with no record of this are left out.'
    );
  const [{ name, distanceMetres }] = unsure;
  return `Left out: ${formatCount(unsure.length, 'site')} with no record either way. The nearest is ${name}, ${formatDistance(distanceMetres)} away.`;
}

/** The nearest with every facility wanted, however far, and what the user should know of that list. */
export function searchRestAreas(
  all: readonly RestAreaRecord[],
  near: Point,
  wanted: readonly Facility[],
  limit = REST_AREAS_LISTED
): { areas: RestArea[]; notices?: string[] } {
  const isStated = (
    areas: readonly RestAreaRecord[],
    facility: Facility
  ): boolean => areas.some(area => area.facilities.includes(facility));
  if (!wanted.every(facility => isStated(all, facility)))
    return { areas: [], notices: [FACILITY_NOT_PUBLISHED] };
  const nearest = nearestFirst(all, near);
  const areas = nearest
    .filter(area => hasFacilities(area, wanted))
    .slice(0, limit);
  const notices = [
    unrecordedNotice(
      nearest.filter(area => !hasFacilities(area, wanted)),
      wanted
    ),
    isStated(areas, 'water') && 'Water may not be drinkable',
  ].filter(notice => notice !== false);
  return { areas, notices: notices.length > 0 ? notices : undefined };
}

export function restAreaWarnings(area: RestArea): string[] {
  return [
    ...(area.closed ? ['Closed'] : []),
    ...(area.heavyVehiclesOnly ? ['Heavy vehicles only'] : []),
  ];
}
