// A zone's next seven days, each as a bar from midnight to midnight.
import {
  MINUTES_PER_DAY,
  describeZoneDay,
  formatDay,
  toWallTime,
  zoneWeek,
  type LoadingZone,
  type Vehicle,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { Inline, Stack } from '../../../components/Stack';
import { SmallPrint, Text } from '../../../components/Text';
import { radius } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ZONE_LOOKS } from './zoneLook';

const shareOfDay = (minutes: number): DimensionValue =>
  `${(100 * minutes) / MINUTES_PER_DAY}%`;

export function WeekStrip({
  zone,
  vehicle,
  at,
}: {
  zone: LoadingZone;
  vehicle: Vehicle;
  at: number;
}): ReactElement {
  const { colours, tones } = useTheme();
  const asked = toWallTime(at);
  return (
    <Stack>
      {zoneWeek(zone, vehicle, asked.day).map(zoneDay => {
        const { day, holiday, spans } = zoneDay;
        return (
          <Stack key={day} accessible testID="zone-day" gap="hair">
            <Inline wrap style={styles.words}>
              <Text variant="tag">
                {holiday
                  ? `${formatDay(day)} · ${holiday.name}`
                  : formatDay(day)}
              </Text>
              <SmallPrint>{describeZoneDay(zoneDay)}</SmallPrint>
            </Inline>
            <View style={[styles.bar, { backgroundColor: tones.neutral.wash }]}>
              {spans
                .filter(({ state }) => state !== 'closed')
                .map(({ from, to, state }) => (
                  <View
                    key={from}
                    style={[
                      styles.span,
                      {
                        left: shareOfDay(from),
                        width: shareOfDay(to - from),
                        backgroundColor: tones[ZONE_LOOKS[state].tone].solid,
                      },
                    ]}
                  />
                ))}
              {day === asked.day && (
                <View
                  style={[
                    styles.cursor,
                    {
                      left: shareOfDay(asked.minute),
                      backgroundColor: colours.text,
                    },
                  ]}
                />
              )}
            </View>
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { justifyContent: 'space-between', rowGap: 0 },
  bar: { height: 10, borderRadius: radius.round },
  span: { position: 'absolute', top: 0, bottom: 0, borderRadius: radius.round },
  cursor: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    width: 3,
    borderRadius: radius.round,
  },
});
