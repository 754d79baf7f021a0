// The Drive hub: loading zones first, then fuel, parking and rest areas.
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { Stack } from '../../components/Stack';
import { useArea } from '../../hooks/useLocation';
import type { ScreenProps } from '../routes';
import { setStored } from '../../stores/stored';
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
  const nearby = {
    area: useArea(),
    onPickArea: () =>
      pickPlace(navigation, {
        title: 'Pick an area',
        onPlace: ({ name, lat, lon }) =>
          setStored('mapCentre', { name, lat, lon }),
      }),
  };
  return (
    <Screen title="Drive">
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
      {segment === 'restAreas' && <RestAreaList {...nearby} />}
    </Screen>
  );
}
