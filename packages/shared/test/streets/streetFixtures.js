// Builds a street graph and its zones from places in metres east and north.
import { USE, fromPlane, openStreets, toPoint } from '../../src';

export const TWO_WAY = USE.walk | USE.street | USE.forward | USE.backward;
export const ONE_WAY = TWO_WAY & ~USE.backward;

export const pointAt = (x, y) => toPoint(fromPlane({ x, y }));

/** `lines` are `[name, use, 'ABC']`, through the `places` with those letters. */
export function streetDataOf(places, lines, bannedTurns = []) {
  const indexesOf = letters =>
    [...letters].map(letter => Object.keys(places).indexOf(letter));
  const names = ['', ...new Set(lines.map(([name]) => name))];
  const units = Object.values(places)
    .flat()
    .map(metres => metres * 10);
  return {
    format: 1,
    credit: 'Drawn for a test',
    names,
    nodes: units.map((value, index) => value - (units[index - 2] ?? 0)),
    lines: lines.map(([name, use, letters]) => [
      names.indexOf(name),
      use,
      ...indexesOf(letters).map((node, i, all) => node - (all[i - 1] ?? 0)),
    ]),
    bannedTurns: bannedTurns.map(indexesOf),
  };
}

export const streetsOf = (...drawing) => openStreets(streetDataOf(...drawing));

export function kerbside(street, side, [west, south], [east, north]) {
  const corners = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ];
  return {
    street,
    side,
    polygon: corners.map(([x, y]) => fromPlane({ x, y })),
  };
}
