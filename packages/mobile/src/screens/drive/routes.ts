// The Drive tab's screens, apart from loading zones.

import { NotBuilt } from '../NotBuilt';

export type DriveRoutes = { Drive: undefined };

export const driveScreens = { Drive: NotBuilt };
