// A zone's status as a symbol, the same on the map, in the list and in the legend.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from '../../../components/Disc';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/map/markers';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';
import { ZONE_LOOKS, type ZoneLook } from './zoneLook';

export function ZoneSymbol({
  look,
  size,
}: {
  look: ZoneLook;
  size: number;
}): ReactElement {
  const { colours, tones } = useTheme();
  const { tone, icon } = ZONE_LOOKS[look];
  const { solid, onSolid } = tones[tone];
  return (
    <Disc size={size} fill={solid} edge={colours.markerEdge} edgeWidth={1}>
      <Icon name={icon} size={size * 0.68} colour={onSolid} strokeWidth={3.4} />
    </Disc>
  );
}

/** A row's symbol. A numbered row has the same pill as its marker. */
export function ZoneBadge({
  look,
  number,
}: {
  look: ZoneLook;
  number?: string;
}): ReactElement {
  const { tone, icon } = ZONE_LOOKS[look];
  const { solid, onSolid } = useTheme().tones[tone];
  return (
    <Pill ground={solid} ink={onSolid} edge={solid} icon={icon} text={number} />
  );
}

export function NoticeFlag({ size }: { size: number }): ReactElement {
  const { solid, onSolid } = useTheme().tones.caution;
  return <Icon name="warning" size={size} colour={onSolid} fill={solid} />;
}

interface FlaggedProps {
  flagged: boolean;
  flagSize: number;
  children: ReactNode;
}

/** Padded on every side, since Android cuts off what leaves a marker's box. */
export function Flagged({
  flagged,
  flagSize,
  children,
}: FlaggedProps): ReactElement {
  return (
    <View style={{ padding: flagSize * 0.4 }}>
      {children}
      {flagged && (
        <View style={styles.flag}>
          <NoticeFlag size={flagSize} />
        </View>
      )}
    </View>
  );
}

export function ZoneLegend({ mayLoad }: { mayLoad: boolean }): ReactElement {
  const looks: ZoneLook[] = mayLoad
    ? ['open', 'closing', 'unknown', 'closed']
    : ['notPermitted', 'closed'];
  const entry = (symbol: ReactElement, label: string): ReactElement => (
    <Inline key={label} gap="hair">
      {symbol}
      <Text variant="detail">{label}</Text>
    </Inline>
  );
  return (
    <Inline wrap role="group" aria-label="Legend" style={styles.legend}>
      {looks.map(look =>
        entry(<ZoneSymbol look={look} size={18} />, ZONE_LOOKS[look].legend)
      )}
      {entry(<NoticeFlag size={18} />, 'Signs changed')}
    </Inline>
  );
}

const styles = StyleSheet.create({
  flag: { position: 'absolute', top: 0, right: 0 },
  legend: { columnGap: space.snug, rowGap: space.hair },
});
