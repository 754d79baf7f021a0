// How late a service is, and the words for it.
import type { IsoTime } from '../model/api';
import { MINUTE, SECOND } from '../time/sydney';

export interface Punctuality {
  state: 'onTime' | 'late' | 'early' | 'scheduled' | 'cancelled';
  /** Negative when early; null when cancelled or with no prediction. */
  delayMinutes: number | null;
  /** "on time", "+5 min", "2 min early", "scheduled" or "cancelled". */
  label: string;
}

/** A board's row or a trip's call. */
export interface TimedCall {
  plannedTime: IsoTime;
  estimatedTime: IsoTime | null;
  cancelled: boolean;
}

/** Null when there is no prediction: an unknown delay is never zero. */
export function delaySecondsOf(
  planned: IsoTime,
  estimated: IsoTime | null
): number | null {
  if (estimated === null) return null;
  return (Date.parse(estimated) - Date.parse(planned)) / SECOND;
}

/** Only whole minutes count, so 59 s either way is on time. */
export function punctualityOfDelay(delaySeconds: number | null): Punctuality {
  if (delaySeconds === null) {
    return { state: 'scheduled', delayMinutes: null, label: 'scheduled' };
  }
  const delayMinutes = Math.trunc(delaySeconds / 60);
  if (delayMinutes > 0) {
    return { state: 'late', delayMinutes, label: `+${delayMinutes} min` };
  }
  if (delayMinutes < 0) {
    const label = `${-delayMinutes} min early`;
    return { state: 'early', delayMinutes, label };
  }
  return { state: 'onTime', delayMinutes: 0, label: 'on time' };
}

/** The minutes are those between the two clock times shown, which drop seconds. */
export function punctualityOf(call: TimedCall): Punctuality {
  const { plannedTime, estimatedTime } = call;
  if (call.cancelled)
    return { state: 'cancelled', delayMinutes: null, label: 'cancelled' };
  const seconds = delaySecondsOf(plannedTime, estimatedTime);
  if (seconds === null || Math.abs(seconds) < 60)
    return punctualityOfDelay(seconds);
  const minuteOf = (instant: number): number => Math.floor(instant / MINUTE);
  return punctualityOfDelay(
    (minuteOf(expectedAt(call)) - minuteOf(Date.parse(plannedTime))) * 60
  );
}

/** The instant of the estimate, or of the plan where there is none. */
export function expectedAt(
  call: Pick<TimedCall, 'plannedTime' | 'estimatedTime'>
): number {
  return Date.parse(call.estimatedTime ?? call.plannedTime);
}

export function withoutEstimate<Call extends TimedCall>(call: Call): Call {
  return { ...call, estimatedTime: null };
}
