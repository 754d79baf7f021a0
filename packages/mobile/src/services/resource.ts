// A GET that screens read through `useResource`, and its stored copy.
import { updateStored } from '../stores/stored';
import { now } from '../stores/clock';
import { call } from './http';
import {
  REPLY_SLOTS,
  type ReplySlotName,
  type StoredReply,
} from '../stores/storage/replySlots';

export interface Resource<Data> {
  /** The path and query, which two equal resources share. */
  id: string;
  /** Where its replies are kept for use offline, if they are. */
  slot?: ReplySlotName;
  load(signal?: AbortSignal): Promise<StoredReply<Data>>;
}

type Query = Record<string, string | number | undefined>;

export function defineResource<Data>(
  path: string,
  query: Query = {},
  slot?: ReplySlotName
): Resource<Data> {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`
  );
  const id = pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
  return {
    id,
    slot,
    async load(signal) {
      const reply = {
        ...(await call<Data>({ url: id, signal })),
        id,
        receivedAt: now(),
      };
      if (slot) {
        updateStored(slot, replies =>
          [reply, ...replies.filter(other => other.id !== id)].slice(
            0,
            REPLY_SLOTS[slot].capacity
          )
        );
      }
      return reply;
    },
  };
}

export function queryOf(resourceId: string): Partial<Record<string, string>> {
  const pairs = resourceId.split(/[?&]/).slice(1);
  return Object.fromEntries(
    pairs.map(
      pair => pair.split('=').map(decodeURIComponent) as [string, string]
    )
  );
}
