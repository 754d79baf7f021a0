// Failures whose message is written for whoever caused or must fix them.

/** A bad file, option or setting. A command prints the message and exits. */
export class InputError extends Error {}

export type RefusalCode =
  | 'bad_request'
  | 'time_out_of_range'
  | 'unauthorised'
  | 'not_found'
  | 'not_configured'
  | 'provider_unavailable'
  | 'rate_limited'
  | 'storage_unavailable'
  | 'busy'
  | 'planner_busy';

/** A call that cannot be answered. The middleware gives each code its status. */
export class ServiceError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    /** Set when the same call may succeed later. */
    readonly retryAfterSeconds?: number
  ) {
    super(message);
  }
}

export function badParameter(name: string, problem: string): ServiceError {
  return new ServiceError('bad_request', `${name}: ${problem}`);
}

export function notFound(message: string): ServiceError {
  return new ServiceError('not_found', message);
}

/** `fix` names the setting or command that the operator needs. */
export function notConfigured(fix: string): ServiceError {
  return new ServiceError('not_configured', fix);
}

export function liveDataUnavailable(): ServiceError {
  return new ServiceError('provider_unavailable', 'Live data unavailable', 15);
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
