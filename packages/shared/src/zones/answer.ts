// The whole answer for one zone: its status, what else the kerb is, and how old that is.
import { MINUTE } from '../time/sydney';
import {
  BAN_NOTICE,
  bansBetween,
  describeKerbUse,
  kerbUseAt,
  type KerbUse,
} from './kerbUse';
import type { LoadingZone } from '../model/zones';
import { isProhibition } from './sign/tokens';
import type { ZoneStatus } from './status';
import { describeStatus, type StatusWording } from './wording';

export interface KerbLine {
  /** "No Stopping from 15:00", "4P Ticket until 22:00". */
  text: string;
  isBan: boolean;
}

export interface ZoneAnswer extends StatusWording {
  kerb: KerbLine | null;
}

/** A ban that a stay would run up to, or else what the kerb is now. */
function kerbUseFor(
  zone: LoadingZone,
  { state, leaveBy }: ZoneStatus,
  at: number
): KerbUse | null {
  const stayEnd = leaveBy ?? at + zone.maxStayMin * MINUTE;
  const until = state === 'closed' ? at : stayEnd;
  return bansBetween(zone, at, until + BAN_NOTICE)[0] ?? kerbUseAt(zone, at);
}

/** `status` is for the time asked about, `at`. */
export function zoneAnswer(
  zone: LoadingZone,
  status: ZoneStatus,
  at: number,
  now: number = at
): ZoneAnswer {
  const use = kerbUseFor(zone, status, at);
  // What follows the hours is not named twice.
  const { follows } = status;
  const isNamed = follows && use && follows.use === use.name;
  const said = isNamed
    ? { ...status, follows: { ...follows, use: null } }
    : status;
  return {
    ...describeStatus(said, at, now),
    kerb: use && {
      text: describeKerbUse(use, at),
      isBan: isProhibition(use.name),
    },
  };
}
