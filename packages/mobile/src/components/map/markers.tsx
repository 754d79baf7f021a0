// The markers that maps share: a pill carrying a figure, a pin, and me.
import type { Point } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { lineColour, textColourOn } from '../../theme/transitColours';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon';
import type { IconName } from '../iconPaths';
import type { Service } from '../Tag';
import { Text } from '../Text';
import { MapMarker } from './MapCanvas';

interface PillProps {
  ground: string;
  ink: string;
  edge?: string;
  icon?: IconName;
  text?: string;
  selected?: boolean;
}

export function Pill({
  ground,
  ink,
  edge,
  icon,
  text,
  selected,
}: PillProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor: ground,
          borderColor: selected ? colours.text : (edge ?? colours.markerEdge),
        },
        selected && styles.selected,
      ]}
    >
      {icon && <Icon name={icon} size={14} colour={ink} strokeWidth={2.6} />}
      {text ? (
        <Text
          variant="tag"
          colour={ink}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export function LinePill({
  service: { mode, routeName, colour },
  selected,
}: {
  service: Service;
  selected?: boolean;
}): ReactElement {
  const ground = lineColour(mode, colour);
  return (
    <Pill
      ground={ground}
      ink={textColourOn(ground)}
      icon={mode}
      text={routeName}
      selected={selected}
    />
  );
}

export function PinMarker({
  point,
  label,
  icon = 'pin',
}: {
  point: Point;
  label: string;
  icon?: IconName;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <MapMarker point={point} look={icon} label={label} layer={900}>
      <View
        style={[
          styles.pin,
          { backgroundColor: colours.button, borderColor: colours.onButton },
        ]}
      >
        <Icon name={icon} size={20} colour={colours.onButton} />
      </View>
    </MapMarker>
  );
}

export function StopDot({
  point,
  colour,
}: {
  point: Point;
  colour: string;
}): ReactElement {
  const { colours } = useTheme();
  return (
    <MapMarker point={point} look={colour}>
      <View
        style={[
          styles.stop,
          { backgroundColor: colours.ground, borderColor: colour },
        ]}
      />
    </MapMarker>
  );
}

export function MyPositionMarker({ point }: { point: Point }): ReactElement {
  const { colours } = useTheme();
  return (
    <MapMarker point={point} look="me" label="Your position" layer={800} glides>
      <View style={[styles.halo, { backgroundColor: `${colours.accent}40` }]}>
        <View
          style={[
            styles.me,
            { backgroundColor: colours.accent, borderColor: colours.onButton },
          ]}
        />
      </View>
    </MapMarker>
  );
}

const round = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
} as const;

const styles = StyleSheet.create({
  pill: {
    ...round,
    flexDirection: 'row',
    gap: 2,
    minHeight: 26,
    minWidth: 26,
    paddingHorizontal: space.hair,
    borderWidth: 1.5,
  },
  selected: {
    minHeight: 34,
    minWidth: 34,
    paddingHorizontal: 6,
    borderWidth: 3,
  },
  pin: { ...round, width: 34, height: 34, borderWidth: 2 },
  stop: { ...round, width: 13, height: 13, borderWidth: 3 },
  halo: { ...round, width: 32, height: 32 },
  me: { ...round, width: 18, height: 18, borderWidth: 3 },
});
