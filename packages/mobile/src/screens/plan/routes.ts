// The Plan tab's screens.

import { NotBuilt } from '../NotBuilt';

export type PlanRoutes = { Plan: undefined; Saved: undefined };

export const planScreens = { Plan: NotBuilt, Saved: NotBuilt };
