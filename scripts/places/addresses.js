// Merges three address lists by trust: G-NAF, the extract's, then G-NAF by building.
import {
  displayName,
  distanceMetres,
  isStreetType,
  nameKey,
  groupBy,
} from '@sydney-transit/shared';
import { readTable } from '../../packages/server/src/services/files/table';
import {
  readAddressLine,
  readHouseNumber,
  splitStreetLine,
} from '../../packages/server/src/services/search/address';
import { addressedName } from './streets';

/** Farther apart than this, one number on streets of one name is two houses. */
const SAME_STREET_METRES = 900;
/** Lists may place one site at its gate, its middle or a tenant. */
const AGREEING_METRES = { list: 200, record: 60 };
const WIDEST_RANGE = 100;
/** G-NAF numbers some unaddressed sites in the thousands. */
const HIGHEST_NUMBER = 2000;
/** How far out of line with its neighbours a house may stand. */
const DETOUR_METRES = { usual: 70, trusted: 400 };
/** Along a street, for each step in the numbers past the last known. */
const METRES_PER_NUMBER = { least: 0.5, most: 7 };
/** With no neighbours, a higher number belongs to the main street behind. */
const HIGHEST_LONE_NUMBER = 12;

export async function readRows(file, names, rowOf) {
  const columns = {
    lat: ['lat', 'latitude'],
    lon: ['lon', 'longitude'],
    ...Object.fromEntries(names.map(name => [name, [name]])),
  };
  const rows = [];
  await readTable(file, { columns, required: Object.keys(columns) }, row =>
    rows.push({ ...rowOf(row), ...row.point('lat', 'lon') })
  );
  return rows;
}

/** A building's own row comes before those of its flats. */
export async function readGnaf(file) {
  const rows = await readRows(file, ['address', 'suburb'], row => {
    const { number, rest, isPart } = readAddressLine(row.text('address'));
    const suburb = row.text('suburb').replaceAll('-', ' ');
    const line = rest.replace(new RegExp(` (?=${suburb} \\d{4}$)`, 'i'), ',');
    const street = addressedName(splitStreetLine(line).street);
    return { number, street, suburb: displayName(suburb), isPart };
  });
  return rows.filter(row => row.number).sort((a, b) => a.isPart - b.isPart);
}

export async function readByBuilding(file) {
  const rows = await readRows(file, ['number', 'street'], row => ({
    number: readHouseNumber(row.text('number')),
    street: addressedName(row.text('street')),
  }));
  return rows.filter(row => row.number);
}

/** From a feature's tags, or from a name such as "1 Bligh Street". */
export function addressesOn({ tags, lat, lon }) {
  const { 'addr:housenumber': numbers, 'addr:street': street } = tags;
  const lines =
    numbers && street
      ? numbers.split(/[;,]/).map(number => `${number} ${street}`)
      : [tags.name ?? ''].filter(isAddress);
  return lines
    .map(readAddressLine)
    .filter(({ number, lead }) => number && !/\p{L}/u.test(lead))
    .map(({ number, rest }) => ({
      number,
      street: addressedName(street ?? rest),
      suburb: tags['addr:suburb'],
      lat,
      lon,
    }));
}

export const isAddress = name =>
  /^\d/.test(name) && isStreetType(name.split(' ').at(-1).toLowerCase());

function fitsOrder(address, neighbours, detour) {
  const gapTo = other => other.number.first - address.number.first;
  const byGap = neighbours.toSorted(
    (a, b) => Math.abs(gapTo(a)) - Math.abs(gapTo(b))
  );
  // Two on each hand, since a neighbour may be the misplaced one.
  const below = byGap.filter(other => gapTo(other) < 0).slice(0, 2);
  const above = byGap.filter(other => gapTo(other) > 0).slice(0, 2);
  const from = other => distanceMetres(address, other);
  if (below.length > 0 && above.length > 0)
    return below.some(a =>
      above.some(b => from(a) + from(b) <= distanceMetres(a, b) + detour)
    );
  const beside = [...below, ...above];
  if (beside.length === 0)
    return !address.isInferred || address.number.first <= HIGHEST_LONE_NUMBER;
  return beside.some(other => {
    const steps = Math.abs(gapTo(other));
    return (
      from(other) >= METRES_PER_NUMBER.least * steps - DETOUR_METRES.usual &&
      from(other) <= METRES_PER_NUMBER.most * steps + detour
    );
  });
}

const overlaps = ({ number: a }, { number: b }) =>
  a.first % 2 === b.first % 2 && a.first <= b.last && b.first <= a.last;

const isAround = (a, b) => distanceMetres(a, b) <= SAME_STREET_METRES;

const sideOf = (address, others) =>
  others.filter(
    other =>
      other !== address &&
      other.number.first % 2 === address.number.first % 2 &&
      isAround(other, address)
  );

/** Counts the records of its number that agree with it, and their lists. */
function withSupport(record, records) {
  const within = metres =>
    records.filter(
      other =>
        overlaps(record, other) && distanceMetres(record, other) <= metres
    );
  const lists = new Set(within(AGREEING_METRES.list).map(({ trust }) => trust));
  return {
    ...record,
    lists: lists.size,
    isInOrder: fitsOrder(record, sideOf(record, records), DETOUR_METRES.usual),
    agreeing: within(AGREEING_METRES.record).length,
  };
}

/** A record that its neighbours and a second list bear out, then the most trusted. */
const bestFirst = (a, b) =>
  b.isInOrder - a.isInOrder ||
  Math.min(2, b.lists) - Math.min(2, a.lists) ||
  b.trust - a.trust ||
  a.isPart - b.isPart ||
  b.agreeing - a.agreeing;

function mergeStreet(records) {
  const ranked = records
    .map(record => withSupport(record, records))
    .sort(bestFirst);
  const addresses = ranked.filter(
    record =>
      record ===
      ranked.find(
        best =>
          best.number.label === record.number.label && isAround(best, record)
      )
  );
  return addresses.filter(address => {
    const { label, first, last } = address.number;
    if (last - first > WIDEST_RANGE) return false;
    const side = sideOf(address, addresses);
    const isCovered = side.some(
      ({ number, isInferred }) =>
        !isInferred && number.first <= first && number.last >= last
    );
    if (!address.isInferred)
      return fitsOrder(address, side, DETOUR_METRES.trusted);
    if (isCovered && !/[A-Z]/.test(label)) return false;
    const bothSides = addresses.filter(other => isAround(other, address));
    return [side, bothSides].some(others =>
      fitsOrder(address, others, DETOUR_METRES.usual)
    );
  });
}

/** A row is kept where no better list has it and it fits its street's order. */
export function mergeAddresses(gnaf, mapped, inferred) {
  const records = [gnaf, mapped, inferred].flatMap((list, index) =>
    list
      .filter(row => row.number.first <= HIGHEST_NUMBER)
      .map(row => ({
        isPart: false,
        ...row,
        trust: -index,
        isInferred: list === inferred,
      }))
  );
  const distinct = groupBy(records, ({ number, street, trust, lat, lon }) =>
    [number.label, street, trust, lat.toFixed(4), lon.toFixed(4)].join()
  );
  const streets = groupBy(
    [...distinct.values()].map(([first]) => first),
    ({ street }) => nameKey(street)
  );
  return [...streets.values()].flatMap(mergeStreet);
}
