// Regroups the provider's alerts, so that each holds true for every line it names.
import { hash } from 'node:crypto';
import { gravityOf, groupBy } from '@sydney-transit/shared';
import type { FeedAlert } from './decodeAlerts';
import type { Lines } from './lines';
import { periodsOf, type Notice, type Subject } from './notice';
import { subjectsOf } from './subjects';
import { wordingForTrips } from './tripWording';

/** A notice whose id holds only if the log does not know it by another. */
export interface Draft extends Notice {
  /** What it can be recognised by, surest first. */
  keys: string[];
  /** When it came into being, where that is known. */
  postedAt?: number;
}

/** What one of the provider's alerts says of one line, or of no line. */
interface Mention {
  alert: FeedAlert;
  lineId: string;
  subjects: Subject[];
}

const digest = (...parts: string[]): string =>
  hash('sha256', JSON.stringify(parts)).slice(0, 20);

function grouped<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string
): Item[][] {
  return [...groupBy(items, keyOf).values()];
}

function mentionsIn(alert: FeedAlert, lines: Lines | null): Mention[] {
  const all = lines ? subjectsOf(alert.selectors, lines) : [];
  if (all.length === 0) return [{ alert, lineId: '', subjects: [] }];
  return grouped(all, ({ lineId = '' }) => lineId).map(subjects => ({
    alert,
    lineId: subjects[0].lineId ?? '',
    subjects,
  }));
}

const occurrenceOf = ({ alert: { periods }, subjects }: Mention) => ({
  periods,
  subjects,
});

/** The same words about other trips are news. */
const wordingKeyOf = ({ title, body, isAboutTrips, entityId }: FeedAlert) =>
  digest('wording', title, body, isAboutTrips ? entityId : '');

function draftOf(
  wordingKey: string,
  mentions: Mention[],
  lines: Lines | null
): Draft {
  const alerts = [...new Set(mentions.map(({ alert }) => alert))];
  const { title, body, severity, cause, isAdvice, url } = alerts.reduce(
    (worst, other) => (gravityOf(other) > gravityOf(worst) ? other : worst)
  );
  const lineIds = [...new Set(mentions.map(({ lineId }) => lineId))].filter(
    Boolean
  );
  const trips = mentions.flatMap(({ subjects }) =>
    subjects.flatMap(({ trip }) => trip ?? [])
  );
  // An edited body is the same alert; a new title is news.
  const entityKeys = alerts.map(({ entityId }) => digest(entityId, title));
  const keys = [
    digest(wordingKey, lineIds.toSorted()[0]),
    ...entityKeys.sort(),
  ];
  const isNamed = alerts[0].isAboutTrips && trips.length > 0;
  return {
    keys,
    isAdvice,
    fragment: isNamed ? { title, body } : undefined,
    occurrences: mentions.map(occurrenceOf),
    summary: {
      id: digest(...keys),
      severity,
      lines: lineIds,
      lineNames: lines?.namesOf(lineIds) ?? [],
      ...(isNamed ? wordingForTrips({ title, body }, trips) : { title, body }),
      cause,
      ...(url && { url }),
    },
  };
}

/** Lines share a notice only where they share its dates, and never its trips. */
function sharingKeyOf(ofLine: Mention[]): string {
  const [{ alert, lineId }] = ofLine;
  if (alert.isAboutTrips) return lineId;
  return periodsOf({ occurrences: ofLine.map(occurrenceOf) })
    .map(({ from, to }) => `${from} ${to}`)
    .join();
}

export function draftsOf(
  alerts: readonly FeedAlert[],
  lines: Lines | null
): Draft[] {
  return [...groupBy(alerts, wordingKeyOf)].flatMap(([wordingKey, repeats]) => {
    const mentions = repeats.flatMap(alert => mentionsIn(alert, lines));
    const byLine = grouped(mentions, ({ lineId }) => lineId);
    return grouped(byLine, sharingKeyOf).map(sharing =>
      draftOf(wordingKey, sharing.flat(), lines)
    );
  });
}
