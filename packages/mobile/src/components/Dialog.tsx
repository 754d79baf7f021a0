// A card that rises over the screen to ask one thing. Render it while it is open.
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Scroll } from './Screen';
import { Inline } from './Stack';
import { Text } from './Text';

interface DialogProps {
  title: string;
  onClose: () => void;
  /** A stray tap outside must not throw typed text away. */
  holdsTypedText?: boolean;
  children: ReactNode;
}

export function Dialog({
  title,
  onClose,
  holdsTypedText,
  children,
}: DialogProps): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        // VoiceOver's gesture for Back, which a Modal does not answer.
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          {
            backgroundColor: colours.scrim,
            paddingTop: insets.top + space.roomy,
          },
        ]}
      >
        {!holdsTypedText && (
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          style={[
            styles.card,
            { backgroundColor: colours.ground, paddingBottom: insets.bottom },
          ]}
        >
          <Inline style={styles.heading}>
            <Text
              variant="title"
              role="heading"
              maxFontSizeMultiplier={1.4}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Inline>
          <Scroll>{children}</Scroll>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      <Button
        kind={destructive ? 'destructive' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
      />
      <Button kind="plain" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  heading: { padding: space.tight, paddingLeft: space.base },
  title: { flex: 1 },
});
