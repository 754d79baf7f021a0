// `import gtfs`: compiles a feed and stores it as one network's timetable.
import { formatCount, formatDate, toWallTime } from '@sydney-transit/shared';
import {
  compileFeed,
  routesMissingFrom,
  runsOn,
  type CompiledNetwork,
} from '@sydney-transit/transit';
import { FeedReader } from '../services/transit/feedReader';
import { withFeed, type FeedSource } from '../services/transit/source';
import {
  listNetworkFiles,
  networkPath,
  readNetworks,
  writeNetwork,
} from '../services/transit/networkFiles';
import type { JobContext } from './job';

export interface ImportOptions {
  /** Store nothing if the feed has ended, or would cost today its service. */
  mustCoverToday?: boolean;
  /** Add only the operators that no other stored network has. */
  skipAgenciesOfOtherNetworks?: boolean;
}

export interface ImportSummary {
  network: string;
  /** False when `mustCoverToday` held it back. Try it again another day. */
  stored: boolean;
  firstDay: number;
  lastDay: number;
  stops: number;
  routes: number;
  trips: number;
  /** Faults that were forgiven, each with its file and row. */
  warnings: string[];
}

/** A new bundle's first day may hold a mere handful of its trips. */
const MIN_SHARE_OF_TODAY = 0.5;

async function storedNetworks(
  dataDir: string,
  isWanted: (file: string) => boolean
): Promise<CompiledNetwork[]> {
  const files = listNetworkFiles(dataDir).filter(file => isWanted(file.path));
  return (await readNetworks(files)).networks;
}

function tripsOn(
  { services, tripService }: CompiledNetwork,
  day: number
): number {
  return tripService.filter(service => runsOn(services[service], day)).length;
}

async function coversToday(
  network: CompiledNetwork,
  target: string,
  { dataDir, clock }: JobContext
): Promise<boolean> {
  const today = toWallTime(clock.now()).day;
  if (network.lastDay < today) return false;
  // Its first day may be yesterday, for the sake of trips after midnight.
  if (network.firstDay < today - 1) return true;
  const previous = await storedNetworks(dataDir, file => file === target);
  return previous.every(
    old => tripsOn(network, today) >= tripsOn(old, today) * MIN_SHARE_OF_TODAY
  );
}

function reportOn(summary: ImportSummary, job: JobContext): void {
  const { network, firstDay, lastDay } = summary;
  const days = `${formatDate(firstDay)} to ${formatDate(lastDay)}`;
  if (!summary.stored)
    return job.report(
      `${network}: not stored, because it runs from ${days} and does not cover today.`
    );
  for (const warning of summary.warnings) job.report(`Warning: ${warning}`);
  job.report(
    `${network}: ${formatCount(summary.trips, 'trip')} on ${formatCount(summary.routes, 'route')} and ${formatCount(summary.stops, 'stop')}, from ${days}.`
  );
  if (lastDay < toWallTime(job.clock.now()).day)
    job.report(`Warning: this timetable ended on ${formatDate(lastDay)}.`);
}

export async function importFeed(
  source: FeedSource,
  name: string,
  job: JobContext,
  options: ImportOptions = {}
): Promise<ImportSummary> {
  const target = networkPath(job.dataDir, name);
  const isWanted = routesMissingFrom(
    options.skipAgenciesOfOtherNetworks
      ? await storedNetworks(job.dataDir, file => file !== target)
      : []
  );
  const progress = job.startProgress(`Reading ${name}`);
  const feed = new FeedReader(source, progress);
  const network = await compileFeed(feed, name, isWanted).finally(() =>
    progress.finish()
  );
  const stored =
    !options.mustCoverToday || (await coversToday(network, target, job));
  if (stored) await writeNetwork(target, network);
  const summary = {
    network: name,
    stored,
    firstDay: network.firstDay,
    lastDay: network.lastDay,
    stops: network.stops.length,
    routes: network.routes.length,
    trips: network.tripId.length,
    warnings: feed.warnings,
  };
  reportOn(summary, job);
  return summary;
}

/** `file` is a zip or a folder. A refusal leaves the stored network as it was. */
export function importGtfs(
  file: string,
  network: string,
  job: JobContext,
  options?: ImportOptions
): Promise<ImportSummary> {
  return withFeed(file, source => importFeed(source, network, job, options));
}
