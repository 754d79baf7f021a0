// The outlined row that every list is made of, and its usual contents.
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/palettes';
import { radius, space } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Disc } from './Disc';
import { Icon } from './Icon';
import type { IconName } from './iconPaths';
import { Inline, Stack } from './Stack';
import { SmallPrint, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Pick<
  TouchableProps,
  'onPress' | 'testID' | 'disabled'
> {
  children: ReactNode;
  /** Buttons of their own at the row's end, outside its tap area. */
  actions?: ReactNode;
  /** Read out in place of the row's text. */
  spokenLabel?: string;
  /** Makes the row one of a choice or a tick list. */
  role?: 'radio' | 'checkbox';
  selected?: boolean;
  greyed?: boolean;
}

export function Row({
  children,
  actions,
  spokenLabel,
  role,
  selected,
  greyed,
  testID,
  ...press
}: RowProps): ReactElement {
  const { colours } = useTheme();
  return (
    <View
      testID={testID}
      style={[
        styles.outline,
        { borderColor: selected ? colours.link : colours.border },
        greyed && { backgroundColor: colours.fill },
      ]}
    >
      {press.onPress ? (
        <Touchable
          {...press}
          role={role ?? 'button'}
          aria-checked={role && !!selected}
          aria-label={spokenLabel}
          style={styles.content}
        >
          {children}
        </Touchable>
      ) : (
        <View
          accessible
          role="group"
          aria-label={spokenLabel}
          style={styles.content}
        >
          {children}
        </View>
      )}
      {actions}
    </View>
  );
}

interface TitledProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** Cuts a long detail short instead of wrapping it. */
  oneLine?: boolean;
  muted?: boolean;
  /** Shown at the end of the line. */
  children?: ReactNode;
}

export function Titled({
  title,
  detail,
  icon,
  oneLine,
  muted,
  children,
}: TitledProps): ReactElement {
  return (
    <Inline gap="snug">
      {icon && <Icon name={icon} tone="muted" />}
      <Stack grow gap="none">
        <Text variant="strong" tone={muted ? 'muted' : undefined}>
          {title}
        </Text>
        {detail ? (
          <SmallPrint numberOfLines={oneLine ? 1 : undefined}>
            {detail}
          </SmallPrint>
        ) : null}
      </Stack>
      {children}
    </Inline>
  );
}

/** A few words of status behind a coloured dot. */
export function StatusDot({
  tone,
  label,
}: {
  tone: Tone;
  label: string;
}): ReactElement {
  const { tones } = useTheme();
  return (
    <Inline style={styles.status}>
      <Disc size={9} fill={tones[tone].solid} />
      <Text variant="tag" tone={tone}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  outline: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.row,
  },
  content: { flex: 1, gap: space.hair, padding: space.snug },
  status: { gap: 6, flexShrink: 1 },
});
