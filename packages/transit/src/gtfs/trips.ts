// trips.txt and frequencies.txt, and the count of trips lost to faults.
import { NONE } from '../collections/packed';
import type { FeedServices } from './calendar';
import { badCell, idIn, NO_TIME, timeIn, wholeNumberIn } from './cells';
import type { Feed } from './feed';
import type { FeedRoutes } from './routes';
import { isHiddenTrip } from '../timetable/tfnsw';

export interface FeedTrip {
  id: string;
  rowNumber: number;
  route: number;
  service: number;
  headsign: string;
  /** 0, 1 or NONE. */
  direction: number;
  blockId: string;
  shapeId: string;
  /** The departures that frequencies.txt gives it. */
  repeats: number[] | null;
  /** Where stop_times.txt last listed it; see `StopTimes`. */
  lastRowGroup: number;
  isFaulty: boolean;
}

/** Past this share of faulty trips, the feed itself is taken to be broken. */
const MAX_FAULTY_SHARE = 0.05;
const MAX_TRIPS = 3_000_000;

export class FeedTrips {
  /** Null for a trip that is left out. */
  readonly byId = new Map<string, FeedTrip | null>();
  readonly list: FeedTrip[] = [];
  private faultCount = 0;
  private firstFault: Error | undefined;
  private departureCount = 0;

  constructor(private readonly feed: Feed) {}

  /** One bad trip must not cost a whole city its timetable. */
  skip(trip: FeedTrip | null, fault: Error): void {
    if (trip?.isFaulty) return;
    if (trip) trip.isFaulty = true;
    this.faultCount++;
    this.firstFault ??= fault;
    this.feed.warn(fault, 'trip skipped');
  }

  refuseIfBroken(): void {
    const { firstFault, faultCount } = this;
    const total = faultCount + this.list.filter(trip => !trip.isFaulty).length;
    if (!firstFault || faultCount <= total * MAX_FAULTY_SHARE) return;
    firstFault.message += ` (${faultCount} of ${total} trips are faulty)`;
    throw firstFault;
  }

  async read(routes: FeedRoutes, services: FeedServices): Promise<void> {
    await this.feed.read(
      'trips.txt',
      {
        required: ['route_id', 'service_id', 'trip_id'],
        optional: ['trip_headsign', 'direction_id', 'block_id', 'shape_id'],
      },
      row => {
        const id = idIn(row, 'trip_id');
        if (this.byId.has(id))
          return this.skip(null, badCell(row, 'trip_id', 'is repeated'));
        this.byId.set(id, null);
        const route = routes.positions.get(row.text('route_id'));
        const service = services.positions.get(row.text('service_id'));
        const headsign = row.text('trip_headsign');
        if (route === NONE || isHiddenTrip(id, headsign)) return;
        if (route === undefined)
          return this.skip(
            null,
            badCell(row, 'route_id', 'is not in routes.txt')
          );
        if (service === undefined)
          return this.skip(
            null,
            badCell(row, 'service_id', 'is in no calendar')
          );
        this.countDepartures(1, row);
        const trip: FeedTrip = {
          id,
          rowNumber: row.rowNumber,
          route,
          service,
          headsign,
          direction: [0, 1].indexOf(parseFloat(row.text('direction_id'))),
          blockId: row.text('block_id'),
          shapeId: row.text('shape_id'),
          repeats: null,
          lastRowGroup: NONE,
          isFaulty: false,
        };
        this.byId.set(id, trip);
        this.list.push(trip);
      }
    );
  }

  async readFrequencies(): Promise<void> {
    await this.feed.readIfPresent(
      'frequencies.txt',
      { required: ['trip_id', 'start_time', 'end_time', 'headway_secs'] },
      row => {
        const trip = this.byId.get(row.text('trip_id'));
        if (trip === undefined)
          this.feed.warn(
            badCell(row, 'trip_id', 'is not in trips.txt'),
            'row skipped'
          );
        if (!trip) return;
        const start = timeIn(row, 'start_time');
        const end = timeIn(row, 'end_time');
        const headway = wholeNumberIn(row, 'headway_secs');
        if (start === NO_TIME || end < start || headway === 0)
          return this.skip(trip, row.error('the period or headway is empty'));
        const count = Math.max(1, Math.ceil((end - start) / headway));
        this.countDepartures(count, row);
        trip.repeats ??= [];
        for (let i = 0; i < count; i++) trip.repeats.push(start + i * headway);
      }
    );
  }

  private countDepartures(
    count: number,
    row: { error(cause: string): Error }
  ): void {
    if ((this.departureCount += count) > MAX_TRIPS)
      throw row.error(`more than the limit of ${MAX_TRIPS} trips`);
  }
}
