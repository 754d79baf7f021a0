// TfNSW's networks: where each one's timetable and realtime feeds are.

/** One pair of realtime feeds. All the bus contracts share a pair. */
export interface RealtimeFeeds {
  /** TfNSW's path for the pair: `metro`, `buses`, `regionbuses/farwest`. */
  name: string;
  tripUpdatesPath: string;
  vehiclesPath: string;
  /** Carries few riders, so it is fetched less often. */
  isMinor: boolean;
}

export interface Network {
  /** The NAME of `import gtfs --network`. */
  name: string;
  staticPath: string;
  realtime: RealtimeFeeds;
}

/** Every mode's alerts in one call. */
export const ALL_ALERTS_PATH = '/v2/gtfs/alerts/all';

/** Every operator, under ids that match no realtime feed. */
export const COMPLETE_BUNDLE = {
  name: 'complete',
  staticPath: '/v1/publictransport/timetables/complete/gtfs',
};

// Contracts 006 and 007 of the outer area really are spelled OMBSC.
const BUS_CONTRACTS =
  `GSBC001 GSBC002 GSBC003 GSBC004 SBSC006 GSBC007 GSBC008 GSBC009 GSBC010
   GSBC014 OSMBSC001 OSMBSC002 OSMBSC003 OSMBSC004 OMBSC006 OMBSC007 OSMBSC008
   OSMBSC009 OSMBSC010 OSMBSC011 OSMBSC012 NISC001 ReplacementBus`.split(/\s+/);

const BUS_REGIONS =
  `centralwestandorana centralwestandorana2 farwest newcastlehunter
   newenglandnorthwest northcoast northcoast2 northcoast3 riverinamurray
   riverinamurray2 southeasttablelands southeasttablelands2
   sydneysurrounds`.split(/\s+/);

function network(
  name: string,
  { staticVersion = 'v1', realtimeVersion = 'v1', isMinor = false } = {}
): Network {
  return {
    name,
    staticPath: `/${staticVersion}/gtfs/schedule/${name}`,
    realtime: {
      name,
      tripUpdatesPath: `/${realtimeVersion}/gtfs/realtime/${name}`,
      vehiclesPath: `/${realtimeVersion}/gtfs/vehiclepos/${name}`,
      isMinor,
    },
  };
}

const ALL_BUSES = network('buses');

/** What `sync` downloads. TfNSW warns that its all-buses bundle may be invalid. */
export const NETWORKS: readonly Network[] = [
  network('sydneytrains', { realtimeVersion: 'v2' }),
  network('metro', { staticVersion: 'v2', realtimeVersion: 'v2' }),
  network('lightrail/innerwest', { realtimeVersion: 'v2' }),
  network('lightrail/cbdandsoutheast'),
  network('lightrail/parramatta'),
  network('lightrail/newcastle', { isMinor: true }),
  network('ferries/sydneyferries'),
  network('ferries/MFF', { isMinor: true }),
  network('nswtrains', { isMinor: true }),
  ...BUS_CONTRACTS.map(contract => ({
    ...network(`buses/${contract}`),
    realtime: ALL_BUSES.realtime,
  })),
  ...BUS_REGIONS.map(region =>
    network(`regionbuses/${region}`, { isMinor: true })
  ),
];

/**
 * The feeds of an imported network, or null when it has no realtime. Networks
 * that share feeds get the same object.
 */
export function realtimeFeedsOf(networkName: string): RealtimeFeeds | null {
  const name = networkName.toLowerCase();
  // Contracts come and go, and every one of them is in the one bus feed.
  if (name.split('/')[0] === ALL_BUSES.name) return ALL_BUSES.realtime;
  return (
    NETWORKS.find(known => known.name.toLowerCase() === name)?.realtime ?? null
  );
}
