// Reads and writes a GTFS-Realtime message, one entity at a time.
import { SECOND } from '@sydney-transit/shared';
import { PbfReader, PbfWriter, type DeepPartial } from 'pbf';
import {
  readFeedEntity,
  readFeedMessage,
  writeFeedEntity,
  writeFeedMessage,
  type FeedEntity,
  type FeedMessage,
} from './generated/gtfsRealtime';

const malformed = (): Error =>
  new Error('The reply is not a whole GTFS-Realtime message');

/** pbf trusts lengths, so a cut-off message would otherwise pass as whole. */
function decode<Message>(
  bytes: Uint8Array,
  read: (pbf: PbfReader) => Message
): Message {
  const pbf = new PbfReader(bytes);
  const message = read(pbf);
  if (pbf.pos !== bytes.length) throw malformed();
  return message;
}

function encode<Message>(
  message: Message,
  write: (message: Message, pbf: PbfWriter) => void
): Uint8Array {
  const pbf = new PbfWriter();
  write(message, pbf);
  return pbf.finish();
}

function decodeMessage(bytes: Uint8Array): FeedMessage {
  const message = decode(bytes, readFeedMessage);
  if (!/^\d+\.\d+$/.test(message.header?.version ?? '')) throw malformed();
  return message;
}

/** The instant in the header, or null if it has none. Throws on garbage. */
export function readFeedTimestamp(bytes: Uint8Array): number | null {
  return (decodeMessage(bytes).header?.timestamp ?? 0) * SECOND || null;
}

/** Decodes lazily, so that a large feed never exists as objects. */
export function* entitiesOf(bytes: Uint8Array): Generator<FeedEntity> {
  for (const entityBytes of decodeMessage(bytes).entities) {
    const entity = decode(entityBytes, readFeedEntity);
    if (!entity.isDeleted) yield entity;
  }
}

export function encodeFeed(
  now: number,
  entities: DeepPartial<FeedEntity>[]
): Uint8Array {
  const message = {
    header: { version: '2.0', timestamp: Math.floor(now / SECOND) },
    entities: entities.map(entity => encode(entity, writeFeedEntity)),
  };
  return encode(message, writeFeedMessage);
}
