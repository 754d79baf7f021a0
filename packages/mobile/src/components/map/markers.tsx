// The markers that maps share: a pill carrying a figure, a pin, and me.
import type { Point } from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../theme/tokens';
import { lineColour, textColourOn } from '../../theme/transitColours';
import { useTheme } from '../../theme/useTheme';
import { Disc } from '../Disc';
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
      <Disc size={34} fill={colours.button} edge={colours.onButton}>
        <Icon name={icon} size={20} colour={colours.onButton} />
      </Disc>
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
      <Disc size={13} fill={colours.ground} edge={colour} edgeWidth={3} />
    </MapMarker>
  );
}

export function MyPositionMarker({ point }: { point: Point }): ReactElement {
  const { accent, onButton } = useTheme().colours;
  return (
    <MapMarker point={point} look="me" label="Your position" layer={800} glides>
      <Disc size={32} fill={`${accent}40`}>
        <Disc size={18} fill={accent} edge={onButton} edgeWidth={3} />
      </Disc>
    </MapMarker>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 26,
    minWidth: 26,
    paddingHorizontal: space.hair,
    borderWidth: 1.5,
    borderRadius: radius.round,
  },
  selected: {
    minHeight: 34,
    minWidth: 34,
    paddingHorizontal: 6,
    borderWidth: 3,
  },
});
