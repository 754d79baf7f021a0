// Why a call to the backend failed, in words for the user.

export const LIVE_UNAVAILABLE = 'Live data unavailable';

/** `refused` is the request's own fault, so sending it again will not help. */
export type FailureKind = 'offline' | 'unavailable' | 'refused';

const TITLES: Record<FailureKind, string> = {
  offline: 'You are offline',
  unavailable: LIVE_UNAVAILABLE,
  refused: "That didn't work",
};

export class Failure extends Error {
  readonly kind: FailureKind;
  readonly title: string;
  /** The HTTP status, if a reply came. */
  readonly status: number | null;

  constructor(
    kind: FailureKind,
    message: string,
    status: number | null = null
  ) {
    super(message);
    this.kind = kind;
    this.title = TITLES[kind];
    this.status = status;
  }
}

export function offlineFailure(): Failure {
  return new Failure('offline', 'This needs a connection.');
}
