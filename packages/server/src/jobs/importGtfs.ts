// `import gtfs`: compiles a feed and stores it as one network's timetable.
import { rm } from 'node:fs/promises';
import { formatCount, formatDate, toWallTime } from '@sydney-transit/shared';
import {
  compileFeed,
  routesMissingFrom,
  countTrips,
  keepRunningTrips,
  NoWantedRoutes,
  type CompiledNetwork,
} from '@sydney-transit/transit';
import {
  HeldBack,
  holdBackIfMoved,
  holdBackIfShrunk,
} from '../services/providers/holdBack';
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
  /** Hold back a feed that has ended, has its stops astray, or lacks much of the stored service. */
  mustKeepService?: boolean;
  /** Add only the operators that no other stored network has. */
  skipAgenciesOfOtherNetworks?: boolean;
}

async function storedNetworks(
  dataDir: string,
  isWanted: (file: string) => boolean
): Promise<CompiledNetwork[]> {
  const files = listNetworkFiles(dataDir).filter(file => isWanted(file.path));
  return (await readNetworks(files)).networks;
}

function holdBackLesserService(
  network: CompiledNetwork,
  stored: CompiledNetwork | undefined,
  isWanted: Parameters<typeof countTrips>[2],
  now: number
): void {
  const today = toWallTime(now).day;
  if (network.lastDay < today)
    throw new HeldBack(`it ended on ${formatDate(network.lastDay)}`);
  holdBackIfMoved('stops', stored?.stops ?? [], network.stops, ({ id }) => id);
  if (!stored) return;
  const week = Array.from({ length: 7 }, (_, ahead) => today + ahead);
  const spans = { 'trips today': [today], 'trips this week': week };
  for (const [what, days] of Object.entries(spans))
    holdBackIfShrunk(
      what,
      countTrips(stored, days, isWanted),
      countTrips(network, days, isWanted)
    );
}

function summaryOf(network: CompiledNetwork): string {
  const { name, tripId, routes, stops, firstDay, lastDay } = network;
  const days = `${formatDate(firstDay)} to ${formatDate(lastDay)}`;
  return `${name}: ${formatCount(tripId.length, 'trip')} on ${formatCount(routes.length, 'route')} and ${formatCount(stops.length, 'stop')}, from ${days}.`;
}

export async function importFeed(
  source: FeedSource,
  name: string,
  job: JobContext,
  options: ImportOptions = {}
): Promise<void> {
  const target = networkPath(job.dataDir, name);
  const isWanted = routesMissingFrom(
    options.skipAgenciesOfOtherNetworks
      ? await storedNetworks(job.dataDir, file => file !== target)
      : []
  );
  const progress = job.startProgress(`Reading ${name}`);
  const feed = new FeedReader(source, progress);
  const network = await compileFeed(feed, name, isWanted)
    .catch((error: unknown) => {
      if (error instanceof NoWantedRoutes) return null;
      throw error;
    })
    .finally(() => progress.finish());
  const [stored] = await storedNetworks(job.dataDir, file => file === target);
  if (!network) {
    const onlyHere = stored?.routes.filter(isWanted).length ?? 0;
    holdBackIfShrunk('routes that no other network has', onlyHere, 0);
    // An earlier copy would now list those operators' trips twice.
    await rm(target, { force: true });
    job.report(`${name}: the other networks have all of its operators.`);
    return;
  }
  if (options.mustKeepService)
    holdBackLesserService(network, stored, isWanted, job.clock.now());
  const summary = summaryOf(network);
  if (stored) keepRunningTrips(network, stored, job.clock.now());
  await writeNetwork(target, network);
  for (const warning of feed.warnings) job.report(`Warning: ${warning}`);
  job.report(summary);
  const { lastDay } = network;
  if (lastDay < toWallTime(job.clock.now()).day)
    job.report(`Warning: this timetable ended on ${formatDate(lastDay)}.`);
}

/** `file` is a zip or a folder. A refusal leaves the stored network as it was. */
export function importGtfs(
  file: string,
  network: string,
  job: JobContext,
  options?: ImportOptions
): Promise<void> {
  return withFeed(file, source => importFeed(source, network, job, options));
}
