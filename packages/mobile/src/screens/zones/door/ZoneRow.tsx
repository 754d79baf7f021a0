// A zone in the sheet's list.
import {
  describeSide,
  describeSpaces,
  describeTravel,
  hasNotice,
  joinFacts,
  type ZoneMatch,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../../components/Row';
import { Inline, Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { SmallPrint, Text } from '../../../components/Text';
import { ApproachLine, KerbUseLine } from '../parts/KerbLines';
import { NoteLine, zoneSubject } from '../parts/Notes';
import { useZoneAnswer } from '../parts/useZoneAnswer';
import { ZONE_LOOKS } from '../parts/zoneLook';
import { ZoneBadge } from '../parts/ZoneSymbol';
import type { ListedZone } from './zoneList';

interface Props {
  row: ListedZone;
  at: number;
  now: number;
  onPress: () => void;
}

export function ZoneRow({
  row,
  at,
  now,
  hasDoor,
  onPress,
}: Props & { hasDoor: boolean }): ReactElement {
  const { zone, travel, number, isFull } = row;
  const { look, short, kerb } = useZoneAnswer(row, at, now);
  return (
    <Row testID="zone" greyed={isFull} onPress={onPress}>
      <Inline>
        <ZoneBadge look={isFull ? 'full' : look} number={number} />
        <Inline wrap grow style={styles.ends}>
          <Text variant="item">{zone.street}</Text>
          <Text variant="item">{describeTravel(travel, hasDoor)}</Text>
        </Inline>
      </Inline>
      <Stack gap="none" style={styles.lines}>
        <Inline wrap style={styles.ends}>
          <Text variant="strong" tone={ZONE_LOOKS[look].tone}>
            {short}
          </Text>
          <SmallPrint>
            {joinFacts(
              describeSide(zone),
              zone.spaces !== null && describeSpaces(zone)
            )}
          </SmallPrint>
        </Inline>
        {kerb && <KerbUseLine line={kerb} variant="tag" />}
        <ApproachLine zone={zone} variant="detail" />
        <NoteLine oneLine subject={zoneSubject(zone)} />
      </Stack>
      {(isFull || hasNotice(zone)) && (
        <Inline wrap gap="hair">
          {isFull && <Tag tone="bad" label="You found it full" />}
          {hasNotice(zone) && (
            <Tag tone="caution" icon="warning" label="Signs changed" />
          )}
        </Inline>
      )}
    </Row>
  );
}

/** One line for a zone that is not an answer, but is worth a look. */
export function CloserRow({
  row,
  at,
  now,
  onPress,
}: Omit<Props, 'row'> & { row: ZoneMatch }): ReactElement {
  const { look, short, kerb } = useZoneAnswer(row, at, now);
  return (
    <Row testID="closer-zone" onPress={onPress}>
      <Inline>
        <ZoneBadge look={look} />
        <Stack grow gap="none">
          <Text variant="tag">
            Closer: {row.zone.street}, {describeTravel(row.travel)}
          </Text>
          <Text variant="tag" tone={ZONE_LOOKS[look].tone}>
            {short}
          </Text>
          {kerb && <KerbUseLine line={kerb} variant="tag" />}
        </Stack>
      </Inline>
    </Row>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between', alignItems: 'baseline', rowGap: 0 },
  lines: { gap: 2 },
});
