// Reads TfNSW's rest areas CSV, in its current edition or that of 2019.
import {
  displayName,
  FACILITIES,
  streetName,
  type Facility,
  type RestAreaRecord,
} from '@sydney-transit/shared';
import { readList } from '../files/importedList';
import type { TableRow } from '../files/table';

const COLUMNS = {
  id: ['rest_area_number'],
  name: ['rest_area_name'],
  road: ['road_name'],
  lat: ['latitude'],
  lon: ['longitude'],
  toilets: ['toilets'],
  disabled_toilet: ['disabled_toilet'],
  bbq: ['bbq'],
  shelter: ['shelter'],
  overnight: ['overnight'],
  water: ['water_supply_type'],
  vehicles: ['vehicle_type'],
  status: ['site_status'],
  direction: ['access_direction_cardinal'],
};
const UNNEEDED =
  `_ds_write_method access_direction accessible baby_change_facilities
  boat_ramp caravan_disposal carriageway_code carriageway_configuration
  cartodb_id category construction_date description distance_from
  driver_reviver emergency_phones entry_taper exit_taper food_available
  fuel_available guid heavy_vehicle_parking_capacity
  heavy_vehicles_parking_type last_updated lga light_vehicle_parking_capacity
  light_vehicles_parking_type lighting link_no litter_bins lookout ne_unique
  pets_allowed picnic_table playground power_outlets power_supply region
  responsible_authority road_number separated_parking_areas_light_heavy shade
  side_of_road sign_non_potable sports_ground suburb the_geom
  the_geom_webmercator tourist_information tree_shading`.split(/\s+/);
type Column = keyof typeof COLUMNS;
type Row = TableRow<Column>;

const YES = /^(true|t|yes|y|x)$/i;
const NO = /^(false|f|no|n|none|n\/?a|null|-)?$/i;

/** A flag, or a count such as that of toilets. */
function isStated(row: Row, column: Column): boolean {
  const text = row.text(column);
  if (YES.test(text)) return true;
  if (NO.test(text)) return false;
  if (/^\d+([.,]0+)?$/.test(text)) return parseInt(text, 10) > 0;
  throw row.error(`${column} is not TRUE, FALSE, a count or blank`);
}

function facilitiesOf(row: Row): Facility[] {
  const stated: Record<Facility, boolean> = {
    toilets: isStated(row, 'toilets') || isStated(row, 'disabled_toilet'),
    water: !NO.test(row.text('water')),
    bbq: isStated(row, 'bbq'),
    shelter: isStated(row, 'shelter'),
    // An inspection bay is no place to park.
    truckParking: /heavy(?!.*inspection)/i.test(row.text('vehicles')),
    overnight: isStated(row, 'overnight'),
  };
  return FACILITIES.filter(facility => stated[facility]);
}

/** The column that says whether a site has each facility. */
const FACILITY_COLUMNS: Record<Facility, Column> = {
  toilets: 'toilets',
  water: 'water',
  bbq: 'bbq',
  shelter: 'shelter',
  truckParking: 'vehicles',
  overnight: 'overnight',
};

function directionOf(row: Row): string | null {
  const text = row.text('direction').toLowerCase();
  if (text.startsWith('both')) return 'Both directions';
  return /^(north|south|east|west)bound$/.test(text) ? displayName(text) : null;
}

function restAreaOf(row: Row): RestAreaRecord {
  const roadName = streetName(row.text('road'));
  const facilities = facilitiesOf(row);
  return {
    id: row.text('id'),
    name: row.text('name') || `${roadName} rest area`.trim(),
    roadName,
    ...row.point('lat', 'lon'),
    facilities,
    unrecorded: FACILITIES.filter(
      each =>
        !facilities.includes(each) && row.text(FACILITY_COLUMNS[each]) === ''
    ),
    direction: directionOf(row),
    heavyVehiclesOnly: /^heavy(?!.*light)/i.test(row.text('vehicles')),
    closed: /closed/i.test(row.text('status')),
  };
}

export function readRestAreas(
  file: string,
  report: (line: string) => void
): Promise<RestAreaRecord[]> {
  return readList(
    file,
    {
      columns: COLUMNS,
      required: ['id', 'name', 'road', 'lat', 'lon'],
      unneeded: UNNEEDED,
      maxMegabytes: 20,
      report,
    },
    restAreaOf
  );
}
