// One alert in full. It comes with the route, so a notification opens it offline.
import { formatAlertPeriod } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { DataBanners } from '../../components/DataBanners';
import { Screen, Scroll } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLatestAlert } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useNow';
import { openLink } from '../../services/platform/systemLinks';
import type { ScreenProps } from '../routes';
import { AlertTags } from './AlertTags';

const LINK = /(https:\/\/[^\s()]*[^\s().,])/;

function LinkedText({ text }: { text: string }): ReactElement {
  return (
    <Text selectable>
      {text.split(LINK).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text
            key={index}
            role="link"
            tone="link"
            style={{ textDecorationLine: 'underline' }}
            onPress={() => void openLink(part)}
          >
            {part.split('/')[2]}
          </Text>
        )
      )}
    </Text>
  );
}

export function AlertDetailScreen({
  navigation,
  route,
}: ScreenProps<'AlertDetail'>): ReactElement {
  const { alert, hasEnded, list } = useLatestAlert(route.params.alert);
  const { url, laterPeriods = [] } = alert;
  const now = useNow();
  return (
    <Screen title="Alert" onBack={() => navigation.goBack()}>
      <DataBanners pinned resource={list} />
      <Scroll>
        {hasEnded ? (
          <Banner tone="good" text="This alert has ended" />
        ) : (
          <AlertTags alert={alert} />
        )}
        <Text variant="title" role="heading" selectable>
          {alert.title}
        </Text>
        {!hasEnded && (
          <Stack gap="hair">
            {[alert, ...laterPeriods].map(period => (
              <Text key={period.activeFrom} variant="strong" tone="muted">
                {formatAlertPeriod(period, now)}
              </Text>
            ))}
          </Stack>
        )}
        <LinkedText text={alert.body} />
        {url && (
          <Button
            kind="plain"
            label="More information"
            onPress={() => void openLink(url)}
          />
        )}
      </Scroll>
    </Screen>
  );
}
