// Underlined tabs within a screen.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { ChoiceProps } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.bar, { borderColor: colours.border }]}
    >
      {options.map(option => {
        const selected = option.value === value;
        const ink = selected ? 'link' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: selected ? colours.accent : 'transparent' },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={20} tone={ink} />}
            <Text
              variant="strong"
              tone={ink}
              maxFontSizeMultiplier={1.4}
              centred
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    marginBottom: -1,
    paddingHorizontal: space.hair,
    borderBottomWidth: 3,
  },
});
