// Finds a house number on a street, or the best honest stand-in for it.
import {
  distanceMetres,
  grownBounds,
  pointBetween,
  type Place,
} from '@sydney-transit/shared';
import { readHouseNumber, type HouseNumber } from './address';
import { addressPlace, placeOf, type Entry } from './entry';
import type { Address, Gazetteer } from './gazetteer';

interface Located extends Address {
  street: Entry;
}

/** Stretches of one name this close together are one road. */
const SAME_ROAD_METRES = 400;
/** Neighbours farther apart than this say too little of what lies between. */
const WIDEST_GAP_METRES = 1500;
/** How far past the last known number another is still placed beside it. */
const NUMBERS_PAST_END = 10;

/** Wider than this, or across the road, an unknown range is a flat and its number: "5-200". */
const WIDEST_RANGE = 40;

/** In house numbers. A longer range is a whole block. */
const LONGEST_BUILDING = 20;

const isSameSide = (a: HouseNumber, b: HouseNumber): boolean =>
  a.first % 2 === b.first % 2;

const middleOf = ({ first, last }: HouseNumber): number => (first + last) / 2;

/** The number as typed, then with another letter or end, then within a range. */
function holderOf(number: HouseNumber, known: Located[]): Located | undefined {
  const overlapping = known
    .filter(at => isSameSide(at, number))
    .filter(at => at.first <= number.last && at.last >= number.first)
    .sort((a, b) => a.last - a.first - (b.last - b.first));
  return (
    overlapping.find(at => at.label === number.label) ??
    overlapping.find(at => at.first === number.first) ??
    overlapping.at(0)
  );
}

function neighboursOf(
  number: HouseNumber,
  known: Located[]
): [Located, Located] | undefined {
  const sorted = known.toSorted((a, b) => a.first - b.first);
  for (const side of [sorted.filter(at => isSameSide(at, number)), sorted]) {
    const below = side.findLast(at => at.first < number.first);
    const above = side.find(at => at.first > number.first);
    if (below && above && distanceMetres(below, above) <= WIDEST_GAP_METRES)
      return [below, above];
  }
}

const estimated = (place: Place, note: string): Place => ({
  ...place,
  approximate: true,
  note,
});

const placedAt = (number: HouseNumber, known: Located): Place =>
  estimated(
    addressPlace(number.label, known.street, known),
    `Placed at ${known.label}, the nearest known number`
  );

function estimate(number: HouseNumber, known: Located[]): Place | null {
  const gapTo = (at: Located): number =>
    Math.max(at.first - number.first, number.first - at.last);
  const neighbours = neighboursOf(number, known);
  if (neighbours) {
    const [below, above] = neighbours;
    const [from, to, at] = [below, above, number].map(middleOf);
    const share = Math.min(1, Math.max(0, (at - from) / (to - from || 1)));
    const { street } = share < 0.5 ? below : above;
    return estimated(
      addressPlace(number.label, street, pointBetween(below, above, share)),
      `Placed between ${below.label} and ${above.label}`
    );
  }
  const nearest = known.toSorted((a, b) => gapTo(a) - gapTo(b)).at(0);
  if (!nearest) return null;
  if (gapTo(nearest) <= NUMBERS_PAST_END) return placedAt(number, nearest);
  return estimated(
    { ...placeOf(nearest.street), lat: nearest.lat, lon: nearest.lon },
    `Number ${number.label} not found; showing the street at ${nearest.label}`
  );
}

function found(number: HouseNumber, holder: Located): Place {
  if (holder.label === number.label || holder.last > holder.first)
    return addressPlace(holder.label, holder.street, holder);
  return placedAt(number, holder);
}

/** A long range has one position, so a house known within it may be nearer. */
function narrowed(
  number: HouseNumber,
  holder: Located,
  known: Located[]
): Located {
  if (holder.last - holder.first <= LONGEST_BUILDING) return holder;
  const gapTo = (at: Located): number =>
    Math.abs(middleOf(at) - middleOf(number));
  const [{ lat, lon }] = [holder, ...known]
    .filter(
      at =>
        isSameSide(at, holder) &&
        at.first >= holder.first &&
        at.last <= holder.last
    )
    .sort((a, b) => gapTo(a) - gapTo(b));
  return { ...holder, lat, lon };
}

/** Numbers run on across suburb borders, so the stretches next door count too. */
export function findHouseNumber(
  number: HouseNumber,
  street: Entry,
  gazetteer: Gazetteer
): Place | null {
  const on = (stretch: Entry): Located[] =>
    gazetteer
      .addressesAround(stretch, number.first)
      .map(address => ({ ...address, street: stretch }));
  const own = on(street);
  const ownHolder = holderOf(number, own);
  if (ownHolder?.label === number.label) return found(number, ownHolder);

  const span = number.last - number.first;
  const afterFlat =
    (span > WIDEST_RANGE || span % 2 === 1) &&
    readHouseNumber(number.label.replace('-', '/'));
  if (afterFlat) return findHouseNumber(afterFlat, street, gazetteer);

  const ownNeighbours = neighboursOf(number, own);
  // Where numbering starts again in the next suburb, its houses are other houses.
  const isConsistent = (at: Located): boolean =>
    ownNeighbours === undefined ||
    ownNeighbours.some(
      neighbour =>
        distanceMetres(at, neighbour) <=
        distanceMetres(...ownNeighbours) + SAME_ROAD_METRES
    );
  const nextDoor = gazetteer
    .streetsNamed(street.name, grownBounds(street, SAME_ROAD_METRES))
    .filter(stretch => stretch.id !== street.id)
    .flatMap(on)
    .filter(isConsistent);
  const known = [...own, ...nextDoor];
  const holder = holderOf(number, known);
  return holder
    ? found(number, narrowed(number, holder, known))
    : estimate(number, known);
}
