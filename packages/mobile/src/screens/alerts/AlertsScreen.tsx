// The Alerts tab: current alerts on the followed lines, or all of them.
import { alertsOnLines, currentAlerts } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { List } from '../../components/List';
import { Empty } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { useAlerts } from '../../hooks/useAlerts';
import { useNow } from '../../hooks/useNow';
import type { ScreenProps } from '../routes';
import { useStored } from '../../stores/stored';
import { space } from '../../theme/tokens';
import { AlertRow } from './AlertRow';
import { PushBanner } from './PushBanner';

const FILTERS = [
  { value: 'followed', label: 'My lines' },
  { value: 'all', label: 'All' },
] as const;

export function AlertsScreen({
  navigation,
}: ScreenProps<'Alerts'>): ReactElement {
  const [filter, setFilter] = useState<'followed' | 'all'>('followed');
  const followed = useStored('followedLines');
  const alerts = useAlerts();
  const all = currentAlerts(alerts.data ?? [], useNow());
  const lineIds = followed.map(line => line.lineId);
  const openPicker = (): void => navigation.navigate('FollowLines');

  const isMine = filter === 'followed';
  const noAlerts = isMine
    ? {
        title: 'No alerts on your lines',
        hint: `You follow ${followed.map(line => line.name).join(', ')}.`,
      }
    : { title: 'No current alerts', hint: 'Pull down to check again.' };
  return (
    <Screen
      title="Alerts"
      actions={
        <Button kind="plain" label="Follow lines" onPress={openPicker} />
      }
    >
      <Stack pinned>
        <Segments
          label="Alerts shown"
          options={FILTERS}
          value={filter}
          onChange={setFilter}
        />
      </Stack>
      <List
        resource={alerts}
        key={filter}
        items={isMine ? alertsOnLines(all, lineIds) : all}
        keyOf={alert => alert.id}
        pullsToRefresh
        header={
          <Stack style={{ paddingTop: space.tight }}>
            <PushBanner
              onOpenSettings={() => navigation.navigate('Settings')}
            />
          </Stack>
        }
        renderRow={alert => (
          <AlertRow
            alert={alert}
            onPress={() => navigation.navigate('AlertDetail', { alert })}
          />
        )}
        empty={{ icon: 'check', ...noAlerts }}
        placeholder={
          isMine && followed.length === 0 ? (
            <Empty
              icon="bell"
              title="No lines followed"
              hint="Follow the lines you use, to be told of their trackwork, delays and changes."
              action={{ label: 'Choose lines', onPress: openPicker }}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
