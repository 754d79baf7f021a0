// A list of things near the user, which asks for an area when there is no position.
import type { ReactElement, ReactNode } from 'react';
import { Notices } from '../../components/DataBanners';
import { List, type ListProps } from '../../components/List';
import { LocationBanner } from '../../components/LocationBanner';
import { Empty, Loading } from '../../components/Placeholder';
import type { Area } from '../../hooks/useLocation';
import type { ResourceState } from '../../hooks/useResource';
import { useStored } from '../../stores/stored';

export interface NearbyProps {
  area: Area;
  onPickArea: () => void;
}

interface Props<Item>
  extends NearbyProps, Pick<ListProps<Item>, 'keyOf' | 'renderRow' | 'empty'> {
  resource: ResourceState<Item[]>;
  controls?: ReactNode;
}

export function NearbyList<Item>({
  area,
  onPickArea,
  resource,
  controls,
  ...rows
}: Props<Item>): ReactElement {
  const pick = { label: 'Pick an area', onPress: onPickArea };
  const isPicked = useStored('driveArea') !== null;
  const needsArea = !area.point && !area.locating;
  let placeholder = area.locating ? <Loading /> : undefined;
  if (needsArea)
    placeholder = (
      <Empty
        icon="map"
        title="Where should we look?"
        hint="Pick a suburb or an address to see what is near it."
        action={pick}
      />
    );
  return (
    <List
      resource={resource}
      {...rows}
      items={area.point && resource.data}
      pullsToRefresh
      placeholder={placeholder}
      header={
        <>
          {controls}
          {!isPicked && <LocationBanner />}
          <Notices resource={resource} />
        </>
      }
    />
  );
}
