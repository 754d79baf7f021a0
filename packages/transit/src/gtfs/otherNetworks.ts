// Tells which routes of TfNSW's complete bundle no other network has already.
import type { FeedRoute } from './routes';

/**
 * Bus operators keep one id in every bundle, and may hold several contracts
 * under one name. Rail and ferry operators change ids, but not line names.
 */
function identitiesOf({
  agencyId,
  agencyName,
  mode,
  name,
}: FeedRoute): string[] {
  const identities = [`id ${agencyId || agencyName}`];
  if (mode !== 'bus') identities.push(`operator ${mode} ${agencyName}`);
  if (mode !== 'bus' && mode !== 'coach')
    identities.push(`line ${mode} ${name}`);
  return identities;
}

export function routesMissingFrom(
  networks: { routes: FeedRoute[] }[]
): (route: FeedRoute) => boolean {
  const known = new Set(
    networks.flatMap(({ routes }) => routes.flatMap(identitiesOf))
  );
  return route => !identitiesOf(route).some(identity => known.has(identity));
}
