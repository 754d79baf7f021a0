// Rest areas' facilities, and the warnings that a driver needs before turning in.
import type { Facility, RestArea } from '../model/drive';

export const FACILITY_LABELS: Record<Facility, string> = {
  toilets: 'Toilets',
  water: 'Water',
  bbq: 'BBQ',
  shelter: 'Shelter',
  truckParking: 'Truck parking',
  overnight: 'Overnight',
};

/** The notice for a filter on a facility that no record states. */
export const FACILITY_NOT_PUBLISHED = 'Not published for these rest areas';

export function hasFacilities(
  { facilities }: Pick<RestArea, 'facilities'>,
  wanted: readonly Facility[]
): boolean {
  return wanted.every(facility => facilities.includes(facility));
}

export function restAreaWarnings(area: RestArea): string[] {
  return [
    ...(area.closed ? ['Closed'] : []),
    ...(area.heavyVehiclesOnly ? ['Heavy vehicles only'] : []),
  ];
}
