// A stop in a list.
import { formatDistance, joinFacts, type Stop } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Row, Titled } from '../../components/Row';
import { MODE_NAMES } from '../../helpers/modes';

export function StopRow({
  stop,
  metres,
  onPress,
}: {
  stop: Stop;
  metres?: number;
  onPress: () => void;
}): ReactElement {
  const facts = joinFacts(
    stop.modes.map(mode => MODE_NAMES[mode]).join(', '),
    metres !== undefined && formatDistance(metres),
    // The number on its sign, which no namesake shares.
    stop.services && `Stop ${stop.id}`
  );
  return (
    <Row testID="stop" onPress={onPress}>
      <Titled
        icon={stop.modes[0] ?? 'board'}
        title={stop.name}
        detail={[facts, stop.services].filter(Boolean).join('\n')}
      />
    </Row>
  );
}
