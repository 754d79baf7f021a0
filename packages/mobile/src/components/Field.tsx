// The grey filled field: for typing, or as a button that opens a search.
import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { TOUCH_TARGET, radius, space, typeScale } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './iconPaths';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FrameProps {
  children: ReactNode;
  onClear?: (() => void) | false;
  label: string;
}

function Frame({ children, onClear, label }: FrameProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      style={[styles.line, styles.frame, { backgroundColor: colours.fill }]}
    >
      {children}
      {onClear && (
        <IconButton icon="close" label={`Clear ${label}`} onPress={onClear} />
      )}
    </View>
  );
}

interface FieldProps extends TextInputProps {
  /** Read out, and shown while the field is empty. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

export function Field({
  label,
  icon,
  isBusy,
  ...input
}: FieldProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Frame
      label="text"
      onClear={input.value !== '' && (() => input.onChangeText(''))}
    >
      <View style={[styles.line, styles.content]}>
        {isBusy ? (
          <ActivityIndicator aria-label="Searching" color={colours.accent} />
        ) : (
          icon && <Icon name={icon} size={20} />
        )}
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colours.muted}
          autoCorrect={false}
          maxFontSizeMultiplier={2}
          {...input}
          style={[
            styles.input,
            input.multiline && styles.lines,
            { color: colours.text },
          ]}
        />
      </View>
    </Frame>
  );
}

interface FieldButtonProps {
  label: string;
  value?: string;
  onPress: () => void;
  onClear?: () => void;
}

export function FieldButton({
  label,
  value,
  onPress,
  onClear,
}: FieldButtonProps): ReactElement {
  return (
    <Frame label={value ?? label} onClear={value !== undefined && onClear}>
      <Touchable
        aria-label={value ? `${label}: ${value}` : label}
        onPress={onPress}
        style={[styles.line, styles.content]}
      >
        <Icon name="search" size={20} />
        <Text
          variant={value ? 'strong' : 'body'}
          tone={value ? undefined : 'muted'}
          numberOfLines={1}
        >
          {value ?? label}
        </Text>
      </Touchable>
    </Frame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  frame: { minHeight: 48, borderRadius: radius.card },
  content: {
    flex: 1,
    justifyContent: 'flex-start',
    gap: space.snug,
    paddingLeft: space.base,
    paddingRight: space.tight,
  },
  lines: {
    minHeight: 96,
    paddingVertical: space.snug,
    textAlignVertical: 'top',
  },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
