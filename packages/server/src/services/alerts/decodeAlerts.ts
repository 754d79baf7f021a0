// Reads TfNSW's GTFS-Realtime alerts into plain text, periods and selectors.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { SECOND, type Alert } from '@sydney-transit/shared';
import {
  forEachEntity,
  readFeedTimestamp,
  readNested,
  readTripDescriptor,
} from '@sydney-transit/transit';
import type { PbfReader } from 'pbf';
import { classify } from './classify';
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
}

export interface FeedAlert extends Pick<
  Alert,
  'title' | 'body' | 'severity' | 'cause'
> {
  entityId: string;
  /** `from` is -Infinity where the provider gives no start. */
  periods: Period[];
  selectors: Selector[];
}

interface Translation {
  text: string;
  language: string;
}

interface Message {
  periods: Period[];
  selectors: Selector[];
  cause: number;
  effect: number;
  header: string;
  description: string;
}

function readPeriodField(field: number, period: Period, pbf: PbfReader): void {
  if (field === 1) period.from = pbf.readVarint() * SECOND || -Infinity;
  else if (field === 2) {
    const end = pbf.readVarint() * SECOND;
    period.to = end > 0 && end < NO_REAL_END ? end : Infinity;
  }
}

function readSelectorField(field: number, to: Selector, pbf: PbfReader): void {
  if (field === 1) to.agencyId = pbf.readString();
  else if (field === 2) to.routeId = pbf.readString();
  else if (field === 5) to.stopId = pbf.readString();
  else if (field === 4) {
    const trip = readTripDescriptor(pbf);
    to.tripId = trip.tripId;
    to.routeId ||= trip.routeId;
  }
}

function readTextField(field: number, to: Translation, pbf: PbfReader): void {
  if (field === 1) to.text = pbf.readString();
  else if (field === 2) to.language = pbf.readString();
}

/** The HTML version is preferred, since it alone keeps lists and paragraphs. */
function readEnglish(pbf: PbfReader): string {
  const versions = readNested<Translation[]>(
    pbf,
    (field, list) => {
      if (field === 1)
        list.push(readNested(pbf, readTextField, { text: '', language: '' }));
    },
    []
  ).filter(({ text }) => text.trim());
  const best =
    versions.find(({ language }) => language === 'en/html') ??
    versions.find(({ language }) => language.startsWith('en')) ??
    versions.at(0);
  return best?.text ?? '';
}

function readAlertField(field: number, to: Message, pbf: PbfReader): void {
  if (field === 1)
    to.periods.push(readNested(pbf, readPeriodField, { ...ALWAYS }));
  else if (field === 5) {
    const blank = { agencyId: '', routeId: '', tripId: '', stopId: '' };
    to.selectors.push(readNested(pbf, readSelectorField, blank));
  } else if (field === 6) to.cause = pbf.readVarint();
  else if (field === 7) to.effect = pbf.readVarint();
  else if (field === 10) to.header = readEnglish(pbf);
  else if (field === 11) to.description = readEnglish(pbf);
}

function readMessage(pbf: PbfReader): Message {
  return readNested<Message>(pbf, readAlertField, {
    periods: [],
    selectors: [],
    cause: 0,
    effect: 0,
    header: '',
    description: '',
  });
}

function feedAlertOf(message: Message, entityId: string): FeedAlert {
  const body = plainText(message.description);
  const title = (plainText(message.header) || body.split('\n')[0])
    .replace(/\s+/g, ' ')
    .slice(0, MAX_TITLE_LENGTH);
  const periods = message.periods.length > 0 ? message.periods : [ALWAYS];
  return {
    entityId,
    title,
    body,
    ...classify({ ...message, title, body }),
    periods: periods.filter(({ from, to }) => from < Math.min(to, NO_REAL_END)),
    selectors: message.selectors,
  };
}

/** Rejects on garbage. An alert with no words is left out. */
export async function decodeAlerts(bytes: Uint8Array): Promise<FeedAlert[]> {
  readFeedTimestamp(bytes);
  const entities: [Message, string][] = [];
  forEachEntity(bytes, 'alert', readMessage, (...entity) =>
    entities.push(entity)
  );
  const alerts: FeedAlert[] = [];
  for (const entity of entities) {
    // Parsing the HTML of a whole state's alerts at once would stall requests.
    await letOthersRun();
    alerts.push(feedAlertOf(...entity));
  }
  return alerts.filter(({ title }) => title !== '');
}
