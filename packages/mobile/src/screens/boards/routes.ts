// The screens of live transit.
import type { FavouriteBus } from '@sydney-transit/shared';
import { NotBuilt } from '../NotBuilt';

export type BoardsRoutes = {
  Map: undefined;
  Boards: undefined;
  Board: { stopId: string; name: string };
  Tracking: { tripId: string } | { favourite: FavouriteBus };
};

export const boardsScreens = {
  Map: NotBuilt,
  Boards: NotBuilt,
  Board: NotBuilt,
  Tracking: NotBuilt,
};
