// An alert in a list, or on a leg of a journey.
import {
  formatAlertPeriod,
  formatCount,
  type Alert,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { SmallPrint, Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { AlertTags } from './AlertTags';

interface Props {
  alert: Alert;
  onPress: () => void;
}

export function AlertRow({ alert, onPress }: Props): ReactElement {
  const now = useNow();
  return (
    <Row testID="alert" onPress={onPress}>
      <AlertTags alert={alert} mostLines={3} />
      <Text variant="strong">{alert.title}</Text>
      <Text variant="detail">
        {formatAlertPeriod(alert, now)}
        {alert.laterPeriods &&
          `, and ${formatCount(alert.laterPeriods.length, 'more time')}`}
      </Text>
      {alert.body !== '' && (
        <SmallPrint numberOfLines={2}>
          {alert.body.replace(/\s+/g, ' ')}
        </SmallPrint>
      )}
    </Row>
  );
}
