// An outlined row of several parts, each with its own tap.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { radius, space } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

export function Card({
  testID,
  children,
}: {
  testID: string;
  children: ReactNode;
}): ReactElement {
  const borderColor = useTheme().colours.border;
  return (
    <View testID={testID} style={[styles.card, { borderColor }]}>
      {children}
    </View>
  );
}

interface PartProps {
  /** Without it, the part holds controls of its own. */
  onPress?: () => void;
  /** Has a line above it. */
  ruled?: boolean;
  children: ReactNode;
}

export function CardPart({
  onPress,
  ruled,
  children,
}: PartProps): ReactElement {
  const borderColor = useTheme().colours.border;
  if (!onPress)
    return <View style={[styles.part, styles.controls]}>{children}</View>;
  return (
    <Touchable
      onPress={onPress}
      style={[styles.part, ruled && [styles.ruled, { borderColor }]]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.row },
  part: { gap: space.tight, padding: space.snug },
  controls: { paddingTop: 0 },
  ruled: {
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingVertical: space.tight,
  },
});
