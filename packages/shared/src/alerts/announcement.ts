// The words of the one notification for alerts that arrive together.
import type { Alert, FollowedLine } from '../model/transit';
import { formatAlertPeriod, gravityOf } from './listing';

const LINES_NAMED = 3;
const TITLES_LISTED = 4;

function firstFew(texts: string[], most: number, joiner: string): string {
  const others = texts.length - most;
  return [
    ...texts.slice(0, most),
    ...(others > 0 ? [`and ${others} more`] : []),
  ].join(joiner);
}

/** Names the user's own lines, however many others the alerts are about. */
export function announcementOf(
  alerts: readonly Alert[],
  followed: readonly FollowedLine[],
  now: number
): { title: string; body: string } {
  const mine = followed.filter(({ lineId }) =>
    alerts.some(({ lines }) => lines.includes(lineId))
  );
  const lines = firstFew(
    [...new Set(mine.map(({ name }) => name))],
    LINES_NAMED,
    ', '
  );
  const [worst, ...others] = [...alerts].sort(
    (a, b) => gravityOf(b) - gravityOf(a)
  );
  if (others.length === 0)
    return {
      title: worst.title,
      body: `${lines} · ${formatAlertPeriod(worst, now)}`,
    };
  const titles = [worst, ...others].map(({ title }) => title);
  return {
    title: `${alerts.length} alerts on ${lines}`,
    body: firstFew(titles, TITLES_LISTED, '\n'),
  };
}
