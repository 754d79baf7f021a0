// stop_times.txt. Consecutive rows of one trip form a row group, and groups
// that differ only in their start time are stored once. So the file may be in
// any order, and is never held row by row.
import { CAN_ALIGHT, CAN_BOARD } from '../timetable/layout';
import { isEmptyTrainSign } from '../timetable/tfnsw';
import { NONE } from '../collections/packed';
import { badCell, NO_TIME, timeIn, wholeNumberIn } from './cells';
import type { Feed, FeedRow } from './feed';
import { IntList, SequencePool, type TextPool } from '../collections/pools';
import type { FeedStops } from './stops';
import type { FeedTrip, FeedTrips } from './trips';

export interface StopTime {
  rowNumber: number;
  stop: number;
  flags: number;
  sequence: number;
  headsign: number;
  /** May be NO_TIME, like `departure`. */
  arrival: number;
  departure: number;
}

const COLUMNS = {
  required: [
    'trip_id',
    'arrival_time',
    'departure_time',
    'stop_id',
    'stop_sequence',
  ],
  optional: ['stop_headsign', 'pickup_type', 'drop_off_type'],
} as const;
type Row = FeedRow<(typeof COLUMNS)[keyof typeof COLUMNS][number]>;

const NOT_AVAILABLE = 1;
const ROW_GROUP_SIZE = 5;

export class StopTimes {
  private readonly callPool = new SequencePool();
  private readonly timePool = new SequencePool();
  /** Calls, times, base time, first row and the trip's previous group. */
  private readonly rowGroups = new IntList();

  private tripId: string | undefined;
  private trip: FeedTrip | null = null;
  private firstRow = 0;
  private nextRow = 0;
  private baseTime = NO_TIME;
  private readonly calls = new IntList();
  private readonly times = new IntList();

  constructor(
    private readonly trips: FeedTrips,
    private readonly stops: FeedStops,
    private readonly headsigns: TextPool
  ) {}

  async read(feed: Feed): Promise<void> {
    await feed.read('stop_times.txt', COLUMNS, row => {
      const tripId = row.text('trip_id');
      if (tripId !== this.tripId || row.rowNumber !== this.nextRow)
        this.startRowGroup(tripId, row);
      this.nextRow = row.rowNumber + 1;
      if (this.trip) this.addCall(this.trip, row);
    });
    this.endRowGroup();
  }

  /** In order of `stop_sequence`. */
  callsOf({ lastRowGroup }: FeedTrip): StopTime[] {
    const found: StopTime[] = [];
    const { values } = this.rowGroups;
    for (
      let at = lastRowGroup;
      at !== NONE;
      at = values[at + ROW_GROUP_SIZE - 1]
    ) {
      const calls = this.callPool.at(values[at]);
      const times = this.timePool.at(values[at + 1]);
      const timeAt = (i: number): number =>
        times[i] === NO_TIME ? NO_TIME : times[i] + values[at + 2];
      for (let i = 0; i * 2 < times.length; i++) {
        found.push({
          rowNumber: values[at + 3] + i,
          stop: calls[i * 4],
          flags: calls[i * 4 + 1],
          sequence: calls[i * 4 + 2],
          headsign: calls[i * 4 + 3],
          arrival: timeAt(i * 2),
          departure: timeAt(i * 2 + 1),
        });
      }
    }
    return found.sort(
      (a, b) => a.sequence - b.sequence || a.rowNumber - b.rowNumber
    );
  }

  private startRowGroup(tripId: string, row: Row): void {
    this.endRowGroup();
    const trip = this.trips.byId.get(tripId);
    if (trip === undefined) {
      this.trips.byId.set(tripId, null);
      this.trips.skip(null, badCell(row, 'trip_id', 'is not in trips.txt'));
    }
    this.tripId = tripId;
    this.trip = trip ?? null;
    this.firstRow = row.rowNumber;
  }

  private addCall(trip: FeedTrip, row: Row): void {
    const stop = this.stops.positions.get(row.text('stop_id'));
    if (stop === undefined) {
      const cause = 'is an undefined stop: it is not in stops.txt';
      return this.trips.skip(trip, badCell(row, 'stop_id', cause));
    }
    const headsign = row.text('stop_headsign');
    this.calls.push(stop);
    this.calls.push(
      (wholeNumberIn(row, 'pickup_type', 0) === NOT_AVAILABLE ? 0 : CAN_BOARD) |
        (wholeNumberIn(row, 'drop_off_type', 0) === NOT_AVAILABLE
          ? 0
          : CAN_ALIGHT)
    );
    this.calls.push(wholeNumberIn(row, 'stop_sequence'));
    const isSigned = headsign !== '' && !isEmptyTrainSign(headsign);
    this.calls.push(isSigned ? this.headsigns.add(headsign) : NONE);
    this.addTime(timeIn(row, 'arrival_time'));
    this.addTime(timeIn(row, 'departure_time'));
  }

  private addTime(time: number): void {
    if (this.baseTime === NO_TIME) this.baseTime = time;
    this.times.push(time === NO_TIME ? NO_TIME : time - this.baseTime);
  }

  private endRowGroup(): void {
    const { trip, rowGroups } = this;
    if (trip) {
      const at = rowGroups.length;
      rowGroups.push(this.callPool.add(this.calls));
      rowGroups.push(this.timePool.add(this.times));
      rowGroups.push(this.baseTime);
      rowGroups.push(this.firstRow);
      rowGroups.push(trip.lastRowGroup);
      trip.lastRowGroup = at;
    }
    this.calls.length = 0;
    this.times.length = 0;
    this.baseTime = NO_TIME;
  }
}
