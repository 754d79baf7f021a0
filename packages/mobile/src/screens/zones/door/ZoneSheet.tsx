// The sheet's list: the search, its options, and the zones nearest first.
import type { LoadingZone, Place, Vehicle } from '@sydney-transit/shared';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FieldButton } from '../../../components/Field';
import { SheetList } from '../../../components/map/MapSheet';
import { Placeholder } from '../../../components/Placeholder';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ResourceStatus } from '../../../hooks/useResource';
import type { ZoneList } from './zoneList';
import { ZoneOptions } from './ZoneOptions';
import { ZoneRow } from './ZoneRow';
import { ZoneLegend } from '../parts/ZoneSymbol';

/** On a shorter screen, the legend would push the nearest zone out of view. */
const LEGEND_FIRST_HEIGHT = 740;

interface Props {
  list: ZoneList;
  resource: ResourceStatus;
  place: Place | null;
  vehicle: Vehicle;
  at: number;
  now: number;
  banners: ReactNode;
  onSearch: () => void;
  onClear: () => void;
  onSelect: (zone: LoadingZone) => void;
}

export function ZoneSheet({
  list,
  resource,
  place,
  vehicle,
  at,
  now,
  banners,
  onSearch,
  onClear,
  onSelect,
}: Props): ReactElement {
  const hasZones = resource.meta !== null;
  const legend = <ZoneLegend mayLoad={vehicle !== 'passengerVehicle'} />;
  const isLegendFirst = useWindowDimensions().height >= LEGEND_FIRST_HEIGHT;
  return (
    <SheetList
      items={list.zones}
      keyOf={({ zone }) => zone.id}
      header={
        <>
          <FieldButton
            label="Delivery address"
            value={place?.name}
            onPress={onSearch}
            onClear={onClear}
          />
          {place?.note ? (
            <Text variant="detail" tone="caution">
              {place.note}
            </Text>
          ) : null}
          <ZoneOptions vehicle={vehicle} now={now} />
          {hasZones && list.message ? (
            <Banner tone="warning" icon="warning" text={list.message} />
          ) : null}
          {banners}
          {!place && isLegendFirst && legend}
        </>
      }
      renderRow={(match, index) => (
        <Stack>
          {match.heading ? <Section title={match.heading} /> : null}
          <ZoneRow
            match={match}
            at={at}
            now={now}
            onPress={() => onSelect(match.zone)}
          />
          {!place && !isLegendFirst && index === 0 && legend}
        </Stack>
      )}
      placeholder={
        hasZones ? (
          legend
        ) : (
          <Placeholder
            resource={resource}
            empty={{ icon: 'truck', title: 'No zones' }}
          />
        )
      }
    />
  );
}
