// A strip that says what is the matter, with what can be done about it.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  text: string;
  detail?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Action[];
}

const TROUBLES: Tone[] = ['caution', 'warning', 'bad'];

export function Banner({
  text,
  detail,
  tone = 'info',
  icon = TROUBLES.includes(tone) ? 'warning' : 'info',
  actions = [],
}: Props): ReactElement {
  const colours = useTheme().tones[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      // Flattened away, the live region would have no text in it.
      collapsable={false}
      style={[styles.banner, { backgroundColor: colours.wash }]}
    >
      <Inline style={styles.message}>
        <Icon name={icon} size={18} colour={colours.text} />
        <Stack grow gap="none">
          <Text variant="tag" tone={tone}>
            {text}
          </Text>
          {detail ? (
            <Text variant="detail" tone={tone}>
              {detail}
            </Text>
          ) : null}
        </Stack>
      </Inline>
      <Inline wrap gap="none" style={styles.actions}>
        {actions.map(({ label, onPress }) => (
          <Touchable key={label} onPress={onPress} style={styles.action}>
            <Text variant="tag" tone={tone} style={styles.link} centred>
              {label}
            </Text>
          </Touchable>
        ))}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.base,
    paddingHorizontal: space.snug,
    borderRadius: radius.row,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    paddingVertical: space.tight,
  },
  actions: { columnGap: space.base, maxWidth: '100%' },
  action: { maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});
