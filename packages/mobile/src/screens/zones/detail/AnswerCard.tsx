// A zone's answer, to be read at a glance: whether and until when, where, and the way in.
import {
  ZONE_WORDING,
  describeHoursAge,
  describeNotice,
  describeTravel,
  type Travel,
  type ZoneMatch,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useStored } from '../../../stores/stored';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ApproachLine, KerbUseLine } from '../parts/KerbLines';
import { NoteLine, zoneSubject } from '../parts/Notes';
import { useZoneAnswer } from '../parts/useZoneAnswer';
import { ZONE_LOOKS } from '../parts/zoneLook';
import { NoticeFlag, ZoneSymbol } from '../parts/ZoneSymbol';

interface Props extends Pick<ZoneMatch, 'zone' | 'status'> {
  walk: Travel | null;
  at: number;
  now: number;
  onClose: () => void;
}

/** On a narrow screen, "leave by 10:42" wraps as one. */
const unbroken = (headline: string): string =>
  headline.replace('leave by ', 'leave\u00a0by\u00a0');

export function AnswerCard({
  zone,
  status,
  walk,
  at,
  now,
  onClose,
}: Props): ReactElement {
  const { look, headline, detail, kerb } = useZoneAnswer(
    { zone, status },
    at,
    now
  );
  const { tone } = ZONE_LOOKS[look];
  const { wash } = useTheme().tones[tone];
  const notice = zone.notices.at(-1);
  const age = describeHoursAge(zone, useStored('sightings'), now);
  return (
    <Stack
      testID="zone-answer"
      gap="none"
      style={[styles.card, { backgroundColor: wash }]}
    >
      <Inline>
        <ZoneSymbol look={look} size={28} />
        <Text
          variant="title"
          role="heading"
          accessibilityLiveRegion="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.headline}
        >
          {unbroken(headline)}
        </Text>
        <IconButton icon="close" label="Close this zone" onPress={onClose} />
      </Inline>
      <Stack gap="hair" style={styles.details}>
        <Text variant="strong" tone={tone}>
          {detail}
        </Text>
        {kerb && <KerbUseLine line={kerb} />}
        <Text variant="strong">
          {walk ? `${zone.street} · ${describeTravel(walk)}` : zone.street}
        </Text>
        <ApproachLine zone={zone} variant="tag" />
        {notice && (
          <Inline gap="hair">
            <NoticeFlag size={18} />
            <Text variant="tag">{describeNotice(notice)}</Text>
          </Inline>
        )}
        <NoteLine subject={zoneSubject(zone)} />
        <Text variant="detail">
          {status.state === 'closed' && !kerb && `${ZONE_WORDING.towAway} `}
          {age}. {ZONE_WORDING.signWins}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingLeft: space.snug,
    paddingBottom: space.snug,
    paddingTop: space.hair,
    borderRadius: radius.card,
  },
  headline: { flex: 1 },
  details: { paddingRight: space.snug },
});
