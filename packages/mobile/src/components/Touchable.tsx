// The base of every control: large enough for a thumb, and dims when pressed.
import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Touchable({
  style,
  role = 'button',
  ...rest
}: TouchableProps): ReactElement {
  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would read it as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
