// Finds the itineraries worth offering between two ends, searching again on
// other terms where the first search gives ones that nobody would take.
import { SECOND, fromWallTime, toWallTime } from '@sydney-transit/shared';
import { modeBits } from '../timetable/layout';
import type { Timetable } from '../timetable/timetable';
import { accessEgressOf, type JourneyEnd } from './accessEgress';
import { Shortlist } from './choose';
import { Direction, type TimeSign } from './direction';
import { BOOKED, Flaws, USUAL_RIDES, type OutAndBack } from './flaws';
import type { Nodes } from './nodes';
import { optimiseTransfers, type Itinerary } from './optimiseTransfers';
import { RangeSearch } from './range';
import { DISRUPTED, type RaptorData } from './raptorData';
import { findTransfers, type Transfers } from './transfers';
import { accessSeconds, walkMetres, type Walking } from './walking';

/** A search stops here even if too few journeys were worth offering. */
const MAX_CONSIDERED = 30;
/** One for a booked hop, and one for a ride out and back. */
const MAX_RETRIES = 2;
/** Times the walking limit. */
const JUST_OVER = 1.15;
const STATION_MODES = modeBits(['metro', 'train', 'lightRail', 'ferry']);

export interface ItineraryQuery {
  data: RaptorData;
  time: number;
  sign: TimeSign;
  /** `modeBits`, with DISRUPTED to ride what is cancelled too. */
  kinds: number;
  ends: JourneyEnd[];
  maxWalk: number;
  /** The metres on foot the whole way, if that is to be offered. */
  plainWalk: number | undefined;
}

export type ChosenItineraries = Pick<ItineraryQuery, 'plainWalk'> & {
  itineraries: Itinerary[];
};

export class ItineraryFinder {
  private readonly transfers: Transfers;
  private readonly search: RangeSearch;

  constructor(
    timetable: Timetable,
    private readonly walking: Walking,
    private readonly nodes: Nodes
  ) {
    this.transfers = findTransfers(timetable, walking, nodes);
    this.search = new RangeSearch(timetable, nodes);
  }

  find(asked: ItineraryQuery): ChosenItineraries {
    const flaws = new Flaws(asked.data, this.nodes, this.walking);
    let { plainWalk } = asked;
    const shortlist = new Shortlist(
      asked.sign,
      plainWalk && accessSeconds(plainWalk)
    );
    const hasTrains = (asked.kinds & modeBits(['train'])) !== 0;

    const fill = (query: ItineraryQuery, retries: number): void => {
      plainWalk ??= query.plainWalk;
      for (const next of this.candidates(query, shortlist)) {
        const loop = flaws.outAndBack(next);
        let retry: ItineraryQuery | undefined;
        if (hasTrains && flaws.hasBookedHop(next)) {
          retry = { ...query, kinds: query.kinds & ~BOOKED };
        } else if (!loop) {
          shortlist.offer({
            ...next,
            penalty: flaws.penaltyOf(next, asked.maxWalk),
          });
        } else if (shortlist.best.length === 0 && plainWalk === undefined) {
          retry = this.walkingInstead(query, flaws, next, loop);
        }
        if (!retry || retries === 0) continue;
        // Only one search can be under way, so this one starts again after.
        fill(retry, retries - 1);
        return fill(query, 0);
      }
    };
    fill(asked, MAX_RETRIES);
    const [start, end] = asked.ends;
    const { best } = shortlist;
    const ends = [
      best.some(found => flaws.startsSlowerThanWalking(found, start.spot))
        ? this.withStationsJustOver(start, asked)
        : start,
      best.some(found => flaws.endsSlowerThanWalking(found, end.spot))
        ? this.withStationsJustOver(end, asked)
        : end,
    ];
    if (ends[0] !== start || ends[1] !== end) fill({ ...asked, ends }, 0);
    return { itineraries: shortlist.best, plainWalk };
  }

  /** The same end, if no station or wharf is just over the walking limit. */
  private withStationsJustOver(
    end: JourneyEnd,
    { maxWalk, kinds }: ItineraryQuery
  ): JourneyEnd {
    const { walking } = this;
    const stations = [
      ...walking.metresToStops(end.spot, maxWalk * JUST_OVER),
    ].filter(
      ([stop]) =>
        !end.stops.has(stop) && walking.stopModes[stop] & kinds & STATION_MODES
    );
    return stations.length === 0
      ? end
      : { ...end, stops: new Map([...stations, ...end.stops]) };
  }

  /** Allows the one walk that makes a ride out and back needless. */
  private walkingInstead(
    query: ItineraryQuery,
    flaws: Flaws,
    { rides }: Itinerary,
    { first, last }: OutAndBack
  ): ItineraryQuery | undefined {
    const { walking } = this;
    const [start, end] = query.ends;
    const [before, after] = [rides[first - 1], rides.at(last + 1)];
    const from = before ? walking.spotOf(flaws.endsOf(before)[1]) : start.spot;
    const to = after ? walking.spotOf(flaws.endsOf(after)[0]) : end.spot;
    const metres = walkMetres(from, to);
    if (!walking.isPossible(from, to, metres)) return undefined;
    if (before && after)
      return { ...query, maxWalk: Math.max(metres, query.maxWalk) };
    if (!before && !after) return { ...query, plainWalk: metres };
    const widened = ({ stops, ...rest }: JourneyEnd): JourneyEnd => ({
      ...rest,
      stops: new Map([...walking.metresToStops(rest.spot, metres), ...stops]),
    });
    return {
      ...query,
      ends: before ? [start, widened(end)] : [widened(start), end],
    };
  }

  /** Best first: by earliest arrival, or for Arrive By, latest departure. */
  private *candidates(
    { data, time, sign, kinds, ends, maxWalk }: ItineraryQuery,
    shortlist: Shortlist
  ): Generator<Itinerary> {
    const { transfers } = this;
    const [access, egress] = ends.map(end => accessEgressOf(this.nodes, end));
    const direction = (way: number, allowed = kinds): Direction =>
      new Direction(data, transfers, way as TimeSign, allowed, maxWalk);
    const forwards = direction(1, kinds & ~DISRUPTED);
    const searchTime = (instant: number): number =>
      Math.ceil((sign * (instant - data.origin)) / SECOND) | 0;
    // To the end of the next day, or back to the start of the day before.
    const day = toWallTime(time).day + (sign === 1 ? 2 : -1);
    const earliest = searchTime(time);
    const found = this.search.journeys({
      forward: direction(sign),
      reverse: direction(-sign),
      origin: [...(sign === 1 ? access : egress).values()],
      target: [...(sign === 1 ? egress : access).values()],
      earliest,
      latest: searchTime(fromWallTime({ day, minute: 0 })),
      usualRides: USUAL_RIDES,
      isTooLate: arrival => shortlist.isSettledBefore(arrival),
    });
    let best: number | undefined;
    let considered = 0;
    for (const { arrival, rides } of found) {
      best ??= arrival;
      // The earliest arrival of all is never traded for a shorter walk.
      const latest = arrival === best ? best : Infinity;
      yield optimiseTransfers(
        { forwards, transfers, access, egress },
        rides,
        sign === 1
          ? { earliest, latest }
          : { earliest: -Infinity, latest: -earliest }
      );
      if (++considered === MAX_CONSIDERED) return;
    }
  }
}
