// Tells which routes of TfNSW's complete bundle no other network has already.
import type { FeedRoute } from './routes';

/**
 * Bus operators keep one id in every bundle, and may hold several contracts
 * under one name. Rail and ferry operators change ids, but not line names.
 */
function marksOf({ agencyId, agencyName, mode, name }: FeedRoute): string[] {
  const marks = [`id ${agencyId || agencyName}`];
  if (mode !== 'bus') marks.push(`operator ${mode} ${agencyName}`);
  if (mode !== 'bus' && mode !== 'coach') marks.push(`line ${mode} ${name}`);
  return marks;
}

export function routesMissingFrom(
  networks: { routes: FeedRoute[] }[]
): (route: FeedRoute) => boolean {
  const known = new Set(
    networks.flatMap(({ routes }) => routes.flatMap(marksOf))
  );
  return route => !marksOf(route).some(mark => known.has(mark));
}
