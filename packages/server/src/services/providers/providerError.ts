// A failed call to a provider. It never carries the request, which holds a key.

export type FailureKind =
  /** The key is wrong, or lacks that API. */
  'refused' | 'rateLimited' | 'quotaSpent' | 'failed';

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
