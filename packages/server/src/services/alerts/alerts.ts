// Service alerts, the lines that they name, and the relay that pushes them.
import { SECOND, type Alert } from '@sydney-transit/shared';
import { messageOf } from '../errors';
import { alertsEndpoint } from '../../routes/alerts';
import { linesEndpoint } from '../../routes/lines';
import { pushAlertsEndpoint } from '../../routes/pushAlerts';
import { pushDeleteEndpoint } from '../../routes/pushDelete';
import { pushRegisterEndpoint } from '../../routes/pushRegister';
import { AlertBoard } from './alertBoard';
import { AlertIndex } from './alertIndex';
import { linesOf, type Lines } from './lines';
import type { Providers } from '../providers/providers';
import { openAlertLog } from './alertLog';
import { openRegistrations } from './registrations';
import { Relay } from './relay';
import { openRelayDatabase } from './relayDatabase';
import type { Feature, ServerContext } from '../../config/context';
import type { TimetableFeature } from '../transit/timetables';

const NO_ALERTS = new AlertIndex([]);

export interface AlertsFeature extends Feature {
  /** Never throws; empty when there is no feed. */
  activeAlerts(): Promise<AlertIndex>;
  /** For the stand-in. Lines are named from the timetable unless given. */
  post(alert: Omit<Alert, 'lineNames'> & Partial<Alert>): Promise<Alert>;
}

export function openAlerts(
  { dataDir, clock, log }: ServerContext,
  uses: { providers: Providers; timetable: TimetableFeature }
): AlertsFeature {
  const { providers, timetable } = uses;
  const db = openRelayDatabase(dataDir);
  const alertLog = openAlertLog(db, clock);
  const registrations = openRegistrations(db, alertLog, clock);
  const relay = new Relay(registrations, alertLog, clock);
  const lines = (): Lines | null => {
    const current = timetable.current();
    return current && linesOf(current);
  };
  const { tfnsw } = providers;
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
    endpoints: [
      alertsEndpoint(board, clock),
      linesEndpoint(() => linesOf(timetable.required()), clock),
      pushRegisterEndpoint(registrations, board, clock),
      pushAlertsEndpoint(relay, clock),
      pushDeleteEndpoint(relay),
    ],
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
