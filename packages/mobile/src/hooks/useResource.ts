// Loads a resource while its screen is showing, and falls back to its stored copy.
import { SECOND, type Meta } from '@sydney-transit/shared';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { now } from '../stores/clock';
import { offlineFailure, type Failure } from '../services/failure';
import type { Resource } from '../services/resource';
import type { StoredReply } from '../stores/storage/replySlots';
import { useIsOffline } from '../stores/connection';
import { getStored } from '../stores/stored';
import { useIsShowing } from './useIsShowing';

export interface ResourceStatus {
  /** Null until there is a reply to show, like `receivedAt`. */
  meta: Meta | null;
  receivedAt: number | null;
  /** Why the latest attempt failed; an earlier reply may still be showing. */
  failure: Failure | null;
  /** Waiting for a first answer, one that is overdue, or one that `refresh` asked for. */
  loading: boolean;
  /** Waiting for an answer that `refresh` asked for. */
  refreshing: boolean;
  /** The reply is from an earlier visit or attempt: show none of it as live. */
  isOld: boolean;
  refresh: () => void;
}

export interface ResourceState<Data> extends ResourceStatus {
  data: Data | null;
}

interface Options<Data> {
  refreshMs?: number;
  /** Once answered, is not loaded again on return to the screen or the network. */
  once?: boolean;
  /** Waits this long before loading a changed resource, as for typing. */
  debounceMs?: number;
  /** Shows the last resource's reply until the new one has answered. */
  keepPrevious?: boolean;
  /** Accepts the stored reply to another request, if it answers this one too. */
  acceptsStored?: (reply: StoredReply<Data>) => boolean;
}

interface Outcome<Data> {
  id: string;
  attempt: number;
  reply: StoredReply<Data> | null;
  failure: Failure | null;
}

/** For a resource that follows a search field or a moving map. */
export const WHILE_CHANGING = { debounceMs: 120, keepPrevious: true };

const RETRY_MS = 15 * SECOND;

function storedReply<Data>(
  { id, slot }: Resource<Data>,
  accepts: Options<Data>['acceptsStored']
): StoredReply<Data> | null {
  const replies = (slot ? getStored(slot) : []) as StoredReply<Data>[];
  return (
    replies.find(reply => reply.id === id) ??
    (accepts && replies.find(accepts)) ??
    null
  );
}

/** True on return to a screen whose polling had stopped for a while. */
export function isOverdue(
  { receivedAt }: Pick<StoredReply, 'receivedAt'>,
  refreshMs = Infinity
): boolean {
  return now() - receivedAt > 2 * refreshMs;
}

/** A null resource loads nothing. Each poll waits for the one before it. */
export function useResource<Data>(
  resource: Resource<Data> | null,
  {
    refreshMs,
    once,
    debounceMs = 0,
    keepPrevious,
    acceptsStored,
  }: Options<Data> = {}
): ResourceState<Data> {
  const offline = useIsOffline();
  const active = useIsShowing() && !offline;
  const [outcome, setOutcome] = useState<Outcome<Data> | null>(null);
  const [attempt, setAttempt] = useState(0);
  const id = resource?.id;
  const current = outcome?.id === id ? outcome : null;
  const isSettled = once && current?.attempt === attempt && !current.failure;
  const load = useEffectEvent((signal: AbortSignal) => resource?.load(signal));

  useEffect(() => {
    if (id === undefined || !active || isSettled) return;
    const controller = new AbortController();
    const { signal } = controller;
    const poll = async (): Promise<void> => {
      const startedAt = Date.now();
      let wait = refreshMs;
      try {
        const reply = (await load(signal)) ?? null;
        if (!signal.aborted) setOutcome({ id, attempt, reply, failure: null });
      } catch (error) {
        if (signal.aborted) return;
        const failure = error as Failure;
        setOutcome(last => ({
          id,
          attempt,
          failure,
          reply: last?.id === id ? last.reply : null,
        }));
        if (failure.kind !== 'refused')
          wait = Math.min(wait ?? RETRY_MS, RETRY_MS);
      }
      if (wait === undefined || signal.aborted) return;
      timer = setTimeout(() => void poll(), startedAt + wait - Date.now());
    };
    let timer = setTimeout(() => void poll(), debounceMs);
    return () => {
      controller.abort();
      clearTimeout(timer);
    };
  }, [id, active, isSettled, attempt, refreshMs, debounceMs]);

  const previous =
    keepPrevious && resource && !current && !offline ? outcome : null;
  const loaded = (current ?? previous)?.reply ?? null;
  const reply = loaded ?? (resource && storedReply(resource, acceptsStored));
  const failure =
    offline && resource ? offlineFailure() : (current?.failure ?? null);
  const refreshing =
    !offline && current !== null && current.attempt !== attempt;
  const isAwaited =
    !current || (!failure && !!loaded && isOverdue(loaded, refreshMs));
  return {
    data: reply?.data ?? null,
    meta: reply?.meta ?? null,
    receivedAt: reply?.receivedAt ?? null,
    failure,
    loading: refreshing || (resource !== null && !offline && isAwaited),
    refreshing,
    isOld:
      reply !== null &&
      (reply !== loaded || failure !== null || isOverdue(reply, refreshMs)),
    refresh: useCallback(() => setAttempt(count => count + 1), []),
  };
}

/** An old reply that may no longer be the answer. Published data stays true. */
export function isOutdated({ isOld, meta }: ResourceStatus): boolean {
  return isOld && meta?.source !== 'published';
}

/** For a screen that is switched off, not just out of date, while offline. */
export function withoutReply<Data>(
  state: ResourceState<Data>
): ResourceState<Data> {
  return { ...state, data: null, meta: null };
}
