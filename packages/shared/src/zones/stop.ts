// A stop in a zone: what is kept of it, and the terms that it runs on.
import {
  isFlag,
  isNumber,
  isText,
  listOf,
  oneOf,
  optional,
  orNull,
  shaped,
} from '../helpers/guards';
import type { LatLon, Point } from '../model/places';
import type { Door } from '../streets';
import { DAY, HOUR } from '../time/sydney';
import { zoneAnswer } from './answer';
import { bansBetween, type KerbUse } from './kerbUse';
import type { LoadingZone } from '../model/zones';
import { zoneCentre } from './outline';
import { zoneStatus } from './status';
import { defaultStopEnd } from './stopTimer';
import { VEHICLES, type Vehicle } from '../model/vehicles';
import { describeKerb } from './wording';

/** A stop this long past its end was left without a tap. */
const FORGOTTEN_AFTER = 2 * HOUR;

/** What the zone allows this stop, kept with it so that the timer needs no zones. */
export interface StopTerms {
  /** Null unless the zone was open on arrival. */
  leaveBy: number | null;
  /** The hours end before the stay limit does. */
  isCutShort: boolean;
  bans: KerbUse[];
}

/** What the app showed on arrival. */
export interface Shown {
  vehicle: Vehicle;
  hours: string;
  answer: string;
}

export interface Delivery {
  /** Where the driver walks to. */
  door?: Door & { name: string };
  /** In the docket's own words. */
  docket?: string;
}

/**
 * Holds its own copy of where the zone is, which a new edition cannot take away.
 * The first release stored none of the optional fields.
 */
export interface ZoneStop extends Point, Delivery {
  zoneId: string;
  street: string;
  kerb: string;
  polygon: LatLon[];
  startedAt: number;
  endsAt: number;
  /** When `endsAt` was last set. */
  setAt: number;
  /** The end is the zone's own, not one that the driver set. */
  followsZone?: boolean;
  terms?: StopTerms;
  shown?: Shown;
}

export const isShown = shaped<Shown>({
  vehicle: oneOf(VEHICLES),
  hours: isText,
  answer: isText,
});

const isTerms = shaped<StopTerms>({
  leaveBy: orNull(isNumber),
  isCutShort: isFlag,
  bans: listOf(
    shaped<KerbUse>({
      name: isText,
      from: isNumber,
      to: orNull(isNumber),
      isCertain: isFlag,
    })
  ),
});

export const isZoneStop = shaped<ZoneStop>({
  zoneId: isText,
  street: isText,
  kerb: isText,
  polygon: listOf(listOf(isNumber)),
  lat: isNumber,
  lon: isNumber,
  startedAt: isNumber,
  endsAt: isNumber,
  setAt: isNumber,
  followsZone: optional(isFlag),
  terms: optional(isTerms),
  shown: optional(isShown),
  door: optional(shaped({ name: isText, lat: isNumber, lon: isNumber })),
  docket: optional(isText),
});

function termsOf(zone: LoadingZone, vehicle: Vehicle, at: number): StopTerms {
  const { leaveBy, follows } = zoneStatus(zone, vehicle, at);
  return {
    leaveBy,
    isCutShort: follows !== null,
    bans: bansBetween(zone, at, at + DAY),
  };
}

/** A stop that begins at `now`, and ends when the zone says. */
export function beginStop(
  zone: LoadingZone,
  vehicle: Vehicle,
  now: number,
  delivery: Delivery = {}
): ZoneStop {
  const status = zoneStatus(zone, vehicle, now);
  const { headline, detail, kerb } = zoneAnswer(zone, status, now);
  return {
    zoneId: zone.id,
    street: zone.street,
    kerb: describeKerb(zone),
    polygon: zone.polygon,
    ...zoneCentre(zone),
    ...delivery,
    startedAt: now,
    endsAt: defaultStopEnd(zone, vehicle, now),
    setAt: now,
    followsZone: true,
    terms: termsOf(zone, vehicle, now),
    shown: {
      vehicle,
      hours: zone.hours,
      answer: [headline, detail, kerb?.text].filter(Boolean).join('. '),
    },
  };
}

export function withChosenEnd(
  stop: ZoneStop,
  endsAt: number,
  now: number
): ZoneStop {
  return { ...stop, endsAt, setAt: now, followsZone: false };
}

/** The stop under another vehicle, sign or edition. The same object if nothing differs. */
export function reviewStop(
  stop: ZoneStop,
  zone: LoadingZone,
  vehicle: Vehicle,
  now: number
): ZoneStop {
  const terms = termsOf(zone, vehicle, stop.startedAt);
  const endsAt = stop.followsZone
    ? defaultStopEnd(zone, vehicle, stop.startedAt)
    : stop.endsAt;
  if (endsAt !== stop.endsAt) return { ...stop, terms, endsAt, setAt: now };
  return JSON.stringify(terms) === JSON.stringify(stop.terms)
    ? stop
    : { ...stop, terms };
}

export function isForgotten({ endsAt }: ZoneStop, now: number): boolean {
  return now >= endsAt + FORGOTTEN_AFTER;
}
