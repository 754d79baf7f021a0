// Answers for boards, maps and tracking, each saying how live it really is.
import {
  formatCount,
  toIso,
  type Bounds,
  type Departure,
  type Envelope,
  type Meta,
  type SignedRoute,
  type TripProgress,
  type VehiclePosition,
} from '@sydney-transit/shared';
import {
  currentRun,
  departureBoard,
  headsignOfRun,
  networksAt,
  networksIn,
  nextPosition,
  publicTripId,
  readPublicTripId,
  remainingStops,
  shapeBetween,
  lineOfRun,
  vehicleOn,
  vehiclesIn,
  type TransitSnapshot,
  type Timetable,
} from '@sydney-transit/transit';
import type { Clock } from '../../config/clock';
import { notFound } from '../errors';
import type {
  Freshness,
  LiveFeeds,
  LiveReading,
  VehicleReading,
} from './liveFeeds';

const LOADING_NOTICE = 'Some live data is still loading.';

const thinnedNotice = (limit: number): string =>
  `Showing ${formatCount(limit, 'vehicle')}. Zoom in to see them all.`;

const unknownTrip = (): Error => notFound('That trip is not in the timetable');

/** `usesLive` says whether anything in the reply came from the feeds. */
function metaOf(readings: Freshness[], usesLive: boolean, now: number): Meta {
  const times = readings.map(({ producedAt }) => producedAt ?? now);
  return {
    updatedAt: toIso(usesLive ? Math.min(...times) : now),
    source: usesLive ? 'live' : 'scheduled',
    liveUnavailable: readings.some(reading => reading.liveUnavailable),
  };
}

export class LiveTransit {
  constructor(
    private readonly feeds: LiveFeeds,
    private readonly currentTimetable: () => Timetable,
    private readonly clock: Clock
  ) {}

  async board(
    stopId: string,
    route: Partial<SignedRoute>
  ): Promise<Envelope<Departure[]>> {
    const timetable = this.currentTimetable();
    const stop = timetable.findStop(stopId);
    if (stop === undefined) throw notFound('That stop is not in the timetable');
    const times = await this.feeds.liveTimes(
      timetable,
      networksAt(timetable, stop)
    );
    const now = this.clock.now();
    const data = departureBoard(timetable, times.live, { ...route, stop, now });
    const usesLive = data.some(row => row.realtime);
    return { data, meta: metaOf([times], usesLive, now) };
  }

  async vehiclesIn(
    box: Bounds,
    limit: number
  ): Promise<Envelope<VehiclePosition[]>> {
    const timetable = this.currentTimetable();
    const { snapshot, readings } = await this.read(
      timetable,
      networksIn(timetable, box)
    );
    const { vehicles, isThinned } = vehiclesIn(snapshot, box, limit);
    const meta = metaOf(readings, snapshot.vehicles.length > 0, snapshot.now);
    const notices = isThinned ? [thinnedNotice(limit)] : [];
    // A city has more feeds than the rate limit lets through in one wait.
    const isWarmingUp =
      meta.liveUnavailable &&
      readings[0].hasLiveFeed &&
      !readings.some(({ isFailing }) => isFailing);
    if (isWarmingUp) {
      meta.liveUnavailable = false;
      notices.push(LOADING_NOTICE);
    }
    return {
      data: vehicles,
      meta: notices.length > 0 ? { ...meta, notices } : meta,
    };
  }

  async progress(tripId: string): Promise<Envelope<TripProgress>> {
    const timetable = this.currentTimetable();
    const reference = readPublicTripId(timetable, tripId);
    const network = timetable.networks.find(
      ({ name }) => name === reference?.network
    );
    if (!reference || !network) throw unknownTrip();
    const { snapshot, readings } = await this.read(timetable, [network.name]);
    const { live, now } = snapshot;
    const { trip, gtfsId, day } = reference;
    const run =
      trip === undefined
        ? live.findAdded(gtfsId, day)
        : currentRun(timetable, live, trip, day);
    if (!run) throw unknownTrip();

    const last = run.calls.length - 1;
    const next = Math.min(nextPosition(timetable, run, now), last);
    const data: TripProgress = {
      tripId: publicTripId(timetable, run),
      ...lineOfRun(timetable, run),
      headsign: headsignOfRun(timetable, run, next),
      cancelled: run.cancelled,
      remainingStops: remainingStops(timetable, run, now),
      encodedShape: shapeBetween(timetable, run, 0, last),
      vehicle: vehicleOn(snapshot, run),
    };
    const usesLive =
      data.vehicle !== null ||
      data.cancelled ||
      data.remainingStops.some(stop => stop.cancelled || stop.estimatedTime);
    return { data, meta: metaOf(readings, usesLive, now) };
  }

  private async read(
    timetable: Timetable,
    networks: Set<string> | string[]
  ): Promise<{
    snapshot: TransitSnapshot;
    readings: [VehicleReading, LiveReading];
  }> {
    const readings = await Promise.all([
      this.feeds.vehicles(timetable, networks),
      this.feeds.liveTimes(timetable, networks),
    ]);
    const [{ vehicles }, { live }] = readings;
    const snapshot = { timetable, live, vehicles, now: this.clock.now() };
    return { snapshot, readings };
  }
}
