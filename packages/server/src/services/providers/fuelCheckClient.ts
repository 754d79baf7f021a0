// Signs in to NSW FuelCheck and asks for every price in the state.
import { randomUUID } from 'node:crypto';
import { MINUTE, SECOND, toIso } from '@sydney-transit/shared';
import { z } from 'zod';
import type { ServerContext } from '../../config/context';
import { ProviderError } from './providerError';
import { MEGABYTE, fetchFromProvider } from './providerHttp';
import { parseJson } from './readJson';

const TOKEN_PATH =
  '/oauth/client_credential/accesstoken?grant_type=client_credentials';
const PRICES_PATH = '/FuelPriceCheck/v1/fuel/prices';
const LIMITS = { timeoutMs: MINUTE, maxBytes: 32 * MEGABYTE };
const RENEW_EARLY_MS = 5 * MINUTE;

const tokenSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number(),
});

export interface FuelCheck {
  /** Gets a token, unless the one at hand is still good. */
  signIn(signal: AbortSignal): Promise<void>;
  /** The body of the all-prices call. Sign in first. */
  fetchPrices(signal: AbortSignal): Promise<Uint8Array>;
}

/** "13/01/2027 10:05:00 PM", in UTC. */
function requestTimestamp(instant: number): string {
  const [year, month, day, hour, minute, second] = toIso(instant).split(/\D/);
  const hourOfHalf = String(Number(hour) % 12 || 12).padStart(2, '0');
  const half = Number(hour) < 12 ? 'AM' : 'PM';
  return `${day}/${month}/${year} ${hourOfHalf}:${minute}:${second} ${half}`;
}

function readToken(body: Buffer): z.infer<typeof tokenSchema> {
  try {
    return tokenSchema.parse(parseJson(body));
  } catch {
    throw new ProviderError('failed', 'the sign-in gave no token');
  }
}

/** Null without a key and its secret. */
export function openFuelCheck({
  settings,
  clock,
}: ServerContext): FuelCheck | null {
  const { FUELCHECK_API_KEY: key, FUELCHECK_API_SECRET: secret } = settings;
  if (!key || !secret) return null;
  const call = { baseUrl: settings.FUELCHECK_BASE_URL, ...LIMITS };
  const credentials = Buffer.from(`${key}:${secret}`).toString('base64');
  let token = { value: '', renewAt: -Infinity };

  const renewToken = async (signal: AbortSignal): Promise<void> => {
    const headers = { Authorization: `Basic ${credentials}` };
    const reply = await fetchFromProvider({
      ...call,
      path: TOKEN_PATH,
      headers,
      signal,
    });
    const granted = readToken(reply.body);
    token = {
      value: granted.access_token,
      renewAt: clock.now() + granted.expires_in * SECOND - RENEW_EARLY_MS,
    };
  };

  const askForPrices = async (signal: AbortSignal): Promise<Uint8Array> => {
    const headers = {
      Authorization: `Bearer ${token.value}`,
      apikey: key,
      transactionid: randomUUID(),
      requesttimestamp: requestTimestamp(clock.now()),
      'Content-Type': 'application/json; charset=utf-8',
    };
    const prices = { ...call, path: PRICES_PATH, headers, signal };
    return (await fetchFromProvider(prices)).body;
  };

  return {
    async signIn(signal) {
      if (clock.now() >= token.renewAt) await renewToken(signal);
    },
    async fetchPrices(signal) {
      try {
        return await askForPrices(signal);
      } catch (error) {
        // A token can be withdrawn before its time.
        const refused =
          error instanceof ProviderError && error.kind === 'refused';
        if (!refused) throw error;
        await renewToken(signal);
        return askForPrices(signal);
      }
    },
  };
}
