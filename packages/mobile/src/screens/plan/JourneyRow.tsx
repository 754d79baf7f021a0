// A journey in a list, and what its own screen needs of that list.
import { leavingOf } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import type { FollowedJourney, Planned } from '../../hooks/useFollowedJourneys';
import { useNow } from '../../hooks/useNow';
import type { ResourceStatus } from '../../hooks/useResource';
import { JourneySummary } from './JourneySummary';

interface Props {
  journey: FollowedJourney;
  source: ResourceStatus;
  onOpen: (planned: Planned) => void;
}

export function JourneyRow({ journey, source, onOpen }: Props): ReactElement {
  const now = useNow();
  const { meta, receivedAt } = source;
  return (
    <Row
      testID="journey"
      greyed={leavingOf(journey, now).state === 'left'}
      onPress={() =>
        onOpen({
          data: [journey],
          lastLive: [journey.lastLive],
          meta: meta && { ...meta, notices: undefined },
          receivedAt,
        })
      }
    >
      <JourneySummary inList journey={journey} now={now} />
    </Row>
  );
}
