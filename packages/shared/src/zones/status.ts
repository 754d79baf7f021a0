// Whether a vehicle may load in a zone at an instant, and until when.
import { MINUTE, floorToMinute } from '../time/sydney';
import { dayPlans, kindOfDay } from './dayPlan';
import { holidayOn, type Holiday } from './holidays';
import { proposalOf, type Hours, type LoadingZone } from '../model/zones';
import { firstMoment, verdictNow } from './timeline';
import { stayLimitMin, type Vehicle } from '../model/vehicles';
import type { Verdict, ZoneReason } from './verdict';

export const ZONE_STATES = [
  'open',
  'notPermitted',
  'closed',
  'unknown',
] as const;
export type ZoneState = (typeof ZONE_STATES)[number];

export interface ZoneStatus {
  state: ZoneState;
  /** Null unless open. */
  leaveBy: number | null;
  /** Within 8 days. Null while open, and for a passenger vehicle. */
  nextOpenAt: number | null;
  /** Why it is closed or unknown. */
  reason: ZoneReason | null;
  /** The date of the proposal, for a zone that is only proposed. */
  proposedOn: string | null;
  /** What a sign makes the kerb instead, such as "No Stopping". */
  use: string | null;
  /** Set when the hours end before the stay limit does: what comes then. */
  follows: Verdict | null;
  /** When `state` next differs, within 8 days. */
  changesAt: number | null;
}

export interface ZoneDay {
  day: number;
  holiday: Holiday | null;
  /** In order, covering the day's wall clock from 0 to 1440. */
  spans: (Hours & { state: ZoneState })[];
}

function stateFor(vehicle: Vehicle, { state }: Verdict): ZoneState {
  return vehicle === 'passengerVehicle' && state !== 'closed'
    ? 'notPermitted'
    : state;
}

const isOpen = ({ state }: Verdict): boolean => state === 'open';

export function zoneStatus(
  zone: LoadingZone,
  vehicle: Vehicle,
  instant: number
): ZoneStatus {
  const verdict = verdictNow(zone, instant);
  const state = stateFor(vehicle, verdict);
  const change = firstMoment(
    zone,
    instant,
    later => stateFor(vehicle, later) !== state
  );
  const status: ZoneStatus = {
    state,
    leaveBy: null,
    nextOpenAt: null,
    reason: state === 'notPermitted' ? null : verdict.reason,
    proposedOn: proposalOf(zone)?.date ?? null,
    use: verdict.use,
    follows: null,
    changesAt: change?.at ?? null,
  };
  if (state === 'open') {
    const limit = floorToMinute(instant) + stayLimitMin(zone, vehicle) * MINUTE;
    const isCutShort = change !== null && change.at < limit;
    status.leaveBy = isCutShort ? change.at : limit;
    status.follows = isCutShort ? change.verdict : null;
  } else if (vehicle !== 'passengerVehicle') {
    status.nextOpenAt = firstMoment(zone, instant, isOpen)?.at ?? null;
  }
  return status;
}

/** Open, but the hours end before a full stay would. */
export function isAboutToClose({ follows }: ZoneStatus): boolean {
  return follows !== null;
}

export function hasNotice({ notices }: LoadingZone): boolean {
  return notices.length > 0;
}

/** Whole minutes from `instant`'s minute until leave-by; 0 unless open. */
export function minutesAllowed(
  { leaveBy }: ZoneStatus,
  instant: number
): number {
  return leaveBy === null ? 0 : (leaveBy - floorToMinute(instant)) / MINUTE;
}

/** Seven days, starting with `firstDay`. */
export function zoneWeek(
  zone: LoadingZone,
  vehicle: Vehicle,
  firstDay: number
): ZoneDay[] {
  const planOf = dayPlans(zone.readings);
  return Array.from({ length: 7 }, (_, offset) => {
    const day = firstDay + offset;
    const spans: ZoneDay['spans'] = [];
    for (const period of planOf(kindOfDay(day))) {
      const state = stateFor(vehicle, period);
      const last = spans[spans.length - 1];
      if (last?.state === state) last.to = period.to;
      else spans.push({ from: period.from, to: period.to, state });
    }
    return { day, holiday: holidayOn(day), spans };
  });
}
