// The five tabs.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTheme } from '../theme/useTheme';
import { TABS } from './tabs';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colours.ground,
          borderColor: colours.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, icon }, index) => {
        const route = state.routes[index];
        const selected = index === state.index;
        const ink = selected ? 'link' : 'muted';
        const press = (): void => {
          // The tab's stack listens for this, and returns to its first screen.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!selected) navigation.navigate(route.name);
        };
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={press}
            style={styles.tab}
          >
            <Icon
              name={icon}
              size={24}
              tone={ink}
              strokeWidth={selected ? 2.3 : 1.8}
            />
            <Text variant="caption" tone={ink} maxFontSizeMultiplier={1.3}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', gap: 2 },
});
