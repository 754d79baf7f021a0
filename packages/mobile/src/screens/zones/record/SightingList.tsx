// The signs that the driver has confirmed or corrected, and the zones that they found gone.
import {
  CORRECTION_COLUMNS,
  correctionCells,
  formatSourceDate,
  joinFacts,
  toCsv,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { List } from '../../../components/List';
import { Row, Titled } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useZones } from '../../../hooks/useZones';
import { forgetSighting } from '../../../stores/seen';
import { useStored } from '../../../stores/stored';
import { ShareButton } from '../parts/ShareButton';

export function SightingList(): ReactElement {
  const sightings = useStored('sightings');
  const zones = useZones().data;
  const csv = (): string =>
    toCsv([CORRECTION_COLUMNS, ...sightings.map(correctionCells)]);
  return (
    <List
      items={[...sightings.entries()].reverse()}
      keyOf={([index]) => String(index)}
      header={
        sightings.length > 0 && (
          <ShareButton label="Share as CSV" name="signs.csv" text={csv} />
        )
      }
      renderRow={([, sighting]) => {
        const { zoneId, sign, date } = sighting;
        const zone = zones?.find(({ id }) => id === zoneId);
        const street = zone?.street ?? zoneId;
        return (
          <Row
            testID="sighting"
            actions={
              <IconButton
                icon="bin"
                label={`Forget what you saw on ${street}`}
                onPress={() => forgetSighting(sighting)}
              />
            }
          >
            <Titled
              title={street}
              detail={joinFacts(formatSourceDate(date), zone?.crossStreets)}
            />
            <Text>{sign.replaceAll(' | ', '\n') || 'Zone is gone'}</Text>
          </Row>
        );
      }}
      empty={{
        icon: 'check',
        title: 'No signs yet',
        hint: `Open a zone and tap "Sign matches" or "Sign differs". The app then goes by what you saw.`,
      }}
    />
  );
}
