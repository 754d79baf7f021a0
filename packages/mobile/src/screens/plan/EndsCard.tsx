// The floating From and To card.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Inline, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { floatingShadow, radius, space } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface End {
  /** Null while it is empty. */
  name: string | null;
  onPress: () => void;
}

interface Props {
  from: End;
  to: End;
  onSwap?: () => void;
}

function EndField({
  label,
  prompt,
  name,
  onPress,
}: End & { label: 'From' | 'To'; prompt: string }): ReactElement {
  return (
    <Touchable
      aria-label={`${label}: ${name ?? prompt}`}
      onPress={onPress}
      style={styles.end}
    >
      <Inline gap="snug">
        <Icon name={label === 'From' ? 'locate' : 'pin'} tone="link" />
        <Stack grow gap="none">
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text
            variant={name ? 'item' : 'body'}
            tone={name ? undefined : 'muted'}
            numberOfLines={2}
          >
            {name ?? prompt}
          </Text>
        </Stack>
      </Inline>
    </Touchable>
  );
}

export function EndsCard({ from, to, onSwap }: Props): ReactElement {
  const { colours } = useTheme();
  return (
    <Inline gap="hair" style={[styles.card, { backgroundColor: colours.card }]}>
      <Stack grow gap="none">
        <EndField label="From" prompt="Search for a start" {...from} />
        <View style={[styles.divider, { backgroundColor: colours.border }]} />
        <EndField label="To" prompt="Where to?" {...to} />
      </Stack>
      {onSwap && (
        <IconButton icon="swap" label="Swap From and To" onPress={onSwap} />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: {
    ...floatingShadow,
    marginTop: space.tight,
    paddingLeft: space.base,
    paddingRight: space.tight,
    borderRadius: radius.card,
  },
  end: { paddingVertical: space.tight, minHeight: 56 },
  divider: { height: 1, marginLeft: 34 },
});
