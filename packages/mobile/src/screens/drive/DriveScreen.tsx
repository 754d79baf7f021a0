// The Drive hub: loading zones first, then fuel, parking and rest areas.
import { fitLabel } from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { useRestAreas } from '../../hooks/useDrive';
import { useArea } from '../../hooks/useLocation';
import type { ScreenProps } from '../routes';
import { setStored } from '../../stores/stored';
import { space } from '../../theme/tokens';
import { pickPlace } from '../places/pickPlace';
import { FuelList } from './FuelList';
import { ParkingList } from './ParkingList';
import { RestAreaList } from './RestAreaList';

const SEGMENTS = [
  { value: 'fuel', label: 'Fuel', icon: 'fuel' },
  { value: 'parking', label: 'Parking', icon: 'parking' },
  { value: 'restAreas', label: 'Rest areas', icon: 'restArea' },
] as const;

export function DriveScreen({
  navigation,
}: ScreenProps<'Drive'>): ReactElement {
  const [segment, setSegment] =
    useState<(typeof SEGMENTS)[number]['value']>('fuel');
  const area = useArea();
  // Loaded whichever list shows, so that they are on the phone before the signal goes.
  const restAreas = useRestAreas();
  const onPickArea = (): void =>
    pickPlace(navigation, {
      title: 'Pick an area',
      onPlace: ({ name, lat, lon }) =>
        setStored('driveArea', { name, lat, lon }),
      onCurrentLocation: () => setStored('driveArea', null),
    });
  const nearby = { area, onPickArea };
  const areaName = `Near ${area.fallbackName ?? 'me'}`;
  return (
    <Screen
      title="Drive"
      actions={
        (area.point || area.locating) && (
          <View style={styles.area}>
            <Chip
              icon="pin"
              label={fitLabel(areaName)}
              spokenLabel={`${areaName}. Change the area`}
              selected={area.fallbackName !== null}
              onPress={onPickArea}
            />
          </View>
        )
      }
    >
      <Stack pinned>
        <Button
          icon="truck"
          label="Loading zones"
          onPress={() => navigation.navigate('LoadingZones')}
        />
        <Segments
          label="What to find"
          options={SEGMENTS}
          value={segment}
          onChange={setSegment}
        />
      </Stack>
      {segment === 'fuel' && (
        <FuelList
          {...nearby}
          onOpenMap={() => navigation.navigate('FuelMap')}
          onOpenStation={station =>
            navigation.navigate('FuelStation', { station })
          }
        />
      )}
      {segment === 'parking' && <ParkingList {...nearby} />}
      {segment === 'restAreas' && <RestAreaList {...nearby} all={restAreas} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  area: { maxWidth: '58%', marginRight: space.tight },
});
