// Decodes a feed of trip updates, one trip at a time.
import type { PbfReader } from 'pbf';
import {
  forEachEntity,
  readNested,
  readTripDescriptor,
  unnamedTrip,
  type TripDescriptor,
} from './feedMessage';

export const STOP_RELATIONSHIP = {
  scheduled: 0,
  skipped: 1,
  noData: 2,
} as const;

export interface StopEvent {
  delay: number | null;
  /** Seconds since the epoch. */
  time: number | null;
}

export interface StopUpdate {
  sequence: number | null;
  /** Empty where the feed gives none. */
  stopId: string;
  arrival: StopEvent | null;
  departure: StopEvent | null;
  relationship: number;
}

export interface TripUpdate {
  trip: TripDescriptor;
  stops: StopUpdate[];
  /** Applies until the first stop that has a prediction of its own. */
  delay: number | null;
}

function readEventField(field: number, event: StopEvent, pbf: PbfReader): void {
  if (field === 1) event.delay = pbf.readVarint(true) | 0;
  // Some feeds write a time of zero where they have none.
  else if (field === 2) event.time = pbf.readVarint(true) || null;
}

function readEvent(pbf: PbfReader): StopEvent {
  return readNested(pbf, readEventField, { delay: null, time: null });
}

/** Field 6 stays unread: a number at TfNSW, a message in the standard. */
function readStopField(field: number, stop: StopUpdate, pbf: PbfReader): void {
  if (field === 1) stop.sequence = pbf.readVarint();
  else if (field === 2) stop.arrival = readEvent(pbf);
  else if (field === 3) stop.departure = readEvent(pbf);
  else if (field === 4) stop.stopId = pbf.readString();
  else if (field === 5) stop.relationship = pbf.readVarint();
}

function readStop(pbf: PbfReader): StopUpdate {
  return readNested(pbf, readStopField, {
    sequence: null,
    stopId: '',
    arrival: null,
    departure: null,
    relationship: STOP_RELATIONSHIP.scheduled,
  });
}

function readUpdateField(
  field: number,
  update: TripUpdate,
  pbf: PbfReader
): void {
  if (field === 1) update.trip = readTripDescriptor(pbf);
  else if (field === 2) update.stops.push(readStop(pbf));
  else if (field === 5) update.delay = pbf.readVarint(true) | 0;
}

function readUpdate(pbf: PbfReader): TripUpdate {
  const blank = { trip: unnamedTrip(), stops: [], delay: null };
  return readNested<TripUpdate>(pbf, readUpdateField, blank);
}

export function forEachTripUpdate(
  bytes: Uint8Array,
  visit: (update: TripUpdate) => void
): void {
  forEachEntity(bytes, 'tripUpdate', readUpdate, visit);
}
