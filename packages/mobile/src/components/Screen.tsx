// The frame of a screen with no map: a heading above whatever scrolls.
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { Text } from './Text';

interface Props {
  title: string;
  /** Absent on a tab's first screen, whose heading is large. */
  onBack?: () => void;
  /** Covers the tab bar, and closes rather than goes back. */
  modal?: boolean;
  /** Icon buttons at the heading's end. */
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({
  title,
  onBack,
  modal,
  actions,
  children,
}: Props): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colours.ground,
        paddingTop: insets.top,
        paddingBottom: modal ? insets.bottom : 0,
      }}
    >
      <Inline
        gap="hair"
        style={[styles.heading, !onBack && styles.rootHeading]}
      >
        {onBack && (
          <IconButton
            icon={modal ? 'close' : 'back'}
            label={modal ? 'Close' : 'Back'}
            onPress={onBack}
          />
        )}
        <Text
          role="heading"
          variant={onBack ? 'title' : 'display'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.fill}
        >
          {title}
        </Text>
        {actions}
      </Inline>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function Scroll({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={scrollContent}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      {children}
    </ScrollView>
  );
}

export const scrollContent = {
  gap: space.snug,
  paddingHorizontal: space.base,
  paddingBottom: space.roomy,
};

const styles = StyleSheet.create({
  heading: {
    paddingVertical: space.tight,
    paddingLeft: space.hair,
    paddingRight: space.tight,
  },
  rootHeading: { paddingLeft: space.base, minHeight: 60 },
  fill: { flex: 1 },
});
