// Everything that the app stores. Nothing else may write to the phone's storage.
import {
  DEFAULT_FUEL_RADIUS_KM,
  DEFAULT_FUEL_TYPE,
  DEFAULT_WALK_LIMIT,
  FUEL_RADII_KM,
  FUEL_TYPES,
  SAVED_PLACE_KINDS,
  TIME_MODES,
  TRANSIT_MODES,
  WALK_LIMITS,
  isFlag,
  isNumber,
  isText,
  isTime,
  listOf,
  oneOf,
  optional,
  shaped,
  type FavouriteBus,
  type FavouriteStop,
  type FollowedLine,
  type FuelSearch,
  type Place,
  type PlaceRef,
  type Point,
  type Preferences,
  type RecentTrip,
  type SavedPlace,
} from '@sydney-transit/shared';
import { DELIVERY_SLOTS } from './deliverySlots';
import { PUSH_SLOTS } from './pushSlots';
import { REPLY_SLOTS } from './replySlots';
import { RUN_SLOTS } from './runSlots';
import { listSlot, valueSlot } from './slot';

/** Part of every key. A change of shape takes a new number and a migration. */
export const STORAGE_VERSION = 1;

const point = { lat: isNumber, lon: isNumber };
const isPlace = shaped({ name: isText, ...point });
const isMode = oneOf(TRANSIT_MODES);
const APART = { holdsSamples: true };

export const SLOTS = {
  installId: valueSlot('', value => /^[\da-f-]{36}$/.test(String(value))),
  onStandIn: valueSlot(false, isFlag),
  /** The server's clock less the phone's, in milliseconds. */
  clockOffset: valueSlot(0, isNumber),
  lastContactAt: valueSlot<number | null>(null, isNumber),
  preferences: valueSlot<Preferences>(
    {
      defaultModes: [...TRANSIT_MODES],
      maxWalk: DEFAULT_WALK_LIMIT,
      notificationsOn: true,
      quietStart: null,
      quietEnd: null,
    },
    shaped({
      defaultModes: listOf(isMode),
      maxWalk: oneOf(WALK_LIMITS),
      notificationsOn: isFlag,
      quietStart: optional(isText),
      quietEnd: optional(isText),
      lastQuietHours: optional(
        shaped({ quietStart: isText, quietEnd: isText })
      ),
    })
  ),
  /** Where Drive's lists look in place of the position, until it is cleared. */
  driveArea: valueSlot<PlaceRef | null>(null, isPlace),
  fuelChoice: valueSlot<Omit<FuelSearch, 'near'>>(
    { fuelType: DEFAULT_FUEL_TYPE, radiusKm: DEFAULT_FUEL_RADIUS_KM },
    shaped({ fuelType: oneOf(FUEL_TYPES), radiusKm: oneOf(FUEL_RADII_KM) })
  ),
  /** Where a map was last left. The first release also kept a picked area here, with its name. */
  mapCentre: valueSlot<(Point & { name?: string }) | null>(
    null,
    shaped({ ...point, name: optional(isText) })
  ),
  recentDestinations: listSlot<Place>(isPlace, APART),
  savedPlaces: listSlot<SavedPlace>(
    shaped({
      id: isText,
      kind: oneOf(SAVED_PLACE_KINDS),
      label: isText,
      address: isText,
      ...point,
    }),
    APART
  ),
  recentTrips: listSlot<RecentTrip>(
    shaped({
      id: isText,
      fromPlace: isPlace,
      toPlace: isPlace,
      timeMode: oneOf(TIME_MODES),
      modes: listOf(isMode),
      usedAt: isTime,
    }),
    APART
  ),
  favouriteStops: listSlot<FavouriteStop>(
    shaped({ stopId: isText, name: isText, label: optional(isText) }),
    APART
  ),
  favouriteBuses: listSlot<FavouriteBus>(
    shaped({
      id: isText,
      stopId: isText,
      stopName: isText,
      routeName: isText,
      headsign: isText,
      mode: isMode,
      label: optional(isText),
    }),
    APART
  ),
  followedLines: listSlot<FollowedLine>(
    shaped({ lineId: isText, name: isText }),
    APART
  ),
  ...DELIVERY_SLOTS,
  ...RUN_SLOTS,
  ...PUSH_SLOTS,
  ...REPLY_SLOTS,
};

export type SlotName = keyof typeof SLOTS;
export type Stored = { [Name in SlotName]: (typeof SLOTS)[Name]['initial'] };
