// A failed call to a provider. It never carries the request, which holds a key.

/**
 * `refused`: the key is wrong, or lacks that API. `unreachable`: no answer came
 * at all. `failed`: anything else, which may well pass.
 */
export type FailureKind =
  | 'refused'
  | 'rateLimited'
  | 'quotaSpent'
  | 'missing'
  | 'unreachable'
  | 'failed';

export class ProviderError extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    /** How long the provider asked us to stay away. */
    readonly retryAfterMs = 0
  ) {
    super(message);
  }
}
