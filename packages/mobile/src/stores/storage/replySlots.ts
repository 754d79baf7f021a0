// The backend's replies that are kept for use offline.
import {
  DATA_SOURCES,
  TRANSIT_MODES,
  isLoadingZone,
  isNumber,
  isStreetData,
  isText,
  isTime,
  listOf,
  oneOf,
  optional,
  shaped,
  type Envelope,
  type Guard,
} from '@sydney-transit/shared';
import { listSlot, type Slot } from './slot';

export interface StoredReply<Data = unknown> extends Envelope<Data> {
  /** Identifies the request. */
  id: string;
  receivedAt: number;
}

interface ReplySlot extends Slot<readonly StoredReply[]> {
  /** How many replies are kept, newest first. */
  capacity: number;
}

function replySlot(
  capacity: number,
  isData: Guard,
  holdsSamples = true
): ReplySlot {
  const isReply = shaped({
    id: isText,
    receivedAt: isNumber,
    data: isData,
    meta: shaped({ updatedAt: isTime, source: oneOf(DATA_SOURCES) }),
  });
  return { ...listSlot<StoredReply>(isReply, { holdsSamples }), capacity };
}

const located = { name: isText, lat: isNumber, lon: isNumber };

export const REPLY_SLOTS = {
  zoneReplies: replySlot(1, listOf(isLoadingZone), false),
  streetReplies: replySlot(1, isStreetData, false),
  boardReplies: replySlot(
    40,
    listOf(
      shaped({
        tripId: isText,
        routeName: isText,
        headsign: isText,
        mode: oneOf(TRANSIT_MODES),
        plannedTime: isTime,
        estimatedTime: optional(isTime),
      })
    )
  ),
  alertReplies: replySlot(
    1,
    listOf(
      shaped({
        id: isText,
        title: isText,
        body: isText,
        lines: listOf(isText),
        lineNames: listOf(isText),
        activeFrom: isTime,
      })
    )
  ),
  fuelReplies: replySlot(
    3,
    listOf(
      shaped({
        ...located,
        prices: listOf(
          shaped({ centsPerLitre: isNumber, lastUpdated: isTime })
        ),
      })
    )
  ),
  parkingReplies: replySlot(1, listOf(shaped({ ...located, id: isText }))),
  restAreaReplies: replySlot(
    1,
    listOf(shaped({ ...located, facilities: listOf(isText) }))
  ),
};

export type ReplySlotName = keyof typeof REPLY_SLOTS;
