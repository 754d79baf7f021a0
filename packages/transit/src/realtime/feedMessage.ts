// Reads the envelope of a GTFS-Realtime message, and the parts that its kinds
// share. Fields go by number and unknown ones are skipped, because TfNSW's
// numbering clashes with the standard schema's.
import { dayOf, SECOND } from '@sydney-transit/shared';
import { PbfReader } from 'pbf';

const LENGTH_DELIMITED = 2;

/** The fields of FeedEntity that hold each kind of message. */
export const ENTITY_FIELD = { tripUpdate: 3, vehicle: 4, alert: 5 } as const;

export const TRIP_RELATIONSHIP = {
  scheduled: 0,
  added: 1,
  unscheduled: 2,
  cancelled: 3,
  replacement: 5,
  deleted: 7,
  new: 8,
} as const;

export interface TripDescriptor {
  /** Empty where the feed gives none, like `routeId`. */
  tripId: string;
  routeId: string;
  /** Seconds from the start of the service day. */
  startTime: number | null;
  /** The service day. */
  startDay: number | null;
  relationship: number;
}

/** Leaving a field unread skips it. */
type FieldReader<Result> = (
  field: number,
  result: Result,
  pbf: PbfReader
) => void;

function malformed(): Error {
  return new Error('The reply is not a whole GTFS-Realtime message');
}

/** pbf trusts lengths, so a cut-off message would otherwise pass as whole. */
function readUntil<Result>(
  pbf: PbfReader,
  end: number,
  readField: FieldReader<Result>,
  result: Result
): Result {
  if (!(end <= pbf.length)) throw malformed();
  pbf.readFields(readField, result, end);
  if (pbf.pos !== end) throw malformed();
  return result;
}

/** Reads the message that the current field holds into `result`. */
export function readNested<Result>(
  pbf: PbfReader,
  readField: FieldReader<Result>,
  result: Result
): Result {
  if (pbf.type !== LENGTH_DELIMITED) throw malformed();
  return readUntil(pbf, pbf.readVarint() + pbf.pos, readField, result);
}

function readWhole(bytes: Uint8Array, readField: FieldReader<null>): void {
  readUntil(new PbfReader(bytes), bytes.length, readField, null);
}

/** The instant in the header, or null if it has none. Throws on garbage. */
export function readFeedTimestamp(bytes: Uint8Array): number | null {
  const header = { version: '', seconds: 0 };
  const readHeaderField: FieldReader<null> = (field, _, pbf) => {
    if (field === 1) header.version = pbf.readString();
    else if (field === 3) header.seconds = pbf.readVarint();
  };
  readWhole(bytes, (field, _, pbf) => {
    if (field === 1) readNested(pbf, readHeaderField, null);
  });
  if (!/^\d+\.\d+$/.test(header.version)) throw malformed();
  return header.seconds * SECOND || null;
}

/**
 * Hands over each message of one kind as it is read, so that a large feed never
 * exists as objects. `read` starts at the message: use `readNested`.
 */
export function forEachEntity<Message>(
  bytes: Uint8Array,
  kind: keyof typeof ENTITY_FIELD,
  read: (pbf: PbfReader) => Message,
  visit: (message: Message, entityId: string) => void
): void {
  interface Entity {
    id: string;
    deleted: boolean;
    message: Message | null;
  }
  const readEntityField: FieldReader<Entity> = (field, entity, pbf) => {
    if (field === 1) entity.id = pbf.readString();
    else if (field === 2) entity.deleted = pbf.readBoolean();
    else if (field === ENTITY_FIELD[kind]) entity.message = read(pbf);
  };
  readWhole(bytes, (field, _, pbf) => {
    if (field !== 2) return;
    const blank: Entity = { id: '', deleted: false, message: null };
    const { id, deleted, message } = readNested(pbf, readEntityField, blank);
    if (message !== null && !deleted) visit(message, id);
  });
}

function secondsOf(clock: string): number | null {
  const parts = /^(\d{1,3}):(\d\d):(\d\d)$/.exec(clock);
  return parts && +parts[1] * 3600 + +parts[2] * 60 + +parts[3];
}

function dayOfDate(date: string): number | null {
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(date);
  return (
    parts && dayOf({ year: +parts[1], month: +parts[2], dayOfMonth: +parts[3] })
  );
}

function readTripField(
  field: number,
  trip: TripDescriptor,
  pbf: PbfReader
): void {
  if (field === 1) trip.tripId = pbf.readString();
  else if (field === 2) trip.startTime = secondsOf(pbf.readString());
  else if (field === 3) trip.startDay = dayOfDate(pbf.readString());
  else if (field === 4) trip.relationship = pbf.readVarint();
  else if (field === 5) trip.routeId = pbf.readString();
}

export function unnamedTrip(): TripDescriptor {
  return {
    tripId: '',
    routeId: '',
    startTime: null,
    startDay: null,
    relationship: TRIP_RELATIONSHIP.scheduled,
  };
}

export function readTripDescriptor(pbf: PbfReader): TripDescriptor {
  return readNested(pbf, readTripField, unnamedTrip());
}
