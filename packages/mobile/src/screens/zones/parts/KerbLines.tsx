// One-line facts of a kerb, each behind its symbol: a ban or other use, and the way in.
import {
  describeApproach,
  type KerbLine,
  type LoadingZone,
} from '@sydney-transit/shared';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Inline } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { TextVariant } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export function KerbUseLine({
  line: { text, isBan },
  variant = 'strong',
}: {
  line: KerbLine;
  variant?: TextVariant;
}): ReactElement {
  const { colours, tones } = useTheme();
  const colour = isBan ? tones.bad.text : colours.text;
  return (
    <Inline gap="hair">
      <Icon name={isBan ? 'ban' : 'info'} size={18} colour={colour} />
      <Text variant={variant} colour={colour}>
        {text}
      </Text>
    </Inline>
  );
}

/** The maps never turn, so up is north here too. */
export function BearingArrow({
  bearing,
  colour,
  size = 18,
}: {
  bearing: number;
  colour?: string;
  size?: number;
}): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
      <Icon name="arrow" size={size} colour={colour} strokeWidth={2.8} />
    </View>
  );
}

export function ApproachLine({
  zone: { approach },
  variant = 'strong',
}: {
  zone: LoadingZone;
  variant?: TextVariant;
}): ReactElement | null {
  if (approach === undefined) return null;
  if (approach === null)
    return (
      <KerbUseLine
        variant={variant}
        line={{ text: 'No road to this kerb is known', isBan: false }}
      />
    );
  return (
    <Inline gap="hair">
      <BearingArrow bearing={approach.bearing} />
      <Text variant={variant}>{describeApproach(approach)}</Text>
    </Inline>
  );
}
