// All the wiring: opens each service, and hands the routes the ones they use.
import { setImmediate } from 'node:timers/promises';
import type { ServerContext } from './config/context';
import { FileMirror } from './jobs/fileMirror';
import type { SyncHost } from './jobs/sync';
import type { Endpoint } from './middleware/endpoint';
import { alertsEndpoint } from './routes/alerts';
import { departuresEndpoint } from './routes/departures';
import { docketsEndpoint } from './routes/dockets';
import { fuelEndpoint } from './routes/fuel';
import { healthEndpoint } from './routes/health';
import { linesEndpoint } from './routes/lines';
import { loadingZonesEndpoint } from './routes/loadingZones';
import { parkingEndpoint } from './routes/parking';
import { placesEndpoint } from './routes/places';
import { pushAlertsEndpoint } from './routes/pushAlerts';
import { pushDeleteEndpoint } from './routes/pushDelete';
import { pushRegisterEndpoint } from './routes/pushRegister';
import { restAreasEndpoint } from './routes/restAreas';
import { ridesEndpoint } from './routes/rides';
import { stopsEndpoint } from './routes/stops';
import { streetsEndpoint } from './routes/streets';
import { tripProgressEndpoint } from './routes/tripProgress';
import { tripsEndpoint } from './routes/trips';
import { vehiclesEndpoint } from './routes/vehicles';
import { openAlerts, type Alerts } from './services/alerts/alerts';
import { openDrive } from './services/drive/drive';
import { dataFolderProblems } from './services/files/dataFolder';
import { removeUnfinishedWrites } from './services/files/leftovers';
import type { Providers } from './services/providers/providers';
import { openSyncStatus } from './services/providers/syncStatus';
import { PlaceSearch } from './services/search/placeSearch';
import { redisService } from './services/redis';
import type { Service } from './services/service';
import { LiveFeeds } from './services/transit/liveFeeds';
import { LiveTransit } from './services/transit/liveTransit';
import type { LiveSources } from './services/transit/liveTrips';
import { openPlanners } from './services/transit/pool';
import { openTimetables } from './services/transit/timetables';
import { openZones } from './services/zones/zones';
import { openSample } from './standIn/standIn';

export interface Backend extends SyncHost {
  context: ServerContext;
  endpoints: Endpoint[];
  /** Added to every reply. */
  headers?: Record<string, string>;
  alerts: Alerts;
  /** What is lacking or wrong, and how to mend it. */
  missingSetup(): string[];
  warmUp(): void;
  close(): Promise<void>;
}

export async function openBackend(
  context: ServerContext,
  providers: Providers,
  zonesDir: string = context.dataDir
): Promise<Backend> {
  const { dataDir, clock, redis } = context;
  const { tfnsw } = providers;
  await removeUnfinishedWrites(dataDir);
  const mirror = redis && new FileMirror(redis, context);
  const shareFiles = async (): Promise<void> => mirror?.catchUp();
  await shareFiles();

  const timetables = openTimetables(context);
  const planners = openPlanners(timetables, clock);
  // The timetable loads, and then a planner warms up, on other threads meanwhile.
  const loading = timetables.refresh();
  await setImmediate();
  const zones = openZones({ ...context, dataDir: zonesDir });
  await loading;
  const places = new PlaceSearch({
    dataDir,
    stops: () => timetables.current() && timetables.stops(),
  });
  const alerts = await openAlerts(context, tfnsw, timetables.current);
  const feeds = new LiveFeeds(tfnsw, timetables.required, clock);
  timetables.beforeSwap(next => feeds.prepare(next));
  timetables.afterSwap(old => feeds.release(old));
  const transit = new LiveTransit(feeds, timetables.required, clock);
  const liveSources: LiveSources = {
    liveTimesAtHand: timetable => feeds.liveTimesAtHand(timetable),
    liveTimesFor: (timetable, names) => feeds.liveTimes(timetable, names),
    activeAlerts: alerts.activeAlerts,
  };
  const drive = openDrive(context, providers);
  const syncStatus = openSyncStatus(dataDir);

  // Listed so that each closes before the services that it uses.
  const services: Service[] = [
    { problems: () => dataFolderProblems(dataDir) },
    drive,
    planners,
    feeds,
    alerts,
    places,
    timetables,
    zones,
    providers,
    syncStatus,
    mirror ?? {},
    redisService(context),
  ];
  return {
    context,
    endpoints: [
      loadingZonesEndpoint(zones, clock),
      streetsEndpoint(),
      placesEndpoint(places, clock),
      docketsEndpoint(places, clock),
      stopsEndpoint(timetables.stops, clock),
      tripsEndpoint(planners.poolFor, liveSources, clock),
      ridesEndpoint(timetables.required, liveSources, clock),
      tripProgressEndpoint(transit),
      departuresEndpoint(transit),
      vehiclesEndpoint(transit, tfnsw !== null),
      alertsEndpoint(alerts.board, clock),
      linesEndpoint(timetables.required, clock),
      pushRegisterEndpoint(alerts, timetables.required, clock),
      pushAlertsEndpoint(alerts.relay, clock),
      pushDeleteEndpoint(alerts.relay),
      fuelEndpoint(drive.fuel, clock),
      parkingEndpoint(drive.carParkCounts, drive.readGarages),
      restAreasEndpoint(drive.readRestAreas),
      healthEndpoint(services, clock),
    ],
    alerts,
    shareFiles,
    noteSyncFailure: syncStatus.noteFailure,
    warmUp: () => services.forEach(service => service.warmUp?.()),
    missingSetup: () => [
      ...new Set([
        ...services.flatMap(service => service.problems?.() ?? []),
        ...services.flatMap(service => service.missingSetup?.() ?? []),
      ]),
    ],
    async close() {
      for (const service of services) await service.close?.();
    },
  };
}

/** The same backend over sample data, but for the data folder's zones. */
export async function openStandIn(real: ServerContext): Promise<Backend> {
  const sample = await openSample(real);
  const backend = await openBackend(
    sample.context,
    sample.providers,
    real.dataDir
  );
  return {
    ...backend,
    context: real,
    headers: sample.headers,
    endpoints: sample.endpointsOver(backend.endpoints, backend.alerts),
    close: () => backend.close().then(sample.remove),
  };
}
