// The screens of live transit.
import type { FavouriteBus } from '@sydney-transit/shared';
import { BoardScreen } from './BoardScreen';
import { BoardsScreen } from './BoardsScreen';
import { MapScreen } from '../map/MapScreen';
import { TrackingScreen } from '../map/TrackingScreen';

export type BoardsRoutes = {
  Map: undefined;
  Boards: undefined;
  Board: { stopId: string; name: string };
  /** `stopName` is where the user gets on. A favourite is followed on its next trip. */
  Tracking: { tripId: string; stopName?: string } | { favourite: FavouriteBus };
};

export const boardsScreens = {
  Map: MapScreen,
  Boards: BoardsScreen,
  Board: BoardScreen,
  Tracking: TrackingScreen,
};
