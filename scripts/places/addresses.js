// Merges three address lists by trust: G-NAF, the extract's, then G-NAF by building.
import {
  displayName,
  distanceMetres,
  isStreetType,
  nameKey,
} from '@sydney-transit/shared';
import { readTable } from '../../packages/server/src/services/files/table';
import {
  readAddressLine,
  readHouseNumber,
  splitStreetLine,
} from '../../packages/server/src/services/search/address';
import { groupBy } from './groupBy';
import { addressedName } from './streets';

/** Farther apart than this, one number on streets of one name is two houses. */
const SAME_STREET_METRES = 900;
/** How far out of line with its neighbours a house may stand. */
const DETOUR_METRES = { inferred: 70, trusted: 400 };
/** The widest usual frontage, for each step in the numbers past the last known. */
const METRES_PER_NUMBER = 8;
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

function fitsOrder(address, sameSide) {
  const gapTo = other => other.number.first - address.number.first;
  const byGap = sameSide.toSorted(
    (a, b) => Math.abs(gapTo(a)) - Math.abs(gapTo(b))
  );
  // Two on each hand, since a neighbour may be the misplaced one.
  const below = byGap.filter(other => gapTo(other) < 0).slice(0, 2);
  const above = byGap.filter(other => gapTo(other) > 0).slice(0, 2);
  const detour = DETOUR_METRES[address.isInferred ? 'inferred' : 'trusted'];
  const from = other => distanceMetres(address, other);
  if (below.length > 0 && above.length > 0)
    return below.some(a =>
      above.some(b => from(a) + from(b) <= distanceMetres(a, b) + detour)
    );
  if (!address.isInferred) return true;
  const [nearest, next] = [...below, ...above];
  if (!nearest) return address.number.first <= HIGHEST_LONE_NUMBER;
  const reach = detour + METRES_PER_NUMBER * Math.abs(gapTo(nearest));
  const isBeyond = !next || from(nearest) <= from(next) + detour / 2;
  return isBeyond && from(nearest) <= reach;
}

function mergeSide(addresses) {
  const around = (address, others) =>
    others.filter(
      other =>
        other !== address &&
        distanceMetres(address, other) <= SAME_STREET_METRES
    );
  const kept = [];
  for (const address of addresses) {
    const { label, first, last } = address.number;
    const isKnown = around(address, kept).some(
      ({ number, isInferred }) =>
        number.label === label ||
        (address.isInferred &&
          !isInferred &&
          !/[A-Z]/.test(label) &&
          number.first <= first &&
          number.last >= last)
    );
    if (!isKnown && fitsOrder(address, around(address, addresses)))
      kept.push(address);
  }
  return kept;
}

/** A row is kept where no better list has it and it fits its street's order. */
export function mergeAddresses(trusted, inferred) {
  const all = [
    ...trusted,
    ...inferred.map(address => ({ ...address, isInferred: true })),
  ];
  const distinct = groupBy(all, ({ number, street, suburb, isInferred, lat }) =>
    [number.label, street, isInferred ? lat : suburb].join()
  );
  const sides = groupBy(
    [...distinct.values()].map(([first]) => first),
    ({ street, number }) => `${nameKey(street)} ${number.first % 2}`
  );
  return [...sides.values()].flatMap(mergeSide);
}
