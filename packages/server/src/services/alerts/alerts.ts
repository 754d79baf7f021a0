// Service alerts, the lines that they name, and the relay that pushes them.
import { SECOND } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import type { ServerContext } from '../../config/context';
import { messageOf } from '../errors';
import type { FeedSource } from '../providers/feedSource';
import type { Service } from '../service';
import { AlertBoard } from './alertBoard';
import { AlertIndex } from './alertIndex';
import { carryOver } from './carryOver';
import { FileRelayStore } from './fileRelayStore';
import { RedisRelayStore } from './redisRelayStore';
import { Relay } from './relay';
import type { RelayStore } from './relayStore';

const NO_ALERTS = new AlertIndex([]);

export interface Alerts extends Service {
  board: AlertBoard;
  relay: Relay;
  /** Never throws; empty when there is no feed. */
  activeAlerts: () => Promise<AlertIndex>;
}

export async function openAlerts(
  context: ServerContext,
  tfnsw: FeedSource | null,
  currentTimetable: () => Timetable | null
): Promise<Alerts> {
  const { dataDir, clock, log, redis } = context;
  const store: RelayStore = redis
    ? new RedisRelayStore(redis, clock)
    : new FileRelayStore(dataDir, clock);
  const relay = new Relay(store, context);
  const board = new AlertBoard(tfnsw, currentTimetable, store, clock);

  let lastFailure = '';
  function report(error: unknown): null {
    const failure = messageOf(error);
    if (failure !== lastFailure) log.error({ failure }, 'The alert log failed');
    lastFailure = failure;
    return null;
  }

  /** Undefined until there is nothing left to carry over. */
  let carryOverProblem: string | null | undefined;
  async function keepHouse(): Promise<void> {
    if (redis && carryOverProblem === undefined)
      carryOverProblem = await carryOver(dataDir, redis, store);
    await relay.registrations.tidy();
    // Reading keeps the feed warm; the provider is called only as it falls due.
    if ((await store.size()) > 0) board.read().catch(report);
  }
  let keeping: Promise<unknown> | null = null;
  const keepHouseUnlessBusy = (): Promise<unknown> =>
    (keeping ??= keepHouse()
      .catch(report)
      .finally(() => (keeping = null)));
  if (redis) await keepHouseUnlessBusy();
  const timer = setInterval(() => void keepHouseUnlessBusy(), SECOND).unref();

  return {
    board,
    relay,
    activeAlerts: async () =>
      (await board.read().catch(report))?.index ?? NO_ALERTS,
    problems: () => [store.problems?.() ?? [], carryOverProblem ?? []].flat(),
    async close() {
      clearInterval(timer);
      relay.close();
      await keeping;
      await store.close();
    },
  };
}
