// Failures whose message is written for whoever caused or must fix them.

/** A bad file, option or setting. A command prints the message and exits. */
export class InputError extends Error {}

/** A refused or failed call, sent as the API's error body. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    /** Set when the same call may succeed later. */
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}

export function badParameter(name: string, problem: string): ApiError {
  return new ApiError(400, 'bad_request', `${name}: ${problem}`);
}

export function notFound(message: string): ApiError {
  return new ApiError(404, 'not_found', message);
}

/** `fix` names the setting or command that the operator needs. */
export function notConfigured(fix: string): ApiError {
  return new ApiError(503, 'not_configured', fix);
}

export function liveDataUnavailable(): ApiError {
  return new ApiError(503, 'provider_unavailable', 'Live data unavailable', 15);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
