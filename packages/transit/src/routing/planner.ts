// Plans journeys on one timetable. It knows nothing of HTTP, files or threads.
import {
  DEFAULT_WALK_LIMIT,
  MAX_JOURNEYS,
  TIME_MODES,
  TRANSIT_MODES,
  SECOND,
  fromWallTime,
  isJourneyCancelled,
  orderJourneys,
  toWallTime,
  type Journey,
} from '@sydney-transit/shared';
import { modeBits, type StopIndex } from '../timetable/layout';
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { RaptorDataCache } from './raptorDataCache';
import { findTransfers, type Transfers } from './transfers';
import { chooseItineraries, withWalk } from './choose';
import { describeItinerary, describeWalk } from './describe';
import { accessEgressOf, findEnd, type JourneyEnd } from './accessEgress';
import { Nodes } from './nodes';
import { coverageNotices, emptyNotices, networksTouched } from './notices';
import { RangeSearch } from './range';
import type { Plan, PlanRequest } from './request';
import { DISRUPTED, type RaptorData } from './raptorData';
import {
  optimiseTransfers,
  type Itinerary,
  type TransferContext,
} from './optimiseTransfers';
import { Direction, type TimeSign } from './direction';
import { Walking, accessSeconds, walkMetres } from './walking';

/** Cancelled journeys take the places of at most this many usable ones. */
const MAX_CANCELLED = 2;
const WARM_UP_PLANS = 4;

export class Planner {
  private readonly walking: Walking;
  private readonly nodes: Nodes;
  private readonly transfers: Transfers;
  private readonly search: RangeSearch;
  private readonly cache: RaptorDataCache;

  constructor(private readonly timetable: Timetable) {
    this.walking = new Walking(timetable);
    this.nodes = new Nodes(timetable);
    this.transfers = findTransfers(timetable, this.walking, this.nodes);
    this.cache = new RaptorDataCache(timetable, this.nodes);
    this.search = new RangeSearch(this.nodes.count);
  }

  /** Builds the day's data and runs some plans, so that the first is quick. */
  warmUp(time: number): void {
    const { callStop } = this.timetable.data;
    const stopAt = (share: number): StopIndex =>
      callStop[Math.floor(share * callStop.length)] as StopIndex;
    for (let i = 0; i < WARM_UP_PLANS; i++) {
      const share = i / WARM_UP_PLANS / 2;
      this.plan({
        from: stopAt(share),
        to: stopAt(share + 0.25),
        time,
        timeMode: TIME_MODES[i % 2],
        modes: TRANSIT_MODES,
        maxWalk: DEFAULT_WALK_LIMIT,
      });
    }
  }

  plan(request: PlanRequest, feeds: readonly LiveFeedData[] = []): Plan {
    const { timetable, walking } = this;
    const { from, to, maxWalk } = request;
    const ends = [
      findEnd(timetable, walking, from, { name: 'Start', maxWalk }),
      findEnd(timetable, walking, to, { name: 'Destination', maxWalk }),
    ];
    const metres = this.plainWalkMetres(ends, maxWalk);
    if (metres === 0) {
      const notices = ['The start and the destination are the same place.'];
      return { journeys: [], notices, networks: [] };
    }
    const data = this.cache.get(toWallTime(request.time).day, feeds);
    const journeys = this.findJourneys(request, data, ends, metres);
    return {
      journeys: orderJourneys(journeys, request.timeMode),
      notices: [
        ...coverageNotices(timetable, request),
        ...(journeys.length === 0
          ? emptyNotices(timetable, walking, request, ends)
          : []),
      ],
      networks: networksTouched(timetable, request, ends, journeys),
    };
  }

  private plainWalkMetres(
    [{ spot: from }, { spot: to }]: JourneyEnd[],
    maxWalk: number
  ): number | undefined {
    const { timetable } = this;
    if (from.stop !== undefined && to.stop !== undefined) {
      const [a, b] = [from.stop, to.stop];
      if (timetable.stationOf(a) === b || timetable.stationOf(b) === a)
        return 0;
    }
    const metres = walkMetres(from, to);
    const isWalkable =
      metres <= maxWalk && this.walking.isPossible(from, to, metres);
    return isWalkable ? metres : undefined;
  }

  /**
   * Searches first as if nothing were cancelled. Usually that touches no
   * cancellation and is the answer; otherwise it shows what has been lost.
   */
  private findJourneys(
    request: PlanRequest,
    data: RaptorData,
    ends: JourneyEnd[],
    plainWalk: number | undefined
  ): Journey[] {
    const places = ends.map(end => end.place);
    const seconds = plainWalk && accessSeconds(plainWalk);
    const find = (kinds: number): Journey[] =>
      chooseItineraries(
        this.itineraries(request, data, ends, kinds),
        seconds
      ).map(found => describeItinerary(this.timetable, data, places, found));

    const modes = modeBits(request.modes);
    const asPlanned = find(modes | DISRUPTED);
    const lost = asPlanned.filter(isJourneyCancelled).slice(0, MAX_CANCELLED);
    let usable = lost.length > 0 ? find(modes) : asPlanned;
    if (plainWalk && seconds) {
      const early = request.timeMode === 'arrive' ? seconds * SECOND : 0;
      const walk = describeWalk(places, plainWalk, request.time - early);
      usable = withWalk(walk, usable);
    }
    return [...usable.slice(0, MAX_JOURNEYS - lost.length), ...lost];
  }

  /** Best first: by earliest arrival, or for Arrive By, latest departure. */
  private *itineraries(
    { time, timeMode, maxWalk }: PlanRequest,
    data: RaptorData,
    ends: JourneyEnd[],
    kinds: number
  ): Generator<Itinerary> {
    const { transfers } = this;
    const sign: TimeSign = timeMode === 'depart' ? 1 : -1;
    const [access, egress] = ends.map(e => accessEgressOf(this.nodes, e));
    const forwards = new Direction(
      data,
      transfers,
      1,
      kinds & ~DISRUPTED,
      maxWalk
    );
    const context: TransferContext = { forwards, transfers, access, egress };
    const searchTime = (instant: number): number =>
      Math.ceil((sign * (instant - data.origin)) / SECOND) | 0;
    // To the end of the next day, or back to the start of the day before.
    const day = toWallTime(time).day + (sign === 1 ? 2 : -1);
    const earliest = searchTime(time);
    const found = this.search.journeys({
      forward: new Direction(data, transfers, sign, kinds, maxWalk),
      reverse: new Direction(
        data,
        transfers,
        -sign as TimeSign,
        kinds,
        maxWalk
      ),
      origin: [...(sign === 1 ? access : egress).values()],
      target: [...(sign === 1 ? egress : access).values()],
      earliest,
      latest: searchTime(fromWallTime({ day, minute: 0 })),
    });
    let best: number | undefined;
    for (const { arrival, rides } of found) {
      best ??= arrival;
      // The earliest arrival of all is never traded for a shorter walk.
      const latest = arrival === best ? best : Infinity;
      yield optimiseTransfers(
        context,
        rides,
        sign === 1
          ? { earliest, latest }
          : { earliest: -Infinity, latest: -earliest }
      );
    }
  }
}
