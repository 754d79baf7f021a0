// One zone: the answer first, then what to do, then the facts.
import {
  ZONE_WORDING,
  defaultStopEnd,
  describeNotice,
  describeSide,
  zoneCentre,
  zoneStatus,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { DirectionsButton } from '../../../components/DirectionsButton';
import { IconButton } from '../../../components/IconButton';
import { SheetScroll } from '../../../components/map/MapSheet';
import { Inline, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { now as exactNow } from '../../../stores/clock';
import { startStop } from '../../../services/stopTimer';
import { useStored } from '../../../stores/stored';
import { setArrivalTime } from '../../../stores/zoneSearch';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { StopEndDialog } from '../stop/StopEndDialog';
import { useZoneAnswer } from '../parts/useZoneAnswer';
import { ZoneFacts } from './ZoneFacts';
import { ZONE_LOOKS } from '../parts/zoneLook';
import { NoticeFlag, ZoneSymbol } from '../parts/ZoneSymbol';

interface Props {
  zone: LoadingZone;
  vehicle: Vehicle;
  at: number;
  now: number;
  banners: ReactNode;
  onOpenTimer: () => void;
  onClose: () => void;
}

/** On a narrow screen, "leave by 10:42" wraps as one. */
const unbroken = (headline: string): string =>
  headline.replace('leave by ', 'leave\u00a0by\u00a0');

export function ZoneDetail({
  zone,
  vehicle,
  at,
  now,
  banners,
  onOpenTimer,
  onClose,
}: Props): ReactElement {
  const { tones } = useTheme();
  const isStoppedHere = useStored('stopTimer')?.zoneId === zone.id;
  const [suggestedEnd, setSuggestedEnd] = useState<number | null>(null);
  const status = zoneStatus(zone, vehicle, at);
  const { look, headline, detail } = useZoneAnswer({ zone, status }, at, now);
  const { tone } = ZONE_LOOKS[look];
  const place = [zone.street, describeSide(zone)].filter(Boolean).join(' · ');
  const mayStopNow = status.state === 'open' && at === now;
  const notice = zone.notices.at(-1);

  const start = (endsAt: number): void => {
    startStop(zone, endsAt);
    setArrivalTime(null, now);
    onOpenTimer();
  };
  // A stop begins now, whatever time the map is showing.
  const stop = (): void => {
    const { endsAt, isLeaveBy } = defaultStopEnd(zone, vehicle, exactNow());
    if (isLeaveBy) start(endsAt);
    else setSuggestedEnd(endsAt);
  };

  return (
    <SheetScroll>
      <Stack
        testID="zone-answer"
        gap="hair"
        style={[styles.answer, { backgroundColor: tones[tone].wash }]}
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
          <Text>{place}</Text>
          {notice && (
            <Inline gap="hair">
              <NoticeFlag size={18} />
              <Text variant="tag">{describeNotice(notice)}</Text>
            </Inline>
          )}
          <Text variant="detail">
            {status.state === 'closed' && `${ZONE_WORDING.towAway} `}
            {ZONE_WORDING.signWins}
          </Text>
        </Stack>
      </Stack>
      <Inline wrap>
        <DirectionsButton
          grow
          kind="secondary"
          to={{ ...zoneCentre(zone), name: `Loading zone, ${zone.street}` }}
        />
        <Button
          grow
          kind={mayStopNow || isStoppedHere ? 'primary' : 'secondary'}
          icon="timer"
          label={isStoppedHere ? 'See timer' : "I've stopped"}
          onPress={isStoppedHere ? onOpenTimer : stop}
        />
      </Inline>
      {banners}
      <ZoneFacts zone={zone} vehicle={vehicle} at={at} />
      {suggestedEnd !== null && (
        <StopEndDialog
          advice="The app cannot say that you may load here now. Read the sign, then set when you must leave."
          confirmLabel="Start timer"
          value={suggestedEnd}
          onConfirm={start}
          onClose={() => setSuggestedEnd(null)}
        />
      )}
    </SheetScroll>
  );
}

const styles = StyleSheet.create({
  answer: {
    paddingLeft: space.snug,
    paddingBottom: space.snug,
    paddingTop: space.hair,
    borderRadius: radius.card,
  },
  headline: { flex: 1 },
  details: { paddingRight: space.snug },
});
