// The one way to the backend.
import {
  INSTALL_ID_HEADER,
  SECOND,
  STAND_IN_HEADER,
  floorToMinute,
  type Envelope,
  type ErrorBody,
} from '@sydney-transit/shared';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { API_BASE_URL } from '../config/api';
import { isOffline } from '../stores/connection';
import { getStored, setStored } from '../stores/stored';
import { correctClock, now } from '../stores/clock';
import { Failure, offlineFailure } from './failure';

const TIME_LIMIT = 10 * SECOND;
const TRY_AGAIN = 'Try again in a moment.';
/** The backend's own words help for these; its others are for the operator. */
const REFUSALS = [400, 404, 422];

const client = axios.create({
  baseURL: API_BASE_URL,
  timeout: TIME_LIMIT,
  validateStatus: null,
});

export type CallOptions = Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'params' | 'data' | 'signal' | 'timeout'
> & {
  headers?: Record<string, string>;
};

function noteContact({ headers }: AxiosResponse, sentAt: number): void {
  correctClock(String(headers.date), sentAt);
  setStored('onStandIn', STAND_IN_HEADER.toLowerCase() in headers);
  setStored('lastContactAt', floorToMinute(now()));
}

function failureOf({
  status,
  data,
}: AxiosResponse<Partial<ErrorBody> | null>): Failure {
  const error = data?.error;
  if (error && REFUSALS.includes(status))
    return new Failure('refused', error.message, status);
  const hint =
    error?.code === 'not_configured'
      ? 'The server is not set up for this yet.'
      : TRY_AGAIN;
  return new Failure('unavailable', hint, status);
}

/** Throws only a `Failure`. A 204 has no envelope, so its caller reads none. */
export async function call<Data>(
  options: CallOptions
): Promise<Envelope<Data>> {
  const installId = getStored('installId');
  const sentAt = Date.now();
  const response = await client
    .request<Partial<Envelope<Data> & ErrorBody> | null>({
      ...options,
      headers: { [INSTALL_ID_HEADER]: installId, ...options.headers },
    })
    .catch(() => null);
  // A reply to an install that has since been deleted must reach no store.
  if (!response || installId !== getStored('installId')) {
    throw isOffline()
      ? offlineFailure()
      : new Failure('unavailable', TRY_AGAIN);
  }
  // A Wi-Fi sign-in page also answers 200, so success is known by its envelope.
  if (response.data?.meta) noteContact(response, sentAt);
  else if (response.status !== 204) throw failureOf(response);
  return response.data as Envelope<Data>;
}
