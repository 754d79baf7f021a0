// A stop in a list.
import { formatDistance, type Stop } from '@sydney-transit/shared';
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
  const modes = stop.modes.map(mode => MODE_NAMES[mode]).join(', ');
  return (
    <Row testID="stop" onPress={onPress}>
      <Titled
        icon={stop.modes[0] ?? 'board'}
        title={stop.name}
        detail={
          metres === undefined ? modes : `${modes} · ${formatDistance(metres)}`
        }
      />
    </Row>
  );
}
