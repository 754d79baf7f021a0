// The stops nearest to the phone, listed before anything is typed.
import type { Point, Stop } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Placeholder } from '../../components/Placeholder';
import { Section } from '../../components/Section';
import { useNearbyStops } from '../../hooks/useStops';
import { StopRow } from './StopRow';

const MOST_STOPS = 6;

export function NearbyStops({
  point,
  onOpen,
}: {
  point: Point;
  onOpen: (stop: Stop) => void;
}): ReactElement {
  const stops = useNearbyStops(point);
  return (
    <Section title="Nearby stops">
      {stops.data?.length ? (
        stops.data
          .slice(0, MOST_STOPS)
          .map(stop => (
            <StopRow
              key={stop.id}
              stop={stop}
              metres={stop.distanceMetres}
              onPress={() => onOpen(stop)}
            />
          ))
      ) : (
        <Placeholder
          resource={stops}
          empty={{
            icon: 'board',
            title: 'No stops nearby',
            hint: 'Search for one by name.',
          }}
        />
      )}
    </Section>
  );
}
