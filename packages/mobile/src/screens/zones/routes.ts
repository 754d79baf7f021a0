// The loading zones' screens.

import { NotBuilt } from '../NotBuilt';

export type ZonesRoutes = { LoadingZones: undefined };

export const zonesScreens = { LoadingZones: NotBuilt };
