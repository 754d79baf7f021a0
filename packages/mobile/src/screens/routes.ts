// Every screen's name and parameters. Any tab can open any of them.
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  Alert,
  FavouriteBus,
  FuelStation,
  Journey,
  PlaceRef,
  Point,
} from '@sydney-transit/shared';
import type { TripQuery } from '../services/api/trips';

export interface PickOptions {
  title: string;
  /** Ranks results, in place of the user's position. */
  near?: Point;
  /** Lists recent delivery destinations, which also match with no signal. */
  offersDestinations?: boolean;
}

export type Routes = {
  Plan: undefined;
  /** A null `from` is the current location. */
  TripResults: Omit<TripQuery, 'from'> & { from: PlaceRef | null };
  JourneyDetail: {
    journey: Journey;
    query: TripQuery;
    fromCurrentLocation: boolean;
  };
  Saved: undefined;

  Map: undefined;
  /** `stopName` is where the user gets on. A favourite is followed on its next trip. */
  Tracking: { tripId: string; stopName?: string } | { favourite: FavouriteBus };

  Boards: undefined;
  Board: { stopId: string; name: string };

  Drive: undefined;
  FuelMap: undefined;
  FuelStation: { station: FuelStation };

  LoadingZones: undefined;
  StopTimer: undefined;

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
