// A `PushChannel` that long-polls the backend's relay while the app runs.
import { MINUTE, SECOND, type Alert } from '@sydney-transit/shared';
import { newId } from '../../helpers/newId';
import { takingTurns } from '../../helpers/takingTurns';
import type { RelayIdentity } from '../../stores/storage/pushSlots';
import { getStored, setStored, updateStored } from '../../stores/stored';
import { awaitAlerts, deleteRegistration, putRegistration } from '../api/push';
import { Failure } from '../failure';
import type { PushChannel } from './pushChannel';
import { keepTrying, pause } from './retry';

const UNKNOWN_LINES_PAUSE = 10 * MINUTE;

const handlers = new Set<(alerts: Alert[]) => void>();
/** Aborted by the next `register` or `unregister`, after which it writes nothing. */
let session = new AbortController();
let hasChangedId = false;

/** One change at a time, so that a slow registering cannot undo a deletion. */
const inTurn = takingTurns();

function isTokenRefused(error: unknown): boolean {
  return error instanceof Failure && error.status === 401;
}

function currentIdentity(): RelayIdentity {
  return {
    installId: getStored('installId'),
    pushToken: getStored('pushRegistration')?.pushToken ?? null,
  };
}

async function erase(identity: RelayIdentity): Promise<void> {
  try {
    await deleteRegistration(identity);
  } catch (error) {
    if (!isTokenRefused(error)) throw error;
    // The reply with its token was lost, and the relay replaces an unused one.
    const { pushToken } = await putRegistration(identity, []);
    await deleteRegistration({ ...identity, pushToken });
  }
}

async function finishUnregistering(): Promise<void> {
  for (const identity of getStored('pendingUnregistrations')) {
    // With its token gone for good, the relay drops it after 90 days unused.
    await erase(identity).catch((error: unknown) => {
      if (!isTokenRefused(error)) throw error;
    });
    updateStored('pendingUnregistrations', pending =>
      pending.filter(other => other !== identity)
    );
  }
}

/** A lost token would lock this install out. Once a run, since the app restarts with it. */
function takeNewId(): void {
  if (hasChangedId) return;
  hasChangedId = true;
  setStored('pushRegistration', null);
  setStored('installId', newId());
}

async function sendLines(
  lineIds: readonly string[],
  signal: AbortSignal
): Promise<void> {
  await finishUnregistering();
  if (signal.aborted) return;
  // Noted first, so that it is unregistered even if no answer ever comes.
  updateStored(
    'pushRegistration',
    known => known ?? { pushToken: null, cursor: null }
  );
  const identity = currentIdentity();
  const { pushToken, unknownLines } = await putRegistration(
    identity,
    lineIds
  ).catch((error: unknown) => {
    if (isTokenRefused(error) && !signal.aborted) takeNewId();
    throw error;
  });
  if (!signal.aborted && pushToken !== identity.pushToken)
    setStored('pushRegistration', { pushToken, cursor: null });
  if (unknownLines?.length) void sendAgainLater(lineIds, signal);
}

/** The backend may be waiting for the timetable that has a line. */
async function sendAgainLater(
  lineIds: readonly string[],
  signal: AbortSignal
): Promise<void> {
  await pause(UNKNOWN_LINES_PAUSE, signal);
  await keepTrying(() => inTurn(() => sendLines(lineIds, signal)), signal);
}

async function receiveBatch(
  lineIds: readonly string[],
  signal: AbortSignal
): Promise<void> {
  const identity = currentIdentity();
  const after = getStored('pushRegistration')?.cursor ?? null;
  try {
    const { alerts, cursor } = await awaitAlerts(identity, after, signal);
    if (signal.aborted) return;
    if (alerts.length > 0) handlers.forEach(handler => handler(alerts));
    if (cursor !== after)
      setStored('pushRegistration', { pushToken: identity.pushToken, cursor });
    // Something on the way that cuts polls short must not make the phone spin.
    if (alerts.length === 0) await pause(SECOND, signal);
  } catch (error) {
    if (isTokenRefused(error)) await inTurn(() => sendLines(lineIds, signal));
    throw error;
  }
}

async function listen(
  lineIds: readonly string[],
  signal: AbortSignal
): Promise<void> {
  while (!signal.aborted)
    await keepTrying(() => receiveBatch(lineIds, signal), signal);
}

export const relayChannel: PushChannel = {
  async register(lineIds) {
    session.abort();
    const { signal } = (session = new AbortController());
    await inTurn(() => sendLines(lineIds, signal));
    void listen(lineIds, signal);
  },
  unregister() {
    session.abort();
    if (getStored('pushRegistration')) {
      const identity = currentIdentity();
      updateStored('pendingUnregistrations', pending => [...pending, identity]);
      setStored('pushRegistration', null);
    }
    return inTurn(finishUnregistering);
  },
  onAlert(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
