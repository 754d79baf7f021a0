// Opens every feature and hands each the ones that it builds on.
import { mkdir } from 'node:fs/promises';
import { openAlerts, type AlertsFeature } from './services/alerts/alerts';
import { openDrive } from './services/drive/drive';
import type { Feature, ServerContext } from './config/context';
import { openPlaces } from './services/search/places';
import { openRealtime } from './features/realtime';
import { openTimetable } from './services/transit/timetables';
import { openTrips } from './services/transit/planners';
import { openZones } from './services/zones/zones';
import type { Endpoint } from './middleware/endpoint';
import { healthEndpoint } from './routes/health';
import { removeUnfinishedWrites } from './services/files/leftovers';
import type { Providers } from './services/providers/providers';

export interface Backend {
  context: ServerContext;
  endpoints: Endpoint[];
  /** Added to every reply. */
  headers?: Record<string, string>;
  alerts: AlertsFeature;
  missingSetup(): string[];
  close(): Promise<void>;
}

export async function openBackend(
  context: ServerContext,
  providers: Providers,
  zonesDir: string = context.dataDir
): Promise<Backend> {
  await mkdir(context.dataDir, { recursive: true });
  await removeUnfinishedWrites(context.dataDir);
  const zones = await openZones({ ...context, dataDir: zonesDir });
  const timetable = await openTimetable(context);
  const places = await openPlaces(context, { zones, timetable });
  const alerts = openAlerts(context, { providers, timetable });
  const realtime = await openRealtime(context, { providers, timetable });
  const trips = await openTrips(context, { timetable, realtime, alerts });
  const drive = openDrive(context, { providers });

  // Listed so that each closes before the features that it uses.
  const features: Feature[] = [
    drive,
    trips,
    realtime,
    alerts,
    places,
    timetable,
    zones,
    providers,
  ];
  return {
    context,
    endpoints: [
      ...features.flatMap(feature => feature.endpoints),
      healthEndpoint(features, context.clock),
    ],
    alerts,
    missingSetup: () => [
      ...new Set(features.flatMap(feature => feature.missingSetup?.() ?? [])),
    ],
    async close() {
      for (const feature of features) await feature.close?.();
    },
  };
}
