// Reads a row of G-NAF Core, or of a plain table of addresses, suburbs or landmarks.
import { displayName, type Point } from '@sydney-transit/shared';
import type { TableRow } from '../files/table';
import { readAddressLine, readHouseNumber, splitStreetLine } from './address';
import { landmarkProminence, PROMINENCE, suburbProminence } from './entry';
import type { GazetteerWriter, NewAddress } from './gazetteerWriter';

/** G-NAF's other headings, and those of the NSW points of interest. */
const UNNEEDED =
  `address_detail_pid date_created address_label address_site_name flat_type
  level_type level_number lot_number legal_parcel_id mb_code alias_principal
  principal_pid primary_secondary primary_pid geocode_type gnaf_pid street_lat
  street_lon objectid poigroup sa4_name`.split(/\s+/);

export const PLACE_TABLE = {
  mayShareWords: true,
  columns: {
    lat: ['latitude', 'lat', 'y'],
    lon: ['longitude', 'lon', 'lng', 'long', 'x'],
    address: ['address', 'full_address'],
    street: ['street', 'street_name'],
    streetType: ['street_type'],
    streetSuffix: ['street_suffix'],
    number: ['number', 'number_first', 'house_number', 'street_number'],
    lastNumber: ['number_last'],
    flat: ['flat_number', 'unit'],
    building: ['building_name', 'building'],
    name: ['name', 'poiname'],
    type: ['type', 'poitype'],
    suburb: ['suburb', 'locality', 'locality_name', 'city'],
    district: ['sa2_name'],
    state: ['state'],
    postcode: ['postcode'],
    count: ['count'],
  },
  required: ['lat', 'lon', ['address', 'street', 'name', 'suburb']],
  unneeded: UNNEEDED,
} as const;

type Column = keyof typeof PLACE_TABLE.columns;
type Row = TableRow<Column>;

export type RowOutcome =
  'added' | 'in other states' | 'with no position' | 'with no useful name';

const MAX_TEXT_LENGTH = 300;
const OTHER_STATES =
  /^(vic|qld|sa|wa|tas|nt|ot|victoria|queensland|tasmania|(south|western) australia|northern territory)$/i;
const SUBURB_TYPES = /^(suburb|locality|city|town|village)$/i;
const USELESS_TYPES = /^roadside emergency telephone$/i;
const STREET_SUFFIXES = new Map([
  ['N', 'NORTH'],
  ['S', 'SOUTH'],
  ['E', 'EAST'],
  ['W', 'WEST'],
]);

function textOf(row: Row, column: Column): string {
  const text = row.text(column);
  if (text.length > MAX_TEXT_LENGTH)
    throw row.error(`a cell is longer than ${MAX_TEXT_LENGTH} characters`);
  return text;
}

/** A spreadsheet may have saved 2000 as "2,000", "2.000" or "2 000". */
function ungrouped(row: Row, column: Column): string {
  return textOf(row, column).replace(/^(\d{1,2})[,.'\s](?=\d{3}\b)/, '$1');
}

function postcodeOf(row: Row): string {
  return /^\d{3,4}/.exec(ungrouped(row, 'postcode'))?.[0] ?? '';
}

/** The statistical area "Sydney (North) - Millers Point" is shown as "Sydney". */
function districtOf(row: Row): string {
  return textOf(row, 'district').split(/ - | \(/)[0];
}

function addressInColumns(row: Row, { lat, lon }: Point): NewAddress {
  const suffix = textOf(row, 'streetSuffix');
  const [number, last] = [
    ungrouped(row, 'number'),
    ungrouped(row, 'lastNumber'),
  ];
  if (/^\d+-[a-z]{3}$|^[a-z]{3}-\d+$/i.test(number))
    throw row.error(`the number "${number}" was turned into a date`);
  return {
    number: readHouseNumber(last ? `${number}-${last}` : number),
    street:
      `${textOf(row, 'street')} ${textOf(row, 'streetType')} ${STREET_SUFFIXES.get(suffix) ?? suffix}`.trim(),
    suburb: textOf(row, 'suburb'),
    postcode: postcodeOf(row),
    isPart: row.text('flat') !== '' || number.includes('/'),
    lat,
    lon,
  };
}

function addressOnOneLine(row: Row, point: Point): NewAddress | null {
  const { number, rest, isPart } = readAddressLine(textOf(row, 'address'));
  const { street, suburb, postcode } = splitStreetLine(rest);
  if (!/\p{L}/u.test(street)) return null;
  return {
    number,
    street,
    suburb: textOf(row, 'suburb') || suburb,
    postcode: postcodeOf(row) || postcode,
    isPart,
    ...point,
  };
}

function addAddress(
  row: Row,
  address: NewAddress,
  writer: GazetteerWriter
): void {
  const street = writer.addAddress(address);
  const building = textOf(row, 'building') || textOf(row, 'name');
  if (building === '') return;
  const type = row.text('type');
  writer.addPlace({
    kind: 'landmark',
    name: displayName(building),
    about: `${address.number?.label ?? ''} ${street.name}`.trim(),
    suburb: street.suburb,
    postcode: address.postcode,
    prominence: type ? landmarkProminence(type) : PROMINENCE.building,
    lat: address.lat,
    lon: address.lon,
  });
}

function addNamedPlace(
  row: Row,
  point: Point,
  writer: GazetteerWriter
): RowOutcome {
  const type = displayName(textOf(row, 'type'));
  const listsSuburbs = !(['name', 'street', 'address'] as const).some(column =>
    row.has(column)
  );
  const name = displayName(textOf(row, listsSuburbs ? 'suburb' : 'name'));
  if (!/\p{L}/u.test(name) || USELESS_TYPES.test(type))
    return 'with no useful name';
  const common = { name, postcode: postcodeOf(row), ...point };
  writer.addPlace(
    listsSuburbs || SUBURB_TYPES.test(type)
      ? {
          ...common,
          kind: 'suburb',
          suburb: '',
          about: '',
          prominence: suburbProminence(row.number('count') ?? 0),
        }
      : {
          ...common,
          kind: 'landmark',
          suburb: displayName(textOf(row, 'suburb') || districtOf(row)),
          about: type,
          prominence: landmarkProminence(type),
        }
  );
  return 'added';
}

export function addPlaceRow(row: Row, writer: GazetteerWriter): RowOutcome {
  if (OTHER_STATES.test(row.text('state'))) return 'in other states';
  if (row.text('lat') === '' && row.text('lon') === '')
    return 'with no position';
  const point = row.point('lat', 'lon');
  const address = row.text('street')
    ? addressInColumns(row, point)
    : addressOnOneLine(row, point);
  if (!address) return addNamedPlace(row, point, writer);
  addAddress(row, address, writer);
  return 'added';
}
