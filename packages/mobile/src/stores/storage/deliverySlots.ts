// What the phone stores for a delivery driver.
import {
  DEFAULT_STOP_MIN,
  VEHICLES,
  WARNING_LEADS_MIN,
  isFlag,
  isNote,
  isNumber,
  isRecordedStop,
  isSighting,
  isZoneStop,
  isText,
  oneOf,
  orNull,
  shaped,
  type Note,
  type Place,
  type Point,
  type RecordedStop,
  type Sighting,
  type ZoneStop,
  type Vehicle,
  type WarningLead,
} from '@sydney-transit/shared';
import { listSlot, valueSlot } from './slot';

/** A searched place, a long-pressed point, or wherever the driver is. */
export type Destination = { place: Place } | { pressed: Point } | 'here';

export interface ZoneSearch {
  destination: Destination | null;
  /** Null is now, and so is a time that has come. */
  time: number | null;
  minutes: number;
}

export interface FullZone {
  zoneId: string;
  until: number;
}

const point = { lat: isNumber, lon: isNumber };
const DESTINATIONS = [
  oneOf(['here']),
  shaped({ place: shaped({ name: isText, ...point }) }),
  shaped({ pressed: shaped(point) }),
];

export const DELIVERY_SLOTS = {
  /** Null until the driver has been asked. */
  vehicle: valueSlot<Vehicle | null>(null, oneOf(VEHICLES)),
  stopTimer: valueSlot<ZoneStop | null>(null, isZoneStop),
  warningLeadMin: valueSlot<WarningLead>(5, oneOf(WARNING_LEADS_MIN)),
  wasAskedForAlarms: valueSlot(false, isFlag),
  /** Newest first. */
  stopRecord: listSlot<RecordedStop>(isRecordedStop),
  /** Oldest first. */
  sightings: listSlot<Sighting>(isSighting),
  notes: listSlot<Note>(isNote),
  fullZones: listSlot<FullZone>(
    shaped<FullZone>({ zoneId: isText, until: isNumber })
  ),
  zoneSearch: valueSlot<ZoneSearch>(
    { destination: null, time: null, minutes: DEFAULT_STOP_MIN },
    shaped<ZoneSearch>({
      destination: orNull(value => DESTINATIONS.some(guard => guard(value))),
      time: orNull(isNumber),
      minutes: isNumber,
    }),
    { holdsSamples: true }
  ),
  /** The app was last showing the loading zones, and reopens there. */
  wasOnZones: valueSlot(false, isFlag),
};
