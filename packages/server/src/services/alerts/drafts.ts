// Merges the provider's repeats of one notice, and finds the lines it is about.
import { createHash } from 'node:crypto';
import { ALERT_SEVERITIES } from '@sydney-transit/shared';
import type { FeedAlert } from './decodeAlerts';
import type { Lines } from './lines';
import type { Notice } from './notice';

/** A notice whose id holds only if the log does not know it by another. */
export interface Draft extends Notice {
  /** What it can be recognised by, surest first. */
  keys: string[];
  /** When it came into being, where that is known. */
  postedAt?: number;
}

function digest(...parts: string[]): string {
  const hash = createHash('sha256').update(JSON.stringify(parts));
  return hash.digest('hex').slice(0, 20);
}

const gravityOf = ({ severity }: FeedAlert): number =>
  ALERT_SEVERITIES.indexOf(severity);

function draftOf(
  wordingKey: string,
  repeats: FeedAlert[],
  lines: Lines | null
): Draft {
  const { title, body, severity, cause } = repeats.reduce((worst, other) =>
    gravityOf(other) > gravityOf(worst) ? other : worst
  );
  const occurrences = repeats.map(({ periods, selectors }) => ({
    periods,
    subjects: selectors.flatMap(selector => lines?.subjectsOf(selector) ?? []),
  }));
  const subjects = occurrences.flatMap(occurrence => occurrence.subjects);
  const lineIds = [...new Set(subjects.flatMap(({ lineId }) => lineId ?? []))];
  // An edited body is the same alert; a new title is news.
  const entityKeys = repeats.map(({ entityId }) => digest(entityId, title));
  const keys = [wordingKey, ...entityKeys.sort()];
  return {
    keys,
    occurrences,
    summary: {
      id: digest(...keys),
      severity,
      lines: lineIds,
      lineNames: lines?.namesOf(lineIds) ?? [],
      title,
      body,
      cause,
    },
  };
}

export function draftsOf(
  alerts: readonly FeedAlert[],
  lines: Lines | null
): Draft[] {
  const byWording = new Map<string, FeedAlert[]>();
  for (const alert of alerts) {
    const key = digest('wording', alert.title, alert.body);
    byWording.set(key, [...(byWording.get(key) ?? []), alert]);
  }
  return [...byWording].map(([key, repeats]) => draftOf(key, repeats, lines));
}
