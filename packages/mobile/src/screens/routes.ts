// Every screen's name and parameters. Any tab can open any of them.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Alert,
  Boarding,
  FavouriteBus,
  FuelStation,
  Page,
  Point,
} from '@sydney-transit/shared';
import type { PlacedQuery, TripQuery } from '../helpers/tripQuery';
import type { Planned } from '../hooks/useFollowedJourneys';

export interface PickOptions {
  title: string;
  /** Ranks results, in place of the user's position. */
  near?: Point;
  /** What the field opens with. */
  text?: string;
  /** Prefers the CBD, and lists recent deliveries, which also match with no signal. */
  offersDestinations?: boolean;
}

export type Routes = {
  Plan: undefined;
  /** A `page` moves the results earlier or later than the query's own time. */
  TripResults: { query: TripQuery; page?: Page };
  /** `planned` holds the one journey. */
  JourneyDetail: { planned: Planned; query: PlacedQuery };
  Saved: undefined;

  Map: undefined;
  /** A favourite is followed on its next trip. */
  Tracking:
    { tripId: string; boarding?: Boarding } | { favourite: FavouriteBus };

  Boards: undefined;
  Board: { stopId: string; name: string };

  Drive: undefined;
  FuelMap: undefined;
  FuelStation: { station: FuelStation };

  LoadingZones: undefined;
  StopTimer: undefined;
  KerbRecord: undefined;

  Alerts: undefined;
  AlertDetail: { alert: Alert };
  FollowLines: undefined;

  Settings: undefined;

  PlaceSearch: PickOptions & { offersCurrentLocation?: boolean };
  PickOnMap: PickOptions;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

/** For a part of a screen that opens other screens. */
export type Navigation = Pick<
  ScreenProps<keyof Routes>['navigation'],
  'navigate'
>;
