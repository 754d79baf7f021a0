// Rest areas, nearest first, with their facilities.
import {
  FACILITIES,
  FACILITY_LABELS,
  formatDistance,
  joinFacts,
  restAreaWarnings,
  searchRestAreas,
  type Facility,
  type RestArea,
  type RestAreaRecord,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { ChipFilter, ChipLine } from '../../components/Chip';
import { DirectionsButton } from '../../components/DirectionsButton';
import type { IconName } from '../../components/iconPaths';
import { Row, Titled } from '../../components/Row';
import { Inline } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import type { ResourceState } from '../../hooks/useResource';
import { NearbyList, type NearbyProps } from './NearbyList';

const ICONS: Record<Facility, IconName> = {
  toilets: 'toilets',
  water: 'water',
  bbq: 'bbq',
  shelter: 'shelter',
  truckParking: 'truck',
  overnight: 'moon',
};

const OPTIONS = FACILITIES.map(value => ({
  value,
  label: FACILITY_LABELS[value],
  icon: ICONS[value],
}));

function RestAreaRow({ area }: { area: RestArea }): ReactElement {
  return (
    <Row
      testID="rest-area"
      greyed={area.closed}
      actions={<DirectionsButton iconOnly to={area} />}
    >
      <Titled
        title={area.name}
        muted={area.closed}
        detail={joinFacts(
          formatDistance(area.distanceMetres),
          area.roadName,
          area.direction
        )}
      />
      <Inline wrap gap="hair">
        {restAreaWarnings(area).map(warning => (
          <Tag key={warning} tone="bad" icon="warning" label={warning} />
        ))}
        {area.facilities.map(facility => (
          <Tag
            key={facility}
            tone="neutral"
            icon={ICONS[facility]}
            label={FACILITY_LABELS[facility]}
          />
        ))}
      </Inline>
    </Row>
  );
}

interface Props extends NearbyProps {
  all: ResourceState<RestAreaRecord[]>;
}

export function RestAreaList({ all, ...nearby }: Props): ReactElement {
  const [facilities, setFacilities] = useState<Facility[]>([]);
  const { point } = nearby.area;
  const found =
    point && all.data && searchRestAreas(all.data, point, facilities);
  return (
    <NearbyList
      {...nearby}
      resource={{
        ...all,
        data: found && found.areas,
        meta: all.meta && { ...all.meta, notices: found?.notices },
      }}
      empty={{
        icon: 'restArea',
        title: 'No rest areas match',
        hint: 'Ask for fewer facilities.',
      }}
      keyOf={area => area.id}
      renderRow={area => <RestAreaRow area={area} />}
      controls={
        <ChipLine>
          <ChipFilter
            oneLine
            label="Facilities"
            options={OPTIONS}
            values={facilities}
            onChange={setFacilities}
          />
        </ChipLine>
      }
    />
  );
}
