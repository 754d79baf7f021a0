// Service alerts, the lines that they name, and the relay that pushes them.
import { SECOND, type Alert } from '@sydney-transit/shared';
import type { Timetable } from '@sydney-transit/transit';
import { messageOf } from '../errors';
import { AlertBoard } from './alertBoard';
import { AlertIndex } from './alertIndex';
import { linesOf, type Lines } from './lines';
import type { FeedSource } from '../providers/feedSource';
import type { Service } from '../service';
import { openAlertLog } from './alertLog';
import { openRegistrations, type Registrations } from './registrations';
import { Relay } from './relay';
import { openRelayDatabase } from './relayDatabase';
import type { ServerContext } from '../../config/context';

const NO_ALERTS = new AlertIndex([]);

export interface Alerts extends Service {
  board: AlertBoard;
  registrations: Registrations;
  relay: Relay;
  /** Never throws; empty when there is no feed. */
  activeAlerts: () => Promise<AlertIndex>;
  /** For the stand-in. Lines are named from the timetable unless given. */
  post(alert: Omit<Alert, 'lineNames'> & Partial<Alert>): Promise<Alert>;
}

export function openAlerts(
  { dataDir, clock, log }: ServerContext,
  tfnsw: FeedSource | null,
  currentTimetable: () => Timetable | null
): Alerts {
  const db = openRelayDatabase(dataDir);
  const alertLog = openAlertLog(db, clock);
  const registrations = openRegistrations(db, alertLog, clock);
  const relay = new Relay(registrations, alertLog, clock);
  const lines = (): Lines | null => {
    const current = currentTimetable();
    return current && linesOf(current);
  };
  const board = new AlertBoard({ tfnsw, lines, log: alertLog, clock });

  let lastFailure = '';
  function report(error: unknown): null {
    const failure = messageOf(error);
    if (failure !== lastFailure) log.error({ failure }, 'The alert log failed');
    lastFailure = failure;
    return null;
  }

  /** Reading keeps the feed warm; the provider is called only as it falls due. */
  async function watchForFollowers(): Promise<void> {
    registrations.tidy();
    if (!registrations.isEmpty()) await board.read();
  }
  const timer = setInterval(
    () => void watchForFollowers().catch(report),
    SECOND
  ).unref();

  return {
    board,
    registrations,
    relay,
    activeAlerts: async () =>
      (await board.read().catch(report))?.index ?? NO_ALERTS,
    async post(given) {
      const lineNames =
        given.lineNames ?? lines()?.namesOf(given.lines) ?? given.lines;
      const alert = { ...given, lineNames };
      await board.post(alert);
      return alert;
    },
    close() {
      clearInterval(timer);
      relay.close();
      db.close();
    },
  };
}
