// Plans journeys on one timetable. It knows nothing of HTTP, files or threads.
import {
  DEFAULT_WALK_LIMIT,
  MAX_JOURNEYS,
  SECOND,
  TIME_MODES,
  TRANSIT_MODES,
  isJourneyCancelled,
  orderJourneys,
  toWallTime,
  type Journey,
} from '@sydney-transit/shared';
import { modeBits, type StopIndex, type TripIndex } from '../timetable/layout';
import type { LiveFeedData } from '../timetable/liveTimes';
import type { Timetable } from '../timetable/timetable';
import { findEnds, plainWalkMetres, type JourneyEnd } from './accessEgress';
import { withWalk } from './choose';
import { describeItinerary, describeWalk } from './describe';
import { ItineraryFinder } from './itineraries';
import { networksTouched } from './networks';
import { Nodes } from './nodes';
import { coverageNotices, emptyNotices, longWalkNotices } from './notices';
import { DISRUPTED, type RaptorData } from './raptorData';
import { RaptorDataCache } from './raptorDataCache';
import type { Plan, PlanRequest } from './request';
import { Walking, accessSeconds } from './walking';

/** Cancelled journeys take the places of at most this many usable ones. */
const MAX_CANCELLED = 2;
const WARM_UP_PLANS = 6;

export class Planner {
  private readonly walking: Walking;
  private readonly finder: ItineraryFinder;
  private readonly cache: RaptorDataCache;

  constructor(private readonly timetable: Timetable) {
    const nodes = new Nodes(timetable);
    this.walking = new Walking(timetable);
    this.finder = new ItineraryFinder(timetable, this.walking, nodes);
    this.cache = new RaptorDataCache(timetable, nodes);
  }

  /** Builds the day's data and runs some plans, so that the first is quick. */
  warmUp(time: number): void {
    const { timetable } = this;
    this.cache.warmUp(toWallTime(time).day);
    // Most trips are in the city, so these ends are like those that people ask for.
    const stopAt = (share: number): StopIndex => {
      const trip = Math.floor(share * timetable.tripCount) as TripIndex;
      return timetable.callStop(timetable.tripPattern(trip), 0);
    };
    for (let i = 0; i < WARM_UP_PLANS; i++) {
      const share = i / WARM_UP_PLANS / 2;
      this.plan({
        from: stopAt(share),
        to: stopAt(share + 0.5),
        time,
        timeMode: TIME_MODES[i % 2],
        modes: TRANSIT_MODES,
        maxWalk: DEFAULT_WALK_LIMIT,
      });
    }
  }

  plan(request: PlanRequest, feeds: readonly LiveFeedData[] = []): Plan {
    const { timetable, walking } = this;
    const ends = findEnds(timetable, walking, request);
    if (plainWalkMetres(timetable, walking, ends, 0) === 0) {
      const notices = ['The start and the destination are the same place.'];
      return { journeys: [], notices, networks: [] };
    }
    const data = this.cache.get(toWallTime(request.time).day, feeds);
    const journeys = this.findJourneys(request, data, ends);
    const wouldFind = (change: Partial<PlanRequest>): boolean => {
      const other = { ...request, ...change };
      return (
        this.findJourneys(other, data, findEnds(timetable, walking, other))
          .length > 0
      );
    };
    return {
      journeys: orderJourneys(journeys, request.timeMode),
      notices: [
        ...coverageNotices(timetable, request),
        ...(journeys.length === 0
          ? emptyNotices(timetable, walking, request, ends, wouldFind)
          : longWalkNotices(journeys, request)),
      ],
      networks: networksTouched(timetable, request, ends, journeys),
    };
  }

  /**
   * Searches first as if nothing were cancelled. Usually that touches no
   * cancellation and is the answer; otherwise it shows what has been lost.
   */
  private findJourneys(
    { time, timeMode, modes, maxWalk }: PlanRequest,
    data: RaptorData,
    ends: JourneyEnd[]
  ): Journey[] {
    const { timetable, walking } = this;
    const places = ends.map(end => end.place);
    const sign = timeMode === 'depart' ? 1 : -1;
    const find = (kinds: number): Journey[] => {
      const { itineraries, plainWalk } = this.finder.find({
        ...{ data, time, kinds, ends, maxWalk },
        sign,
        plainWalk: plainWalkMetres(timetable, walking, ends, maxWalk),
      });
      const journeys = itineraries.map(found =>
        describeItinerary(timetable, data, places, found)
      );
      if (!plainWalk) return journeys;
      const early = sign === 1 ? 0 : accessSeconds(plainWalk) * SECOND;
      return withWalk(describeWalk(places, plainWalk, time - early), journeys);
    };
    const asPlanned = find(modeBits(modes) | DISRUPTED);
    const lost = asPlanned.filter(isJourneyCancelled).slice(0, MAX_CANCELLED);
    const usable = lost.length > 0 ? find(modeBits(modes)) : asPlanned;
    return [...usable.slice(0, MAX_JOURNEYS - lost.length), ...lost];
  }
}
