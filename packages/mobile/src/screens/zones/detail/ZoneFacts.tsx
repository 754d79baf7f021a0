// Everything that is known of a zone, and where each part comes from.
import {
  VEHICLE_LABELS,
  ZONE_WORDING,
  describeKerb,
  describeNotice,
  describeReading,
  describeSpaces,
  formatDuration,
  formatSourceDate,
  stayLimitMin,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Inline, Stack } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { openLink } from '../../../services/platform/systemLinks';
import { WeekStrip } from '../parts/WeekStrip';

function Fact({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Stack accessible gap="none">
      <SmallPrint>{label}</SmallPrint>
      <Text variant="strong">{value}</Text>
    </Stack>
  );
}

function Source({ source }: { source: string }): ReactElement {
  const site = /^https:\/\/([^/?#]+)/.exec(source)?.[1];
  if (!site) return <SmallPrint>Source: {source}</SmallPrint>;
  return (
    <Touchable role="link" onPress={() => void openLink(source)}>
      <Inline gap="hair">
        <Text variant="detail" tone="link">
          Source: {site}
        </Text>
        <Icon name="forward" size={14} tone="link" />
      </Inline>
    </Touchable>
  );
}

function Change({
  title,
  text,
  source,
}: {
  title: string;
  text?: string;
  source: string;
}): ReactElement {
  return (
    <Stack gap="none">
      <Text variant="strong" tone="caution">
        {title}
      </Text>
      {text ? <Text>{onePanelALine(text)}</Text> : null}
      <Source source={source} />
    </Stack>
  );
}

const onePanelALine = (text: string): string =>
  text.replace(/\s*[|;]\s*/g, '\n');

export function ZoneFacts({
  zone,
  vehicle,
  at,
}: {
  zone: LoadingZone;
  vehicle: Vehicle;
  at: number;
}): ReactElement {
  const [first, ...further] = zone.readings;
  const stays = zone.vehicleTypes.map(
    type =>
      `${formatDuration(stayLimitMin(zone, type))} for a ${VEHICLE_LABELS[type].name.toLowerCase()}`
  );
  return (
    <>
      <Fact
        label={
          first.kind === 'recorded'
            ? 'Permitted hours'
            : `Permitted hours · ${describeReading(first)}`
        }
        value={onePanelALine(zone.hours)}
      />
      {further.map((reading, index) => (
        <Change
          key={index}
          title={describeReading(reading)}
          text={reading.text}
          source={reading.source}
        />
      ))}
      <Fact label="Maximum stay" value={stays.join('\n')} />
      <Fact
        label="Vehicle types"
        value={zone.vehicleTypes
          .map(type => VEHICLE_LABELS[type].name)
          .join(', ')}
      />
      <Fact label="Where" value={describeKerb(zone) || zone.street} />
      <Fact label="Spaces" value={describeSpaces(zone)} />
      <Section title="The week">
        <WeekStrip zone={zone} vehicle={vehicle} at={at} />
      </Section>
      {zone.notices.length > 0 && (
        <Section title="Change notices">
          {zone.notices.map((notice, index) => (
            <Change
              key={index}
              title={describeNotice(notice)}
              source={notice.source}
            />
          ))}
        </Section>
      )}
      <Section title="Before you stop">
        <Text>
          {ZONE_WORDING.ticket} {ZONE_WORDING.towAway}
        </Text>
        <SmallPrint>
          Zone data: {formatSourceDate(zone.dataDate)}.{' '}
          {ZONE_WORDING.limitsSource} {ZONE_WORDING.credit}
        </SmallPrint>
      </Section>
    </>
  );
}
