// One entry of a dotted stop timeline: its time, its dot, and the line onward.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Stack } from './Stack';

interface Props {
  /** Shown left of the line. */
  time?: ReactNode;
  colour: string;
  dot?: 'large' | 'small' | 'none';
  /** The line down to the next entry. */
  onward?: 'solid' | 'dotted' | 'none';
  children: ReactNode;
}

const RAIL_WIDTH = 16;
const TIME_WIDTH = 50;

export function TimelineEntry({
  time,
  colour,
  dot = 'large',
  onward = 'solid',
  children,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.entry}>
      <View
        style={[styles.content, { width: TIME_WIDTH * Math.min(fontScale, 2) }]}
      >
        {time}
      </View>
      <View style={styles.rail}>
        {onward !== 'none' && (
          <View style={styles.line}>
            <Svg aria-hidden width={RAIL_WIDTH} height="100%">
              <Line
                x1="50%"
                x2="50%"
                y1={0}
                y2="100%"
                stroke={colour}
                strokeWidth={4}
                strokeLinecap="round"
                strokeDasharray={onward === 'dotted' ? '0.1 8' : undefined}
              />
            </Svg>
          </View>
        )}
        {dot !== 'none' && (
          <View
            style={[
              styles.dot,
              styles[dot],
              { borderColor: colour, backgroundColor: colours.ground },
            ]}
          />
        )}
      </View>
      <Stack grow gap="hair" style={styles.content}>
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.tight },
  rail: { width: RAIL_WIDTH, alignItems: 'center' },
  line: { position: 'absolute', top: 10, bottom: -10 },
  dot: { borderRadius: radius.round },
  large: { width: 16, height: 16, marginTop: 2, borderWidth: 4 },
  small: { width: 10, height: 10, marginTop: 5, borderWidth: 2 },
  content: { paddingBottom: space.snug },
});
