// Where no zone will do: the nearest garages, with the height that each allows.
import {
  formatDate,
  formatDistance,
  joinFacts,
  toWallTime,
  type CarPark,
  type Point,
} from '@sydney-transit/shared';
import { useState, type ReactElement } from 'react';
import { Banner } from '../../../components/Banner';
import { Dialog } from '../../../components/Dialog';
import { DirectionsButton } from '../../../components/DirectionsButton';
import { Icon } from '../../../components/Icon';
import { Row, Titled } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { useCarParks } from '../../../hooks/useDrive';

const NEAREST_GARAGES = 3;
const FARTHEST_METRES = 800;

const describeGarage = ({
  distanceMetres = 0,
  heightMetres,
}: CarPark): string =>
  `${formatDistance(distanceMetres)} away · ${heightMetres ? `height limit ${heightMetres}\u00a0m` : 'height not published'}`;

/** The nearest few and, since most are too low for a van, the one with most headroom. */
function garagesToOffer(nearestFirst: CarPark[]): CarPark[] {
  const near = nearestFirst.filter(
    ({ kind, distanceMetres = Infinity }) =>
      kind === 'garage' && distanceMetres <= FARTHEST_METRES
  );
  const highest = [...near]
    .sort((a, b) => (b.heightMetres ?? 0) - (a.heightMetres ?? 0))
    .slice(0, 1);
  return [...new Set([...near.slice(0, NEAREST_GARAGES), ...highest])];
}

function Garage({ garage }: { garage: CarPark }): ReactElement {
  const { name, address, note, updatedAt } = garage;
  const surveyed = formatDate(toWallTime(Date.parse(updatedAt)).day);
  return (
    <Stack testID="garage" gap="hair">
      <Text variant="item">{name}</Text>
      <Text variant="strong">{describeGarage(garage)}</Text>
      <SmallPrint>
        {joinFacts(address, note, `Surveyed ${surveyed}`)}
      </SmallPrint>
      <DirectionsButton kind="secondary" to={garage} />
    </Stack>
  );
}

export function Garages({ near }: { near: Point }): ReactElement | null {
  const { data, meta } = useCarParks(near);
  const [isOpen, setIsOpen] = useState(false);
  const garages = garagesToOffer(data ?? []);
  if (garages.length === 0) return null;
  const isSample = meta?.source === 'sample';
  return (
    <>
      <Row onPress={() => setIsOpen(true)}>
        <Titled
          icon="parking"
          title={isSample ? 'Garages nearby (sample)' : 'Garages nearby'}
          detail={`Nearest: ${describeGarage(garages[0])}`}
        >
          <Icon name="forward" size={18} />
        </Titled>
      </Row>
      {isOpen && (
        <Dialog title="Garages nearby" onClose={() => setIsOpen(false)}>
          {isSample && <Banner text="Sample data" />}
          {garages.map(garage => (
            <Garage key={garage.id} garage={garage} />
          ))}
          <SmallPrint>Check the height bar before you drive in.</SmallPrint>
        </Dialog>
      )}
    </>
  );
}
