// Answers for boards, maps and tracking, each saying how live it really is.
import {
  formatCount,
  formatDate,
  toIso,
  toWallTime,
  type Bounds,
  type Departure,
  type Envelope,
  type Meta,
  type TripProgress,
  type VehiclePosition,
} from '@sydney-transit/shared';
import {
  stopServices,
  networksIn,
  readPublicTripId,
  tripProgress,
  vehiclesIn,
  type BoardFilter,
  type Network,
  type Timetable,
  type TransitSnapshot,
} from '@sydney-transit/transit';
import type { Clock } from '../../config/clock';
import { notFound } from '../errors';
import type {
  Freshness,
  LiveFeeds,
  LiveReading,
  VehicleReading,
} from './liveFeeds';
import { SharedBoards } from './sharedBoards';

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

/** Says so when the networks of a stop have nothing more for it. */
function timetableNotices(networks: Network[], now: number): string[] {
  if (networks.length === 0)
    return ['No service uses this stop in the current timetable.'];
  const ended = networks.filter(({ lastDay }) => lastDay < toWallTime(now).day);
  if (ended.length === 0) return [];
  const date = formatDate(Math.max(...ended.map(({ lastDay }) => lastDay)));
  return ended.length === networks.length
    ? [`The timetable ended on ${date}, so later services are not known.`]
    : [`Part of the timetable ended on ${date}, so services may be missing.`];
}

export class LiveTransit {
  private readonly boards = new SharedBoards();

  constructor(
    private readonly feeds: LiveFeeds,
    private readonly currentTimetable: () => Timetable,
    private readonly clock: Clock
  ) {}

  async board(
    stopId: string,
    filter: BoardFilter = {}
  ): Promise<Envelope<Departure[]>> {
    const timetable = this.currentTimetable();
    const stop = timetable.findStop(stopId);
    if (stop === undefined) throw notFound('That stop is not in the timetable');
    const { networks, modes } = stopServices(timetable, stop);
    const { snapshot, readings } = await this.read(
      timetable,
      networks.map(({ name }) => name)
    );
    const [vehicles, times] = readings;
    const data = this.boards.rowsOf(snapshot, stop, filter);
    // While trip updates fail, an estimate can only have come from a position.
    const usesLive = data.some(row =>
      times.producedAt === null ? row.estimatedTime : row.realtime
    );
    const notices = timetableNotices(networks, snapshot.now);
    const meta: Meta = {
      ...metaOf(
        [times.producedAt === null ? vehicles : times],
        usesLive,
        snapshot.now
      ),
      liveUnavailable: times.liveUnavailable,
      modes,
      ...(notices.length > 0 && { notices }),
    };
    return { data, meta };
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
    const data = tripProgress(snapshot, reference);
    if (!data) throw unknownTrip();
    const usesLive =
      data.vehicle !== null ||
      (readings[1].producedAt !== null &&
        (data.cancelled ||
          data.remainingStops.some(
            stop => stop.cancelled || stop.estimatedTime
          )));
    return { data, meta: metaOf(readings, usesLive, snapshot.now) };
  }

  private async read(
    timetable: Timetable,
    networks: string[]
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
