// A small rounded control: one of a choice, a filter, or a button.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { floatingShadow, radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Inline } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  disabled?: boolean;
  floating?: boolean;
  icon?: IconName;
  /** Read out in place of `label`, where that alone is unclear. */
  spokenLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  selected = false,
  disabled,
  floating,
  icon,
  spokenLabel,
}: ChipProps): ReactElement {
  const { colours, tones } = useTheme();
  const ink = selected ? tones.info.text : colours.text;
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.chip,
        floating && floatingShadow,
        selected
          ? { backgroundColor: tones.info.wash, borderColor: colours.link }
          : { backgroundColor: colours.fill, borderColor: colours.fill },
      ]}
    >
      {icon && <Icon name={icon} size={18} colour={ink} />}
      <Text variant="tag" colour={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, out to the screen's edges. */
export function ChipLine({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      // A chip's dialog is inside it, and would lose a tap to the open keyboard.
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

interface Layout {
  /** For use inside a `ChipLine`. */
  oneLine?: boolean;
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

export interface ChoiceProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Exactly one of the options. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
  oneLine,
}: ChoiceProps<Value> & Layout): ReactElement {
  return (
    <Inline wrap={!oneLine} role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Inline>
  );
}

interface FilterProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** Any of the options, reported in the options' order. */
export function ChipFilter<Value>({
  label,
  options,
  values,
  onChange,
  oneLine,
}: FilterProps<Value> & Layout): ReactElement {
  const toggle = (toggled: Value): void =>
    onChange(
      options
        .map(option => option.value)
        .filter(value => values.includes(value) !== (value === toggled))
    );
  return (
    <Inline wrap={!oneLine} role="group" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="checkbox"
          label={option.label}
          icon={option.icon}
          selected={values.includes(option.value)}
          onPress={() => toggle(option.value)}
        />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { flexGrow: 0, marginHorizontal: -space.base },
  lineContent: { gap: space.tight, paddingHorizontal: space.base },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.snug,
    borderRadius: radius.sheet,
    borderWidth: 1.5,
  },
});
