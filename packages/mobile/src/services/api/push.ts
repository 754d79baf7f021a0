// The backend's alert relay. A call names its install, which may be a deleted one.
import {
  INSTALL_ID_HEADER,
  RELAY_HOLD_MS,
  SECOND,
  type AlertBatch,
} from '@sydney-transit/shared';
import type { RelayIdentity } from '../../stores/storage/pushSlots';
import { call } from '../http';

const POLL_TIME_LIMIT = RELAY_HOLD_MS + 10 * SECOND;

function headersOf({
  installId,
  pushToken,
}: RelayIdentity): Record<string, string> {
  return {
    [INSTALL_ID_HEADER]: installId,
    ...(pushToken ? { Authorization: `Bearer ${pushToken}` } : {}),
  };
}

interface Registered {
  /** To use from now on. */
  pushToken: string;
  /** Not in the backend's timetable, so not followed. */
  unknownLines?: string[];
}

export async function putRegistration(
  identity: RelayIdentity,
  lines: readonly string[]
): Promise<Registered> {
  const { data } = await call<Registered>({
    method: 'post',
    url: '/push/register',
    headers: headersOf(identity),
    data: { lines },
  });
  return data;
}

export async function awaitAlerts(
  identity: RelayIdentity,
  cursor: string | null,
  signal: AbortSignal
): Promise<AlertBatch> {
  const { data } = await call<AlertBatch>({
    url: `/push/${identity.installId}/alerts`,
    params: { after: cursor },
    headers: headersOf(identity),
    timeout: POLL_TIME_LIMIT,
    signal,
  });
  return data;
}

export async function deleteRegistration(
  identity: RelayIdentity
): Promise<void> {
  await call({
    method: 'delete',
    url: `/push/${identity.installId}`,
    headers: headersOf(identity),
  });
}
