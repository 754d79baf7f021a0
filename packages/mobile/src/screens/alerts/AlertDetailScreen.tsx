// One alert in full. It comes with the route, so a notification opens it offline.
import { formatAlertPeriod } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { DataBanners } from '../../components/DataBanners';
import { Screen, Scroll } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { AlertTags } from './AlertTags';

export function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { alert } = route.params;
  const now = useNow();
  return (
    <Screen title="Alert" onBack={() => navigation.goBack()}>
      <Scroll>
        <DataBanners />
        <AlertTags alert={alert} />
        <Text variant="title" role="heading" selectable>
          {alert.title}
        </Text>
        <Text variant="strong" tone="muted">
          {formatAlertPeriod(alert, now)}
        </Text>
        <Text selectable>{alert.body}</Text>
      </Scroll>
    </Screen>
  );
}
