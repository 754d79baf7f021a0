// A worded button. A screen has at most one `primary`.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'primary' | 'secondary' | 'plain' | 'destructive';
  icon?: IconName;
  disabled?: boolean;
  /** Shares a wrapping line with other buttons. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled,
  grow,
}: ButtonProps): ReactElement {
  const { colours, tones } = useTheme();
  const [backgroundColor, ink] = {
    primary: [colours.button, colours.onButton],
    secondary: [tones.info.wash, tones.info.text],
    plain: ['transparent', colours.link],
    destructive: [tones.bad.wash, tones.bad.text],
  }[kind];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        kind !== 'plain' && styles.filled,
        grow && styles.grow,
        { backgroundColor },
      ]}
    >
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.tight,
    borderRadius: radius.row,
  },
  filled: {
    minHeight: 52,
    paddingVertical: space.tight,
    paddingHorizontal: space.snug,
  },
  grow: { flexGrow: 1, maxWidth: '100%' },
});
