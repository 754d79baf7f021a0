// The record of a driver's stops, for when a fine arrives.
import { toCsv } from '../helpers/csv';
import { isNumber, isText, optional, orNull, shaped } from '../helpers/guards';
import { formatClock } from '../time/format';
import { DAY } from '../time/sydney';
import { sightingDate } from './corrections';
import { isShown, type Shown, type ZoneStop } from './stop';
import { VEHICLE_LABELS } from '../model/vehicles';

export const STOP_RECORD_DAYS = 90;
/** These keep the record under the 2 MB that Android can read as one value. */
const MOST_STOPS = 3000;
const LONGEST_DOCKET = 200;

export interface RecordedStop {
  zoneId: string;
  street: string;
  kerb: string;
  docket: string;
  arrivedAt: number;
  /** Null until the driver says that they have left, which they may never do. */
  leftAt: number | null;
  shown?: Shown;
}

export const isRecordedStop = shaped<RecordedStop>({
  zoneId: isText,
  street: isText,
  kerb: isText,
  docket: isText,
  arrivedAt: isNumber,
  leftAt: orNull(isNumber),
  shown: optional(isShown),
});

export function recordOf(stop: ZoneStop, leftAt: number | null): RecordedStop {
  const { zoneId, street, kerb, door, shown } = stop;
  const docket = (stop.docket ?? door?.name ?? '').slice(0, LONGEST_DOCKET);
  const arrivedAt = stop.startedAt;
  return { zoneId, street, kerb, docket, arrivedAt, leftAt, shown };
}

/** `stops` is newest first. The same list if none has lapsed. */
export function keptStops(
  stops: readonly RecordedStop[],
  now: number
): readonly RecordedStop[] {
  const kept = stops
    .filter(({ arrivedAt }) => arrivedAt > now - STOP_RECORD_DAYS * DAY)
    .slice(0, MOST_STOPS);
  return kept.length === stops.length ? stops : kept;
}

const stamp = (instant: number): string =>
  `${sightingDate(instant)} ${formatClock(instant)}`;

const COLUMNS: Record<string, (stop: RecordedStop) => string> = {
  arrived: ({ arrivedAt }) => stamp(arrivedAt),
  left: ({ leftAt }) => (leftAt === null ? '' : stamp(leftAt)),
  zone_id: ({ zoneId }) => zoneId,
  street: ({ street }) => street,
  kerb: ({ kerb }) => kerb,
  docket: ({ docket }) => docket,
  vehicle: ({ shown }) => (shown ? VEHICLE_LABELS[shown.vehicle].name : ''),
  hours_shown: ({ shown }) => shown?.hours ?? '',
  answer_shown: ({ shown }) => shown?.answer ?? '',
};

/** Times are Sydney's. */
export function stopsCsv(stops: readonly RecordedStop[]): string {
  return toCsv([
    Object.keys(COLUMNS),
    ...stops.map(stop => Object.values(COLUMNS).map(cell => cell(stop))),
  ]);
}
