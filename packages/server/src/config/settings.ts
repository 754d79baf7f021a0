// The server's settings, read from the environment.
import { z } from 'zod';
import { InputError } from '../errors';

const text = z.string().optional();
const wholeNumber = z.coerce.number<string>().int().min(0);
const httpUrl = z.url({ protocol: /^https?$/ });

const schema = z
  .object({
    PORT: wholeNumber.max(65535).default(3000),
    DATA_DIR: z.string().default('data'),
    TFNSW_API_KEY: text,
    TFNSW_BASE_URL: httpUrl.default('https://api.transport.nsw.gov.au'),
    FUELCHECK_API_KEY: text,
    FUELCHECK_API_SECRET: text,
    FUELCHECK_BASE_URL: httpUrl.default('https://api.onegov.nsw.gov.au'),
    TLS_CERT_FILE: text,
    TLS_KEY_FILE: text,
    RATE_LIMIT_PER_MINUTE: wholeNumber.default(300),
    TRUSTED_PROXIES: wholeNumber.default(0),
  })
  .refine(values => !values.TLS_CERT_FILE === !values.TLS_KEY_FILE, {
    path: ['TLS_CERT_FILE and TLS_KEY_FILE'],
    error: 'set both or neither',
  });

export type Settings = z.infer<typeof schema>;

export function readSettings(
  environment: Record<string, string | undefined>
): Settings {
  // A line such as `PORT=` in .env leaves the setting at its default.
  const filled = Object.entries(environment).filter(([, value]) => value);
  const result = schema.safeParse(Object.fromEntries(filled));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new InputError(`Setting ${issue.path.join('.')}: ${issue.message}`);
}
