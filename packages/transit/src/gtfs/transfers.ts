// transfers.txt: rules for changing, and for staying aboard between trips.
import type { TransferRule } from '../timetable/layout';
import { NONE } from '../collections/packed';
import { badCell, wholeNumberIn } from './cells';
import type { Feed } from './feed';

/** Holds positions in the feed's own lists, which are NONE where it is blank. */
export interface FeedTransfer extends Pick<TransferRule, 'kind' | 'seconds'> {
  from: number;
  to: number;
  fromRoute: number;
  toRoute: number;
  fromTrip: number;
  toTrip: number;
}

export interface TripLink {
  fromTrip: number;
  toTrip: number;
  staysAboard: boolean;
}

type Positions = ReadonlyMap<string, number>;

const KINDS = ['recommended', 'timed', 'minimum', 'forbidden'] as const;
const STAY_ABOARD = 4;
const MUST_ALIGHT = 5;
/** The planner's memory for a stop grows with the square of these. */
const MAX_NAMED_AT_STOP = 1000;
const ID_COLUMNS = [
  'from_stop_id',
  'to_stop_id',
  'from_route_id',
  'to_route_id',
  'from_trip_id',
  'to_trip_id',
] as const;

export async function readTransfers(
  feed: Feed,
  known: { stops: Positions; routes: Positions; trips: Positions }
): Promise<{ transfers: FeedTransfer[]; links: TripLink[] }> {
  const transfers: FeedTransfer[] = [];
  const links: TripLink[] = [];
  const namedAt = new Map<number, Set<string>>();
  const lookUps = [known.stops, known.routes, known.trips];
  await feed.readIfPresent(
    'transfers.txt',
    {
      required: ['transfer_type'],
      optional: [...ID_COLUMNS, 'min_transfer_time'],
    },
    row => {
      const type = wholeNumberIn(row, 'transfer_type', 0);
      if (type > MUST_ALIGHT)
        throw badCell(row, 'transfer_type', 'is not 0 to 5');
      const found = ID_COLUMNS.map(
        (column, i) => lookUps[i >> 1].get(row.text(column)) ?? NONE
      );
      const [from, to, fromRoute, toRoute, fromTrip, toTrip] = found;
      if (type >= STAY_ABOARD) {
        if (fromTrip !== NONE && toTrip !== NONE)
          links.push({ fromTrip, toTrip, staysAboard: type === STAY_ABOARD });
        return;
      }
      if (from === NONE || to === NONE)
        return feed.warn(
          badCell(row, ID_COLUMNS[found.indexOf(NONE)], 'is not in stops.txt'),
          'row skipped'
        );
      // A rule for a hidden route or trip must not become a rule for all.
      if (ID_COLUMNS.some((column, i) => found[i] === NONE && row.text(column)))
        return;
      [from, to].forEach((stop, end) => {
        const named = namedAt.get(stop) ?? new Set();
        namedAt.set(stop, named.add(`${found[2 + end]} ${found[4 + end]}`));
        if (named.size <= MAX_NAMED_AT_STOP) return;
        const fault = `has rules for over ${MAX_NAMED_AT_STOP} routes and trips`;
        throw badCell(row, ID_COLUMNS[end], fault);
      });
      const seconds = wholeNumberIn(row, 'min_transfer_time', NONE);
      transfers.push({
        kind: KINDS[type],
        seconds: seconds === NONE ? null : seconds,
        ...{ from, to, fromRoute, toRoute, fromTrip, toTrip },
      });
    }
  );
  return { transfers, links };
}
