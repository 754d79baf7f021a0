// The extract's named streets at ground level, and the corners where they meet.
import { distanceMetres, streetName, groupBy } from '@sydney-transit/shared';
import { meanOf } from '../../packages/server/src/services/search/geometry';

const STREET =
  /^(trunk|primary|secondary|tertiary|unclassified|residential|living_street|pedestrian|service)$/;
/** A path counts where it has a street's name, as closed streets do. */
const PATH = /^(footway|path|cycleway|steps)$/;
const STREET_NAME = / (Street|Lane|Place|Road|Avenue|Way|Walk|Square|Row)$/;
/** The carriageways of one junction. */
const SAME_CORNER_METRES = 80;

/** Pitt Street Mall carries Pitt Street's numbers. */
export const addressedName = name =>
  streetName(name).replace(/(?<= Street) Mall$/, '');

function isStreet({ tags, isLine, isArea }) {
  const { highway = '', name, tunnel, layer, indoor } = tags;
  const isUnderground = (tunnel && tunnel !== 'building_passage') || layer < 0;
  if (!name || indoor || isUnderground || !(isLine || isArea)) return false;
  return STREET.test(highway) || (PATH.test(highway) && STREET_NAME.test(name));
}

/** A square's outline stands in for a street that has no centre line. */
export function streetsOf(features) {
  const ways = features.filter(isStreet);
  const centreLines = ways.filter(way => way.isLine && !way.tags.area);
  const lined = new Set(centreLines.map(way => way.tags.name));
  const squares = ways.filter(way => way.isArea && !lined.has(way.tags.name));
  return [...centreLines, ...squares].map(({ tags, points }) => ({
    name: addressedName(tags.name),
    points,
  }));
}

export function cornersOf(streets) {
  const nodes = streets.flatMap(({ name, points }) =>
    points.map(point => ({ name, point }))
  );
  const junctions = groupBy(nodes, ({ point }) => JSON.stringify(point));
  const corners = [];
  for (const junction of junctions.values()) {
    const [{ point }] = junction;
    const names = [...new Set(junction.map(({ name }) => name))].sort();
    const pairs = names.flatMap((a, index) =>
      names.slice(index + 1).map(b => `${a} & ${b}`)
    );
    for (const name of pairs) {
      const known = corners.find(
        corner =>
          corner.name === name &&
          distanceMetres(corner.points[0], point) <= SAME_CORNER_METRES
      );
      if (known) known.points.push(point);
      else corners.push({ name, points: [point] });
    }
  }
  return corners.map(({ name, points }) => ({ name, ...meanOf(points) }));
}
