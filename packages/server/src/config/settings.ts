// The server's settings, read from the environment.
import { z } from 'zod';
import { integerParameter } from './numberText';

export class SettingError extends Error {}

const text = z.string().optional();
const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'expected an address that starts with https:// or http://',
});

export const portParameter = integerParameter(0, 65535);

export const settingsSchema = z
  .object({
    PORT: portParameter.default(3000),
    DATA_DIR: z.string().default('data'),
    TFNSW_API_KEY: text,
    TFNSW_BASE_URL: httpUrl.default('https://api.transport.nsw.gov.au'),
    FUELCHECK_API_KEY: text,
    FUELCHECK_API_SECRET: text,
    FUELCHECK_BASE_URL: httpUrl.default('https://api.onegov.nsw.gov.au'),
    TLS_CERT_FILE: text,
    TLS_KEY_FILE: text,
    RATE_LIMIT_PER_MINUTE: integerParameter(0, 1_000_000_000).default(300),
    REDIS_URL: z
      .url({
        protocol: /^rediss?$/,
        error: 'expected an address that starts with redis:// or rediss://',
      })
      .optional(),
    TRUSTED_PROXIES: integerParameter(0, 10).default(0),
  })
  .refine(values => !values.TLS_CERT_FILE === !values.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE'],
    error: 'set both or neither',
  });

export type Settings = z.infer<typeof settingsSchema>;

export function readSettings(
  environment: Record<string, string | undefined>
): Settings {
  // A line such as `PORT=` in .env leaves the setting at its default.
  const filled = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new SettingError(`Setting ${issue.path.join('.')}: ${issue.message}`);
}
