// Reads TfNSW's GTFS-Realtime alerts into plain text, periods and selectors.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { SECOND, type Alert } from '@sydney-transit/shared';
import {
  entitiesOf,
  startDayOf,
  startSecondsOf,
  type gtfsRealtime,
} from '@sydney-transit/transit';
import { classify, type Classified } from './classify';
import type { Period } from './notice';
import { plainText } from './plainText';

/** Standing notices are given an end in the next century. */
const NO_REAL_END = Date.UTC(2100, 0, 1);
const MAX_TITLE_LENGTH = 300;
const ALWAYS: Period = { from: -Infinity, to: Infinity };

/** The provider's own ids; empty where it gives none. */
export interface Selector {
  agencyId: string;
  routeId: string;
  tripId: string;
  stopId: string;
  directionId?: number;
  startDay: number | null;
  startSeconds: number | null;
}

export interface FeedAlert
  extends Classified, Pick<Alert, 'title' | 'body' | 'url'> {
  isAboutTrips: boolean;
  entityId: string;
  /** `from` is -Infinity where the provider gives no start. */
  periods: Period[];
  selectors: Selector[];
}

function periodOf({ start, end }: gtfsRealtime.TimeRange): Period {
  const to = end * SECOND;
  return {
    from: start * SECOND || -Infinity,
    to: to > 0 && to < NO_REAL_END ? to : Infinity,
  };
}

function selectorOf(selector: gtfsRealtime.EntitySelector): Selector {
  const { agencyId, routeId, stopId, trip } = selector;
  return {
    agencyId,
    routeId: routeId || (trip?.routeId ?? ''),
    tripId: trip?.tripId ?? '',
    stopId,
    directionId: selector.hasDirectionId ? selector.directionId : undefined,
    startDay: trip ? startDayOf(trip) : null,
    startSeconds: trip ? startSecondsOf(trip) : null,
  };
}

/** The HTML version is preferred, since it alone keeps lists and paragraphs. */
function englishOf(translated?: gtfsRealtime.TranslatedString): string {
  const versions = (translated?.translations ?? []).filter(({ text }) =>
    text.trim()
  );
  const best =
    versions.find(({ language }) => language === 'en/html') ??
    versions.find(({ language }) => language.startsWith('en')) ??
    versions.at(0);
  return plainText(best?.text ?? '');
}

function feedAlertOf(alert: gtfsRealtime.Alert, entityId: string): FeedAlert {
  const { activePeriods, cause, effect } = alert;
  const body = englishOf(alert.description);
  const title = (englishOf(alert.header) || body.split('\n')[0])
    .replace(/\s+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH);
  const periods =
    activePeriods.length > 0 ? activePeriods.map(periodOf) : [ALWAYS];
  const selectors = alert.informedEntities.map(selectorOf);
  const isAboutTrips =
    selectors.length > 0 && selectors.every(({ tripId }) => tripId);
  return {
    entityId,
    isAboutTrips,
    url: alert.url?.translations
      .map(({ text }) => text)
      .find(text => /^https:\/\/\S+$/.test(text)),
    title,
    body,
    ...classify({ cause, effect, title, body, isAboutTrips }),
    periods: periods.filter(({ from, to }) => from < Math.min(to, NO_REAL_END)),
    selectors,
  };
}

/** Rejects on garbage. An alert with no words is left out. */
export async function decodeAlerts(bytes: Uint8Array): Promise<FeedAlert[]> {
  const alerts: FeedAlert[] = [];
  for (const { id, alert } of entitiesOf(bytes)) {
    // Parsing the HTML of a whole state's alerts at once would stall requests.
    await letOthersRun();
    if (alert) alerts.push(feedAlertOf(alert, id));
  }
  return alerts.filter(({ title }) => title !== '');
}
