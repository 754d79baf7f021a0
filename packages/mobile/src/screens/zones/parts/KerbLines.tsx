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

export function KerbUseLine({
  line: { text, isBan },
  variant = 'strong',
}: {
  line: KerbLine;
  variant?: TextVariant;
}): ReactElement {
  const tone = isBan ? 'bad' : undefined;
  return (
    <Inline gap="hair">
      <Icon name={isBan ? 'ban' : 'info'} size={18} tone={tone} />
      <Text variant={variant} tone={tone}>
        {text}
      </Text>
    </Inline>
  );
}

/** The maps never turn, so up is north here too. */
export function BearingArrow({
  bearing,
  size = 18,
}: {
  bearing: number;
  size?: number;
}): ReactElement {
  return (
    <View style={{ transform: [{ rotate: `${bearing}deg` }] }}>
      <Icon name="arrow" size={size} strokeWidth={2.8} />
    </View>
  );
}

export function ApproachLine({
  zone: { approach },
  variant,
}: {
  zone: LoadingZone;
  variant: TextVariant;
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
